import {daysInWeek} from 'date-fns/constants';
import type {DayNumber} from '../days';
import {averageOf, type DayOfUse} from './dailyUse';

/** How far ahead of the next a weekday has to be to stand out. */
const CLEAR_LEAD = 1.1;

export interface WeekdayUsage {
  /** A day that falls on this weekday. */
  day: DayNumber;
  averageRolls: number;
}

export function weekdaysOf(
  days: DayOfUse[],
  weekStart: DayNumber,
): WeekdayUsage[] {
  return Array.from({length: daysInWeek}, (_, index) => {
    const day = weekStart + index;
    const alike = days.filter(other => (other.day - day) % daysInWeek === 0);
    return {day, averageRolls: averageOf(alike)};
  });
}

export function busiestWeekday(
  weekdays: WeekdayUsage[],
): WeekdayUsage | undefined {
  const [first, second] = [...weekdays].sort(
    (a, b) => b.averageRolls - a.averageRolls,
  );
  return first.averageRolls > second.averageRolls * CLEAR_LEAD
    ? first
    : undefined;
}
