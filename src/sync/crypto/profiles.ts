import {z} from 'zod';
import type {CloudMember, Sealed} from '../../types/cloud';
import {publicKeyOf} from './grants';
import {sealWith, unsealWith, type Keyring} from './keyring';
import {keySchema} from './sealing';

const profileSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  publicKey: keySchema,
});

type Profile = z.infer<typeof profileSchema>;

/** The public key is sealed too, so that the server cannot swap in its own. */
export function sealProfile(
  keyring: Keyring,
  uid: string,
  displayName: string,
): Sealed {
  const publicKey = publicKeyOf(keyring.secretKey);
  return sealWith(keyring, JSON.stringify({uid, displayName, publicKey}));
}

/** A profile that was copied from another member's document does not open. */
export function openProfile(
  keyring: Keyring,
  member: CloudMember,
): Profile | undefined {
  const profile = unsealWith(keyring, member.profile, profileSchema);
  return profile?.uid === member.uid ? profile : undefined;
}
