import type {ReactNode} from 'react';
import {useAction} from '../context/AppContext';
import {useConfirm} from '../context/ConfirmContext';
import {Button} from './Button';

type Props = {
  /** "purchase" */
  noun: string;
  /** What deleting it does, for the question that comes first. */
  consequence: string;
  onDelete(): void;
};

export function DeleteButton({noun, consequence, onDelete}: Props): ReactNode {
  const confirm = useConfirm();
  const run = useAction();

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: `Delete the ${noun}?`,
      message: consequence,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isSure) {
      run(onDelete);
    }
  }

  return (
    <Button
      variant="destructive"
      title={`Delete ${noun}`}
      onPress={askToDelete}
    />
  );
}
