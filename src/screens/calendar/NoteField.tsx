import type {ReactNode} from 'react';
import {TextField} from '../../components/form/TextField';

export function NoteField(): ReactNode {
  return (
    <TextField
      name="note"
      label="Note"
      icon="note-text-outline"
      placeholder="Optional"
    />
  );
}
