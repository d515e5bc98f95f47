import type {RoomLog, Shortfall} from '../types/household';
import {homeDaysBetween, type AwayDays} from './away';
import {dayNumberAt, startOfDayNumber, type DayNumber} from './days';

/** From `first` to `last`, both included. */
export interface DayRange {
  first: DayNumber;
  last: DayNumber;
}

/** Rolls used on each day of the range, tapped or not. */
export function usedByDay(
  log: RoomLog,
  range: DayRange,
  away: AwayDays,
): number[] {
  const untapped = untappedByDay(log, range, away);
  return tappedByDay(log, range).map((rolls, index) => rolls + untapped[index]);
}

/** Rolls logged as used on each day of the range. */
export function tappedByDay(log: RoomLog, range: DayRange): number[] {
  const rolls = zeroes(range);
  const start = startOfDayNumber(range.first);
  const end = startOfDayNumber(range.last + 1);
  for (const page of pagesSince(log, start)) {
    for (const {kind, at, delta} of page.events) {
      if (kind === 'use' && at >= start && at < end) {
        rolls[dayNumberAt(at) - range.first] -= delta;
      }
    }
  }
  return rolls;
}

/** Rolls that counts found missing, spread over the days when they were used. */
export function untappedByDay(
  log: RoomLog,
  range: DayRange,
  away: AwayDays,
): number[] {
  const rolls = zeroes(range);
  const pages = pagesSince(log, startOfDayNumber(range.first));
  for (const shortfall of pages.flatMap(page => page.shortfalls)) {
    const days = daysOfUse(shortfall, away);
    for (const day of days) {
      if (day >= range.first && day <= range.last) {
        rolls[day - range.first] += shortfall.rolls / days.length;
      }
    }
  }
  return rolls;
}

function daysOfUse({since, until}: Shortfall, away: AwayDays): DayNumber[] {
  const countDay = dayNumberAt(until);
  const days = homeDaysBetween(dayNumberAt(since), countDay, away);
  return days.length > 0 ? days : [countDay];
}

/** Leaves out the older pages, so that the cost follows the range. */
function pagesSince(log: RoomLog, instant: number): RoomLog {
  let first = log.length;
  while (first > 0 && log[first - 1].tally.latestEventAt >= instant) {
    first--;
  }
  return log.slice(first);
}

function zeroes({first, last}: DayRange): number[] {
  return new Array<number>(Math.max(0, last - first + 1)).fill(0);
}
