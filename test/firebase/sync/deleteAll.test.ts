import {deleteAllData} from '../../../src/store/deleteAll';
import {addHousehold} from '../../../src/store/householdActions';
import {handOver} from '../../../src/store/sharingActions';
import {logUse} from '../../../src/store/stockActions';
import {eventually} from '../../support/sharing/eventually';
import {holdsKeys} from '../../support/sharing/family';
import type {Phone} from '../../support/sharing/phone';
import {dumpOf} from '../support/database';
import {phonesOnEmulators} from '../support/phones';

const {annAndBen} = phonesOnEmulators();

const ownsAlone = (phone: Phone) =>
  eventually(() =>
    expect(phone.sharing.members).toMatchObject([
      {displayName: phone.name, role: 'owner'},
    ]),
  );

const isWiped = (phone: Phone) =>
  eventually(() => {
    expect(phone.device.storage.entries).toEqual({});
    expect(phone.device.keychain.secrets.size).toBe(0);
  });

describe('deleting all data offline, as a member of one home and the owner of another,', () => {
  async function benDeletesAll() {
    const {ann, ben} = await annAndBen();
    addHousehold(ben.app, 'Cabin', {name: 'Loo', rolls: 3, threshold: 1});
    ben.share();
    await ben.reaches('synced');
    const cabin = ben.sharing.serverId;
    ben.setOnline(false);
    await deleteAllData(ben.app);
    await ben.restart();
    ben.setOnline(true);
    return {ann, ben, cabin};
  }

  test('leaves the first', async () => {
    const {ann} = await benDeletesAll();
    await ownsAlone(ann);
  });

  test('takes the second off the server', async () => {
    const {cabin} = await benDeletesAll();
    await eventually(async () => expect(await dumpOf(cabin)).toEqual({}));
  });

  test('ends with no value, key or account on the phone', async () => {
    const {ben} = await benDeletesAll();
    await isWiped(ben);
    await eventually(() =>
      expect(ben.cloud.clients!.auth.currentUser).toBeNull(),
    );
  });
});

test('someone who deleted all data can join again without a restart', async () => {
  const {ann, ben, bath} = await annAndBen();
  await deleteAllData(ben.app);
  await eventually(() =>
    expect(ben.cloud.clients!.auth.currentUser).toBeNull(),
  );
  await holdsKeys(ann, 2);

  await ben.join(await ann.invite());
  await ben.shows(bath, 10);
  logUse(ben.app, bath);

  await ann.shows(bath, 9);
});

test('a home outlives an owner who deleted all data before hearing of the hand-over', async () => {
  const {ann, ben} = await annAndBen();
  ben.setOnline(false);
  await ben.restart();
  await handOver(ann.app, ann.home.id, ben.sharing.uid!);

  await deleteAllData(ben.app);
  ben.setOnline(true);

  await ownsAlone(ann);
});
