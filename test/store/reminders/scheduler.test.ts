import {saveChanges, toChange} from '../../../src/store/commit';
import {addHousehold} from '../../../src/store/householdActions';
import {addRoom, editRoom} from '../../../src/store/roomActions';
import {logUse} from '../../../src/store/stockActions';
import {
  backgroundWork,
  launch,
  launchHome,
  pendingIn,
  relaunch,
  returnAt,
} from '../../support/runningStore';
import {homeIn, rollsIn} from '../../support/store';

const LOW_BATH = {name: 'Bath', rolls: 2, threshold: 4};

test('a change in one room leaves the reminder of another alone', async () => {
  const app = await launchHome('2027-03-10T22:00');
  addRoom(app, LOW_BATH);
  const guest = addRoom(app, {name: 'Guest', rolls: 9, threshold: 4});
  await backgroundWork();

  editRoom(app, guest, {rolls: 1});
  await backgroundWork();

  const titles = app.services.reminders.scheduled.map(({title}) => title);
  expect(titles).toEqual(['Bath is low', 'Guest is low']);
});

test('a change received from another phone replans', async () => {
  const app = await launchHome();
  const roomId = addRoom(app, {name: 'Bath', rolls: 5, threshold: 4});
  const received = toChange(app, homeIn(app), {
    events: [{id: 'theirs', roomId, kind: 'use', delta: -1}],
  });
  await backgroundWork();

  await saveChanges(app, homeIn(app), [received]);

  expect((await pendingIn(app))[0].title).toBe('Bath is low');
});

test('a start schedules again what the phone has lost', async () => {
  const app = await launchHome('2027-03-10T22:00');
  addRoom(app, LOW_BATH);
  await backgroundWork();
  await app.services.reminders.cancelAll();

  const restarted = await relaunch(app);

  expect(await pendingIn(restarted)).toMatchObject([{at: '2027-03-11 08:00'}]);
});

describe('a failing scheduler', () => {
  const failure = new Error('The notification service is down');

  test('does not stop logging', async () => {
    const app = await launchHome();
    const bath = addRoom(app, LOW_BATH);
    for (const call of ['schedule', 'pendingIds', 'readPermission'] as const) {
      jest.spyOn(app.services.reminders, call).mockRejectedValue(failure);
    }
    const restarted = await relaunch(app);

    logUse(restarted, bath);

    expect(rollsIn(await relaunch(restarted), bath)).toBe(1);
  });

  test('gets the reminder again once it works', async () => {
    const app = await launchHome('2027-03-10T12:00');
    jest
      .spyOn(app.services.reminders, 'schedule')
      .mockRejectedValueOnce(failure);
    addRoom(app, LOW_BATH);

    await returnAt(app, '2027-03-10T13:00');

    expect(await pendingIn(app)).toMatchObject([{at: '2027-03-10 13:00'}]);
  });
});

describe('permission', () => {
  async function refuse() {
    const app = await launch();
    app.services.reminders.answer = 'refused';
    addHousehold(app, 'My home', LOW_BATH);
    await backgroundWork();
    return app;
  }

  test('is asked for with the first household', async () => {
    const app = await refuse();

    expect(app.getState().notificationPermission).toBe('refused');
  });

  test('is not asked for again at the next start', async () => {
    const app = await refuse();
    const request = jest.spyOn(app.services.reminders, 'requestPermission');

    await relaunch(app);

    expect(request).not.toHaveBeenCalled();
  });

  test('withdrawn overnight does not make that morning’s reminder count as shown', async () => {
    const app = await launchHome('2027-03-10T22:00');
    addRoom(app, LOW_BATH);
    app.services.reminders.permission = 'refused';
    const silenced = await relaunch(app);

    app.services.clock.set('2027-03-11T12:00');
    app.services.reminders.permission = 'granted';

    expect(await pendingIn(await relaunch(silenced))).toMatchObject([
      {at: '2027-03-11 12:00'},
    ]);
  });

  test('given later brings the reminders that were missed', async () => {
    const app = await refuse();

    app.services.reminders.permission = 'granted';
    await returnAt(app, '2027-03-12T09:00');

    expect(await pendingIn(app)).toMatchObject([
      {at: '2027-03-12 09:00', title: 'Bath is low'},
    ]);
  });
});
