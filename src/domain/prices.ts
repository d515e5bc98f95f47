import type {Money, Purchase} from '../types/records';
import {groupBy, sum} from '../utils/lists';
import {comparableName} from '../utils/words';

export const BULK_ROLLS = 12;

/** Some rolls and what they cost: a purchase, or a pack at its usual price. */
export type Deal = Pick<Purchase, 'rollsTotal' | 'pricePaid' | 'sheetsPerRoll'>;

/** Unrounded, and missing where the price or the sheets are not known. */
export interface UnitPrices {
  perRoll?: Money;
  per100Sheets?: Money;
}

export interface Totals extends UnitPrices {
  spent: Money;
  rolls: number;
}

export interface BrandTotals extends Totals {
  brand: string;
}

export function isBulk({rollsTotal}: Deal): boolean {
  return rollsTotal >= BULK_ROLLS;
}

export function unitPricesOf(deal: Deal): UnitPrices {
  return totalsOf([deal]);
}

/** A deal with no price counts toward the rolls, but lowers no unit price. */
export function totalsOf(deals: readonly Deal[]): Totals {
  const priced = deals.filter(deal => deal.pricePaid !== undefined);
  const measured = priced.filter(deal => deal.sheetsPerRoll !== undefined);
  return {
    spent: paidFor(deals),
    rolls: rollsIn(deals),
    perRoll: divide(paidFor(priced), rollsIn(priced)),
    per100Sheets: divide(100 * paidFor(measured), sheetsIn(measured)),
  };
}

/** The brands bought at a known price, cheapest first. */
export function totalsByBrand(purchases: readonly Purchase[]): BrandTotals[] {
  const byBrand = groupBy(purchases, ({brand = ''}) => comparableName(brand));
  const totals = [...byBrand.values()].flatMap(group => {
    const [{brand}] = group;
    return brand ? [{brand, ...totalsOf(group)}] : [];
  });
  return totals.filter(brand => brand.perRoll !== undefined).sort(cheaperFirst);
}

/** Compares per 100 sheets, since rolls differ in length. Unknown prices go last. */
function cheaperFirst(a: UnitPrices, b: UnitPrices): number {
  const unknown = Number.MAX_VALUE;
  return (
    (a.per100Sheets ?? unknown) - (b.per100Sheets ?? unknown) ||
    (a.perRoll ?? unknown) - (b.perRoll ?? unknown)
  );
}

export function bestDeal<T extends Deal>(deals: readonly T[]): T | undefined {
  return deals
    .filter(deal => deal.pricePaid !== undefined)
    .map(deal => ({deal, ...unitPricesOf(deal)}))
    .sort(cheaperFirst)[0]?.deal;
}

/** -0.1 for a price 10% under the usual one. By sheets where both are known. */
export function priceDifference(
  price: UnitPrices,
  usual: UnitPrices,
): number | undefined {
  const ratio =
    divide(price.per100Sheets, usual.per100Sheets) ??
    divide(price.perRoll, usual.perRoll);
  return ratio === undefined ? undefined : ratio - 1;
}

function paidFor(deals: readonly Deal[]): Money {
  return sum(deals.map(deal => deal.pricePaid ?? 0));
}

function rollsIn(deals: readonly Deal[]): number {
  return sum(deals.map(deal => deal.rollsTotal));
}

function sheetsIn(deals: readonly Deal[]): number {
  return sum(deals.map(deal => deal.rollsTotal * (deal.sheetsPerRoll ?? 0)));
}

function divide(amount?: number, by?: number): number | undefined {
  return amount === undefined || !by ? undefined : amount / by;
}
