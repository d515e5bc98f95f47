import {addRoom, editRoom} from '../../../src/store/roomActions';
import {changeSettings} from '../../../src/store/settingsActions';
import {
  countRolls,
  logRestock,
  logUse,
  moveRolls,
} from '../../../src/store/stockActions';
import {launchHome, pendingIn, returnAt} from '../../support/runningStore';
import {addCloset} from '../../support/shopping';
import {logDaily} from '../../support/store';

/** At noon on 10 March, after ten days of one roll a day. */
async function bathWith(rolls: number) {
  const app = await launchHome('2027-03-01T12:00');
  const bath = addRoom(app, {name: 'Bath', rolls: rolls + 10, threshold: 0});
  logDaily(app, bath, Array(10).fill(1));
  return {app, bath};
}

test('the reminder comes at 08:00, the lead days before the run-out date', async () => {
  const {app} = await bathWith(10);

  expect(await pendingIn(app)).toEqual([
    {
      at: '2027-03-17 08:00',
      title: 'Bath runs out in 3 days',
      body: 'About 3 rolls left. Time to buy more.',
    },
  ]);
});

test('more lead days bring the reminder forward', async () => {
  const {app} = await bathWith(10);

  changeSettings(app, {leadDays: 7});

  expect(await pendingIn(app)).toMatchObject([{at: '2027-03-13 08:00'}]);
});

test('the reminder waits for the end of quiet hours when 08:00 is quiet', async () => {
  const {app} = await bathWith(10);

  changeSettings(app, {quietEnd: '09:30'});

  expect(await pendingIn(app)).toMatchObject([{at: '2027-03-17 09:30'}]);
});

test('the reminder comes the next morning when its own has passed', async () => {
  const {app} = await bathWith(2);

  expect(await pendingIn(app)).toMatchObject([
    {at: '2027-03-11 08:00', title: 'Bath runs out tomorrow'},
  ]);
});

test('running out and turning low on one day make one reminder', async () => {
  const {app, bath} = await bathWith(4);
  await returnAt(app, '2027-03-10T22:00');

  editRoom(app, bath, {threshold: 4});

  expect(await pendingIn(app)).toEqual([
    {
      at: '2027-03-11 08:00',
      title: 'Bath is low',
      body: '4 rolls left. Paper runs out in 3 days. Time to buy more.',
    },
  ]);
});

describe('once the reminder has shown', () => {
  async function remindedBath() {
    const {app, bath} = await bathWith(4);
    await returnAt(app, '2027-03-11T12:00');
    logUse(app, bath);
    return {app, bath};
  }

  test('more use does not bring it back', async () => {
    const {app} = await remindedBath();

    expect(await pendingIn(app)).toEqual([]);
  });

  test('a count that adds nothing does not bring it back', async () => {
    const {app, bath} = await remindedBath();

    countRolls(app, {roomId: bath, found: 3, left: 3});

    expect(await pendingIn(app)).toEqual([]);
  });

  test('a restock plans the next one', async () => {
    const {app, bath} = await remindedBath();

    logRestock(app, bath, 7);

    expect(await pendingIn(app)).toMatchObject([{at: '2027-03-18 08:00'}]);
  });
});

describe('with storage', () => {
  async function bathAndCloset(inBath: number, inCloset: number) {
    const {app, bath} = await bathWith(inBath);
    const closet = addCloset(app, inCloset);
    return {app, bath, closet};
  }

  test('the reminder to buy follows all the rolls in the home', async () => {
    const {app} = await bathAndCloset(2, 18);

    expect(await pendingIn(app)).toEqual([
      {
        at: '2027-03-27 08:00',
        title: 'Paper runs out in 3 days',
        body: 'About 3 rolls left in all, Closet included. Time to buy more.',
      },
    ]);
  });

  test('a low bathroom is told about the closet', async () => {
    const {app, bath} = await bathAndCloset(2, 18);

    editRoom(app, bath, {threshold: 3});

    expect((await pendingIn(app))[0]).toMatchObject({
      title: 'Bath is low',
      body: '2 rolls left. Bring 4 from Closet.',
    });
  });

  test('moving rolls does not bring the reminder to buy back', async () => {
    const {app, bath, closet} = await bathAndCloset(1, 2);
    await returnAt(app, '2027-03-11T12:00');

    moveRolls(app, {fromRoomId: closet, toRoomId: bath, rolls: 1});

    expect(await pendingIn(app)).toEqual([]);
  });
});

test('a room that is only ever counted has both reminders scheduled ahead', async () => {
  const app = await launchHome('2027-03-01T12:00');
  const roomId = addRoom(app, {name: 'Bath', rolls: 19, threshold: 4});
  await returnAt(app, '2027-03-15T12:00');

  countRolls(app, {roomId, found: 12, left: 12});

  expect(await pendingIn(app)).toEqual([
    {
      at: '2027-03-31 08:00',
      title: 'Bath is low',
      body: 'About 4 rolls left. Time to buy more.',
    },
    {
      at: '2027-04-05 08:00',
      title: 'Bath runs out in 3 days',
      body: 'About 2 rolls left. Time to buy more.',
    },
  ]);
});
