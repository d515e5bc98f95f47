import {addRoom} from '../../../src/store/roomActions';
import {changeSettings} from '../../../src/store/settingsActions';
import {
  backgroundWork,
  launchHome,
  pendingIn,
} from '../../support/runningStore';
import {BERLIN, HONOLULU, setTimeZone} from '../../support/timeZone';

async function lowAt(
  localTime: string,
  quietStart = '21:00',
  quietEnd = '08:00',
) {
  const app = await launchHome(localTime);
  changeSettings(app, {quietStart, quietEnd});
  addRoom(app, {name: 'Main bath', rolls: 2, threshold: 4});
  await backgroundWork();
  return app;
}

test.each([
  ['21:00', '08:00', '22:00', '2027-03-11 08:00'],
  ['21:00', '08:00', '03:00', '2027-03-10 08:00'],
  ['21:00', '08:00', '20:59:55', '2027-03-11 08:00'],
  ['21:00', '08:00', '08:00', '2027-03-10 08:00'],
  ['13:00', '15:30', '14:00', '2027-03-10 15:30'],
  ['13:00', '15:30', '22:00', '2027-03-10 22:00'],
  ['21:00', '21:00', '21:00', '2027-03-10 21:00'],
])(
  'quiet from %s to %s, a room low at %s is reminded at %s',
  async (start, end, time, at) => {
    const app = await lowAt(`2027-03-10T${time}`, start, end);

    expect(await pendingIn(app)).toMatchObject([{at}]);
  },
);

test('the night that the clocks go back still ends at 08:00 local time', async () => {
  setTimeZone(BERLIN);

  const app = await lowAt('2027-10-30T22:00');

  const [{at}] = app.services.reminders.pending;
  expect(new Date(at).toISOString()).toBe('2027-10-31T07:00:00.000Z');
});

test('quiet hours that end in the hour that spring skips end after it', async () => {
  setTimeZone(BERLIN);

  const app = await lowAt('2027-03-27T23:00', '22:00', '02:30');

  expect(await pendingIn(app)).toMatchObject([{at: '2027-03-28 03:30'}]);
});

test('new quiet hours move a pending reminder', async () => {
  const app = await lowAt('2027-03-10T22:00');

  changeSettings(app, {quietEnd: '10:15'});

  expect(await pendingIn(app)).toMatchObject([{at: '2027-03-11 10:15'}]);
});

test('returning to the app in another zone moves a reminder out of its night', async () => {
  const app = await lowAt('2027-03-10T07:30');

  setTimeZone(HONOLULU);
  app.services.system.returnToApp();

  expect(await pendingIn(app)).toMatchObject([{at: '2027-03-10 08:00'}]);
});
