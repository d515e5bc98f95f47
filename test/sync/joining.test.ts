import {detailsOf} from '../../src/domain/household';
import {addHousehold, editHousehold} from '../../src/store/householdActions';
import {retrySync, shareHousehold} from '../../src/store/sharingActions';
import {deleteAllData} from '../../src/store/deleteAll';
import {logUse} from '../../src/store/stockActions';
import {eventually} from '../support/sharing/eventually';
import {allAgree, phonesOnFakeServer} from '../support/sharing/family';
import {homeIn, openHome} from '../support/store';

const {newPhone, annAlone, annSharing, annAndBen, invitedBy} =
  phonesOnFakeServer();

describe('sharing a household', () => {
  test('says so in a build where sharing is not set up', async () => {
    const app = await openHome({loadCloud: null});
    expect(() => shareHousehold(app, homeIn(app).id, 'Ann')).toThrow(
      'Sharing is not set up in this version of the app.',
    );
  });

  test('makes one household of a double tap', async () => {
    const {ann} = await annAlone();

    ann.share();
    ann.share();
    await ann.reaches('synced');

    expect(ann.cloud.server.households.size).toBe(1);
  });

  test('begun offline is finished later, with what was logged meanwhile', async () => {
    const {ann, bath} = await annAlone();
    ann.setOnline(false);
    ann.share();
    logUse(ann.app, bath);
    await ann.reaches('offline');

    ann.setOnline(true);
    await ann.reaches('synced');

    await (await invitedBy(ann, 'Ben')).shows(bath, 9);
  });

  test('shows a failed sign-in as offline, with its cause', async () => {
    const {ann} = await annAlone();
    ann.cloud.signInFailure = 'signInFailed';

    ann.share();

    await ann.reaches('offline');
    expect(ann.sharing.problem).toBe(
      'Signing in to the sharing server failed.',
    );
  });

  test('goes through on Retry once signing in works', async () => {
    const {ann} = await annAlone();
    ann.cloud.signInFailure = 'signInFailed';
    ann.share();
    await ann.reaches('offline');
    ann.cloud.signInFailure = undefined;

    retrySync(ann.app, ann.home.id);

    await ann.reaches('synced');
  });
});

describe('joining', () => {
  async function benWithInvite() {
    const {ann, bath} = await annSharing();
    return {ann, bath, ben: await newPhone('Ben'), invite: await ann.invite()};
  }

  test('switches to the shared household', async () => {
    const {ben} = await annAndBen();
    expect(detailsOf(ben.home).name).toBe('Maple Street');
  });

  test("leaves one's own household as it was", async () => {
    const {ann, ben, invite} = await benWithInvite();
    addHousehold(ben.app, 'Flat', {name: 'Loo', rolls: 3, threshold: 1});
    const own = ben.home;

    await ben.join(invite);
    await allAgree(ann, ben);

    expect(ben.app.getState().households.get(own.id)).toBe(own);
  });

  test("uploads none of one's own rooms", async () => {
    const {ann, ben, bath, invite} = await benWithInvite();
    addHousehold(ben.app, 'Flat', {name: 'Loo', rolls: 3, threshold: 1});

    await ben.join(invite);
    await allAgree(ann, ben);

    expect([...ann.home.rooms.keys()]).toEqual([bath]);
  });

  test('refuses to edit a home that has not arrived, which would rename it for all', async () => {
    const {ben, invite} = await benWithInvite();
    jest.spyOn(ben.cloud, 'watchParcels').mockReturnValue(() => {});

    const id = await ben.join(invite);

    expect(() => editHousehold(ben.app, id, {currency: 'EUR'})).toThrow(
      'This home has not arrived yet. Try again once it has synced.',
    );
  });

  test('that was resumed adds no home once all data is deleted', async () => {
    const {ben, invite} = await benWithInvite();
    // Clearing leftovers, the intent, and then the two keys.
    ben.process.killAfterStep(4);
    ben.join(invite);
    await eventually(() => expect(ben.process.isKilled).toBe(true));
    let answer = () => {};
    const redeemInvite = jest
      .spyOn(ben.cloud, 'redeemInvite')
      .mockReturnValue(new Promise(resolve => (answer = resolve)));
    await ben.restart();
    await eventually(() => expect(redeemInvite).toHaveBeenCalled());

    await deleteAllData(ben.app);
    answer();

    await eventually(() => expect(ben.sharingKeys).toEqual([]));
    expect(ben.app.getState().households.size).toBe(0);
  });

  test('makes one household of a code that is scanned twice at once', async () => {
    const {ben, invite} = await benWithInvite();

    await Promise.allSettled([ben.join(invite), ben.join(invite)]);

    expect(ben.app.getState().households.size).toBe(1);
  });

  test('refuses someone who is already a member', async () => {
    const {ann, invite} = await benWithInvite();
    await expect(ann.join(invite)).rejects.toThrow(
      'You are already a member of this household.',
    );
  });

  test('refuses an expired invite', async () => {
    const {ben, invite} = await benWithInvite();
    ben.cloud.server.expireInvites();
    await expect(ben.join(invite)).rejects.toThrow(
      'This invite has expired. Ask for a new one.',
    );
  });

  test('refuses an invite that the server does not know', async () => {
    const {ben, invite} = await benWithInvite();
    ben.cloud.server.invites.clear();
    await expect(ben.join(invite)).rejects.toThrow(
      'This invite does not belong to any shared household.',
    );
  });

  test('says when there is no network', async () => {
    const {ben, invite} = await benWithInvite();
    ben.setOnline(false);
    await expect(ben.join(invite)).rejects.toThrow(
      'This phone has no internet connection.',
    );
  });

  test('leaves nothing on the phone when it fails', async () => {
    const {ben, invite} = await benWithInvite();
    ben.cloud.server.expireInvites();

    await Promise.allSettled([ben.join(invite)]);

    expect(ben.device.storage.entries).toEqual({});
    expect(ben.device.keychain.secrets.size).toBe(0);
  });
});

test('a phone that lost its keys takes none from an invite that is refused', async () => {
  const {ann, ben} = await annAndBen();
  ben.device.keychain.secrets.clear();
  await ben.restart();
  await ben.reaches('needsInvite');
  const invite = await ann.invite();
  ben.cloud.server.expireInvites();

  await Promise.allSettled([ben.join(invite)]);

  expect(ben.device.keychain.secrets.size).toBe(0);
});
