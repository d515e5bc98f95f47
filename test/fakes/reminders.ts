import type {
  Clock,
  NotificationPermission,
  Reminder,
  ReminderScheduler,
  ReminderTarget,
} from '../../src/types/services';

export class FakeReminders implements ReminderScheduler {
  permission: NotificationPermission = 'granted';
  /** What the person says when asked. */
  answer: NotificationPermission = 'granted';
  /** Every reminder handed to `schedule`, cancelled or not. */
  scheduled: Reminder[] = [];
  private kept: Reminder[] = [];
  private tapListener?: (target: ReminderTarget) => void;
  private waitingTaps: ReminderTarget[] = [];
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

  onOpen(listener: (target: ReminderTarget) => void) {
    this.tapListener = listener;
    this.waitingTaps.splice(0).forEach(target => listener(target));
    return () => {
      this.tapListener = undefined;
    };
  }

  /** A tap waits until the app listens, as the one that starts it does. */
  tap(target: ReminderTarget) {
    if (this.tapListener) {
      this.tapListener(target);
    } else {
      this.waitingTaps.push(target);
    }
  }

  private dropPending(reminderId: string) {
    const others = this.pending.filter(({id}) => id !== reminderId);
    this.kept = [...this.shown, ...others];
  }
}
