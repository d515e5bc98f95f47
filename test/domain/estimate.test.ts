import {addRoom, editRoom} from '../../src/store/roomActions';
import {activeOutlook} from '../../src/store/selectors';
import {countRolls, logRestock, logUse} from '../../src/store/stockActions';
import {addCloset} from '../support/shopping';
import {logDaily, openHome, outlookIn, passDays} from '../support/store';

/** Counted 19 on 10 March and 12 on 24 March, with no tap in between. */
async function countedTwice() {
  const app = await openHome();
  const roomId = addRoom(app, {name: 'Bath', rolls: 19, threshold: 4});
  passDays(app, 14);
  countRolls(app, {roomId, found: 12, left: 12});
  return {app, roomId, outlook: () => outlookIn(app, roomId)};
}

test('rolls missing at a count are usage since the count before', async () => {
  const {outlook} = await countedTwice();

  expect(outlook().prediction.dailyRate).toBe(0.5);
});

test('ten silent days after counting 12 leave about 7', async () => {
  const {app, outlook} = await countedTwice();

  passDays(app, 10);

  expect(outlook().rollsLeft).toBe(7);
});

test('the run-out date holds still through silent days', async () => {
  const {app, outlook} = await countedTwice();
  const atTheCount = outlook().runOut.day;

  passDays(app, 9);

  expect([atTheCount, outlook().runOut.day]).toEqual([
    '2027-04-17',
    '2027-04-17',
  ]);
});

test('the day on which the estimate turns low is known ahead', async () => {
  const {outlook} = await countedTwice();

  expect(outlook().turnsLowOn).toBe('2027-04-09');
});

test.each([
  [15, 'ok'],
  [16, 'low'],
  [40, 'out'],
])('after %i silent days the room is %s', async (days, state) => {
  const {app, outlook} = await countedTwice();

  passDays(app, days);

  expect(outlook().state).toBe(state);
});

test('a tap acts on the recorded count, not the estimate', async () => {
  const {app, roomId, outlook} = await countedTwice();
  passDays(app, 40);

  logUse(app, roomId);

  expect(outlook().tally.count).toBe(11);
});

test('counting the same number again lowers the rate', async () => {
  const {app, roomId, outlook} = await countedTwice();
  passDays(app, 14);

  countRolls(app, {roomId, found: 12, left: 12});

  expect(outlook().prediction.dailyRate).toBeCloseTo(0.15);
});

test('finding more than expected is not negative usage', async () => {
  const app = await openHome();
  const roomId = addRoom(app, {name: 'Bath', rolls: 5, threshold: 2});
  passDays(app, 7);

  countRolls(app, {roomId, found: 9, left: 9});

  expect(outlookIn(app, roomId).prediction.dailyRate).toBe(0);
});

test('the last check is the number left after topping up', async () => {
  const {app, roomId, outlook} = await countedTwice();
  passDays(app, 14);

  countRolls(app, {roomId, found: 5, left: 15});

  expect(outlook().tally.lastChecked.rolls).toBe(15);
});

test('a correction restarts the estimate from its number', async () => {
  const {app, roomId, outlook} = await countedTwice();
  passDays(app, 10);

  editRoom(app, roomId, {rolls: 9});

  expect(outlook().rollsLeft).toBe(9);
});

test('the rate is the tapped rate plus the untapped rate', async () => {
  const app = await openHome();
  const roomId = addRoom(app, {name: 'Bath', rolls: 30, threshold: 2});
  logDaily(app, roomId, Array(15).fill(1));

  countRolls(app, {roomId, found: 8, left: 8});

  expect(outlookIn(app, roomId).prediction.dailyRate).toBe(1.5);
});

test('restocks show in full long after the estimate reached zero', async () => {
  const {app, roomId, outlook} = await countedTwice();
  passDays(app, 50);

  logRestock(app, roomId, 8);
  logRestock(app, roomId, 4);

  expect(outlook().rollsLeft).toBe(12);
});

test('a count on the day that the room was added sets no rate', async () => {
  const app = await openHome();
  const roomId = addRoom(app, {name: 'Bath', rolls: 8, threshold: 2});
  countRolls(app, {roomId, found: 5, left: 5});

  passDays(app, 2);

  expect(outlookIn(app, roomId).rollsLeft).toBe(5);
});

test('silent days after a count do not raise the confidence', async () => {
  const {app, outlook} = await countedTwice();

  passDays(app, 30);

  expect(outlook().prediction).toMatchObject({
    sampleDays: 14,
    confidence: 'medium',
  });
});

describe('with 20 more rolls in storage', () => {
  async function withCloset() {
    const {app} = await countedTwice();
    const closet = addCloset(app, 20);
    return {app, closet, home: () => activeOutlook(app.getState())};
  }

  test.each([0, 40])(
    'the home’s date is the same after %i silent days',
    async days => {
      const {app, home} = await withCloset();

      passDays(app, days);

      expect(home().runOut.day).toBe('2027-05-27');
    },
  );

  test('a purchase counts in full after the home’s estimate ran out', async () => {
    const {app, closet, home} = await withCloset();
    passDays(app, 100);

    logRestock(app, closet, 24);

    expect(home().rollsLeft).toBe(24);
  });
});
