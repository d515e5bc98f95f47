import type {Table} from '../types/household';
import type {Purchase} from '../types/records';
import {compareText} from '../utils/lists';
import {memoize} from '../utils/memoize';

export const newestPurchasesFirst = memoize(
  (purchases: Table<Purchase>): Purchase[] =>
    [...purchases.values()].sort(
      (a, b) => b.at - a.at || compareText(a.id, b.id),
    ),
);
