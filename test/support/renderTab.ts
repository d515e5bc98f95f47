import {addHousehold} from '../../src/store/householdActions';
import {fakeServices, type FakeServices} from '../fakes/services';
import {renderApp} from './renderApp';
import type {TestStore} from './store';
import {openTab} from './user';

/** Starts the app on a household that `seed` has filled, and opens one of its tabs. */
export async function renderTab(
  tab: string,
  seed?: (app: TestStore) => unknown,
  overrides?: Partial<FakeServices>,
) {
  const rendered = await renderApp({
    services: fakeServices(overrides),
    seed: app => {
      addHousehold(app, 'My home');
      seed?.(app as TestStore);
    },
  });
  await openTab(tab);
  return rendered;
}
