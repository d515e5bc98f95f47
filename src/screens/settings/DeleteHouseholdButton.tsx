import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {showToast} from '../../components/toast';
import {useAskToDelete} from '../../components/useAskToDelete';
import {useApp} from '../../context/AppContext';
import {detailsOf} from '../../domain/household';
import {forgetHousehold} from '../../store/householdActions';
import type {Household} from '../../types/household';
import {sharingWarnings} from './sharingWarnings';

type Props = {household: Household};

export function DeleteHouseholdButton({household}: Props): ReactNode {
  const app = useApp();
  const askToDelete = useAskToDelete();
  const {name} = detailsOf(household);

  function remove(): void {
    forgetHousehold(app, household.id);
    showToast(`Deleted ${name}.`);
  }

  function ask(): void {
    const message = [
      'Its rooms, history, purchases and products go from this phone. This can’t be undone.',
      ...sharingWarnings(app.getState(), [household]),
    ].join('\n\n');
    askToDelete({title: `Delete “${name}”?`, message}, remove);
  }

  return (
    <Button title="Delete this home" variant="destructive" onPress={ask} />
  );
}
