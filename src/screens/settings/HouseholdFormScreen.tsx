import type {ReactNode} from 'react';
import {CloseScreen} from '../../components/CloseScreen';
import {Form} from '../../components/form/Form';
import {FormPage} from '../../components/form/FormPage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {useApp, useAppState} from '../../context/AppContext';
import {householdFormSchema} from '../../domain/forms/settingsForms';
import {detailsOf} from '../../domain/household';
import {checkHouseholdNameIsFree} from '../../domain/householdNames';
import type {ScreenProps} from '../../navigation/types';
import {addHousehold, editHousehold} from '../../store/householdActions';
import {findById} from '../../utils/lists';
import {DeleteHouseholdButton} from './DeleteHouseholdButton';

export function HouseholdFormScreen({
  navigation,
  route,
}: ScreenProps<'HouseholdForm'>): ReactNode {
  const app = useApp();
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
        {edited && <DeleteHouseholdButton household={edited} />}
      </Form>
    </FormPage>
  );
}
