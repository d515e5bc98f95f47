import {commit} from '../../src/store/commit';
import {addRoom} from '../../src/store/roomActions';
import {eventually} from '../support/sharing/eventually';
import {
  addLongLog,
  homeIn,
  openHome,
  openStore,
  restart,
  type TestStore,
} from '../support/store';

/** Its rooms' logs fill more stored values than one transaction takes. */
async function openGuestHouse() {
  const app = await openHome();
  for (const name of ['East wing', 'West wing']) {
    addLongLog(app, addRoom(app, {name, rolls: 0, threshold: 0}), 26_000);
  }
  await app.writes.settled();
  return app;
}

function deleteEveryRoom(app: TestStore) {
  const deletions = [...homeIn(app).rooms.keys()].map(id => ({id}));
  commit(app, homeIn(app).id, {deletions});
}

const journalKeysIn = (app: TestStore) =>
  Object.keys(app.services.storage.entries).filter(key =>
    key.startsWith('journal'),
  );

describe('a change that touches over 999 stored values', () => {
  test('is saved', async () => {
    const app = await openGuestHouse();

    deleteEveryRoom(app);

    expect(homeIn(await restart(app)).logs.size).toBe(0);
  });

  test('leaves no journal behind', async () => {
    const app = await openGuestHouse();

    deleteEveryRoom(app);
    await app.writes.settled();

    expect(journalKeysIn(app)).toEqual([]);
  });

  test.each([
    [1, 2],
    [2, 0],
    [3, 0],
    [12, 0],
  ])('is whole or absent after a kill at write %i', async (write, left) => {
    const app = await openGuestHouse();
    const {storage} = app.services;
    storage.killAtWrite(write);

    deleteEveryRoom(app);
    await eventually(() => expect(app.getState().isSaveFailing).toBe(true));
    app.writes.stopRetrying();

    const {rooms, logs} = homeIn(
      await openStore({storage: storage.afterRestart()}),
    );
    expect([rooms.size, logs.size]).toEqual([left, left]);
  });
});
