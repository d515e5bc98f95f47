import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {z} from 'zod';
import type {
  Reminder,
  ReminderScheduler,
  ReminderTarget,
} from '../types/services';

const tapDataSchema = z.object({
  householdId: z.string(),
  roomId: z.string(),
  /** Tells one showing of a reminder from a later one with the same id. */
  delivery: z.string(),
});

export function tapDataOf(reminder: Reminder): z.infer<typeof tapDataSchema> {
  const {householdId, roomId, id, at} = reminder;
  return {householdId, roomId, delivery: `${id}@${at}`};
}

/** Listens at once, and keeps a tap until the app is ready to open its room. */
export function watchReminderTaps(): ReminderScheduler['onOpen'] {
  const listeners = new Set<(target: ReminderTarget) => void>();
  let waitingTarget: ReminderTarget | undefined;
  let lastDelivery: string | undefined;

  function report(notification: Notification | undefined): void {
    const {data} = tapDataSchema.safeParse(notification?.data);
    // The tap that starts the app can come both as an event and as the
    // initial notification.
    if (!data || data.delivery === lastDelivery) {
      return;
    }
    const {delivery, ...target} = data;
    lastDelivery = delivery;
    if (listeners.size === 0) {
      waitingTarget = target;
    }
    listeners.forEach(listener => listener(target));
  }

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      report(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee
    .getInitialNotification()
    .then(initial => report(initial?.notification));

  return listener => {
    listeners.add(listener);
    if (waitingTarget) {
      listener(waitingTarget);
      waitingTarget = undefined;
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
