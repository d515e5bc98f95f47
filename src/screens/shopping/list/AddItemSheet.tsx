import type {ReactNode} from 'react';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {Form} from '../../../components/form/Form';
import {ProductField} from '../../../components/form/ProductField';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {Sheet} from '../../../components/sheet/Sheet';
import {useApp} from '../../../context/AppContext';
import {itemFormSchema} from '../../../domain/forms/shoppingForms';
import {addItem, type NewItem} from '../../../store/listActions';
import {useRoomChoices} from '../useRoomChoices';

const BLANK_ITEM = {quantityRolls: '', label: '', productId: '', roomId: ''};

type Props = {onClose(): void};

export function AddItemSheet({onClose}: Props): ReactNode {
  const app = useApp();
  const rooms = useRoomChoices();

  function add(item: NewItem): void {
    addItem(app, item);
    onClose();
  }

  return (
    <Sheet title="Add to the list" onClose={onClose}>
      <Form schema={itemFormSchema} initialValues={BLANK_ITEM} onSubmit={add}>
        <TextField
          name="quantityRolls"
          label="Rolls"
          icon="paper-roll-outline"
          inputMode="numeric"
        />
        <TextField
          name="label"
          label="Name"
          icon="pencil-outline"
          placeholder="Optional"
        />
        <ProductField name="productId" label="Product" noneLabel="Any brand" />
        <ChoiceField
          name="roomId"
          label="Room"
          choices={[...rooms, {value: '', label: 'Decide later'}]}
        />
        <SubmitButton />
      </Form>
    </Sheet>
  );
}
