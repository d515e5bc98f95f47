import {z} from 'zod';
import {changeSchema, type Change} from '../../types/change';
import type {Sealed} from '../../types/cloud';
import {sealWith, unsealWith, type Keyring} from './keyring';

// Compiled, because a backlog passes thousands of parcels through it.
const contentsSchema = z.compile(
  z.object({serverId: z.string(), changes: z.array(changeSchema)}),
);

export function sealChanges(
  keyring: Keyring,
  serverId: string,
  changes: Change[],
): Sealed {
  return sealWith(keyring, JSON.stringify({serverId, changes}));
}

/** Gives `undefined` for an unknown key, a newer format or damage. */
export function openChanges(
  keyring: Keyring,
  serverId: string,
  parcel: Sealed,
): Change[] | undefined {
  const contents = unsealWith(keyring, parcel, contentsSchema);
  return contents?.serverId === serverId ? contents.changes : undefined;
}
