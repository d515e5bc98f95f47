import {z} from 'zod';
import {callable} from './callable';
import {db, households, membersOf} from './database';
import {fields} from './fields';
import {readHousehold} from './guards';
import {refusal} from './refusals';

function haveSameItems(some: string[], others: string[]): boolean {
  return (
    some.length === others.length && some.every(item => others.includes(item))
  );
}

/** Several phones may try at once. Asking for the next epoch lets one win. */
export const rotateKey = callable(
  z.strictObject({
    householdId: fields.householdId,
    epoch: fields.epoch,
    olderKeys: fields.olderKeys,
    grants: z.record(fields.uid, fields.grant),
  }),
  ({householdId, epoch, olderKeys, grants}, callerUid) =>
    db.runTransaction(async transaction => {
      const household = await readHousehold(transaction, householdId);
      const members = await transaction.get(membersOf(householdId));
      const uids = members.docs.map(member => member.id);
      if (!household || !uids.includes(callerUid)) {
        throw refusal('notMember');
      }
      if (household.epoch === epoch && household.olderKeys === olderKeys) {
        return;
      }
      const isNext = household.rotationDue && epoch === household.epoch + 1;
      if (!isNext || !haveSameItems(uids, Object.keys(grants))) {
        throw refusal('staleKey');
      }
      members.forEach(({ref, id}) =>
        transaction.update(ref, {grant: {epoch, ciphertext: grants[id]}}),
      );
      transaction.update(households.doc(householdId), {
        epoch,
        olderKeys,
        rotationDue: false,
      });
    }),
);
