import {render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../../App';
import {AppProvider} from '../../src/context/AppContext';
import {createAppStore, type AppStore} from '../../src/store/appStore';
import {loadStoredData} from '../../src/store/load';
import {fakeServices, type FakeServices} from '../fakes/services';
import {settle} from './user';

type Options = {
  services?: FakeServices;
  /** Runs store actions before the app starts, as on an earlier day. */
  seed?(app: AppStore, services: FakeServices): unknown;
};

/** Starts the whole app on a fake phone, and waits for its first screen. */
export async function renderApp({
  services = fakeServices(),
  seed,
}: Options = {}) {
  if (seed) {
    const earlierRun = createAppStore(services);
    await loadStoredData(earlierRun);
    await seed(earlierRun, services);
    await earlierRun.writes.settled();
  }

  render(<App services={services} />);
  const app: AppStore = screen.UNSAFE_getByType(AppProvider).props.app;
  await settle();
  await waitFor(() => expect(app.getState().status).not.toBe('loading'));
  return {app, services};
}

/** Closes the app and starts it again on the same phone. */
export function restartApp(services: FakeServices) {
  screen.unmount();
  return renderApp({services});
}
