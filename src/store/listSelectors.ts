import {openItemsOf, type ListItem} from '../domain/listItems';
import {shoppingListOf, type ShoppingList} from '../domain/shoppingList';
import type {AppState} from './appStore';
import {activeHousehold} from './selectors';

export function activeItems(state: AppState): ListItem[] {
  return openItemsOf(activeHousehold(state), state.today);
}

export function activeShoppingList(state: AppState): ShoppingList {
  return shoppingListOf(activeHousehold(state), state.today);
}
