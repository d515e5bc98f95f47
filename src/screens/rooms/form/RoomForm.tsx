import {useState, type ReactNode} from 'react';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {Form} from '../../../components/form/Form';
import {ProductField} from '../../../components/form/ProductField';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {useApp} from '../../../context/AppContext';
import {
  BLANK_ROOM,
  roomAsTyped,
  roomFormSchema,
} from '../../../domain/forms/roomForms';
import {addRoom, editRoom, type NewRoom} from '../../../store/roomActions';
import {activeHousehold} from '../../../store/selectors';
import type {Room} from '../../../types/records';
import {RoomBasicsFields} from './RoomBasicsFields';

const KINDS = [
  {value: false, label: 'Bathroom'},
  {value: true, label: 'Storage'},
];

type Props = {room?: Room; onSaved(): void};

export function RoomForm({room, onSaved}: Props): ReactNode {
  const app = useApp();
  const [initial] = useState(() =>
    room ? roomAsTyped(activeHousehold(app.getState()), room) : BLANK_ROOM,
  );

  function save(fields: NewRoom): void {
    if (room) {
      // Another phone may have logged rolls since the form opened.
      const isUntouched = fields.rolls === Number(initial.rolls);
      editRoom(app, room.id, {
        ...fields,
        rolls: isUntouched ? undefined : fields.rolls,
      });
    } else {
      addRoom(app, fields);
    }
    onSaved();
  }

  return (
    <Form schema={roomFormSchema} initialValues={initial} onSubmit={save}>
      <RoomBasicsFields />
      <ChoiceField
        name="isStorage"
        label="Kind of room"
        hint="Storage holds the spare rolls that refill your bathrooms."
        choices={KINDS}
      />
      <TextField
        name="capacity"
        label="Capacity"
        placeholder="No limit"
        hint="The most rolls that fit here. Suggestions stay within it."
        icon="cupboard-outline"
        inputMode="numeric"
      />
      <ProductField
        name="defaultProductId"
        label="Default product"
        hint="What goes on the list when this room is low."
        noneLabel="None"
      />
      <SubmitButton />
    </Form>
  );
}
