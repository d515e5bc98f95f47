import type {z} from 'zod';
import type {Sealed} from '../../types/cloud';
import {newKey, seal, unseal, type Key} from './sealing';

const FIRST_EPOCH = 1;

/** One member's secrets for one household. */
export interface Keyring {
  /** The household's keys, by epoch. Each rotation adds one. */
  keys: ReadonlyMap<number, Key>;
  /** Opens this member's grants. */
  secretKey: Key;
}

export interface EpochKey {
  epoch: number;
  key: Key;
}

/** Starts from the key in an invite, or from a new household's first key. */
export function newKeyring(
  {epoch, key}: EpochKey = {epoch: FIRST_EPOCH, key: newKey()},
): Keyring {
  return {keys: new Map([[epoch, key]]), secretKey: newKey()};
}

export function newestKey({keys}: Keyring): EpochKey {
  const [epoch, key] = [...keys].reduce((a, b) => (b[0] > a[0] ? b : a));
  return {epoch, key};
}

export function sealWith(keyring: Keyring, json: string): Sealed {
  const {epoch, key} = newestKey(keyring);
  return {epoch, ciphertext: seal(json, key)};
}

export function unsealWith<Value>(
  keyring: Keyring,
  {epoch, ciphertext}: Sealed,
  schema: z.ZodType<Value, Value>,
): Value | undefined {
  const key = keyring.keys.get(epoch);
  return key ? unseal(ciphertext, key, schema) : undefined;
}
