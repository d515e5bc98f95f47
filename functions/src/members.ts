import {Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {callable} from './callable';
import {db, households, membersOf} from './database';
import {fields} from './fields';
import {readHousehold, requireOwner, requireRoomToOwn} from './guards';
import {readOpenInvites} from './invites';
import {refusal} from './refusals';

const aboutMember = z.strictObject({
  householdId: fields.householdId,
  uid: fields.uid,
});

export const removeMember = callable(
  aboutMember,
  ({householdId, uid}, callerUid) =>
    db.runTransaction(async transaction => {
      const household = await readHousehold(transaction, householdId);
      if (uid !== callerUid) {
        requireOwner(household, callerUid);
      }
      if (uid === household?.ownerUid) {
        throw refusal('ownerCannotLeave');
      }
      const member = await transaction.get(membersOf(householdId).doc(uid));
      if (!member.exists) {
        return;
      }
      // Open invites hold the key that is about to be replaced.
      for (const invite of await readOpenInvites(transaction, householdId)) {
        transaction.update(invite.ref, {expiresAt: Timestamp.fromMillis(0)});
      }
      transaction.delete(member.ref);
      transaction.update(households.doc(householdId), {rotationDue: true});
    }),
);

export const transferOwnership = callable(
  aboutMember,
  ({householdId, uid}, callerUid) =>
    db.runTransaction(async transaction => {
      const household = await readHousehold(transaction, householdId);
      const members = membersOf(householdId);
      const caller = await transaction.get(members.doc(callerUid));
      if (caller.exists && household?.ownerUid === uid) {
        return;
      }
      requireOwner(household, callerUid);
      const heir = await transaction.get(members.doc(uid));
      if (!heir.exists) {
        throw refusal('noSuchMember');
      }
      await requireRoomToOwn(transaction, uid);
      transaction.update(caller.ref, {role: 'member'});
      transaction.update(heir.ref, {role: 'owner'});
      transaction.update(households.doc(householdId), {ownerUid: uid});
    }),
);
