import {openItemsOf} from '../domain/listItems';
import type {ListItem} from '../domain/listItems';
import {shoppingListOf} from '../domain/shoppingList';
import type {ShoppingList} from '../domain/shoppingList';
import type {AppState} from './appStore';
import {activeHousehold} from './selectors';

export function activeItems(state: AppState): ListItem[] {
  return openItemsOf(activeHousehold(state), state.today);
}

export function activeShoppingList(state: AppState): ShoppingList {
  return shoppingListOf(activeHousehold(state), state.today);
}
