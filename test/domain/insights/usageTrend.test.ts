import {fromDayNumber} from '../../../src/domain/days';
import {FOUR_WEEKS, TWELVE_MONTHS} from '../../../src/domain/insights/periods';
import {peakOf, usageTrendOf} from '../../../src/domain/insights/usageTrend';
import {addRoom, editRoom} from '../../../src/store/roomActions';
import {countRolls, logUse, moveRolls} from '../../../src/store/stockActions';
import {addUsedRoom, daily} from '../../support/history';
import {addTrip} from '../../support/plans';
import {addCloset} from '../../support/shopping';
import {homeIn, openHome, passDays} from '../../support/store';
import {describeInEachZone} from '../../support/timeZone';

// Today is Wednesday 10 March 2027. Four weeks start on Sunday 14 February.
const trendIn = (app, period = FOUR_WEEKS) =>
  usageTrendOf(homeIn(app), period, app.getState().today, 0);

const rollsBySpan = (app, period?) =>
  trendIn(app, period).spans.map(span => span.rolls);

test('six days of usage make no trend', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 6));

  expect(trendIn(app)).toBeUndefined();
});

test('a week of usage makes a trend, which starts where the logs do', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 7));

  expect(rollsBySpan(app)).toEqual([3, 4]);
});

test('each room has its own part of each week', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 30));
  addUsedRoom(app, daily(2, 5), {name: 'Guest'});

  expect(trendIn(app).rooms).toMatchObject([
    {room: {name: 'Main bath'}, rollsBySpan: [7, 7, 7, 4]},
    {room: {name: 'Guest'}, rollsBySpan: [0, 0, 2, 8]},
  ]);
});

test('an archived room stays in the charts', async () => {
  const app = await openHome();
  const roomId = addUsedRoom(app, daily(1, 30));

  editRoom(app, roomId, {archived: true});

  expect(rollsBySpan(app)).toEqual([7, 7, 7, 4]);
});

test('moving rolls out of storage is not usage', async () => {
  const app = await openHome();
  const toRoomId = addUsedRoom(app, daily(1, 30));
  const fromRoomId = addCloset(app, 20);

  moveRolls(app, {fromRoomId, toRoomId, rolls: 4});

  expect(rollsBySpan(app)).toEqual([7, 7, 7, 4]);
});

test('rolls that a count found missing are spread over their weeks', async () => {
  const app = await openHome();
  const roomId = addUsedRoom(app, daily(0, 15), {rolls: 19});

  countRolls(app, {roomId, found: 12, left: 12});

  expect(rollsBySpan(app)).toEqual([1.5, 3.5, 2]);
});

test('only a finished week that was logged from its start is whole', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 14));

  expect(trendIn(app).spans.map(span => span.isWhole)).toEqual([
    false,
    true,
    false,
  ]);
});

describe('the average', () => {
  test('leaves out the days before the first log', async () => {
    const app = await openHome();
    addUsedRoom(app, daily(2, 10));

    expect(trendIn(app).rollsPerDay).toBe(2);
  });

  test('leaves out today until it has a use', async () => {
    const app = await openHome();
    addUsedRoom(app, [...daily(2, 10), 0]);

    expect(trendIn(app).rollsPerDay).toBe(2);
  });

  test('leaves out days away', async () => {
    const app = await openHome();
    addUsedRoom(app, [...daily(2, 10), 0, 0, 0, 2]);

    addTrip(app, '2027-03-07', '2027-03-09');

    expect(trendIn(app).rollsPerDay).toBe(2);
  });

  test('is not lowered by the days since the last count', async () => {
    const app = await openHome();
    const roomId = addUsedRoom(app, daily(0, 29), {rolls: 26});
    countRolls(app, {roomId, found: 12, left: 12});

    passDays(app, 10);

    expect(trendIn(app).rollsPerDay).toBe(0.5);
  });

  test('is also given for each day of the week', async () => {
    const app = await openHome();
    const fromThursday = [1, 1, 3, 2, 1, 1, 1];
    addUsedRoom(app, [...fromThursday, ...fromThursday]);

    expect(trendIn(app).weekdays.map(day => day.averageRolls)).toEqual([
      2, 1, 1, 1, 1, 1, 3,
    ]);
  });
});

describe('the peak', () => {
  test('is the week that used the most', async () => {
    const app = await openHome();
    addUsedRoom(app, [...daily(1, 7), ...daily(3, 7), ...daily(1, 11)]);

    expect(fromDayNumber(peakOf(trendIn(app)).first)).toBe('2027-02-21');
  });

  test('is not the one whole week between two partial ones', async () => {
    const app = await openHome();
    addUsedRoom(app, daily(1, 14));

    expect(peakOf(trendIn(app))).toBeUndefined();
  });

  test('is missing when every week is alike', async () => {
    const app = await openHome();
    addUsedRoom(app, daily(1, 30));

    expect(peakOf(trendIn(app))).toBeUndefined();
  });
});

describeInEachZone('months', () => {
  test('a roll used at 23:30 on the last day of a month is that month’s', async () => {
    const app = await openHome();
    const roomId = addRoom(app, {name: 'Bath', rolls: 9, threshold: 2});
    app.services.clock.set('2027-03-31T23:30');
    logUse(app, roomId);

    passDays(app, 10);

    expect(rollsBySpan(app, TWELVE_MONTHS).slice(-2)).toEqual([1, 0]);
  });
});
