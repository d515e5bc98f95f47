import {deleteAllData} from '../../src/store/deleteAll';
import {addHousehold} from '../../src/store/householdActions';
import {loadStoredData} from '../../src/store/load';
import {changeSettings} from '../../src/store/settingsActions';
import {shareHousehold} from '../../src/store/sharingActions';
import {
  backgroundWork,
  launch,
  launchHome,
  pendingIn,
  relaunch,
} from '../support/runningStore';

async function usedPhone() {
  const app = await launchHome();
  addHousehold(app, 'Cabin', {name: 'Loo', rolls: 1, threshold: 4});
  changeSettings(app, {leadDays: 7});
  await app.services.keychain.set('some-key', 'secret');
  await backgroundWork();
  return app;
}

test('deleting all data leaves nothing in storage', async () => {
  const app = await usedPhone();

  await deleteAllData(app);
  await backgroundWork();

  expect(app.services.storage.entries).toEqual({});
});

test('deleting all data leaves nothing in the keychain', async () => {
  const app = await usedPhone();

  await deleteAllData(app);

  expect(await app.services.keychain.names()).toEqual([]);
});

test('deleting all data leaves no reminder', async () => {
  const app = await usedPhone();

  await deleteAllData(app);

  expect(await pendingIn(app)).toEqual([]);
});

test('deleting all data puts the settings back to their defaults', async () => {
  const app = await usedPhone();

  await deleteAllData(app);

  expect(app.getState().settings.leadDays).toBe(3);
});

test.each([2, 3])(
  'the next start finishes deleting after a kill at write %i',
  async write => {
    const app = await usedPhone();
    app.services.storage.killAtWrite(write);

    deleteAllData(app);
    const restarted = await relaunch(app);

    expect(restarted.services.storage.entries).toEqual({});
  },
);

describe('when the keychain fails', () => {
  async function deleteWithLockedKeychain() {
    const app = await usedPhone();
    jest
      .spyOn(app.services.keychain, 'remove')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
    await deleteAllData(app);
    return app;
  }

  test('storage keeps only the intent', async () => {
    const app = await deleteWithLockedKeychain();

    expect(app.services.storage.entries).toEqual({deletingAll: 'true'});
  });

  test('no reminder is left', async () => {
    expect(await pendingIn(await deleteWithLockedKeychain())).toEqual([]);
  });

  test('Retry finishes deleting', async () => {
    const app = await deleteWithLockedKeychain();

    await loadStoredData(app);

    expect(await app.services.keychain.names()).toEqual([]);
  });
});

test('a home added afterwards survives the next start', async () => {
  const app = await usedPhone();
  await deleteAllData(app);

  addHousehold(app, 'New home');

  expect((await relaunch(app)).getState().households.size).toBe(1);
});

test('offline, a shared home leaves behind only its pending leave', async () => {
  const app = await launch({loadCloud: () => new Promise(() => {})});
  shareHousehold(app, addHousehold(app, 'Cabin'), 'Anna');

  await deleteAllData(app);

  const {storage} = (await relaunch(app)).services;
  expect(Object.keys(storage.entries)).toEqual([
    expect.stringMatching(/^sharing\/.+\/leave$/),
  ]);
});
