import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import type {
  CameraAccess,
  NotificationPermission,
  Reminder,
} from '../../src/types/services';
import {phoneName} from './phoneName';

export interface Conditions {
  isOnline: boolean;
  wasAskedForNotifications: boolean;
  notificationAnswer: Exclude<NotificationPermission, 'notAsked'>;
  cameraAnswer: CameraAccess;
  reminders: Reminder[];
}

/** What a phone's system keeps outside the app. It survives a reload. */
export const conditions = createStore<Conditions>()(
  persist(
    (): Conditions => ({
      isOnline: true,
      wasAskedForNotifications: false,
      notificationAnswer: 'granted',
      cameraAnswer: 'granted',
      reminders: [],
    }),
    {name: `conditions-${phoneName}`},
  ),
);

export function onConditionChange(
  name: keyof Conditions,
  listener: () => void,
): () => void {
  return conditions.subscribe((now, before) => {
    if (now[name] !== before[name]) {
      listener();
    }
  });
}
