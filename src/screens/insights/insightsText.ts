import {fromDayNumber} from '../../domain/days';
import type {Period} from '../../domain/insights/periods';
import type {DayRange} from '../../domain/usage';
import type {Format} from '../../utils/format';
import {plural} from '../../utils/words';

/** "12 weeks" */
export function periodText({count, unit}: Period): string {
  return plural(count, unit);
}

/** "Feb 21 – Feb 27" or "February 2027" */
export function spanText(
  {first, last}: DayRange,
  unit: Period['unit'],
  format: Format,
): string {
  return unit === 'month'
    ? format.month(fromDayNumber(first))
    : format.dayRange(fromDayNumber(first), fromDayNumber(last));
}

/** "12%", for 0.12 and for -0.12. */
export function percentText(fraction: number): string {
  return `${Math.round(Math.abs(fraction) * 100)}%`;
}
