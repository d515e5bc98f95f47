import {RuleError} from '../domain/ruleError';
import {CloudError, type CloudFailure} from '../types/cloud';

const MESSAGES: Record<CloudFailure, string> = {
  notSetUp: 'Sharing is not set up in this version of the app.',
  offline: 'This phone has no internet connection.',
  unreachable: 'The sharing server cannot be reached.',
  signInFailed: 'Signing in to the sharing server failed.',
  denied: 'The sharing server refused this phone.',
  notMember: 'You are no longer a member of this household.',
  notOwner: 'Only the owner of the household can do this.',
  noSuchMember: 'That person is no longer a member.',
  ownerCannotLeave: 'Hand the household over first, or stop sharing it.',
  staleKey: 'The household is getting a new key. Try again in a moment.',
  inviteUnknown: 'This invite does not belong to any shared household.',
  inviteUsed: 'This invite has already been used. Ask for a new one.',
  inviteExpired: 'This invite has expired. Ask for a new one.',
  tooManyMembers: 'This household is full: it has 20 members.',
  tooManyInvites:
    'There are 10 open invites. Wait until one is used or is a day old.',
  tooManyHouseholds: 'One person can own at most 20 shared households.',
};

/** Says what went wrong, in words for the user. */
export function describeProblem(error: unknown): string {
  if (error instanceof CloudError) {
    return MESSAGES[error.reason];
  }
  return error instanceof RuleError
    ? error.message
    : 'This phone could not read or save its sharing data.';
}

export function throwForUser(error: unknown): never {
  throw new RuleError(describeProblem(error));
}
