import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  NotificationPermission,
  Reminder,
  ReminderScheduler,
} from '../types/services';
import {tapDataOf, watchReminderTaps} from './reminderTaps';

// Low importance is silent, and stays under Do Not Disturb.
const CHANNEL: AndroidChannel = {
  id: 'low-stock',
  name: 'Low stock',
  description: 'A room is low on paper, or will run out soon.',
  importance: AndroidImportance.LOW,
  vibration: false,
};

/** On Android, Notifee reads text as HTML, which would hide a name like "<B>". */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

function notificationOf(reminder: Reminder): Notification {
  return {
    id: reminder.id,
    title: asPlainText(reminder.title),
    body: asPlainText(reminder.body),
    data: tapDataOf(reminder),
    ios: {interruptionLevel: 'passive'},
    android: {
      channelId: CHANNEL.id,
      importance: CHANNEL.importance,
      smallIcon: 'roll_silhouette',
      pressAction: {id: 'default'},
    },
  };
}

async function schedule(reminder: Reminder): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(notificationOf(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.at,
    // An inexact alarm needs no permission. The default, WorkManager, can run
    // so many hours late that a morning reminder lands in quiet hours.
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
}

async function permissionFrom({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'notAsked';
  }
  const isRefused =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return isRefused ? 'refused' : 'granted';
}

/** Call it as the app loads, so that no tap is missed. */
export function createReminderService(): ReminderScheduler {
  return {
    schedule,
    cancel: reminderId => notifee.cancelTriggerNotification(reminderId),
    cancelAll: () => notifee.cancelAllNotifications(),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    requestPermission: async () =>
      permissionFrom(
        await notifee.requestPermission({
          sound: false,
          badge: false,
          carPlay: false,
        }),
      ),
    readPermission: async () =>
      permissionFrom(await notifee.getNotificationSettings()),
    onOpen: watchReminderTaps(),
  };
}
