import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../src/store/householdActions';
import type {NotificationPermission} from '../../src/types/services';
import {renderApp} from '../support/renderApp';
import {settle, tap} from '../support/user';

const banner = () => screen.queryByText(/^Notifications are off/);

function renderHomeWith(permission: NotificationPermission) {
  return renderApp({
    seed: (app, {reminders}) => {
      reminders.permission = permission;
      addHousehold(app, 'Flat', {name: 'Bath', rolls: 9, threshold: 4});
    },
  });
}

test('after a refusal, Home links to the phone’s settings', async () => {
  const {services} = await renderHomeWith('refused');

  await tap('Open phone settings');

  expect(services.system.timesSettingsOpened).toBe(1);
});

test('the banner goes by itself once permission is given', async () => {
  const {services} = await renderHomeWith('refused');
  expect(banner()).toBeVisible();

  services.reminders.permission = 'granted';
  await settle(services.system.returnToApp);

  expect(banner()).toBeNull();
});

test('someone who was never asked can say yes from the banner', async () => {
  const {services} = await renderHomeWith('notAsked');

  await tap('Turn on');

  expect(services.reminders.permission).toBe('granted');
});
