import type {ReactNode} from 'react';
import {Button} from './Button';
import {useAskToDelete} from './useAskToDelete';

type Props = {
  /** "purchase" */
  noun: string;
  /** What deleting it does, for the question that comes first. */
  consequence: string;
  onDelete(): void;
};

export function DeleteButton({noun, consequence, onDelete}: Props): ReactNode {
  const askToDelete = useAskToDelete();
  const question = {title: `Delete the ${noun}?`, message: consequence};
  return (
    <Button
      variant="destructive"
      title={`Delete ${noun}`}
      onPress={() => askToDelete(question, onDelete)}
    />
  );
}
