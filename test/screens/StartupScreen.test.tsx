import {screen} from '@testing-library/react-native';
import {addHousehold} from '../../src/store/householdActions';
import {FORMAT_KEY} from '../../src/store/saving/keys';
import {fakeServices} from '../fakes/services';
import {FakeStorage} from '../fakes/storage';
import {renderApp, restartApp} from '../support/renderApp';
import {openTab, tap} from '../support/user';

async function startWithUnreadableStorage() {
  const {services} = await renderApp({seed: app => addHousehold(app, 'Flat')});
  services.storage.failsReads = true;
  await restartApp(services);
  return services.storage;
}

test('storage that cannot be read is reported, not shown as empty', async () => {
  await startWithUnreadableStorage();

  expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();
});

test('Retry opens the household once storage can be read', async () => {
  const storage = await startWithUnreadableStorage();

  storage.failsReads = false;
  await tap('Retry');

  expect(screen.getByText('Flat')).toBeOnTheScreen();
});

test('data from a newer version asks for an update', async () => {
  const storage = new FakeStorage({[FORMAT_KEY]: '999'});

  await renderApp({services: fakeServices({storage})});

  expect(screen.getByText('Update Spareroll')).toBeOnTheScreen();
});

test('a keychain that fails during Delete all says what is deleted, also after a restart', async () => {
  const {services} = await renderApp({seed: app => addHousehold(app, 'Flat')});
  jest.spyOn(services.keychain, 'names').mockRejectedValue(new Error('Locked'));
  await openTab('Settings');
  await tap('Delete all data');
  await tap('Delete');

  await restartApp(services);

  expect(screen.getByText(/^Your homes are deleted, but/)).toBeOnTheScreen();
});
