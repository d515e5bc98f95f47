import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {PillButton} from '../../../components/PillButton';
import {useHousehold} from '../../../context/AppContext';
import {activeRooms} from '../../../domain/rooms';
import {plural} from '../../../utils/words';

export function ArchiveLink(): ReactNode {
  const navigation = useNavigation();
  const archived = useHousehold(
    ({rooms}) => rooms.size - activeRooms(rooms).length,
  );
  return (
    archived > 0 && (
      <PillButton
        icon="archive-outline"
        title={plural(archived, 'archived room')}
        onPress={() => navigation.navigate('ArchivedRooms')}
      />
    )
  );
}
