import type {ReactNode} from 'react';
import {ChoiceField} from '../../components/form/ChoiceField';
import {Form} from '../../components/form/Form';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {Sheet} from '../../components/sheet/Sheet';
import {useApp, useHousehold, useOutlook} from '../../context/AppContext';
import {likelyMove} from '../../domain/forms/likelyMove';
import {moveFormSchema} from '../../domain/forms/roomForms';
import {activeRooms} from '../../domain/rooms';
import type {Move} from '../../store/stockActions';
import {moveWithFeedback} from './logWithFeedback';

export function useCanMoveRolls(): boolean {
  return useHousehold(household => activeRooms(household.rooms).length > 1);
}

type Props = {roomId?: string; onClose(): void};

export function MoveRollsSheet({roomId, onClose}: Props): ReactNode {
  const app = useApp();
  const outlook = useOutlook();
  const rooms = outlook.rooms.map(({room, rollsLeft}) => ({
    value: room.id,
    label: `${room.name} (${rollsLeft})`,
  }));

  function save(move: Move): void {
    moveWithFeedback(app, move);
    onClose();
  }

  return (
    <Sheet title="Move rolls" onClose={onClose}>
      <Form
        schema={moveFormSchema}
        initialValues={{...likelyMove(outlook, roomId), rolls: ''}}
        onSubmit={save}>
        <ChoiceField name="fromRoomId" label="From" choices={rooms} />
        <ChoiceField name="toRoomId" label="To" choices={rooms} />
        <TextField
          name="rolls"
          label="Rolls to move"
          hint="Moved rolls don’t count as used."
          icon="paper-roll-outline"
          inputMode="numeric"
        />
        <SubmitButton title="Move" />
      </Form>
    </Sheet>
  );
}
