import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {cardOf, MAIN_BATH, openRoom, renderHome} from '../support/rooms';
import {itemsIn} from '../support/shopping';
import {eventsIn, logDaily, restart} from '../support/store';
import {fill, openTab, tap, wait} from '../support/user';

test('check 1: onboarding leads to one card with 8 rolls, state ok', async () => {
  await renderApp();

  await fill('Room name', 'Main bath');
  await fill('Rolls now', '8');
  await fill('Low at', '4');
  await tap('Get started');

  expect(screen.getAllByRole('button', {name: /^Use one roll/})).toHaveLength(
    1,
  );
  expect(cardOf('Main bath')).toHaveAccessibleName(
    /^Main bath, 8 rolls, OK, Low at 4/,
  );
});

test('check 2: one tap takes 5 rolls to 4, marks the room low and lists it', async () => {
  const {app} = await renderHome([{...MAIN_BATH, rolls: 5}]);

  await tap('Use one roll in Main bath');

  expect(cardOf('Main bath')).toHaveAccessibleName(/^Main bath, 4 rolls, Low,/);
  expect(itemsIn(app)).toMatchObject([{source: 'auto', quantityRolls: 4}]);
  await openTab('List');
  expect(
    screen.getByRole('button', {name: 'Check off Main bath'}),
  ).toBeOnTheScreen();
});

test('check 3: Undo within 5 s restores the count and dismisses the item', async () => {
  await renderHome([{...MAIN_BATH, rolls: 5}]);
  await tap('Use one roll in Main bath');
  await wait(4900);

  await tap('Undo');

  expect(cardOf('Main bath')).toHaveAccessibleName(/^Main bath, 5 rolls, OK,/);
  await openTab('List');
  expect(screen.getByText('All stocked.')).toBeOnTheScreen();
});

test('check 4: −1 in an empty room says “Already empty” and stores no event', async () => {
  const {app, roomIds} = await renderHome([{...MAIN_BATH, rolls: 0}]);

  await tap('Use one roll in Main bath');

  expect(screen.getByText('Already empty')).toBeOnTheScreen();
  expect(eventsIn(await restart(app), roomIds[0])).toMatchObject([
    {kind: 'correction', counted: 0},
  ]);
});

test('check 6: 28 days at a roll a day, with 10 left, runs out in 10 days with medium confidence', async () => {
  await renderHome([{...MAIN_BATH, rolls: 38}], (app, [bath]) =>
    logDaily(app, bath, Array(28).fill(1)),
  );

  expect(cardOf('Main bath')).toHaveAccessibleName(
    'Main bath, 10 rolls, OK, Low at 4, Runs out in 10 days, Fri, Apr 16, Medium confidence',
  );

  await openRoom('Main bath');

  expect(screen.getByText('Runs out in 10 days')).toBeOnTheScreen();
  expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
});
