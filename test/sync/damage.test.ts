import {logUse} from '../../src/store/stockActions';
import {eventually} from '../support/sharing/eventually';
import {allAgree, phonesOnFakeServer} from '../support/sharing/family';
import type {Phone} from '../support/sharing/phone';

const {annAndBen, invitedBy} = phonesOnFakeServer();

async function restartWithDamaged(phone: Phone, part: string) {
  await phone.app.writes.settled();
  await phone.kill();
  const key = phone.sharingKeys.find(each => each.includes(`/${part}`))!;
  phone.device.storage.entries[key] = '{"cut":';
  await phone.start();
}

test('after a damaged cursor, the phone still catches up', async () => {
  const {ann, ben, bath} = await annAndBen();
  await restartWithDamaged(ben, 'cursor');

  logUse(ann.app, bath);

  await ben.shows(bath, 9);
});

test('a log whose outbox entry is damaged still arrives', async () => {
  const {ann, ben, bath} = await annAndBen();
  ben.setOnline(false);
  await ben.restart();
  logUse(ben.app, bath);
  await restartWithDamaged(ben, 'outbox');

  ben.setOnline(true);

  await ann.shows(bath, 9);
});

test('a damaged leave still reaches the server', async () => {
  const {ann, ben} = await annAndBen();
  ben.setOnline(false);
  ben.leave();
  await restartWithDamaged(ben, 'leave');

  ben.setOnline(true);

  await eventually(() => expect(ann.memberNames).toEqual(['Ann']));
});

describe('after a damaged link, a new invite', () => {
  test('brings the whole history', async () => {
    const {ann, ben, bath} = await annAndBen();
    ann.cloud.server.time += 60 * 60_000;
    logUse(ann.app, bath);
    await allAgree(ann, ben);
    await restartWithDamaged(ben, 'link');

    await ben.join(await ann.invite());

    await ben.shows(bath, 9);
  });

  test('leaves the phones alike when a log was still unsent', async () => {
    const {ann, ben, bath} = await annAndBen();
    ben.setOnline(false);
    await ben.restart();
    logUse(ben.app, bath);
    await restartWithDamaged(ben, 'link');
    ben.setOnline(true);

    await ben.join(await ann.invite());

    await allAgree(ann, ben);
  });
});

test('a log received while the disk is full is stored once there is room', async () => {
  const {ann, ben, bath} = await annAndBen();
  ben.device.storage.failsWrites = true;
  logUse(ann.app, bath);
  await eventually(() => expect(ben.app.getState().isSaveFailing).toBe(true));
  await ben.kill();
  ben.device.storage.failsWrites = false;

  await ben.start();

  await ben.shows(bath, 9);
});

test('a new key that the keychain refuses is taken at the next try', async () => {
  const {ann, ben, bath} = await annAndBen();
  jest
    .spyOn(ben.device.keychain, 'set')
    .mockRejectedValueOnce(new Error('The keychain is locked'));

  ann.remove(await invitedBy(ann, 'Cat'));
  logUse(ann.app, bath);

  await ben.shows(bath, 9);
});
