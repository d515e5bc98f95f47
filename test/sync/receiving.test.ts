import {toChange} from '../../src/store/commit';
import {editRoom} from '../../src/store/roomActions';
import {logUse} from '../../src/store/stockActions';
import {sealChanges} from '../../src/sync/crypto/parcels';
import type {FakeCloud} from '../fakes/cloud';
import {eventually} from '../support/sharing/eventually';
import {
  allAgree,
  holdsKeys,
  phonesOnFakeServer,
} from '../support/sharing/family';
import type {Phone} from '../support/sharing/phone';
import {addLongLog} from '../support/store';

const {newPhone, annSharing, annAndBen, invitedBy} = phonesOnFakeServer();

const MINUTE = 60_000;

test('a received log and the cursor are stored in one transaction', async () => {
  const {ann, ben, bath} = await annAndBen();
  ben.device.storage.writes = [];

  logUse(ann.app, bath);
  await allAgree(ann, ben);

  expect(Object.keys(ben.device.storage.writes[0])).toEqual([
    expect.stringContaining('/log/'),
    expect.stringContaining('/cursor'),
  ]);
});

test("another phone's log replans this phone's reminders", async () => {
  const {ann, ben, bath} = await annAndBen();
  expect(await ben.device.reminders.pendingIds()).toEqual([]);

  logUse(ann.app, bath, 6);

  await eventually(async () =>
    expect(await ben.device.reminders.pendingIds()).not.toEqual([]),
  );
});

test('a room that was low only part-way through a backlog gets no reminder', async () => {
  const {ann, bath} = await annSharing();
  addLongLog(ann.app, bath, 300);
  await ann.reaches('synced');
  editRoom(ann.app, bath, {archived: true});
  await ann.reaches('synced');
  const ben = await newPhone('Ben');
  const schedule = jest.spyOn(ben.device.reminders, 'schedule');

  await ben.join(await ann.invite());
  await allAgree(ann, ben);

  expect(schedule).not.toHaveBeenCalled();
});

test('a parcel that appears behind the cursor is still read', async () => {
  const {ann, ben, bath} = await annAndBen();
  await ben.kill();
  ann.cloud.server.time -= 9 * MINUTE;
  logUse(ann.app, bath);
  await ann.reaches('synced');

  await ben.start();

  await ben.shows(bath, 9);
});

describe('a household that logged 500 changes, one an hour', () => {
  async function joinLateHousehold() {
    const {ann, bath} = await annSharing();
    const {server} = ann.cloud;
    const {serverId, deviceId} = ann.sharing;
    const keyring = await ann.keyring();
    for (let hour = 0; hour < 500; hour++) {
      const change = toChange(ann.app, ann.home, {
        events: [{id: `roll${hour}`, roomId: bath, kind: 'restock', delta: 1}],
      });
      const sealed = sealChanges(keyring, serverId, [change]);
      server.addParcel(serverId, {...sealed, deviceId});
      server.time += 60 * MINUTE;
    }
    const ben = await newPhone('Ben');
    const shown = new Set<number | undefined>();
    ben.app.subscribe(() => shown.add(ben.sharing?.progress));
    await ben.join(await ann.invite());
    await ben.reaches('synced');
    return {ben, bath, progress: [...shown].filter(each => each !== undefined)};
  }

  test('reaches someone who joins whole', async () => {
    const {ben, bath} = await joinLateHousehold();
    await ben.shows(bath, 510);
  });

  test('shows them progress that only rises', async () => {
    const {progress} = await joinLateHousehold();
    expect(progress.length).toBeGreaterThan(5);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
  });

  test('is not read again at their next start', async () => {
    const {ben} = await joinLateHousehold();
    ben.cloud.parcelsRead = 0;

    await ben.restart();
    await ben.reaches('synced');

    // Only the parcel with Ben's name lies in the last ten minutes.
    expect(ben.cloud.parcelsRead).toBe(1);
  });
});

describe('a parcel that cannot be opened', () => {
  async function sendDamage(phone: Phone<FakeCloud>) {
    const damaged = {deviceId: 'other', epoch: 1, ciphertext: 'bm9uc2Vuc2U='};
    phone.cloud.server.addParcel(phone.sharing.serverId, damaged);
    await eventually(() => expect(phone.sharing.setAside).toBe(1));
  }

  test('does not hold up later ones', async () => {
    const {ann, ben, bath} = await annAndBen();
    await sendDamage(ben);

    logUse(ann.app, bath);

    await ben.shows(bath, 9);
  });

  test('is still counted after a restart with no network', async () => {
    const {ann} = await annSharing();
    await sendDamage(ann);
    ann.setOnline(false);

    await ann.restart();

    await eventually(() => expect(ann.sharing.setAside).toBe(1));
  });

  test('is applied once its key arrives', async () => {
    const {ann, ben, bath} = await annAndBen();
    const releaseKeys = await holdBackRotations(ben);
    ann.remove(await invitedBy(ann, 'Cat'));
    await holdsKeys(ann, 2);
    logUse(ann.app, bath);
    await eventually(() => expect(ben.sharing.setAside).toBe(1));

    releaseKeys();

    await ben.shows(bath, 9);
    await eventually(() => expect(ben.sharing.setAside).toBe(0));
  });
});

/** Keeps news of a rotation from a phone. Returns a way to let it through. */
async function holdBackRotations(phone: Phone<FakeCloud>) {
  const {watchHousehold} = phone.cloud;
  let deliver = () => {};
  phone.cloud.watchHousehold = (serverId, {next, error}) =>
    watchHousehold(serverId, {
      error,
      next(household) {
        deliver = () => next(household);
        if (household.epoch === 1 && !household.rotationDue) {
          deliver();
        }
      },
    });
  await phone.restart();
  await phone.reaches('synced');
  return () => deliver();
}
