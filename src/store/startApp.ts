import {watchAppearance} from './appearanceWatcher';
import type {AppStore} from './appStore';
import {loadStoredData} from './load';
import {watchNotificationPermission} from './notificationPermission';
import {watchReminders} from './reminderWatcher';
import {watchSharing} from './sharingWatcher';
import {watchToday} from './todayWatcher';

/** Loads the stored data and starts the background work. Returns a way to stop. */
export function startApp(app: AppStore): () => void {
  const stops = [
    watchToday(app),
    watchAppearance(app),
    watchNotificationPermission(app),
    watchReminders(app),
    watchSharing(app),
    app.writes.stopRetrying,
  ];
  loadStoredData(app);
  return () => stops.forEach(stop => stop());
}
