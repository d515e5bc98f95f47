import {commit} from '../../src/store/commit';
import {addRoom} from '../../src/store/roomActions';
import {countRolls} from '../../src/store/stockActions';
import {
  homeIn,
  logDaily,
  openHome,
  outlookIn,
  passDays,
} from '../support/store';

/** Opens on 10 March 2027. */
async function bathWithTrip(rolls, startDate, endDate) {
  const app = await openHome();
  const roomId = addRoom(app, {name: 'Bath', rolls, threshold: 2});
  const trip = {type: 'trip', id: 'trip', startDate, endDate};
  commit(app, homeIn(app).id, {records: [trip]});
  return {app, roomId, outlook: () => outlookIn(app, roomId)};
}

const WEEK_AT_ONE_A_DAY = Array(7).fill(1);

test('days away do not lower the rate', async () => {
  const {app, roomId, outlook} = await bathWithTrip(
    17,
    '2027-03-17',
    '2027-03-23',
  );
  logDaily(app, roomId, WEEK_AT_ONE_A_DAY);

  passDays(app, 8);

  expect(outlook().prediction.dailyRate).toBe(1);
});

test('the rate outlasts a trip that is longer than the window', async () => {
  const {app, roomId, outlook} = await bathWithTrip(
    17,
    '2027-03-17',
    '2027-06-30',
  );
  logDaily(app, roomId, WEEK_AT_ONE_A_DAY);

  passDays(app, 100);

  expect(outlook().prediction.dailyRate).toBe(1);
});

test('a coming trip pushes the run-out date back', async () => {
  const {app, roomId, outlook} = await bathWithTrip(
    17,
    '2027-03-20',
    '2027-03-24',
  );

  logDaily(app, roomId, WEEK_AT_ONE_A_DAY);

  expect(outlook().runOut.daysLeft).toBe(15);
});

test('a trip after the run-out date leaves it alone', async () => {
  const {app, roomId, outlook} = await bathWithTrip(
    17,
    '2027-03-27',
    '2027-03-30',
  );

  logDaily(app, roomId, WEEK_AT_ONE_A_DAY);

  expect(outlook().runOut.daysLeft).toBe(10);
});

test('missing rolls are spread over the days at home', async () => {
  const {app, roomId, outlook} = await bathWithTrip(
    19,
    '2027-03-12',
    '2027-03-18',
  );
  passDays(app, 14);

  countRolls(app, {roomId, found: 12, left: 12});

  expect(outlook().prediction.dailyRate).toBe(1);
});

test('the estimate does not fall while the home is empty', async () => {
  const {app, roomId, outlook} = await bathWithTrip(
    19,
    '2027-03-25',
    '2027-04-10',
  );
  passDays(app, 14);
  countRolls(app, {roomId, found: 12, left: 12});

  passDays(app, 10);

  expect(outlook().rollsLeft).toBe(12);
});
