import type {ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {useApp} from '../../context/AppContext';
import {useConfirm} from '../../context/ConfirmContext';
import {deleteAllData} from '../../store/deleteAll';
import {householdsByName} from '../../store/selectors';
import {sharingWarnings} from './sharingWarnings';

export function DeleteAllRow(): ReactNode {
  const app = useApp();
  const confirm = useConfirm();

  async function askToDelete(): Promise<void> {
    const state = app.getState();
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: [
        'Every home on this phone goes, with its rooms, history, purchases and reminders. This can’t be undone.',
        ...sharingWarnings(state, householdsByName(state.households)),
      ].join('\n\n'),
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAllData(app);
    }
  }

  return (
    <ListRow
      icon="trash-can-outline"
      title="Delete all data"
      isDestructive
      onPress={askToDelete}
    />
  );
}
