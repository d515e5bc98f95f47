import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {showToast} from '../../components/toast';
import {useApp} from '../../context/AppContext';
import {detailsOf} from '../../domain/household';
import {forgetHousehold} from '../../store/householdActions';
import type {Household} from '../../types/household';
import {useAskToDeleteHomes} from './useAskToDeleteHomes';

type Props = {household: Household};

export function DeleteHouseholdButton({household}: Props): ReactNode {
  const app = useApp();
  const askToDelete = useAskToDeleteHomes();
  const {name} = detailsOf(household);

  function remove(): void {
    forgetHousehold(app, household.id);
    showToast(`Deleted ${name}.`);
  }

  function ask(): void {
    const question = {
      title: `Delete “${name}”?`,
      message:
        'Its rooms, history, purchases and products go from this phone. This can’t be undone.',
    };
    askToDelete([household], question, remove);
  }

  return (
    <Button title="Delete this home" variant="destructive" onPress={ask} />
  );
}
