import type {Household, Table} from '../types/household';
import type {Day, Money, Purchase} from '../types/records';
import {compareText, groupBy} from '../utils/lists';
import {memoize} from '../utils/memoize';
import {dateOf, dayAt} from './days';
import {totalsOf, type UnitPrices} from './prices';
import {productTitle} from './products';
import {logOf, tallyOf} from './roomLog';
import {RuleError} from './ruleError';

/** How many of the latest purchases make the usual price, since prices drift. */
const USUAL_PRICE_SAMPLE = 10;

/** Well clear of 1970, before which no record can be dated. */
export const EARLIEST_PURCHASE_DAY: Day = '2000-01-01';

export interface NewPurchase {
  productId?: string;
  roomId: string;
  packs: number;
  rollsPerPack: number;
  pricePaid?: Money;
  store?: string;
  /** Today, when left out. */
  day?: Day;
}

/** Not its rolls or its room: two phones editing those would double the stock. */
export type PurchaseEdits = Pick<Purchase, 'pricePaid' | 'store'> & {day: Day};

export const newestPurchasesFirst = memoize(
  (purchases: Table<Purchase>): Purchase[] =>
    [...purchases.values()].sort(
      (a, b) => b.at - a.at || compareText(a.id, b.id),
    ),
);

/** By product id, newest first. */
export const purchasesByProduct = memoize(
  (purchases: Table<Purchase>): Map<string | undefined, Purchase[]> =>
    groupBy(newestPurchasesFirst(purchases), purchase => purchase.productId),
);

export function packSizeOf({
  rollsTotal,
  packs,
}: Pick<Purchase, 'rollsTotal' | 'packs'>): number {
  return rollsTotal / packs;
}

export function purchaseTitle({
  brand = '',
  productName = '',
}: Purchase): string {
  return productTitle({brand, name: productName}) || 'Toilet paper';
}

/**
 * What the household usually pays for a product, or for any paper if it has no
 * price for that one. `exceptId` is the purchase being judged.
 */
export const usualPricesOf = memoize(
  (
    purchases: Table<Purchase>,
    productId: string | undefined,
    exceptId: string | undefined,
  ): UnitPrices => {
    const priced = newestPurchasesFirst(purchases).filter(
      ({id, pricePaid}) => id !== exceptId && pricePaid !== undefined,
    );
    const alike = priced.filter(
      other => productId !== undefined && other.productId === productId,
    );
    const sample = alike.length > 0 ? alike : priced;
    return totalsOf(sample.slice(0, USUAL_PRICE_SAMPLE));
  },
);

/** A later count of the room has already taken in the rolls bought on `day`. */
export function isAlreadyCounted(
  household: Household,
  roomId: string,
  day: Day,
  today: Day,
): boolean {
  const {lastChecked} = tallyOf(logOf(household, roomId));
  // Today's always adds rolls, even after a count on a phone whose clock ran ahead.
  return (
    day < today && lastChecked !== undefined && day < dayAt(lastChecked.at)
  );
}

/** Now for today, and noon for an earlier day, which a change of zone leaves alone. */
export function purchaseTime(day: Day, now: number): number {
  const today = dayAt(now);
  if (day < EARLIEST_PURCHASE_DAY || day > today) {
    throw new RuleError('Choose a day from 2000 up to today.', 'day');
  }
  return day === today ? now : dateOf(day).setHours(12);
}
