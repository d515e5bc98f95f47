import {Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {callable} from './callable';
import {db, households, invites, membersOf} from './database';
import {fields} from './fields';
import {readHousehold, requireOwner, requireRoomToOwn} from './guards';

const FIRST_EPOCH = 1;

export const createHousehold = callable(
  z.strictObject({
    householdId: fields.householdId,
    profile: fields.profile.extend({epoch: z.literal(FIRST_EPOCH)}),
  }),
  ({householdId, profile}, callerUid) =>
    db.runTransaction(async transaction => {
      const existing = await readHousehold(transaction, householdId);
      if (existing) {
        requireOwner(existing, callerUid);
        return;
      }
      await requireRoomToOwn(transaction, callerUid);
      transaction.create(households.doc(householdId), {
        ownerUid: callerUid,
        createdAt: Timestamp.now(),
        epoch: FIRST_EPOCH,
        rotationDue: false,
        olderKeys: '',
      });
      transaction.create(membersOf(householdId).doc(callerUid), {
        role: 'owner',
        joinedAt: Timestamp.now(),
        grant: {epoch: FIRST_EPOCH, ciphertext: ''},
        profile,
      });
    }),
);

/** Removes every member and invite. False if the household is already gone. */
function shutEveryoneOut(
  householdId: string,
  callerUid: string,
): Promise<boolean> {
  return db.runTransaction(async transaction => {
    const household = await readHousehold(transaction, householdId);
    if (!household) {
      return false;
    }
    requireOwner(household, callerUid);
    const members = await transaction.get(membersOf(householdId));
    const itsInvites = await transaction.get(
      invites.where('householdId', '==', householdId),
    );
    members.forEach(member => transaction.delete(member.ref));
    itsInvites.forEach(invite => transaction.delete(invite.ref));
    return true;
  });
}

export const deleteHousehold = callable(
  z.strictObject({householdId: fields.householdId}),
  async ({householdId}, callerUid) => {
    if (await shutEveryoneOut(householdId, callerUid)) {
      const household = households.doc(householdId);
      await db.recursiveDelete(household.collection('changes'));
      // Last, because it names the owner, who may have to call again.
      await household.delete();
    }
  },
);
