import type {NotificationPermission} from '../types/services';
import type {AppState, AppStore} from './appStore';

/**
 * Asks as soon as the phone has its first household, whether it was set up,
 * joined or restored, and notices a change made in the phone's settings.
 */
export function watchNotificationPermission(app: AppStore): () => void {
  const {reminders, system} = app.services;
  const read = (): Promise<void> =>
    storeAnswer(app, reminders.readPermission());
  const stops = [
    system.onForeground(read),
    app.subscribe((state, before) => {
      if (isOnboarding(before) && state.households.size > 0) {
        askForNotifications(app);
      }
    }),
  ];
  read();
  return () => stops.forEach(stop => stop());
}

export function askForNotifications(app: AppStore): Promise<void> {
  return storeAnswer(app, app.services.reminders.requestPermission());
}

function isOnboarding({status, households}: AppState): boolean {
  return status === 'ready' && households.size === 0;
}

async function storeAnswer(
  app: AppStore,
  answer: Promise<NotificationPermission>,
): Promise<void> {
  // A phone that cannot even say will show no reminders either.
  const notificationPermission = await answer.catch(() => 'refused' as const);
  app.setState({notificationPermission});
}
