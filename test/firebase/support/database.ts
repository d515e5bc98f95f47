import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  doc,
  type DocumentData,
  type Firestore,
  getDoc,
  getDocs,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';

let environment: RulesTestEnvironment;

/** Gives each test of the file an empty database. */
export function startEachTestEmpty() {
  beforeAll(async () => {
    // The SDK logs every refusal, and these tests cause many.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({});
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
}

/** The database as the rules show it to `uid`, or to someone not signed in. */
export function databaseAs(uid: string | null) {
  const context = uid
    ? environment.authenticatedContext(uid)
    : environment.unauthenticatedContext();
  return context.firestore() as unknown as Firestore;
}

async function withoutRules<Result>(use: (db: Firestore) => Promise<Result>) {
  let result!: Result;
  await environment.withSecurityRulesDisabled(async context => {
    result = await use(context.firestore() as unknown as Firestore);
  });
  return result;
}

/** Merges fields into documents, by path. */
export function seed(documents: Record<string, DocumentData>) {
  return withoutRules(db => {
    const batch = writeBatch(db);
    for (const [path, fields] of Object.entries(documents)) {
      batch.set(doc(db, path), fields, {merge: true});
    }
    return batch.commit();
  });
}

export function stored(path: string) {
  return withoutRules(async db => (await getDoc(doc(db, path))).data());
}

/** The documents of every collection with this name, by path. */
export function storedIn(collectionName: string) {
  return withoutRules(async db => {
    const {docs} = await getDocs(collectionGroup(db, collectionName));
    return Object.fromEntries(docs.map(each => [each.ref.path, each.data()]));
  });
}

export async function wholeDatabase() {
  const names = ['households', 'members', 'changes', 'invites'];
  return Object.assign({}, ...(await Promise.all(names.map(storedIn))));
}
