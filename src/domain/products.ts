import type {Table} from '../types/household';
import type {Product} from '../types/records';
import {compareText} from '../utils/lists';
import {memoize} from '../utils/memoize';
import {tidyText} from '../utils/words';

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
