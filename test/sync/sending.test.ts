import {addHousehold, switchHousehold} from '../../src/store/householdActions';
import {addRoom} from '../../src/store/roomActions';
import {retrySync} from '../../src/store/sharingActions';
import {logUse} from '../../src/store/stockActions';
import {CloudError} from '../../src/types/cloud';
import {eventually} from '../support/sharing/eventually';
import {allAgree, phonesOnFakeServer} from '../support/sharing/family';
import {eventsIn} from '../support/store';
import {countOf} from '../../src/domain/roomLog';

const {annAlone, annSharing, annAndBen} = phonesOnFakeServer();

test('a solo user never loads the cloud', async () => {
  const {ann, bath} = await annAlone();
  await ann.restart();

  logUse(ann.app, bath);
  ann.app.sync.start();
  await ann.app.writes.settled();

  expect(ann.cloud.isLoaded).toBe(false);
});

test('the cloud is not loaded by the time that the first screen can show', async () => {
  const {ann} = await annSharing();
  ann.cloud.isLoaded = false;
  await ann.kill();
  const starting = ann.start();
  const loadedWhenReady: boolean[] = [];
  ann.app.subscribe(({status}, before) => {
    if (status === 'ready' && before.status !== 'ready') {
      loadedWhenReady.push(ann.cloud.isLoaded);
    }
  });

  await starting;

  expect(loadedWhenReady).toEqual([false]);
});

test('a log and its outbox entry are stored in one transaction', async () => {
  const {ann, bath} = await annSharing();
  await ann.app.writes.settled();
  ann.device.storage.writes = [];

  logUse(ann.app, bath);
  await ann.app.writes.settled();

  expect(Object.keys(ann.device.storage.writes[0])).toEqual([
    expect.stringContaining('/log/'),
    expect.stringContaining('/outbox/'),
  ]);
});

test('a log made before syncing has started is sent', async () => {
  const {ann, ben, bath} = await annAndBen();
  await ann.restart();

  logUse(ann.app, bath);

  await ben.shows(bath, 9);
});

test('a log says who made it', async () => {
  const {ann, ben, bath} = await annAndBen();

  logUse(ben.app, bath);
  await allAgree(ann, ben);

  const {byMemberId} = eventsIn(ann.app, bath).at(-1)!;
  expect(ann.home.members.get(byMemberId!)?.displayName).toBe('Ben');
});

test('an undo reaches the other phone', async () => {
  const {ann, ben, bath} = await annAndBen();
  const undo = logUse(ann.app, bath);
  await ben.shows(bath, 9);

  undo();

  await ben.shows(bath, 10);
});

test('a sent change leaves the stored outbox', async () => {
  const {ann} = await annSharing();
  await ann.app.writes.settled();

  expect(ann.sharingKeys.filter(key => key.includes('/outbox/'))).toEqual([]);
});

test('offline, the state says what is waiting and why', async () => {
  const {ann, bath} = await annSharing();
  ann.setOnline(false);

  logUse(ann.app, bath);
  logUse(ann.app, bath);

  expect(ann.state).toBe('offline');
  expect(ann.sharing).toMatchObject({
    waiting: 2,
    problem: 'This phone has no internet connection.',
  });
});

test('a long outbox goes as one parcel', async () => {
  const {ann, bath} = await annSharing();
  ann.setOnline(false);
  [1, 2, 3, 4, 5].forEach(() => logUse(ann.app, bath));
  await ann.restart();
  const sendParcel = jest.spyOn(ann.cloud, 'sendParcel');

  ann.setOnline(true);
  await ann.reaches('synced');

  expect(sendParcel).toHaveBeenCalledTimes(1);
});

test('a household that is not on screen syncs too', async () => {
  const {ann, ben, bath} = await annAndBen();
  const [annsFirst, bensFirst] = [ann.home.id, ben.home.id];
  addHousehold(ann.app, 'Cabin');
  addRoom(ann.app, {name: 'Outhouse', rolls: 3, threshold: 1});
  ann.share();
  await ann.reaches('synced');
  await ben.join(await ann.invite());

  switchHousehold(ann.app, annsFirst);
  logUse(ann.app, bath);

  await eventually(() =>
    expect(countOf(ben.app.getState().households.get(bensFirst)!, bath)).toBe(
      9,
    ),
  );
});

describe('a change that the server refuses', () => {
  async function withRefusedLog() {
    const {ann, ben, bath} = await annAndBen();
    jest
      .spyOn(ann.cloud, 'sendParcel')
      .mockRejectedValueOnce(new CloudError('denied'));
    logUse(ann.app, bath);
    await eventually(() => expect(ann.sharing.setAside).toBe(1));
    return {ann, ben, bath};
  }

  test('does not hold up later ones', async () => {
    const {ann, ben, bath} = await withRefusedLog();

    logUse(ann.app, bath, 3);

    await ben.shows(bath, 7);
  });

  test('is sent again on Retry', async () => {
    const {ann, ben, bath} = await withRefusedLog();

    retrySync(ann.app, ann.home.id);

    await ben.shows(bath, 9);
  });
});

test('a send that fails is tried again by itself', async () => {
  const {ann, ben, bath} = await annAndBen();
  jest
    .spyOn(ann.cloud, 'sendParcel')
    .mockRejectedValueOnce(new CloudError('unreachable'));

  logUse(ann.app, bath);

  await ben.shows(bath, 9);
});
