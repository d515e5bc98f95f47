import type {ReactNode} from 'react';
import {FieldRow} from '../../../components/form/FieldRow';
import {TextField} from '../../../components/form/TextField';

/** The fields that onboarding and the room form share. */
export function RoomBasicsFields(): ReactNode {
  return (
    <>
      <TextField
        name="name"
        label="Room name"
        icon="door"
        placeholder="e.g. Main bath"
      />
      <FieldRow>
        <TextField
          name="rolls"
          label="Rolls now"
          hint="In the room today"
          icon="paper-roll-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          name="threshold"
          label="Low at"
          hint="When to get more"
          icon="bell-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
    </>
  );
}
