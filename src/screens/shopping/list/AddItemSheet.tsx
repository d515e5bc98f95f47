import type {ReactNode} from 'react';
import {z} from 'zod';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {Form} from '../../../components/form/Form';
import {ProductField} from '../../../components/form/ProductField';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {Sheet} from '../../../components/Sheet';
import {useApp} from '../../../context/AppContext';
import {
  optionalField,
  textField,
  wholeNumberField,
} from '../../../domain/fields';
import {addItem, type NewItem} from '../../../store/listActions';
import {LIMITS} from '../../../types/limits';
import {useRoomChoices} from '../useRoomChoices';

const itemSchema = z.object({
  quantityRolls: wholeNumberField(1, LIMITS.rolls),
  label: optionalField(textField(LIMITS.textLength)),
  productId: optionalField(z.string()),
  roomId: optionalField(z.string()),
});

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
      <Form schema={itemSchema} initialValues={BLANK_ITEM} onSubmit={add}>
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
