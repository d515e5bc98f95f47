import type {AppStore} from './appStore';

/** Syncing loads the Firebase SDK, which must not hold up the first screen. */
const START_DELAY = 300;

/** Runs the sync engine once the stored data is in. Returns a way to stop. */
export function watchSharing(app: AppStore): () => void {
  const {sync, services} = app;
  let startTimer: ReturnType<typeof setTimeout> | undefined;

  const stops = [
    app.subscribe(({status}, before) => {
      if (status === 'ready' && before.status !== 'ready' && sync.hasWork()) {
        startTimer = setTimeout(() => sync.start(), START_DELAY);
      }
    }),
    services.network.watch(isOnline => sync.setOnline(isOnline)),
    services.system.onForeground(() => sync.hurry()),
  ];
  return () => {
    clearTimeout(startTimer);
    stops.forEach(stop => stop());
    sync.stop();
  };
}
