import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteField,
  doc,
  documentId,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  query,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
  type DocumentData,
  type QueryConstraint,
} from 'firebase/firestore/lite';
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

/** Writes to a document, and alters nothing. */
export const touch = (path: string) =>
  updateDoc(doc(admin, path), {noSuchField: deleteField()});

export async function touchOneOf(collectionPath: string) {
  const [path] = Object.keys(await storedIn(collectionPath, limit(1)));
  await touch(path);
}

export async function allServerIds() {
  const {docs} = await getDocs(collection(admin, 'households'));
  return docs.map(household => household.id);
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
