import {z} from 'zod';
import type {CloudHousehold, Rotation, Sealed} from '../../types/cloud';
import {makeGrant, openGrant} from './grants';
import type {Keyring} from './keyring';
import {openProfile} from './profiles';
import {keySchema, newKey, seal, unseal} from './sealing';

const olderKeysSchema = z.array(z.tuple([z.int(), keySchema]));

/**
 * Makes the next key and boxes it to each member. The key itself is dropped:
 * another phone's rotation may win, so this one too waits for its grant.
 */
export function makeRotation(
  keyring: Keyring,
  household: CloudHousehold,
): Rotation {
  const key = newKey();
  const grants = household.members.map(member => {
    const profile = openProfile(keyring, member);
    return [member.uid, profile ? makeGrant(key, profile.publicKey) : ''];
  });
  return {
    epoch: household.epoch + 1,
    olderKeys: seal(JSON.stringify([...keyring.keys]), key),
    grants: Object.fromEntries(grants),
  };
}

/** Gives every key up to the household's epoch, or `undefined` if locked out. */
export function completeKeyring(
  keyring: Keyring,
  {epoch, olderKeys}: CloudHousehold,
  grant: Sealed,
): Keyring | undefined {
  const newest =
    keyring.keys.get(epoch) ?? openGrant(grant.ciphertext, keyring.secretKey);
  if (!newest) {
    return undefined;
  }
  const older = unseal(olderKeys, newest, olderKeysSchema);
  const keys = new Map(older).set(epoch, newest);
  // Only a member can have sealed a key that this phone already holds.
  const isFromMember = [...keys].some(
    ([itsEpoch, key]) => keyring.keys.get(itsEpoch) === key,
  );
  return isFromMember
    ? {...keyring, keys: new Map([...keyring.keys, ...keys])}
    : undefined;
}
