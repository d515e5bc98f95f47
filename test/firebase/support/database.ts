import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  query,
  serverTimestamp,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import type {DocumentData, QueryConstraint} from 'firebase/firestore/lite';
import {EMULATED_PROJECT} from '../../../dev/emulatorsClient';
import firebaseJson from '../../../firebase.json';

// The SDK logs every refusal, and these tests cause many.
setLogLevel('silent');

function connect(mockUserToken?: string | {sub: string}) {
  const {host, port} = firebaseJson.emulators.firestore;
  const db = getFirestore(initializeApp(EMULATED_PROJECT, randomUUID()));
  connectFirestoreEmulator(db, host, port, {mockUserToken});
  return db;
}

/** The emulator applies no rules to this token. */
const admin = connect('owner');

/** The database as the rules show it to `uid`, or to someone not signed in. */
export function databaseAs(uid: string | null) {
  return connect(uid ? {sub: uid} : undefined);
}

/** Merges fields into documents, by path. */
export function seed(documents: Record<string, DocumentData>) {
  const batch = writeBatch(admin);
  for (const [path, fields] of Object.entries(documents)) {
    batch.set(doc(admin, path), fields, {merge: true});
  }
  return batch.commit();
}

export async function stored(path: string) {
  return (await getDoc(doc(admin, path))).data();
}

/** The documents of a collection, by path. */
async function storedIn(path: string, ...filters: QueryConstraint[]) {
  const {docs} = await getDocs(query(collection(admin, path), ...filters));
  return Object.fromEntries(docs.map(each => [each.ref.path, each.data()]));
}

export const changesOf = (serverId: string) =>
  storedIn(`households/${serverId}/changes`);

/** Writes to one of a household's changes, and alters nothing that a phone reads. */
export async function touchAChange(serverId: string) {
  const [path] = Object.keys(await changesOf(serverId));
  await updateDoc(doc(admin, path), {touchedAt: serverTimestamp()});
}

export const invitesTo = (serverId: string) =>
  storedIn('invites', where('householdId', '==', serverId));

/** Every document that the server has about a household, by path. */
export async function dumpOf(serverId: string) {
  return {
    ...(await storedIn('households', where(documentId(), '==', serverId))),
    ...(await storedIn(`households/${serverId}/members`)),
    ...(await changesOf(serverId)),
    ...(await invitesTo(serverId)),
  };
}
