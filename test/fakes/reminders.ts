import type {
  Clock,
  NotificationPermission,
  Reminder,
  ReminderScheduler,
  ReminderTarget,
} from '../../src/types/services';
import {createListeners} from './listeners';

export class FakeReminders implements ReminderScheduler {
  permission: NotificationPermission = 'granted';
  /** What the person says when asked. */
  answer: NotificationPermission = 'granted';
  /** Every reminder handed to `schedule`, cancelled or not. */
  scheduled: Reminder[] = [];
  cancelledIds: string[] = [];
  private kept: Reminder[] = [];
  private taps = createListeners<[ReminderTarget]>();
  private clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get pending() {
    return this.kept.filter(({at}) => at > this.clock.now());
  }

  /** The reminders whose time has come. */
  get shown() {
    return this.kept.filter(({at}) => at <= this.clock.now());
  }

  async schedule(reminder: Reminder) {
    if (reminder.at <= this.clock.now()) {
      throw new Error('A reminder must be in the future');
    }
    this.dropPending(reminder.id);
    this.kept.push(reminder);
    this.scheduled.push(reminder);
  }

  async cancel(reminderId: string) {
    this.dropPending(reminderId);
    this.cancelledIds.push(reminderId);
  }

  async cancelAll() {
    this.kept = [];
  }

  async pendingIds() {
    return this.pending.map(({id}) => id);
  }

  async requestPermission() {
    this.permission = this.answer;
    return this.permission;
  }

  async readPermission() {
    return this.permission;
  }

  onOpen = this.taps.add;

  tap = this.taps.notify;

  private dropPending(reminderId: string) {
    const others = this.pending.filter(({id}) => id !== reminderId);
    this.kept = [...this.shown, ...others];
  }
}
