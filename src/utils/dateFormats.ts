import type {Day} from '../types/records';
import type {DeviceLocale} from '../types/services';
import {memoizeByValue} from './memoize';

export interface DateFormats {
  /** "Jan 17" */
  shortDay(day: Day): string;
  /** "Sun, Jan 17", or "Jan 17, 2028" outside today's year. */
  day(day: Day, today: Day): string;
  /** "Today", or else as `day` writes it. */
  dayOrToday(day: Day, today: Day): string;
  /** "Sunday, January 17, 2027" */
  fullDay(day: Day): string;
  /** "Jan 17 – Jan 20", or "Jan 17" for a single day. */
  dayRange(first: Day, last: Day): string;
  /** "Jan" */
  shortMonth(day: Day): string;
  /** "January 2027" */
  month(day: Day): string;
  /** "Sun" */
  weekday(day: Day): string;
  /** "Sunday" */
  fullWeekday(day: Day): string;
  /** "9:00 PM" or "21:00" */
  time(instant: number): string;
}

export function dateFormatsFor(locale: DeviceLocale): DateFormats {
  const formatter = memoizeByValue(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale.tag, {
        ...options,
        // A formatter keeps the zone that it was made in, so all of them use UTC.
        timeZone: 'UTC',
        // The grid and the monthly totals are Gregorian, also in Iran and Thailand.
        calendar: 'gregory',
      }),
  );

  function dayText(day: Day, options: Intl.DateTimeFormatOptions): string {
    return formatter(options).format(Date.parse(day));
  }

  function shortDay(day: Day): string {
    return dayText(day, {day: 'numeric', month: 'short'});
  }

  function withWeekdayOrYear(day: Day, today: Day): string {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return isThisYear
      ? dayText(day, {weekday: 'short', day: 'numeric', month: 'short'})
      : dayText(day, {day: 'numeric', month: 'short', year: 'numeric'});
  }

  return {
    shortDay,
    day: withWeekdayOrYear,
    dayOrToday: (day, today) =>
      day === today ? 'Today' : withWeekdayOrYear(day, today),
    fullDay: day =>
      dayText(day, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
    dayRange: (first, last) =>
      first === last
        ? shortDay(first)
        : `${shortDay(first)} – ${shortDay(last)}`,
    shortMonth: day => dayText(day, {month: 'short'}),
    month: day => dayText(day, {month: 'long', year: 'numeric'}),
    weekday: day => dayText(day, {weekday: 'short'}),
    fullWeekday: day => dayText(day, {weekday: 'long'}),
    time: instant => {
      const local = new Date(instant);
      return formatter({
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
      }).format(Date.UTC(1970, 0, 1, local.getHours(), local.getMinutes()));
    },
  };
}
