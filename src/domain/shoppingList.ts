import type {Household} from '../types/household';
import type {Day} from '../types/records';
import {groupBy} from '../utils/lists';
import {memoize} from '../utils/memoize';
import {basketOf, type Basket} from './basket';
import {openItemsOf, type ListItem} from './listItems';
import {outlookOf} from './outlook';

export interface ShoppingList {
  /** Low rooms that storage can top up. */
  toMove: ListItem[];
  /** One basket for each product, and one for the items that name none. */
  toBuy: Basket[];
}

export const shoppingListOf = memoize(
  (household: Household, today: Day): ShoppingList => {
    const items = openItemsOf(household, today);
    const outlook = outlookOf(household, today);
    const byProduct = groupBy(
      items.filter(item => !item.move),
      item => item.product,
    );
    return {
      toMove: items.filter(item => item.move),
      toBuy: [...byProduct.values()].map(group => basketOf(group, outlook)),
    };
  },
);
