import {forgetHousehold} from '../../src/store/householdActions';
import {
  handOver,
  isPendingLeaveKey,
  leaveAllHouseholds,
} from '../../src/store/sharingActions';
import {logUse} from '../../src/store/stockActions';
import {CloudError} from '../../src/types/cloud';
import {eventually} from '../support/sharing/eventually';
import {phonesOnFakeServer} from '../support/sharing/family';
import type {Phone} from '../support/sharing/phone';

const {annAndBen, invitedBy} = phonesOnFakeServer();

const isAlone = (owner: Phone) =>
  eventually(() => expect(owner.memberNames).toEqual([owner.name]));

test('someone who leaves has a private copy at once, offline too', async () => {
  const {ben, bath} = await annAndBen();
  ben.setOnline(false);

  ben.leave();

  expect(ben.state).toBe('private');
  await ben.shows(bath, 10);
});

test('what is logged in the private copy is not sent', async () => {
  const {ann, ben, bath} = await annAndBen();

  ben.leave();
  logUse(ben.app, bath);

  await isAlone(ann);
  await ann.shows(bath, 10);
});

test('a private copy can be shared afresh', async () => {
  const {ben, bath} = await annAndBen();
  ben.leave();

  ben.share();
  await ben.reaches('synced');

  await (await invitedBy(ben, 'Cat')).shows(bath, 10);
});

test('when the owner stops sharing, the others keep their copy', async () => {
  const {ann, ben, bath} = await annAndBen();

  ann.leave();

  await ben.reaches('removed');
  await ben.shows(bath, 10);
});

test('a member cannot remove someone else', async () => {
  const {ann, ben} = await annAndBen();
  expect(() => ben.remove(ann)).toThrow(
    'Only the owner of the household can do this.',
  );
});

describe('until the server has heard of a removal', () => {
  async function annRemovingCat() {
    const {ann, ben} = await annAndBen();
    const cat = await invitedBy(ann, 'Cat');
    jest
      .spyOn(ann.cloud, 'removeMember')
      .mockRejectedValue(new CloudError('unreachable'));
    ann.remove(cat);
    return {ann, ben};
  }

  test('no invite is made, as the removal would void it', async () => {
    const {ann} = await annRemovingCat();
    await expect(ann.invite()).rejects.toThrow(
      'A member is still being removed. Try again after the next sync.',
    );
  });

  test('the owner cannot hand over, which would drop the removal', async () => {
    const {ann, ben} = await annRemovingCat();
    await expect(
      handOver(ann.app, ann.home.id, ben.sharing.uid!),
    ).rejects.toThrow(
      'A member is still being removed. Try again after the next sync.',
    );
  });
});

test('a removed member keeps their name in the history', async () => {
  const {ann, ben} = await annAndBen();

  ann.remove(ben);

  await isAlone(ann);
  expect(ann.home.members.get(ben.sharing.uid!)?.displayName).toBe('Ben');
});

test('deleting a shared household from the phone leaves it', async () => {
  const {ann, ben} = await annAndBen();

  await forgetHousehold(ben.app, ben.home.id);

  await isAlone(ann);
});

describe('deleting all data while offline', () => {
  async function benDeletesAll() {
    const {ann, ben} = await annAndBen();
    ben.setOnline(false);
    leaveAllHouseholds(ben.app);
    await ben.app.writes.removeWhere(key => !isPendingLeaveKey(key));
    await ben.restart();
    return {ann, ben};
  }

  test('keeps only the pending leave', async () => {
    const {ben} = await benDeletesAll();
    expect(Object.keys(ben.device.storage.entries)).toEqual([
      expect.stringMatching(/^sharing\/.+\/leave$/),
    ]);
  });

  test('leaves the household once the network is back', async () => {
    const {ann, ben} = await benDeletesAll();
    ben.setOnline(true);
    await isAlone(ann);
  });

  test('drops the account once the server has heard', async () => {
    const {ben} = await benDeletesAll();
    ben.setOnline(true);
    await eventually(() => expect(ben.cloud.uid).toBeUndefined());
  });
});
