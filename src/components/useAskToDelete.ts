import {useAction} from '../context/AppContext';
import {useConfirm} from '../context/ConfirmContext';
import type {AppStore} from '../store/appStore';
import type {Question} from './ConfirmDialog';

export type DeleteQuestion = Pick<Question, 'title' | 'message'>;

type AskToDelete = (
  question: DeleteQuestion,
  remove: (app: AppStore) => unknown,
) => Promise<void>;

/** Runs `remove` once the person has confirmed it. */
export function useAskToDelete(): AskToDelete {
  const confirm = useConfirm();
  const run = useAction();
  return async (question, remove) => {
    const isConfirmed = await confirm({
      ...question,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(remove);
    }
  };
}
