import {
  type QueryDocumentSnapshot,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import {z} from 'zod';
import {callable} from './callable';
import {db, type Invite, invites, inviteWithCode, membersOf} from './database';
import {fields} from './fields';
import {readHousehold, requireOwner} from './guards';
import {INVITE_LIFETIME_MS, MAX_MEMBERS, MAX_OPEN_INVITES} from './limits';
import {refusal} from './refusals';

function hasExpired(invite: Invite): boolean {
  return invite.expiresAt.toMillis() <= Date.now();
}

export async function readOpenInvites(
  transaction: Transaction,
  householdId: string,
): Promise<QueryDocumentSnapshot<Invite>[]> {
  const unused = await transaction.get(
    invites
      .where('householdId', '==', householdId)
      .where('redeemedBy', '==', null),
  );
  return unused.docs.filter(invite => !hasExpired(invite.data()));
}

export const createInvite = callable(
  z.strictObject({
    householdId: fields.householdId,
    code: fields.inviteCode,
    epoch: fields.epoch,
  }),
  ({householdId, code, epoch}, callerUid) =>
    db.runTransaction(async transaction => {
      const household = await readHousehold(transaction, householdId);
      requireOwner(household, callerUid);
      if (household.rotationDue || household.epoch !== epoch) {
        throw refusal('staleKey');
      }
      const existing = (await transaction.get(inviteWithCode(code))).data();
      if (existing?.householdId === householdId) {
        return;
      }
      if (existing) {
        throw refusal('inviteUsed');
      }
      const open = await readOpenInvites(transaction, householdId);
      if (open.length >= MAX_OPEN_INVITES) {
        throw refusal('tooManyInvites');
      }
      transaction.create(inviteWithCode(code), {
        householdId,
        expiresAt: Timestamp.fromMillis(Date.now() + INVITE_LIFETIME_MS),
        redeemedBy: null,
      });
    }),
);

function requireOpen(invite: Invite): void {
  if (invite.redeemedBy) {
    throw refusal('inviteUsed');
  }
  if (hasExpired(invite)) {
    throw refusal('inviteExpired');
  }
}

export const redeemInvite = callable(
  z.strictObject({
    householdId: fields.householdId,
    code: fields.inviteCode,
    profile: fields.profile,
  }),
  ({householdId, code, profile}, callerUid) =>
    db.runTransaction(async transaction => {
      const invite = (await transaction.get(inviteWithCode(code))).data();
      const household = await readHousehold(transaction, householdId);
      if (!household || invite?.householdId !== householdId) {
        throw refusal('inviteUnknown');
      }
      const members = await transaction.get(membersOf(householdId));
      const isMember = members.docs.some(member => member.id === callerUid);
      const isRetry = isMember && invite.redeemedBy === callerUid;
      if (!isRetry) {
        requireOpen(invite);
      }

      const caller = membersOf(householdId).doc(callerUid);
      if (isMember) {
        // A member who lost their keys comes back with a new public key.
        transaction.update(caller, {profile});
      } else if (members.size >= MAX_MEMBERS) {
        throw refusal('tooManyMembers');
      } else {
        transaction.create(caller, {
          role: 'member',
          joinedAt: Timestamp.now(),
          grant: {epoch: household.epoch, ciphertext: ''},
          profile,
        });
      }
      transaction.update(inviteWithCode(code), {redeemedBy: callerUid});
    }),
);
