import type {ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {useApp} from '../../context/AppContext';
import {deleteAllData} from '../../store/deleteAll';
import {householdsByName} from '../../store/selectors';
import {useAskToDeleteHomes} from './useAskToDeleteHomes';

export function DeleteAllRow(): ReactNode {
  const app = useApp();
  const askToDelete = useAskToDeleteHomes();

  function askToDeleteAll(): void {
    const households = householdsByName(app.getState().households);
    const question = {
      title: 'Delete all data?',
      message:
        'Every home on this phone goes, with its rooms, history, purchases and reminders. This can’t be undone.',
    };
    askToDelete(households, question, () => deleteAllData(app));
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
