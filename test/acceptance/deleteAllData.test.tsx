import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../src/store/householdActions';
import {renderApp} from '../support/renderApp';
import {openTab, tap} from '../support/user';

test('check 12: deleting all data returns to onboarding with no rooms', async () => {
  const {services} = await renderApp({
    seed: app =>
      addHousehold(app, 'My home', {name: 'Main bath', rolls: 2, threshold: 4}),
  });

  await openTab('Settings');
  await tap('Delete all data');
  await tap('Delete');

  expect(screen.getByRole('button', {name: 'Get started'})).toBeVisible();
  expect(services.storage.entries).toEqual({});
});
