import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {CloseScreen} from '../../components/CloseScreen';
import {Form} from '../../components/form/Form';
import {FormPage} from '../../components/form/FormPage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {showToast} from '../../components/toast';
import {useApp, useAppState} from '../../context/AppContext';
import {useConfirm} from '../../context/ConfirmContext';
import {householdFormSchema} from '../../domain/forms/settingsForms';
import {detailsOf} from '../../domain/household';
import {checkHouseholdNameIsFree} from '../../domain/householdNames';
import type {ScreenProps} from '../../navigation/types';
import {
  addHousehold,
  editHousehold,
  forgetHousehold,
} from '../../store/householdActions';
import type {Household} from '../../types/household';
import {findById} from '../../utils/lists';
import {sharingWarnings} from './sharingWarnings';

type Props = ScreenProps<'HouseholdForm'>;

export function HouseholdFormScreen({navigation, route}: Props): ReactNode {
  const app = useApp();
  const confirm = useConfirm();
  const {householdId} = route.params;
  const edited = useAppState(state => findById(state.households, householdId));

  function save({name}: {name: string}): void {
    checkHouseholdNameIsFree(app.getState().households, name, edited);
    if (edited) {
      editHousehold(app, edited.id, {name});
      navigation.goBack();
    } else {
      addHousehold(app, name);
      navigation.popTo('Tabs', {screen: 'Home'});
    }
  }

  async function askToDelete(household: Household): Promise<void> {
    const {name} = detailsOf(household);
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: [
        'Its rooms, history, purchases and products go from this phone. This can’t be undone.',
        ...sharingWarnings(app.getState(), [household]),
      ].join('\n\n'),
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      forgetHousehold(app, household.id);
      showToast(`Deleted ${name}`);
    }
  }

  if (householdId && !edited) {
    return <CloseScreen />;
  }
  return (
    <FormPage>
      <Form
        schema={householdFormSchema}
        initialValues={{name: edited ? detailsOf(edited).name : ''}}
        onSubmit={save}>
        <TextField
          name="name"
          label="Home name"
          hint="Each home has its own rooms, list, products and currency."
          placeholder="e.g. Beach flat"
          icon="home-outline"
          autoFocus={!edited}
        />
        <SubmitButton />
        {edited && (
          <Button
            title="Delete this home"
            variant="destructive"
            icon="trash-can-outline"
            onPress={() => askToDelete(edited)}
          />
        )}
      </Form>
    </FormPage>
  );
}
