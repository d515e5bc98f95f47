import {
  addHousehold,
  forgetHousehold,
} from '../../../src/store/householdActions';
import {addRoom, deleteRoom, editRoom} from '../../../src/store/roomActions';
import {logRestock, logUse} from '../../../src/store/stockActions';
import {
  backgroundWork,
  launchHome,
  pendingIn,
  relaunch,
  returnAt,
} from '../../support/runningStore';
import {homeIn} from '../../support/store';

/** Main bath has just turned low, at noon on 10 March. */
async function turnLow() {
  const app = await launchHome('2027-03-10T12:00');
  const bath = addRoom(app, {name: 'Main bath', rolls: 5, threshold: 4});
  const undo = logUse(app, bath);
  await backgroundWork();
  return {app, bath, undo};
}

test('a room that turns low says its name and what is left', async () => {
  const {app} = await turnLow();

  expect((await pendingIn(app))[0]).toEqual({
    at: '2027-03-10 12:00',
    title: 'Main bath is low',
    body: '4 rolls left. Time to buy more.',
  });
});

test('an empty room says that it is out', async () => {
  const {app, bath} = await turnLow();

  editRoom(app, bath, {rolls: 0});

  expect((await pendingIn(app))[0]).toMatchObject({
    title: 'Main bath is out',
    body: 'No rolls left. Time to buy more.',
  });
});

test('nothing shows during the five seconds of Undo', async () => {
  const {app} = await turnLow();

  app.services.clock.advance({seconds: 5});

  expect(app.services.reminders.shown).toEqual([]);
});

test('a room that stays low is not reminded of it again', async () => {
  const {app, bath} = await turnLow();
  await returnAt(app, '2027-03-12T12:00');

  logUse(app, bath);

  expect(await pendingIn(app)).toEqual([]);
});

test('a room that turns low twice in a day waits for the next morning', async () => {
  const {app, bath} = await turnLow();
  await returnAt(app, '2027-03-10T15:00');
  editRoom(app, bath, {rolls: 9});
  await backgroundWork();

  editRoom(app, bath, {rolls: 4});

  expect(await pendingIn(app)).toMatchObject([
    {at: '2027-03-11 08:00', title: 'Main bath is low'},
  ]);
});

test('the limit of one a day survives a restart', async () => {
  const {app, bath} = await turnLow();
  await returnAt(app, '2027-03-10T15:00');
  editRoom(app, bath, {rolls: 9});
  const restarted = await relaunch(app);

  editRoom(restarted, bath, {rolls: 4});

  expect(await pendingIn(restarted)).toMatchObject([{at: '2027-03-11 08:00'}]);
});

test('archiving a room and bringing it back does not repeat its reminder', async () => {
  const {app, bath} = await turnLow();
  await returnAt(app, '2027-03-11T15:00');
  editRoom(app, bath, {archived: true});
  await backgroundWork();

  editRoom(app, bath, {archived: false});

  expect(await pendingIn(app)).toEqual([]);
});

test('a reminder that showed while the app was closed is not repeated', async () => {
  const {app} = await turnLow();
  app.services.clock.advance({days: 2});

  expect(await pendingIn(await relaunch(app))).toEqual([]);
});

describe('a pending reminder is cancelled by', () => {
  test('an undo', async () => {
    const {app, undo} = await turnLow();

    undo();

    expect(await pendingIn(app)).toEqual([]);
  });

  test('a restock', async () => {
    const {app, bath} = await turnLow();

    logRestock(app, bath, 12);

    const titles = (await pendingIn(app)).map(({title}) => title);
    expect(titles).not.toContain('Main bath is low');
  });

  test('deleting the room', async () => {
    const {app, bath} = await turnLow();

    deleteRoom(app, bath);

    expect(await pendingIn(app)).toEqual([]);
  });

  test('archiving the room', async () => {
    const {app, bath} = await turnLow();

    editRoom(app, bath, {archived: true});

    expect(await pendingIn(app)).toEqual([]);
  });

  test('deleting the home', async () => {
    const {app} = await turnLow();

    await forgetHousehold(app, homeIn(app).id);

    expect(await pendingIn(app)).toEqual([]);
  });
});

test('with several homes, each reminder names its home', async () => {
  const app = await launchHome();
  addRoom(app, {name: 'Main bath', rolls: 2, threshold: 4});

  addHousehold(app, 'Cabin', {name: 'Loo', rolls: 1, threshold: 2});

  const titles = (await pendingIn(app)).map(({title}) => title);
  expect(titles).toEqual(['My home: Main bath is low', 'Cabin: Loo is low']);
});
