import type {Day, Money} from '../types/records';
import type {DeviceLocale} from '../types/services';
import {memoize} from './memoize';
import {decimalsOf, MONEY_SCALE} from './money';

/** Numbers, prices and dates as the phone's locale writes them. */
export interface Format {
  /** "1.5", with at most `decimals` decimals. */
  number(value: number, decimals?: number): string;
  /** "1.5 rolls": counts spread whole rolls over several days. */
  rolls(value: number): string;
  /** "$8.49" */
  price(amount: Money, currency: string): string;
  /** "$20" or "$0.50": no decimals on a whole amount. */
  shortPrice(amount: Money, currency: string): string;
  /** "$0.63", or "$0.063" for a price too small to compare in cents. */
  unitPrice(amount: Money, currency: string): string;
  /** "Jan 17" */
  shortDay(day: Day): string;
  /** "Sun, Jan 17", or "Jan 17, 2028" outside today's year. */
  day(day: Day, today: Day): string;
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

export const formatFor = memoize((locale: DeviceLocale): Format => {
  const numbers = reusing(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(locale.tag, options),
  );
  const dates = reusing(
    (options: Intl.DateTimeFormatOptions) =>
      // A formatter keeps the zone that it was made in, so all of them use UTC.
      new Intl.DateTimeFormat(locale.tag, {...options, timeZone: 'UTC'}),
  );
  const dayText = (day: Day, options: Intl.DateTimeFormatOptions): string =>
    dates(options).format(Date.parse(day));
  const shortDay = (day: Day): string =>
    dayText(day, {day: 'numeric', month: 'short'});
  const priceText = (amount: Money, currency: string, extra: number): string =>
    numbers({
      style: 'currency',
      currency,
      minimumFractionDigits: decimalsOf(currency),
      maximumFractionDigits: decimalsOf(currency) + extra,
    }).format(amount / MONEY_SCALE);
  const numberText = (value: number, decimals: number = 1): string =>
    numbers({maximumFractionDigits: decimals}).format(value);

  return {
    number: numberText,
    rolls: value =>
      `${numberText(value)} ${numberText(value) === numberText(1) ? 'roll' : 'rolls'}`,
    price: (amount, currency) => priceText(amount, currency, 0),
    shortPrice: (amount, currency) =>
      amount % MONEY_SCALE === 0
        ? numbers({
            style: 'currency',
            currency,
            minimumFractionDigits: 0,
          }).format(amount / MONEY_SCALE)
        : priceText(amount, currency, 1),
    unitPrice: (amount, currency) => {
      const cents = (amount / MONEY_SCALE) * 10 ** decimalsOf(currency);
      return priceText(amount, currency, cents < 10 ? 1 : 0);
    },
    shortDay,
    day: (day, today) =>
      day.slice(0, 4) === today.slice(0, 4)
        ? dayText(day, {weekday: 'short', day: 'numeric', month: 'short'})
        : dayText(day, {day: 'numeric', month: 'short', year: 'numeric'}),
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
      return dates({
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
      }).format(Date.UTC(1970, 0, 1, local.getHours(), local.getMinutes()));
    },
  };
});

/** Making an `Intl` formatter is slow on phones, so each is made once. */
function reusing<Options, Formatter>(
  make: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const made = new Map<string, Formatter>();
  return options => {
    const key = JSON.stringify(options);
    const formatter = made.get(key) ?? make(options);
    made.set(key, formatter);
    return formatter;
  };
}
