import type {ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {useAskToDelete} from '../../components/useAskToDelete';
import {useApp} from '../../context/AppContext';
import {deleteAllData} from '../../store/deleteAll';
import {householdsByName} from '../../store/selectors';
import {sharingWarnings} from './sharingWarnings';

export function DeleteAllRow(): ReactNode {
  const app = useApp();
  const askToDelete = useAskToDelete();

  function askToDeleteAll(): void {
    const state = app.getState();
    const message = [
      'Every home on this phone goes, with its rooms, history, purchases and reminders. This can’t be undone.',
      ...sharingWarnings(state, householdsByName(state.households)),
    ].join('\n\n');
    askToDelete({title: 'Delete all data?', message}, deleteAllData);
  }

  return (
    <ListRow
      icon="trash-can-outline"
      title="Delete all data"
      isDestructive
      onPress={askToDeleteAll}
    />
  );
}
