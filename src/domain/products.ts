import type {Unstamped} from '../types/change';
import type {Table} from '../types/household';
import type {Money, Product} from '../types/records';
import {compareText} from '../utils/lists';
import {memoize} from '../utils/memoize';
import {tidyText} from '../utils/words';
import {isSameBarcode} from './barcodes';
import {bestDeal, type Deal} from './prices';

export type NewProduct = Omit<Unstamped<Product>, 'id' | 'type'>;

/** "Cloudsoft Quilted" */
export function productTitle({
  brand,
  name,
}: Pick<Product, 'brand' | 'name'>): string {
  return tidyText(`${brand} ${name}`);
}

export const productsByTitle = memoize((products: Table<Product>): Product[] =>
  [...products.values()].sort(
    (a, b) =>
      productTitle(a).localeCompare(productTitle(b)) || compareText(a.id, b.id),
  ),
);

export function productByBarcode(
  products: Table<Product>,
  barcode: string | undefined,
): Product | undefined {
  return productsByTitle(products).find(product =>
    isSameBarcode(product.barcode, barcode),
  );
}

export function usualPriceFor(
  product: Product | undefined,
  packs: number,
): Money | undefined {
  const price = product?.usualPrice;
  return price === undefined ? undefined : packs * price;
}

/** One pack at its usual price. */
export function usualDealOf({
  rollsPerPack,
  sheetsPerRoll,
  usualPrice,
}: Product): Deal {
  return {rollsTotal: rollsPerPack, sheetsPerRoll, pricePaid: usualPrice};
}

/** By usual price. Nothing until two products have one. */
export function cheapestProduct(
  products: readonly Product[],
): Product | undefined {
  const priced = products.filter(({usualPrice}) => usualPrice !== undefined);
  const deals = priced.map(product => ({...usualDealOf(product), product}));
  return deals.length > 1 ? bestDeal(deals)?.product : undefined;
}
