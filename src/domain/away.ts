import type {Table} from '../types/household';
import {LIMITS} from '../types/limits';
import type {Trip} from '../types/records';
import {memoize} from '../utils/memoize';
import {toDayNumber, type DayNumber} from './days';

/** The days when the home is empty. Every other day is a home day. */
export type AwayDays = ReadonlySet<DayNumber>;

export const awayDaysOf = memoize((trips: Table<Trip>): AwayDays => {
  const away = new Set<DayNumber>();
  for (const trip of trips.values()) {
    const first = toDayNumber(trip.startDate);
    const limit = first + LIMITS.tripDays - 1;
    const last = Math.min(toDayNumber(trip.endDate), limit);
    for (let day = first; day <= last; day++) {
      away.add(day);
    }
  }
  return away;
});

/** The home days after `from`, up to and including `to`. */
export function homeDaysBetween(
  from: DayNumber,
  to: DayNumber,
  away: AwayDays,
): DayNumber[] {
  const days: DayNumber[] = [];
  for (let day = from + 1; day <= to; day++) {
    if (!away.has(day)) {
      days.push(day);
    }
  }
  return days;
}

/** Moves forwards or backwards by a number of home days. */
export function shiftByHomeDays(
  from: DayNumber,
  homeDays: number,
  away: AwayDays,
): DayNumber {
  const step = Math.sign(homeDays);
  let day = from;
  let remaining = Math.abs(homeDays);
  while (remaining > 0) {
    day += step;
    if (!away.has(day)) {
      remaining--;
    }
  }
  return day;
}
