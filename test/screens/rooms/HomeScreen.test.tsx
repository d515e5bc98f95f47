import {fireEvent, screen} from '@testing-library/react-native';
import {countRolls} from '../../../src/store/stockActions';
import {cardOf, GUEST_BATH, MAIN_BATH, renderHome} from '../../support/rooms';
import {announcements} from '../../support/screenReader';
import {passDays, rollsIn, type TestStore} from '../../support/store';
import {settle, tap} from '../../support/user';

const MINUS_ONE = 'Use one roll in Main bath';

test('a home with no rooms asks for the first', async () => {
  await renderHome([]);

  expect(screen.getByText('Add your first room.')).toBeOnTheScreen();
});

test.each([
  [5, 'OK'],
  [4, 'Low'],
  [0, 'Out'],
])(
  'a room with %i rolls and a threshold of 4 is marked %s',
  async (rolls, word) => {
    await renderHome([{...MAIN_BATH, rolls}]);

    expect(cardOf('Main bath')).toContainElement(screen.getByText(word));
  },
);

test('a room with no usage has no date', async () => {
  await renderHome([MAIN_BATH]);

  expect(screen.getByText('Not enough data')).toBeOnTheScreen();
});

test('a long press opens the room', async () => {
  await renderHome([MAIN_BATH]);

  await settle(() => fireEvent(cardOf('Main bath')!, 'longPress'));

  expect(screen.getByRole('heading', {name: 'History'})).toBeOnTheScreen();
});

test('a guest house with 50 rooms first draws only a screenful', async () => {
  await renderHome(
    Array.from({length: 50}, (_, index) => ({
      ...GUEST_BATH,
      name: `Room ${index}`,
    })),
  );

  expect(screen.getAllByRole('button', {name: /^Use one roll/})).toHaveLength(
    6,
  );
});

describe('−1', () => {
  test('gives one light haptic tap', async () => {
    const {services} = await renderHome([MAIN_BATH]);

    await tap(MINUS_ONE);

    expect(services.haptics.taps).toBe(1);
  });

  test('announces the new count', async () => {
    await renderHome([MAIN_BATH]);

    await tap(MINUS_ONE);

    expect(announcements().at(-1)).toBe('Used 1 roll in Main bath. 7 left.');
  });

  test('logs five rolls for five quick taps', async () => {
    await renderHome([MAIN_BATH]);
    const button = screen.getByRole('button', {name: MINUS_ONE});

    await settle(() => [1, 2, 3, 4, 5].forEach(() => fireEvent.press(button)));

    expect(screen.getByText('3 rolls')).toBeOnTheScreen();
  });

  test('has only its last tap taken back by Undo', async () => {
    await renderHome([MAIN_BATH]);
    await tap(MINUS_ONE);
    await tap(MINUS_ONE);

    await tap('Undo');

    expect(screen.getByText('7 rolls')).toBeOnTheScreen();
  });
});

describe('a room that is counted but never tapped', () => {
  const room = {...MAIN_BATH, rolls: 19};

  function countTwelveThenWait(app: TestStore, [roomId]: string[]) {
    passDays(app, 14);
    countRolls(app, {roomId, found: 12, left: 12});
    passDays(app, 10);
  }

  test('shows an estimate, and the count behind it', async () => {
    await renderHome([room], countTwelveThenWait);

    expect(
      screen.getByText('About 7 left · counted 12 on Mar 24'),
    ).toBeOnTheScreen();
  });

  test('takes −1 off the recorded count', async () => {
    const {app, roomIds} = await renderHome([room], countTwelveThenWait);

    await tap(MINUS_ONE);

    expect(rollsIn(app, roomIds[0])).toBe(11);
  });
});
