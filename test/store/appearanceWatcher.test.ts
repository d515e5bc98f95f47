import {watchAppearance} from '../../src/store/appearanceWatcher';
import {createAppStore} from '../../src/store/appStore';
import {loadStoredData} from '../../src/store/load';
import {changeSettings} from '../../src/store/settingsActions';
import {fakeServices} from '../fakes/services';
import {openStore} from '../support/store';

test('the phone is told of a new appearance', async () => {
  const app = await openStore();
  watchAppearance(app);

  changeSettings(app, {appearance: 'dark'});

  expect(app.services.system.appearance).toBe('dark');
});

test('the phone is told of the stored appearance at the next start', async () => {
  const before = await openStore();
  changeSettings(before, {appearance: 'light'});
  await before.writes.settled();
  const services = fakeServices({storage: before.services.storage});
  const app = createAppStore(services);
  watchAppearance(app);

  await loadStoredData(app);

  expect(services.system.appearance).toBe('light');
});
