import {format} from 'date-fns';
import {createAppStore} from '../../src/store/appStore';
import {addHousehold} from '../../src/store/householdActions';
import {startApp} from '../../src/store/startApp';
import {FakeClock} from '../fakes/clock';
import {fakeServices, type FakeServices} from '../fakes/services';
import type {TestStore} from './store';

const stops = new Map<TestStore, () => void>();

afterEach(() => [...stops.keys()].forEach(closeApp));

/** Lets the work that the last action set off run to its end. */
export const backgroundWork = () => new Promise(done => setImmediate(done));

/** The real store over fakes, with its background work running. */
export async function launch(overrides: Partial<FakeServices> = {}) {
  const app = createAppStore(fakeServices(overrides)) as TestStore;
  stops.set(app, startApp(app));
  await backgroundWork();
  return app;
}

/** A running store that holds one household with no rooms. */
export async function launchHome(localTime = '2027-03-10T12:00') {
  const app = await launch({clock: new FakeClock(localTime)});
  addHousehold(app, 'My home');
  await backgroundWork();
  return app;
}

export function closeApp(app: TestStore) {
  stops.get(app)?.();
  stops.delete(app);
}

export async function relaunch(app: TestStore) {
  await backgroundWork();
  closeApp(app);
  const storage = app.services.storage.afterRestart();
  return launch({...app.services, storage});
}

/** Puts the phone down, and comes back to the app at a local time. */
export async function returnAt(app: TestStore, moment: string | number) {
  await backgroundWork();
  app.services.clock.set(moment);
  app.services.system.returnToApp();
  await backgroundWork();
}

/** The reminders still to come, earliest first, at their local times. */
export async function pendingIn(app: TestStore) {
  await backgroundWork();
  return app.services.reminders.pending
    .sort((a, b) => a.at - b.at)
    .map(({at, title, body}) => ({
      at: format(at, 'yyyy-MM-dd HH:mm'),
      title,
      body,
    }));
}
