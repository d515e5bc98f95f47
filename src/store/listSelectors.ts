import {openItemsOf, type ListItem} from '../domain/listItems';
import type {AppState} from './appStore';
import {activeHousehold} from './selectors';

export function activeItems(state: AppState): ListItem[] {
  return openItemsOf(activeHousehold(state), state.today);
}
