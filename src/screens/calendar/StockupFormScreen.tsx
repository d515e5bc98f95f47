import type {ReactNode} from 'react';
import {DateField} from '../../components/form/DateField';
import {FieldRow} from '../../components/form/FieldRow';
import {TextField} from '../../components/form/TextField';
import {useHousehold} from '../../context/AppContext';
import {stockupFormSchema} from '../../domain/forms/planForms';
import type {ScreenProps} from '../../navigation/types';
import {findById} from '../../utils/lists';
import {NoteField} from './NoteField';
import {PlanForm} from './PlanForm';

export function StockupFormScreen({
  route,
}: ScreenProps<'StockupForm'>): ReactNode {
  const {id, day} = route.params;
  const stockup = useHousehold(household => findById(household.stockups, id));
  return (
    <PlanForm
      id={id}
      noun="stock-up"
      schema={stockupFormSchema}
      initialValues={{
        type: 'stockup',
        date: stockup?.date ?? day,
        rolls: String(stockup?.rolls ?? ''),
        note: stockup?.note ?? '',
      }}>
      <FieldRow>
        <DateField name="date" label="Date" />
        <TextField
          name="rolls"
          label="Rolls to buy"
          icon="paper-roll-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
      <NoteField />
    </PlanForm>
  );
}
