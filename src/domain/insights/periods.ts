import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import type {Day} from '../../types/records';
import type {Weekday} from '../../types/services';
import {dateOf, dayNumberAt} from '../days';
import type {DayRange} from '../usage';

/** So many calendar weeks or months, the last of which holds today. */
export interface Period {
  count: number;
  unit: 'week' | 'month';
}

export const FOUR_WEEKS: Period = {count: 4, unit: 'week'};
export const TWELVE_WEEKS: Period = {count: 12, unit: 'week'};
export const TWELVE_MONTHS: Period = {count: 12, unit: 'month'};

/** The period's weeks or months, oldest first. The last one runs on past today. */
export function spansOf(
  {count, unit}: Period,
  today: Day,
  firstWeekday: Weekday,
): DayRange[] {
  const current =
    unit === 'week'
      ? startOfWeek(dateOf(today), {weekStartsOn: firstWeekday})
      : startOfMonth(dateOf(today));
  const add = unit === 'week' ? addWeeks : addMonths;
  const startOf = (index: number): number =>
    dayNumberAt(add(current, index + 1 - count).getTime());
  return Array.from({length: count}, (_, index) => ({
    first: startOf(index),
    last: startOf(index + 1) - 1,
  }));
}
