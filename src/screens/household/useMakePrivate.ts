import type {Question} from '../../components/ConfirmDialog';
import {showToast} from '../../components/toast';
import {useAction} from '../../context/AppContext';
import {useConfirm} from '../../context/ConfirmContext';
import {checkNotMadeOwner, makePrivate} from '../../store/sharingActions';
import type {Sharing} from '../../types/sharing';

/** Leave, Stop sharing and Keep a private copy differ only in what they ask. */
export function useMakePrivate({
  householdId,
}: Sharing): (question: Question) => void {
  const run = useAction();
  const confirm = useConfirm();

  return question =>
    run(async app => {
      const whenAsked = app.getState();
      if (await confirm(question)) {
        checkNotMadeOwner(app, householdId, whenAsked);
        makePrivate(app, householdId);
        showToast('This home is now private.');
      }
    });
}
