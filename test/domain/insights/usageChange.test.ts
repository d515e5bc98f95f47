import {FOUR_WEEKS} from '../../../src/domain/insights/periods';
import {usageChangeOf} from '../../../src/domain/insights/usageChange';
import {countRolls} from '../../../src/store/stockActions';
import {addUsedRoom, daily} from '../../support/history';
import {addTrip} from '../../support/plans';
import {homeIn, openHome, passDays} from '../../support/store';

// This period is the 25 days from 14 February. The one before has 28.
const changeIn = app => usageChangeOf(homeIn(app), FOUR_WEEKS, '2027-03-10', 0);

test('three rolls a day after two a day is half as much again', async () => {
  const app = await openHome();
  addUsedRoom(app, [...daily(2, 28), ...daily(3, 25)]);

  expect(changeIn(app)).toBe(0.5);
});

test('a week that is not over does not look like a fall', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 53));

  expect(changeIn(app)).toBe(0);
});

test('a history that starts inside the period before is not compared', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 32));

  expect(changeIn(app)).toBeUndefined();
});

test('a period before that is half empty is not compared', async () => {
  const app = await openHome();
  addUsedRoom(app, [...daily(0, 14), ...daily(1, 39)]);

  expect(changeIn(app)).toBeUndefined();
});

test('ten days without logging do not look like a fall', async () => {
  const app = await openHome();
  addUsedRoom(app, [...daily(1, 43), ...daily(0, 10)]);

  expect(changeIn(app)).toBeUndefined();
});

test('a room that was added since does not look like a rise', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 53));
  addUsedRoom(app, daily(3, 25), {name: 'Guest'});

  expect(changeIn(app)).toBe(0);
});

test('coming back from days away does not look like a rise', async () => {
  const app = await openHome();
  addUsedRoom(app, [...daily(1, 14), ...daily(0, 14), ...daily(1, 25)]);

  addTrip(app, '2027-01-31', '2027-02-13');

  expect(changeIn(app)).toBe(0);
});

test('a home that uses one roll a week is still compared', async () => {
  const app = await openHome();
  const week = [1, ...daily(0, 6)];
  addUsedRoom(app, Array(8).fill(week).flat().slice(0, 53));

  expect(changeIn(app)).toBeCloseTo(0.17);
});

test('the days since the last count do not look like a fall', async () => {
  const app = await openHome();
  passDays(app, -5);
  const roomId = addUsedRoom(app, daily(0, 57), {rolls: 40});
  countRolls(app, {roomId, found: 12, left: 12});

  expect(changeIn(app)).toBe(0);
});
