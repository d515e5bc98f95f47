import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {useAppState, useFormat, useToday} from '../../context/AppContext';
import {dayAt} from '../../domain/days';
import {exportBackup, exportCsv} from '../../store/exportActions';
import {activeHousehold} from '../../store/selectors';
import {ExportRow} from './ExportRow';

export function DataGroup(): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const lastBackupAt = useAppState(
    state => state.settings.lastBackupAt[activeHousehold(state).id],
  );
  return (
    <Group
      title="Your data"
      footnote="Your phone’s own backup leaves Spareroll out, so back up here before you change phones. These files are not encrypted: anyone who gets one can read it.">
      <ExportRow
        icon="content-save-outline"
        title="Back up this home"
        subtitle={
          lastBackupAt
            ? `Last backup: ${format.day(dayAt(lastBackupAt), today)}`
            : 'No backup yet'
        }
        action={exportBackup}
      />
      <ListRow
        icon="backup-restore"
        title="Restore a backup"
        subtitle="Comes in as a separate home"
        onPress={() => navigation.navigate('Restore')}
      />
      <ExportRow
        icon="table-arrow-right"
        title="Export CSV"
        subtitle="Usage, purchases, rooms, products"
        action={exportCsv}
      />
    </Group>
  );
}
