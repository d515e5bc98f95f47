import {commit} from '../../../src/store/commit';
import {logUse} from '../../../src/store/stockActions';
import {readInvite} from '../../../src/sync/crypto/invites';
import {openGrant} from '../../../src/sync/crypto/grants';
import {openChanges} from '../../../src/sync/crypto/parcels';
import {unseal} from '../../../src/sync/crypto/sealing';
import {z} from 'zod';
import {allAgree, holdsKeys} from '../../support/sharing/family';
import type {Phone} from '../../support/sharing/phone';
import {changesOf, dumpOf} from '../support/database';
import {phonesOnEmulators} from '../support/phones';

const {annAndBen, invitedBy} = phonesOnEmulators();

async function inviteAndRemove(owner: Phone, name: string) {
  const keysBefore = (await owner.keyring()).keys.size;
  owner.remove(await invitedBy(owner, name));
  await holdsKeys(owner, keysBefore + 1);
}

/** Every value in the documents, with the name of its field. */
function fieldsIn(value: unknown, name = ''): [string, unknown][] {
  const isMap = value?.constructor === Object;
  return isMap
    ? Object.entries(value).flatMap(([key, inner]) => fieldsIn(inner, key))
    : [[name, value]];
}

const textsIn = (documents: object) =>
  fieldsIn(documents).flatMap(([, value]) =>
    typeof value === 'string' ? [value] : [],
  );

describe('a dump of the whole database', () => {
  async function busyHousehold() {
    const {ann, ben, bath} = await annAndBen();
    await inviteAndRemove(ann, 'Catherine');
    logUse(ben.app, bath);
    const product = {
      brand: 'Cloudsoft',
      name: 'Quilted',
      usualPrice: 1_234_560,
    };
    const sizes = {ply: 3, sheetsPerRoll: 200, rollsPerPack: 9};
    commit(ann.app, ann.home.id, {
      records: [{type: 'product', id: 'quilted', ...product, ...sizes}],
    });
    const {code} = readInvite(await ann.invite());
    await invitedBy(ann, 'Dorothea');
    await allAgree(ann, ben);
    return {ann, ben, bath, code};
  }

  test('holds no name, price, invite code or key', async () => {
    const {ann, ben, bath, code} = await busyHousehold();
    const keyrings = [await ann.keyring(), await ben.keyring()];
    const keys = keyrings.flatMap(each => [
      each.secretKey,
      ...each.keys.values(),
    ]);
    const words = [
      'Maple Street',
      'Main bath',
      'Dorothea',
      'Cloudsoft',
      '1234560',
    ];
    const secrets = [
      ...[...words, bath, code, ...keys].map(text => Buffer.from(text)),
      ...keys.map(key => Buffer.from(key, 'base64')),
    ];

    const dump = await dumpOf(ann.sharing.serverId);

    const asStoredAndDecoded = Buffer.concat([
      Buffer.from([...Object.keys(dump), ...textsIn(dump)].join()),
      ...textsIn(dump).map(text => Buffer.from(text, 'base64')),
    ]);
    expect(asStoredAndDecoded.includes(ben.sharing.deviceId)).toBe(true);
    expect(secrets.filter(each => asStoredAndDecoded.includes(each))).toEqual(
      [],
    );
  });

  test('holds no count: its only numbers are key epochs', async () => {
    const {ann} = await busyHousehold();

    const numbers = fieldsIn(await dumpOf(ann.sharing.serverId)).filter(
      ([, value]) => typeof value === 'number',
    );

    expect(new Set(numbers.map(([name]) => name))).toEqual(new Set(['epoch']));
  });
});

test.each([
  ['was removed', (ann: Phone, ben: Phone) => ann.remove(ben)],
  ['left', (_ann: Phone, ben: Phone) => ben.leave()],
])('the keys of someone who %s open nothing written later', async (_, part) => {
  const {ann, ben, bath} = await annAndBen();
  const {keys, secretKey} = await ben.keyring();
  const opensForBen = (text: string) =>
    openGrant(text, secretKey) !== undefined ||
    [...keys.values()].some(key => unseal(text, key, z.unknown()));
  const before = textsIn(await dumpOf(ann.sharing.serverId));

  part(ann, ben);
  await holdsKeys(ann, 2);
  logUse(ann.app, bath);
  await invitedBy(ann, 'Cat');

  const after = textsIn(await dumpOf(ann.sharing.serverId));
  const later = after.filter(text => !before.includes(text));
  expect(before.some(opensForBen)).toBe(true);
  expect(later).not.toEqual([]);
  expect(later.filter(opensForBen)).toEqual([]);
});

test('what the owner logs offline after a removal goes under the new key', async () => {
  const {ann, ben, bath} = await annAndBen();
  const bensKeys = await ben.keyring();
  const before = await changesOf(ann.sharing.serverId);
  ann.setOnline(false);
  ann.remove(ben);
  logUse(ann.app, bath);

  ann.setOnline(true);
  await ann.reaches('synced');

  const later = Object.entries(await changesOf(ann.sharing.serverId))
    .filter(([path]) => !before[path])
    .map(([, {ciphertext}]) =>
      openChanges(bensKeys, ann.sharing.serverId, {epoch: 1, ciphertext}),
    );
  expect(later).toEqual([undefined]);
});

describe('after two rotations', () => {
  async function logAndRotateTwice(ann: Phone, bath: string) {
    logUse(ann.app, bath);
    await inviteAndRemove(ann, 'Cat');
    logUse(ann.app, bath);
    await inviteAndRemove(ann, 'Dan');
    logUse(ann.app, bath);
    await ann.reaches('synced');
  }

  test('someone who was offline throughout reads everything', async () => {
    const {ann, ben, bath} = await annAndBen();
    ben.setOnline(false);
    await logAndRotateTwice(ann, bath);

    ben.setOnline(true);

    await allAgree(ann, ben);
    await ben.shows(bath, 7);
  });

  test('what they logged meanwhile arrives', async () => {
    const {ann, ben, bath} = await annAndBen();
    ben.setOnline(false);
    logUse(ben.app, bath);
    await logAndRotateTwice(ann, bath);

    ben.setOnline(true);

    await ann.shows(bath, 6);
  });

  test('someone who joins reads everything', async () => {
    const {ann, bath} = await annAndBen();
    await logAndRotateTwice(ann, bath);

    const eve = await invitedBy(ann, 'Eve');

    await eve.shows(bath, 7);
  });
});
