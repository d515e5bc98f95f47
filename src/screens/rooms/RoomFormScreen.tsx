import {useEffect, useState, type ReactNode} from 'react';
import {FormPage} from '../../components/form/FormPage';
import {useHousehold} from '../../context/AppContext';
import type {ScreenProps} from '../../navigation/types';
import {findById} from '../../utils/lists';
import {RemoveRoomButtons} from './form/RemoveRoomButtons';
import {RoomForm} from './form/RoomForm';
import {RoomGone} from './RoomGone';

export function RoomFormScreen({
  navigation,
  route,
}: ScreenProps<'RoomForm'>): ReactNode {
  const roomId = route.params?.roomId;
  const room = useHousehold(household => findById(household.rooms, roomId));
  const [wasDeletedHere, setWasDeletedHere] = useState(false);

  // Leaves once the form is gone, or it would ask about unsaved edits.
  useEffect(() => {
    if (wasDeletedHere) {
      navigation.popToTop();
    }
  }, [navigation, wasDeletedHere]);

  if (roomId !== undefined && !room) {
    return wasDeletedHere ? null : <RoomGone />;
  }
  return (
    <FormPage>
      <RoomForm room={room} onSaved={navigation.goBack} />
      {room && (
        <RemoveRoomButtons
          room={room}
          onArchived={navigation.popToTop}
          onDeleted={() => setWasDeletedHere(true)}
        />
      )}
    </FormPage>
  );
}
