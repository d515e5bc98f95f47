import type {Table} from '../../types/household';
import type {Day, Money, Purchase} from '../../types/records';
import type {Weekday} from '../../types/services';
import {groupBy} from '../../utils/lists';
import {dayNumberAt, startOfDayNumber} from '../days';
import {
  isBulk,
  priceDifference,
  totalsByBrand,
  totalsOf,
  type BrandTotals,
  type Totals,
} from '../prices';
import {newestPurchasesFirst} from '../purchases';
import type {DayRange} from '../usage';
import {spansOf, TWELVE_MONTHS, type Period} from './periods';

const DAYS_A_YEAR = 365;

export interface MonthSpend extends DayRange {
  spent: Money;
}

export interface Spending extends Totals {
  /** Those of the whole `months`. */
  purchases: Purchase[];
  /** Oldest first, and none from before the home's first purchase. */
  months: MonthSpend[];
  /** Those of the period alone, on which brands and pack sizes are compared. */
  periodPurchases: Purchase[];
  /** Cheapest first. */
  brands: BrandTotals[];
  bulk: Totals;
  small: Totals;
}

interface BrandSaving {
  /** On the purchases of the period. */
  inPeriod: Money;
  /** At the rate of use, where there is one. */
  inAYear?: Money;
}

/**
 * Totals the whole of each calendar month that the period touches, so that a
 * month's total is the same in every period. Gives nothing without a price.
 */
export function spendingOf(
  table: Table<Purchase>,
  period: Period,
  today: Day,
  firstWeekday: Weekday,
): Spending | undefined {
  const [{first}] = spansOf(period, today, firstWeekday);
  const newestFirst = newestPurchasesFirst(table);
  const firstPurchaseDay = dayNumberAt(newestFirst.at(-1)?.at ?? 0);
  const months = spansOf(TWELVE_MONTHS, today, firstWeekday)
    .filter(month => month.last >= Math.max(first, firstPurchaseDay))
    .map(month => ({month, made: madeIn(month, newestFirst)}));
  const purchases = months.flatMap(({made}) => made);
  const totals = totalsOf(purchases);
  if (totals.spent === 0) {
    return undefined;
  }
  const periodPurchases = purchases.filter(({at}) => dayNumberAt(at) >= first);
  const bySize = groupBy(periodPurchases, purchase =>
    isBulk(purchase) ? 'bulk' : 'small',
  );
  return {
    ...totals,
    purchases,
    months: months.map(({month, made}) => ({
      ...month,
      spent: totalsOf(made).spent,
    })),
    periodPurchases,
    brands: totalsByBrand(periodPurchases),
    bulk: totalsOf(bySize.get('bulk') ?? []),
    small: totalsOf(bySize.get('small') ?? []),
  };
}

/** What the same number of sheets would cost less if all were the cheapest brand. */
export function cheapestBrandSaving(
  {brands, periodPurchases}: Spending,
  rollsPerDay: number,
): BrandSaving | undefined {
  const compared = totalsOf(
    periodPurchases.filter(
      ({pricePaid, sheetsPerRoll}) =>
        pricePaid !== undefined && sheetsPerRoll !== undefined,
    ),
  );
  const difference =
    brands.length > 1 ? priceDifference(brands[0], compared) : undefined;
  const inPeriod = Math.round(-(difference ?? 0) * compared.spent);
  if (inPeriod <= 0) {
    return undefined;
  }
  const inAYear = Math.round(
    (inPeriod / compared.rolls) * rollsPerDay * DAYS_A_YEAR,
  );
  return {inPeriod, inAYear: rollsPerDay > 0 ? inAYear : undefined};
}

/** Stops at the first older purchase, so that the cost follows the range. */
function madeIn({first, last}: DayRange, newestFirst: Purchase[]): Purchase[] {
  const start = startOfDayNumber(first);
  const end = startOfDayNumber(last + 1);
  const firstOlder = newestFirst.findIndex(purchase => purchase.at < start);
  return newestFirst
    .slice(0, firstOlder === -1 ? undefined : firstOlder)
    .filter(purchase => purchase.at < end);
}
