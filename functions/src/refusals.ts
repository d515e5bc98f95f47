import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';
import {MAX_MEMBERS, MAX_OPEN_INVITES, MAX_OWNED_HOUSEHOLDS} from './limits';

const REFUSALS = {
  notMember: ['permission-denied', 'Only a member may do this.'],
  notOwner: ['permission-denied', 'Only the owner may do this.'],
  noSuchMember: ['not-found', 'That person is not a member.'],
  ownerCannotLeave: [
    'failed-precondition',
    'The owner must hand over or stop sharing.',
  ],
  staleKey: ['failed-precondition', 'The key or the members have changed.'],
  inviteUnknown: ['not-found', 'There is no such invite.'],
  inviteUsed: ['already-exists', 'The invite has been used.'],
  inviteExpired: ['failed-precondition', 'The invite has expired.'],
  tooManyMembers: [
    'resource-exhausted',
    `A household has at most ${MAX_MEMBERS} members.`,
  ],
  tooManyInvites: [
    'resource-exhausted',
    `A household has at most ${MAX_OPEN_INVITES} open invites.`,
  ],
  tooManyHouseholds: [
    'resource-exhausted',
    `One person owns at most ${MAX_OWNED_HOUSEHOLDS} households.`,
  ],
} satisfies Record<string, [FunctionsErrorCode, string]>;

/** The app chooses its own words by `reason`. */
export function refusal(reason: keyof typeof REFUSALS): HttpsError {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, {reason});
}
