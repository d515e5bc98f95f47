import type {Told} from '../../types/reminders';
import type {Settings} from '../../types/settings';
import {dayNumberAt, toDayNumber} from '../days';
import type {RoomOutlook} from '../outlook';
import {afterQuietHours, morningOf, type QuietHours} from './quietHours';
import type {WatchedStock} from './stock';

/** Outlasts the Undo toast, so that a tap taken back reminds nobody. */
const UNDO_GRACE_MS = 10_000;

export type ReminderSettings = QuietHours & Pick<Settings, 'leadDays'>;

/** A reminder before it is put into words. */
export interface Notice {
  at: number;
  saysLow: boolean;
  runningOut?: WatchedStock;
}

/** What a room has yet to tell, and when: one notice a day at most. */
export function noticesFor(
  room: RoomOutlook,
  stock: WatchedStock | undefined,
  told: Told | undefined,
  settings: ReminderSettings,
  now: number,
): Notice[] {
  const allowed = (wanted: number): number =>
    firstAllowed(Math.max(wanted, now + UNDO_GRACE_MS), told, settings);
  const notices: Notice[] = [];

  const lowAt = told?.saysLow ? undefined : whenLow(room, settings, now);
  if (lowAt !== undefined) {
    notices.push({at: allowed(lowAt), saysLow: true});
  }
  if (stock && stock.restockId !== told?.restockId) {
    const at = allowed(whenToBuy(stock, settings, now));
    notices.push({at, saysLow: false, runningOut: stock});
  }

  const [first, second] = notices;
  return second && isSameDay(first.at, second.at)
    ? [{at: Math.min(first.at, second.at), saysLow: true, runningOut: stock}]
    : notices;
}

function whenLow(
  {state, turnsLowOn}: RoomOutlook,
  settings: ReminderSettings,
  now: number,
): number | undefined {
  if (state !== 'ok') {
    return now;
  }
  return turnsLowOn ? morningOf(toDayNumber(turnsLowOn), settings) : undefined;
}

/** The morning `leadDays` before the run-out date, or else the next one. */
function whenToBuy(
  {runOutDay}: WatchedStock,
  settings: ReminderSettings,
  now: number,
): number {
  const day = Math.max(runOutDay - settings.leadDays, dayNumberAt(now));
  const morning = morningOf(day, settings);
  return morning > now ? morning : morningOf(day + 1, settings);
}

function firstAllowed(
  wanted: number,
  told: Told | undefined,
  settings: ReminderSettings,
): number {
  const at = afterQuietHours(wanted, settings);
  return told && isSameDay(at, told.at)
    ? morningOf(dayNumberAt(at) + 1, settings)
    : at;
}

function isSameDay(a: number, b: number): boolean {
  return dayNumberAt(a) === dayNumberAt(b);
}
