import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../src/store/householdActions';
import {FakeClock} from '../fakes/clock';
import {fakeServices} from '../fakes/services';
import {renderApp} from '../support/renderApp';
import {openTab, tap} from '../support/user';

test('check 7: a room that turns low at 22:00 is not heard of before 08:00', async () => {
  const {services} = await renderApp({
    services: fakeServices({clock: new FakeClock('2027-03-10T22:00')}),
    seed: app =>
      addHousehold(app, 'My home', {name: 'Main bath', rolls: 5, threshold: 4}),
  });
  await tap('Use one roll in Main bath');
  await openTab('Settings');
  expect(screen.getByLabelText(/^Quiet hours start, 9:00\sPM/)).toBeVisible();
  expect(screen.getByLabelText(/^Quiet hours end, 8:00\sAM/)).toBeVisible();

  services.clock.set('2027-03-11T07:59:59');
  expect(services.reminders.shown).toEqual([]);

  services.clock.set('2027-03-11T08:00');
  expect(services.reminders.shown).toMatchObject([{title: 'Main bath is low'}]);
});
