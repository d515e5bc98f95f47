import type {Question} from '../../components/ConfirmDialog';
import {showToast} from '../../components/toast';
import {useApp} from '../../context/AppContext';
import {useConfirm} from '../../context/ConfirmContext';
import {makePrivate} from '../../store/sharingActions';
import {isOwner} from '../../store/sharingSelectors';
import type {Sharing} from '../../types/sharing';

/** Leave, Stop sharing and Keep a private copy differ only in what they ask. */
export function useMakePrivate(
  sharing: Sharing,
): (question: Question) => Promise<void> {
  const app = useApp();
  const confirm = useConfirm();

  return async question => {
    if (!(await confirm(question))) {
      return;
    }
    const latest = app.getState().sharing.get(sharing.householdId);
    // Someone who agreed to leave has not agreed to stop sharing for everyone.
    if (latest && isOwner(latest) && !isOwner(sharing)) {
      showToast('You have just become the owner. Hand over before you leave.');
    } else {
      makePrivate(app, sharing.householdId);
      showToast('This home is now private.');
    }
  };
}
