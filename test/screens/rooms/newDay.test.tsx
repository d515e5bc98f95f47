import {screen} from '@testing-library/react-native';
import {cardOf, MAIN_BATH, renderHome} from '../../support/rooms';
import {logDaily, type TestStore} from '../../support/store';
import {settle, tap, wait} from '../../support/user';

/** Leaves 10 rolls, a minute before the end of 16 March. */
function aRollADay(app: TestStore, [roomId]: string[]) {
  logDaily(app, roomId, Array(7).fill(1));
  app.services.clock.set('2027-03-16T23:59');
}

test('the run-out date moves on at midnight', async () => {
  const {services} = await renderHome([{...MAIN_BATH, rolls: 17}], aRollADay);
  expect(cardOf('Main bath')).toHaveAccessibleName(/in 10 days, Fri, Mar 26,/);

  services.clock.advance({minutes: 1});
  await wait(60_000);

  expect(cardOf('Main bath')).toHaveAccessibleName(/in 10 days, Sat, Mar 27,/);
});

test('the run-out date moves on when the app is opened the next day', async () => {
  const {services} = await renderHome([{...MAIN_BATH, rolls: 17}], aRollADay);

  services.clock.set('2027-03-17T08:00');
  await settle(services.system.returnToApp);

  expect(screen.getByRole('summary')).toHaveAccessibleName(
    'Paper runs out: in 10 days. Sat, Mar 27 · 10 rolls in all',
  );
});

test('a tap brings the date up to a clock that changed while the app was open', async () => {
  const {services} = await renderHome([{...MAIN_BATH, rolls: 17}], aRollADay);
  services.clock.set('2027-03-17T08:00');

  await tap('Use one roll in Main bath');

  expect(cardOf('Main bath')).toHaveAccessibleName(/in 9 days, Fri, Mar 26,/);
});
