import type {Transaction} from 'firebase-admin/firestore';
import {type Household, households} from './database';
import {MAX_OWNED_HOUSEHOLDS} from './limits';
import {refusal} from './refusals';

export async function readHousehold(
  transaction: Transaction,
  householdId: string,
): Promise<Household | undefined> {
  return (await transaction.get(households.doc(householdId))).data();
}

export function requireOwner(
  household: Household | undefined,
  uid: string,
): asserts household is Household {
  if (household?.ownerUid !== uid) {
    throw refusal('notOwner');
  }
}

export async function requireRoomToOwn(
  transaction: Transaction,
  uid: string,
): Promise<void> {
  const owned = await transaction.get(households.where('ownerUid', '==', uid));
  if (owned.size >= MAX_OWNED_HOUSEHOLDS) {
    throw refusal('tooManyHouseholds');
  }
}
