import {summaryText} from '../../../../src/screens/rooms/home/summaryText';
import {addRoom} from '../../../../src/store/roomActions';
import {activeOutlook} from '../../../../src/store/selectors';
import {logUse} from '../../../../src/store/stockActions';
import {formatFor} from '../../../../src/utils/format';
import {openHome} from '../../../support/store';

type RoomToday = {
  name: string;
  left: number;
  used?: number;
  isStorage?: boolean;
};

async function summaryOf(...rooms: RoomToday[]) {
  const app = await openHome();
  for (const {left, used = 0, ...room} of rooms) {
    const roomId = addRoom(app, {...room, rolls: left + used, threshold: 2});
    if (used > 0) {
      logUse(app, roomId, used);
    }
  }
  const state = app.getState();
  return Object.values(
    summaryText(
      activeOutlook(state),
      formatFor(app.services.locale),
      state.today,
    ),
  );
}

test('names the room that runs out first', async () => {
  expect(
    await summaryOf(
      {name: 'Main', left: 9, used: 1},
      {name: 'Guest', left: 3, used: 1},
    ),
  ).toEqual(['Paper runs out', 'in 3 days', 'Sat, Mar 13 · Guest first']);
});

test('says how to get a date when there is none', async () => {
  expect(await summaryOf({name: 'Main', left: 9})).toEqual([
    'Run-out date',
    'Not known yet',
    'Tap −1 for each roll you finish',
  ]);
});

test('names an empty room, even one with no usage', async () => {
  expect(
    await summaryOf({name: 'Main', left: 9, used: 1}, {name: 'Guest', left: 0}),
  ).toEqual(['Paper has run out', 'Time to restock', 'No rolls left in Guest']);
});

test('counts the empty rooms when there are several', async () => {
  expect(
    await summaryOf({name: 'Main', left: 0}, {name: 'Guest', left: 0}),
  ).toContain('No rolls left in 2 rooms');
});

test('an empty bathroom is no emergency while storage has rolls', async () => {
  expect(
    await summaryOf(
      {name: 'Main', left: 0, used: 1},
      {name: 'Closet', left: 20, isStorage: true},
    ),
  ).toEqual(['Paper runs out', 'in 20 days', 'Tue, Mar 30 · 20 rolls in all']);
});
