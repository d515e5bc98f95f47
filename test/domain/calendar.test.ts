import {calendarMonthOf} from '../../src/domain/calendar';
import {addPlan} from '../../src/store/planActions';
import {editRoom} from '../../src/store/roomActions';
import {addUsedRoom, daily} from '../support/history';
import {addSale, addTrip} from '../support/plans';
import {addCloset} from '../support/shopping';
import {homeIn, openHome} from '../support/store';
import {describeInEachZone} from '../support/timeZone';

const monthIn = (app, month) =>
  calendarMonthOf(homeIn(app), month, app.getState().today);

const entriesIn = (app, month = '2027-03-10') =>
  [...monthIn(app, month)].flatMap(([day, entries]) =>
    entries.map(entry => `${day} ${entry.room?.name ?? entry.type}`),
  );

describeInEachZone('the calendar', () => {
  test('a sale on 2027-03-01 shows on 1 March', async () => {
    const app = await openHome();
    addSale(app, '2027-03-01', '2027-03-01');

    expect(entriesIn(app)).toEqual(['2027-03-01 sale']);
  });

  test('a sale that began last month shows on each of its days in this one', async () => {
    const app = await openHome();
    addSale(app, '2027-02-26', '2027-03-02');

    expect(entriesIn(app)).toEqual(['2027-03-01 sale', '2027-03-02 sale']);
  });

  test('a stock-up shows on its day', async () => {
    const app = await openHome();
    addPlan(app, {type: 'stockup', date: '2027-03-31', rolls: 24});

    expect(entriesIn(app)).toEqual(['2027-03-31 stockup']);
  });

  test('each room shows on the day that it runs out', async () => {
    const app = await openHome();
    addUsedRoom(app, daily(1, 7), {rolls: 10});
    addUsedRoom(app, daily(1, 7), {name: 'Guest', rolls: 20});

    expect(entriesIn(app)).toEqual([
      '2027-03-20 Main bath',
      '2027-03-30 Guest',
    ]);
  });

  test('a trip shows on each of its days', async () => {
    const app = await openHome();
    addTrip(app, '2027-03-13', '2027-03-14');

    expect(entriesIn(app)).toEqual(['2027-03-13 trip', '2027-03-14 trip']);
  });

  test('a trip pushes the run-out date back', async () => {
    const app = await openHome();
    addUsedRoom(app, daily(1, 7), {rolls: 10});

    addTrip(app, '2027-03-13', '2027-03-14');

    const runOuts = entriesIn(app).filter(entry => !entry.endsWith('trip'));
    expect(runOuts).toEqual(['2027-03-22 Main bath']);
  });

  test('February of a leap year ends on the 29th', async () => {
    const app = await openHome();

    expect([...monthIn(app, '2028-02-10').keys()].at(-1)).toBe('2028-02-29');
  });
});

test('with storage, only the whole home’s run-out date shows', async () => {
  const app = await openHome();
  addUsedRoom(app, daily(1, 7), {rolls: 2});

  addCloset(app, 16);

  expect(entriesIn(app)).toEqual(['2027-03-28 runOut']);
});

test('an archived room has no run-out date', async () => {
  const app = await openHome();
  const roomId = addUsedRoom(app, daily(1, 7));

  editRoom(app, roomId, {archived: true});

  expect(entriesIn(app)).toEqual([]);
});
