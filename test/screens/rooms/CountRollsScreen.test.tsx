import {screen} from '@testing-library/react-native';
import {countRolls} from '../../../src/store/stockActions';
import {
  cardOf,
  CLOSET,
  GUEST_BATH,
  MAIN_BATH,
  openRoom,
  renderHome,
} from '../../support/rooms';
import {eventsIn, passDays, rollsIn} from '../../support/store';
import {choose, fill, tap} from '../../support/user';

describe('counting one room', () => {
  async function startCounting(rooms = [MAIN_BATH]) {
    const home = await renderHome(rooms, app => passDays(app, 6));
    await openRoom('Main bath');
    await tap('Count rolls');
    return home;
  }

  test('takes the missing rolls as used', async () => {
    await startCounting();

    await fill('Rolls found', '5');
    await tap('Save');

    expect(screen.getByText('Counted 5, so 3 used')).toBeOnTheScreen();
    expect(screen.getByText('Runs out in 10 days')).toBeOnTheScreen();
  });

  test('records a count that finds the number expected', async () => {
    await startCounting();

    await fill('Rolls found', '8');
    await tap('Save');

    expect(screen.getByText('Counted 8')).toBeOnTheScreen();
  });

  test.each([
    ['Closet', [10, 13]],
    ['New rolls', [10, 20]],
  ])('tops up from %s', async (source, counts) => {
    const {app, roomIds} = await startCounting([MAIN_BATH, CLOSET]);

    await fill('Rolls found', '3');
    await fill('Rolls after topping up', '10');
    await choose(source);
    await tap('Save');

    expect(roomIds.map(id => rollsIn(app, id))).toEqual(counts);
  });

  test.each([
    ['1000', '', 'Enter a whole number from 0 to 999.'],
    ['5', '3', 'Enter at least the 5 you found.'],
  ])('refuses “%s” found and “%s” left', async (found, left, message) => {
    const {app, roomIds} = await startCounting();

    await fill('Rolls found', found);
    await fill('Rolls after topping up', left);
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(eventsIn(app, roomIds[0])).toHaveLength(1);
  });
});

describe('a walk through all rooms', () => {
  async function startWalk() {
    const home = await renderHome([MAIN_BATH, GUEST_BATH]);
    await tap('Count rolls');
    return home;
  }

  test('counts each in turn and ends on Home', async () => {
    await startWalk();

    await fill('Rolls found', '5');
    await tap('Save and next');
    await fill('Rolls found', '3');
    await tap('Save');

    expect(cardOf('Main bath')).toHaveAccessibleName(/5 rolls/);
    expect(cardOf('Guest bath')).toHaveAccessibleName(/3 rolls/);
  });

  test('records nothing for a skipped room', async () => {
    const {app, roomIds} = await startWalk();

    await tap('Skip this room');

    expect(screen.getByText('Room 2 of 2')).toBeOnTheScreen();
    expect(eventsIn(app, roomIds[0])).toHaveLength(1);
  });

  test('returns to a room whose count is undone', async () => {
    await startWalk();
    await fill('Rolls found', '55');
    await tap('Save and next');

    await tap('Undo');

    expect(screen.getByRole('heading', {name: 'Main bath'})).toBeOnTheScreen();
    expect(screen.getByText('8 rolls expected')).toBeOnTheScreen();
  });
});

test('a room that is empty only by estimate has “probably” run out', async () => {
  await renderHome([MAIN_BATH], (app, [roomId]) => {
    passDays(app, 6);
    countRolls(app, {roomId, found: 5, left: 5});
    passDays(app, 20);
  });

  expect(screen.getByText('Paper has probably run out')).toBeOnTheScreen();
  expect(screen.getByText('Has probably run out')).toBeOnTheScreen();
});
