import {addRoom, editRoom} from '../../src/store/roomActions';
import {activeOutlook} from '../../src/store/selectors';
import {logRestock, logUse, moveRolls} from '../../src/store/stockActions';
import {daily} from '../support/history';
import {addCloset} from '../support/shopping';
import {logDaily, openHome, outlookIn, passDays} from '../support/store';
import {describeInEachZone} from '../support/timeZone';

async function bathUsing(rollsByDay, rollsLeft = 10) {
  const app = await openHome();
  const rolls = rollsByDay.reduce((a, b) => a + b, rollsLeft);
  const bath = addRoom(app, {name: 'Bath', rolls, threshold: 2});
  logDaily(app, bath, rollsByDay);
  return {app, bath, outlook: () => outlookIn(app, bath)};
}

test('a room with no usage has no run-out date', async () => {
  const {outlook} = await bathUsing(daily(0, 20));

  expect(outlook().runOut).toBeUndefined();
});

describeInEachZone('28 days at a roll a day with 10 left', () => {
  test('gives 10 days when the last log is today', async () => {
    const {outlook} = await bathUsing(daily(1, 28));

    expect(outlook().runOut).toEqual({daysLeft: 10, day: '2027-04-16'});
  });

  test('gives 10 days when the last log was yesterday', async () => {
    const {outlook} = await bathUsing([...daily(1, 28), 0]);

    expect(outlook().runOut).toEqual({daysLeft: 10, day: '2027-04-17'});
  });
});

describe('the window', () => {
  test('starts at the room’s first event', async () => {
    const {outlook} = await bathUsing([0, 0, 1]);

    expect(outlook().prediction.sampleDays).toBe(3);
  });

  test('ends yesterday while today has no use', async () => {
    const {outlook} = await bathUsing([1, 1, 0]);

    expect(outlook().prediction.sampleDays).toBe(2);
  });

  test.each([0, 1])('is at most 56 days, with %i used today', async today => {
    const {outlook} = await bathUsing([...daily(1, 70), today]);

    expect(outlook().prediction.sampleDays).toBe(56);
  });

  test('forgets what was used before it', async () => {
    const {outlook} = await bathUsing([50, ...daily(1, 56)]);

    expect(outlook().prediction.dailyRate).toBe(1);
  });
});

describe('the daily rate', () => {
  test('weighs the newer week twice as much', async () => {
    const {outlook} = await bathUsing([...daily(1, 7), ...daily(4, 7)]);

    expect(outlook().prediction.dailyRate).toBe(3);
  });

  test('weighs a short oldest week by its days', async () => {
    const {outlook} = await bathUsing([5, 5, ...daily(1, 7)]);

    expect(outlook().prediction.dailyRate).toBe(1.5);
  });

  test('ignores a restock', async () => {
    const {app, bath, outlook} = await bathUsing(daily(1, 7));

    logRestock(app, bath, 12);

    expect(outlook().prediction.dailyRate).toBe(1);
  });

  test('ignores a correction', async () => {
    const {app, bath, outlook} = await bathUsing(daily(1, 7));

    editRoom(app, bath, {rolls: 1});

    expect(outlook().prediction.dailyRate).toBe(1);
  });

  test('ignores a move', async () => {
    const {app, bath, outlook} = await bathUsing(daily(1, 7));
    const guest = addRoom(app, {name: 'Guest', rolls: 0, threshold: 1});

    moveRolls(app, {fromRoomId: bath, toRoomId: guest, rolls: 4});

    expect(outlook().prediction.dailyRate).toBe(1);
  });
});

test('6 rolls at 3 a week last 14 days', async () => {
  const week = [1, 0, 0, 1, 0, 0, 1];
  const {outlook} = await bathUsing([...week, ...week, ...week], 6);

  expect(outlook().runOut.daysLeft).toBe(14);
});

test.each([
  [13, 'low'],
  [14, 'medium'],
  [41, 'medium'],
  [42, 'high'],
])('%i days of data give %s confidence', async (length, confidence) => {
  const {outlook} = await bathUsing(daily(1, length));

  expect(outlook().prediction.confidence).toBe(confidence);
});

test('a room that has gone unused for the whole window has no date', async () => {
  const {app, outlook} = await bathUsing(daily(1, 7));

  passDays(app, 57);

  expect(outlook().runOut).toBeUndefined();
});

describe('the household’s run-out date', () => {
  async function twoBaths() {
    const {app} = await bathUsing([1], 10);
    const guest = addRoom(app, {name: 'Guest', rolls: 5, threshold: 1});
    logUse(app, guest);
    const daysLeft = () => activeOutlook(app.getState()).runOut.daysLeft;
    return {app, guest, daysLeft};
  }

  test('is the earliest of its rooms', async () => {
    const {daysLeft} = await twoBaths();

    expect(daysLeft()).toBe(4);
  });

  test('leaves out an archived room', async () => {
    const {app, guest, daysLeft} = await twoBaths();

    editRoom(app, guest, {archived: true});

    expect(daysLeft()).toBe(10);
  });

  test('with storage, comes from all its rolls and all its use', async () => {
    const {app, daysLeft} = await twoBaths();

    addCloset(app, 20);

    expect(daysLeft()).toBe(17);
  });
});
