import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {stampChange} from '../../../src/domain/stamp';
import {saveChanges} from '../../../src/store/commit';
import {deleteRoom} from '../../../src/store/roomActions';
import {logUse} from '../../../src/store/stockActions';
import type {Draft} from '../../../src/types/change';
import {
  cardOf,
  CLOSET,
  GUEST_BATH,
  MAIN_BATH,
  openRoom,
  renderHome,
} from '../../support/rooms';
import {homeIn, logDaily, type TestStore} from '../../support/store';
import {fill, settle, tap} from '../../support/user';

describe('the steppers', () => {
  beforeEach(async () => {
    await renderHome([MAIN_BATH]);
    await openRoom('Main bath');
  });

  test('log several used rolls at once', async () => {
    await tap('More rolls used');
    await tap('−2 used');

    expect(screen.getByText('6 rolls')).toBeOnTheScreen();
  });

  test('restock a typed amount', async () => {
    await fill('Rolls restocked', '24');
    await tap('+24 restock');

    expect(screen.getByText('32 rolls')).toBeOnTheScreen();
  });

  test.each([
    ['Rolls used', '9', '−9 used', 'Only 8 rolls left.'],
    [
      'Rolls restocked',
      '992',
      '+992 restock',
      'That would put 1000 rolls in Main bath. The most is 999.',
    ],
    ['Rolls used', '1.5', '−0 used', 'Enter a whole number from 1 to 999.'],
  ])('refuse %s: %s', async (label, typed, button, message) => {
    await fill(label, typed);
    await tap(button);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('8 rolls')).toBeOnTheScreen();
  });
});

describe('after a week of logs', () => {
  beforeEach(() =>
    renderHome([{...MAIN_BATH, rolls: 12}, CLOSET], (app, [bath]) =>
      logDaily(app, bath, [1, 1, 1, 1, 1, 0, 2]),
    ),
  );

  test('the prediction says what it goes by', async () => {
    await openRoom('Main bath');

    expect(
      screen.getByText('About 7 rolls a week, from 7 days of history.'),
    ).toBeOnTheScreen();
  });

  test('storage shows the date for the whole home', async () => {
    await openRoom('Closet');

    expect(screen.getByText('Runs out in 25 days')).toBeOnTheScreen();
  });

  test('the chart ends with today', async () => {
    await openRoom('Main bath');

    expect(
      await screen.findByRole('adjustable', {name: 'Rolls used each day'}),
    ).toHaveAccessibilityValue({text: 'Tue, Mar 16: 2 rolls'});
  });
});

describe('the history', () => {
  function samUsesARoll(app: TestStore, [roomId]: string[]) {
    const draft: Draft = {
      records: [{type: 'member', id: 'sam', displayName: 'Sam'}],
      events: [{id: 'tap', roomId, kind: 'use', delta: -1}],
    };
    const stamp = {
      changeId: 'change',
      now: app.services.clock.now(),
      deviceId: 'other',
      memberId: 'sam',
    };
    saveChanges(app, homeIn(app), [stampChange(homeIn(app), draft, stamp)]);
  }

  test('lists the newest event first', async () => {
    await renderHome([MAIN_BATH], (app, [bath]) => logUse(app, bath));

    await openRoom('Main bath');

    const [newest, oldest] = screen.getAllByLabelText(/\d+ left$/);
    expect(newest).toHaveAccessibleName(
      'Used 1 roll, Today · 12:00 PM, 7 left',
    );
    expect(oldest).toHaveAccessibleName(
      'Started with 8 rolls, Today · 12:00 PM, 8 left',
    );
  });

  test('says who logged an event', async () => {
    await renderHome([MAIN_BATH], samUsesARoll);

    await openRoom('Main bath');

    expect(
      screen.getByLabelText('Used 1 roll, Today · 12:00 PM · Sam, 7 left'),
    ).toBeOnTheScreen();
  });

  test('reads older events only when scrolled to them', async () => {
    await renderHome([{...MAIN_BATH, rolls: 400}], (app, [bath]) =>
      logDaily(app, bath, Array(365).fill(1)),
    );
    await openRoom('Main bath');
    const history = screen.UNSAFE_getAllByType(FlatList).at(-1)!;
    expect(history.props.data).toHaveLength(50);

    await settle(() => fireEvent(history, 'endReached'));

    expect(history.props.data).toHaveLength(100);
  });
});

test('a room that is deleted while open offers the way home', async () => {
  const {app, roomIds} = await renderHome([MAIN_BATH, GUEST_BATH]);
  await openRoom('Main bath');

  await settle(() => deleteRoom(app, roomIds[0]));
  await tap('Back to Home');

  expect(cardOf('Guest bath')).toBeOnTheScreen();
});

test('a mistaken use can be deleted from the history', async () => {
  await renderHome([MAIN_BATH]);
  await openRoom('Main bath');
  await tap('−1 used');

  await tap('Delete entry: Used 1 roll');
  await tap('Delete');

  expect(screen.getByText('8 rolls')).toBeOnTheScreen();
});
