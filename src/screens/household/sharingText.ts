import type {Question} from '../../components/ConfirmDialog';
import type {DeleteQuestion} from '../../components/useAskToDelete';
import {SYNC_STATE_TEXT, syncStateOf} from '../../store/sharingSelectors';
import type {ListedMember, Sharing} from '../../types/sharing';
import {plural} from '../../utils/words';

export function sharingSummary(sharing: Sharing | undefined): string {
  if (!sharing) {
    return 'Share this home, or join one';
  }
  return sharing.phase === 'member' && sharing.members.length > 0
    ? plural(sharing.members.length, 'member')
    : SYNC_STATE_TEXT[syncStateOf(sharing)];
}

export function memberName({displayName}: ListedMember): string {
  return displayName ?? 'Unnamed member';
}

export function inviteMessage(invite: string): string {
  return `Join my household on Spareroll. Copy this whole message, choose “Join a household” in the app, and paste it there. It works once, within 24 hours. It holds our key, so don’t pass it on.\n\n${invite}`;
}

export function removeQuestion(name: string): Question {
  return {
    title: `Remove ${name}?`,
    message:
      'They keep what their phone already has, but can’t read anything new. The household gets a new key, and open invites stop working.',
    confirmTitle: 'Remove member',
    isDestructive: true,
  };
}

export function handOverQuestion(name: string): Question {
  return {
    title: `Hand over to ${name}?`,
    message:
      'You stay a member. Only they will be able to invite, remove members or stop sharing.',
    confirmTitle: 'Make owner',
  };
}

export function leaveQuestion(sharing: Sharing): Question {
  return {
    title: 'Leave this household?',
    message: withUnsentWarning(
      'You keep a private copy, and the others carry on without you. Coming back takes a new invite.',
      sharing,
    ),
    confirmTitle: 'Leave household',
    isDestructive: true,
  };
}

export function stopSharingQuestion(sharing: Sharing): Question {
  return {
    title: 'Stop sharing for everyone?',
    message: withUnsentWarning(
      'The shared data is deleted from the server. You and every member can keep a private copy.',
      sharing,
    ),
    confirmTitle: 'Stop for everyone',
    isDestructive: true,
  };
}

export function keepCopyQuestion(sharing: Sharing): Question {
  return {
    title: 'Keep a private copy?',
    message: withUnsentWarning(
      'It becomes a home of your own. If you join again later, the shared home is added beside it.',
      sharing,
    ),
    confirmTitle: 'Keep',
  };
}

export function deleteCopyQuestion(homeName: string): DeleteQuestion {
  return {
    title: `Delete your copy of “${homeName}”?`,
    message:
      'Everything in it goes from this phone. Other phones keep theirs. This can’t be undone.',
  };
}

function withUnsentWarning(message: string, {waiting}: Sharing): string {
  return waiting > 0
    ? `${message}\n\n${plural(waiting, 'change')} from this phone will never reach the others.`
    : message;
}
