import {dayAt} from '../../src/domain/days';
import {countOf, eventsOf, logOf} from '../../src/domain/roomLog';
import {createAppStore, type AppStore} from '../../src/store/appStore';
import {commit} from '../../src/store/commit';
import {addHousehold} from '../../src/store/householdActions';
import {loadStoredData} from '../../src/store/load';
import {activeHousehold, activeOutlook} from '../../src/store/selectors';
import {logUse} from '../../src/store/stockActions';
import {fakeServices, type FakeServices} from '../fakes/services';

export type TestStore = AppStore & {services: FakeServices};

/** The real store over fakes, loaded but with no background work. */
export async function openStore(overrides: Partial<FakeServices> = {}) {
  const app = createAppStore(fakeServices(overrides)) as TestStore;
  await loadStoredData(app);
  return app;
}

/** A store that holds one household with no rooms. */
export async function openHome(overrides: Partial<FakeServices> = {}) {
  const app = await openStore(overrides);
  addHousehold(app, 'My home');
  return app;
}

/** The same phone after everything is saved and the app starts again. */
export async function restart(app: TestStore) {
  await app.writes.settled();
  const storage = app.services.storage.afterRestart();
  return openStore({...app.services, storage});
}

export const homeIn = (app: AppStore) => activeHousehold(app.getState());

export const rollsIn = (app: AppStore, roomId: string) =>
  countOf(homeIn(app), roomId);

export const eventsIn = (app: AppStore, roomId: string) =>
  eventsOf(logOf(homeIn(app), roomId));

export const outlookIn = (app: AppStore, roomId: string) =>
  activeOutlook(app.getState()).rooms.find(({room}) => room.id === roomId);

export function passDays(app: TestStore, days: number) {
  app.services.clock.advance({days});
  app.setState({today: dayAt(app.services.clock.now())});
}

/** Logs each day's rolls, starting today. The last of the days becomes today. */
export function logDaily(app: TestStore, roomId: string, rollsByDay: number[]) {
  rollsByDay.forEach((rolls, index) => {
    passDays(app, index === 0 ? 0 : 1);
    if (rolls > 0) {
      logUse(app, roomId, rolls);
    }
  });
}

/** Gives a room a history of that many events, which leave it empty. */
export function addLongLog(app: AppStore, roomId: string, length: number) {
  const events = Array.from({length}, (_, n) => ({
    id: `${roomId}-${n}`,
    roomId,
    kind: 'use' as const,
    delta: -1,
  }));
  commit(app, homeIn(app).id, {events});
}
