import {createHash} from 'node:crypto';
import {initializeApp} from 'firebase-admin/app';
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Timestamp,
} from 'firebase-admin/firestore';

export interface Sealed {
  epoch: number;
  ciphertext: string;
}

export interface Household {
  ownerUid: string;
  createdAt: Timestamp;
  epoch: number;
  rotationDue: boolean;
  /** Sealed under the newest key. Empty until the first rotation. */
  olderKeys: string;
}

export interface Member {
  role: 'owner' | 'member';
  joinedAt: Timestamp;
  /** The newest key, boxed to this member. Empty until they see a rotation. */
  grant: Sealed;
  profile: Sealed;
}

export interface Invite {
  householdId: string;
  expiresAt: Timestamp;
  redeemedBy: string | null;
}

export const db = getFirestore(initializeApp());

export const households = db.collection(
  'households',
) as CollectionReference<Household>;

export const invites = db.collection('invites') as CollectionReference<Invite>;

export function membersOf(householdId: string): CollectionReference<Member> {
  const members = households.doc(householdId).collection('members');
  return members as CollectionReference<Member>;
}

/** Only the hash is stored, so a copy of the database lets nobody in. */
export function inviteWithCode(code: string): DocumentReference<Invite> {
  return invites.doc(createHash('sha256').update(code).digest('hex'));
}
