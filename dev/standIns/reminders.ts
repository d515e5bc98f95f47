import type {
  NotificationPermission,
  Reminder,
  ReminderScheduler,
  ReminderTarget,
} from '../../src/types/services';
import {createListeners} from '../../test/fakes/listeners';
import {conditions} from './conditions';

const taps = createListeners<[ReminderTarget]>();

export const tapReminder = taps.notify;

function allBut(reminderId: string): Reminder[] {
  return conditions.getState().reminders.filter(({id}) => id !== reminderId);
}

async function readPermission(): Promise<NotificationPermission> {
  const {wasAskedForNotifications, notificationAnswer} = conditions.getState();
  return wasAskedForNotifications ? notificationAnswer : 'notAsked';
}

export const reminders: ReminderScheduler = {
  async schedule(reminder) {
    if (reminder.at <= Date.now()) {
      throw new Error('A reminder must be in the future');
    }
    conditions.setState({reminders: [...allBut(reminder.id), reminder]});
  },
  async cancel(reminderId) {
    conditions.setState({reminders: allBut(reminderId)});
  },
  async cancelAll() {
    conditions.setState({reminders: []});
  },
  async pendingIds() {
    return conditions
      .getState()
      .reminders.filter(({at}) => at > Date.now())
      .map(({id}) => id);
  },
  requestPermission() {
    conditions.setState({wasAskedForNotifications: true});
    return readPermission();
  },
  readPermission,
  onOpen: taps.add,
};
