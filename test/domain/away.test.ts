import {addRoom} from '../../src/store/roomActions';
import {countRolls} from '../../src/store/stockActions';
import {daily} from '../support/history';
import {addTrip} from '../support/plans';
import {logDaily, openHome, outlookIn, passDays} from '../support/store';

/** Opens on 10 March 2027. */
async function bathWith(rolls) {
  const app = await openHome();
  const roomId = addRoom(app, {name: 'Bath', rolls, threshold: 2});
  return {app, roomId, outlook: () => outlookIn(app, roomId)};
}

test('days away do not lower the rate', async () => {
  const {app, roomId, outlook} = await bathWith(17);
  addTrip(app, '2027-03-17', '2027-03-23');
  logDaily(app, roomId, daily(1, 7));

  passDays(app, 8);

  expect(outlook().prediction.dailyRate).toBe(1);
});

test('the rate outlasts a trip that is longer than the window', async () => {
  const {app, roomId, outlook} = await bathWith(17);
  addTrip(app, '2027-03-17', '2027-06-30');
  logDaily(app, roomId, daily(1, 7));

  passDays(app, 100);

  expect(outlook().prediction.dailyRate).toBe(1);
});

test('a coming trip pushes the run-out date back', async () => {
  const {app, roomId, outlook} = await bathWith(17);
  addTrip(app, '2027-03-20', '2027-03-24');

  logDaily(app, roomId, daily(1, 7));

  expect(outlook().runOut.daysLeft).toBe(15);
});

test('a trip after the run-out date leaves it alone', async () => {
  const {app, roomId, outlook} = await bathWith(17);
  addTrip(app, '2027-03-27', '2027-03-30');

  logDaily(app, roomId, daily(1, 7));

  expect(outlook().runOut.daysLeft).toBe(10);
});

test('missing rolls are spread over the days at home', async () => {
  const {app, roomId, outlook} = await bathWith(19);
  addTrip(app, '2027-03-12', '2027-03-18');
  passDays(app, 14);

  countRolls(app, {roomId, found: 12, left: 12});

  expect(outlook().prediction.dailyRate).toBe(1);
});

test('the estimate does not fall while the home is empty', async () => {
  const {app, roomId, outlook} = await bathWith(19);
  addTrip(app, '2027-03-25', '2027-04-10');
  passDays(app, 14);
  countRolls(app, {roomId, found: 12, left: 12});

  passDays(app, 10);

  expect(outlook().rollsLeft).toBe(12);
});
