import {screen} from '@testing-library/react-native';
import {SETTINGS_KEY} from '../../src/store/saving/keys';
import {changeSettings} from '../../src/store/settingsActions';
import {restartApp} from '../support/renderApp';
import {renderHome} from '../support/rooms';
import {settle, tap} from '../support/user';

describe('a failed save', () => {
  async function failASave() {
    const {app, services} = await renderHome([]);
    services.storage.failsWrites = true;
    await settle(() => changeSettings(app, {leadDays: 5}));
    return services.storage;
  }

  test('is reported', async () => {
    await failASave();

    expect(screen.getByText(/aren’t saved/)).toBeOnTheScreen();
  });

  test('is no longer reported once Retry works', async () => {
    const storage = await failASave();

    storage.failsWrites = false;
    await tap('Retry');

    expect(screen.queryByText(/aren’t saved/)).toBeNull();
  });
});

describe('a damaged value', () => {
  async function startWithDamage() {
    const {services} = await renderHome([]);
    services.storage.entries[SETTINGS_KEY] = '{"cut sh';
    await restartApp(services);
  }

  test('is reported', async () => {
    await startWithDamage();

    expect(screen.getByText(/was damaged/)).toBeOnTheScreen();
  });

  test('is no longer reported after "Got it"', async () => {
    await startWithDamage();

    await tap('Got it');

    expect(screen.queryByText(/was damaged/)).toBeNull();
  });
});
