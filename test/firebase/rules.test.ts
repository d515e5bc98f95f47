import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore/lite';
import {databaseAs, seed} from './support/database';

const HOME = 'households/home';
const profile = {epoch: 2, ciphertext: 'c2VhbGVk'};
const newProfile = {epoch: 2, ciphertext: 'bmV3'};

// Olive owns the household, Max is a member, Rex was removed, and Sam is a
// stranger with a household of his own.
beforeEach(() =>
  seed({
    [HOME]: {ownerUid: 'olive', epoch: 2, rotationDue: false},
    [`${HOME}/members/olive`]: {role: 'owner', profile},
    [`${HOME}/members/max`]: {role: 'member', profile},
    [`${HOME}/changes/byMax`]: {authorUid: 'max', epoch: 2},
    [`${HOME}/changes/byRex`]: {authorUid: 'rex', epoch: 1},
    'households/other': {ownerUid: 'sam', epoch: 2, rotationDue: false},
    'households/other/members/sam': {role: 'owner', profile},
    'invites/hash': {householdId: 'home', redeemedBy: 'rex'},
  }),
);

function verdictOn(request: Promise<unknown>) {
  return request.then(
    () => 'allowed',
    error => (error.code === 'permission-denied' ? 'refused' : error),
  );
}

function as(uid: string | null) {
  const db = databaseAs(uid);
  return {
    get: (path: string) => verdictOn(getDoc(doc(db, path))),
    list: (path: string) => verdictOn(getDocs(collection(db, path))),
    delete: (path: string) => verdictOn(deleteDoc(doc(db, path))),
    set: (path: string, fields: object) =>
      verdictOn(setDoc(doc(db, path), fields, {merge: true})),
    addChange: (fields: object = {}) =>
      verdictOn(
        addDoc(collection(db, `${HOME}/changes`), {
          authorUid: uid,
          deviceId: 'phone',
          at: serverTimestamp(),
          epoch: 2,
          ciphertext: 'c2VhbGVk',
          ...fields,
        }),
      ),
  };
}

describe.each([
  ['a member', 'allowed', 'max'],
  ['a stranger', 'refused', 'sam'],
  ['a removed member', 'refused', 'rex'],
  ['someone not signed in', 'refused', null],
])('%s is %s', (_who, verdict, uid) => {
  test('to read the household', async () => {
    expect(await as(uid).get(HOME)).toBe(verdict);
  });

  test('to list its members', async () => {
    expect(await as(uid).list(`${HOME}/members`)).toBe(verdict);
  });

  test("to read the owner's member document", async () => {
    expect(await as(uid).get(`${HOME}/members/olive`)).toBe(verdict);
  });

  test('to list its changes', async () => {
    expect(await as(uid).list(`${HOME}/changes`)).toBe(verdict);
  });

  test('to add a change', async () => {
    expect(await as(uid).addChange()).toBe(verdict);
  });
});

describe('households', () => {
  test('cannot be listed', async () => {
    expect(await as('olive').list('households')).toBe('refused');
  });

  test('cannot be created by a client', async () => {
    const fields = {ownerUid: 'sam'};
    expect(await as('sam').set('households/new', fields)).toBe('refused');
  });

  test('cannot be edited, even by the owner', async () => {
    expect(await as('olive').set(HOME, {epoch: 3})).toBe('refused');
  });

  test('cannot be deleted, even by the owner', async () => {
    expect(await as('olive').delete(HOME)).toBe('refused');
  });
});

describe('a member document', () => {
  const MAX = `${HOME}/members/max`;
  const REX = `${HOME}/members/rex`;

  test('can still be looked for by the member who was removed', async () => {
    expect(await as('rex').get(REX)).toBe('allowed');
  });

  test('cannot be put back by the member who was removed', async () => {
    expect(await as('rex').set(REX, {profile})).toBe('refused');
  });

  test('takes a new profile from its member', async () => {
    expect(await as('max').set(MAX, {profile: newProfile})).toBe('allowed');
  });

  test('takes no profile from anyone else, even the owner', async () => {
    expect(await as('olive').set(MAX, {profile: newProfile})).toBe('refused');
  });

  test.each([
    ['their own role', {role: 'owner'}],
    ['their own key grant', {grant: newProfile}],
    ['an extra plaintext field', {displayName: 'Max'}],
    ['plaintext in the profile', {profile: {...newProfile, name: 'Max'}}],
    ['a stale epoch', {profile: {...newProfile, epoch: 1}}],
    ['a long profile', {profile: {epoch: 2, ciphertext: 'A'.repeat(1025)}}],
  ])('refuses its member %s', async (_what, fields) => {
    expect(await as('max').set(MAX, fields)).toBe('refused');
  });

  test('cannot be deleted, as leaving must rotate the key', async () => {
    expect(await as('max').delete(MAX)).toBe('refused');
  });
});

describe('a change', () => {
  test('may hold 256 kB', async () => {
    const ciphertext = 'A'.repeat(256_000);
    expect(await as('max').addChange({ciphertext})).toBe('allowed');
  });

  test.each([
    ["another's uid as its author", {authorUid: 'olive'}],
    ['an extra plaintext field', {roomName: 'Main bath'}],
    ['a stale epoch', {epoch: 1}],
    ['a future epoch', {epoch: 3}],
    ["a client's timestamp", {at: Timestamp.now()}],
    ['more than 256 kB', {ciphertext: 'A'.repeat(256_001)}],
    ['a ciphertext that is not text', {ciphertext: {rolls: 4}}],
    ['a long device id', {deviceId: 'A'.repeat(65)}],
  ])('is refused with %s', async (_what, fields) => {
    expect(await as('max').addChange(fields)).toBe('refused');
  });

  test('is refused while a rotation is due', async () => {
    await seed({[HOME]: {rotationDue: true}});
    expect(await as('max').addChange()).toBe('refused');
  });

  test('cannot be edited, even by its author', async () => {
    const edit = {ciphertext: 'bmV3'};
    expect(await as('max').set(`${HOME}/changes/byMax`, edit)).toBe('refused');
  });

  test('cannot be deleted, even by its author', async () => {
    expect(await as('max').delete(`${HOME}/changes/byMax`)).toBe('refused');
  });
});

describe('invites', () => {
  test('cannot be read, even by the owner', async () => {
    expect(await as('olive').get('invites/hash')).toBe('refused');
  });

  test('cannot be written by a client', async () => {
    const invite = {householdId: 'home'};
    expect(await as('sam').set('invites/new', invite)).toBe('refused');
  });
});
