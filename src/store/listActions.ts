import {v4 as newId} from 'uuid';
import {closedRecordOf, openRecordOf, type ListItem} from '../domain/listItems';
import type {ShoppingItem} from '../types/records';
import type {AppStore} from './appStore';
import {commit, type Undo} from './commit';
import {activeHousehold} from './selectors';

export type NewItem = Pick<
  ShoppingItem,
  'label' | 'roomId' | 'productId' | 'quantityRolls'
>;

export function addItem(app: AppStore, item: NewItem): string {
  const id = newId();
  const createdAt = app.services.clock.now();
  commit(app, activeHousehold(app.getState()).id, {
    records: [
      {...item, type: 'item', id, source: 'manual', state: 'open', createdAt},
    ],
  });
  return id;
}

export function removeItem(app: AppStore, item: ListItem): Undo {
  const household = activeHousehold(app.getState());
  const now = app.services.clock.now();
  const open = openRecordOf(household, item, now);
  const dismissed = closedRecordOf(household, item, 'dismissed', now);
  commit(app, household.id, {records: [dismissed]});
  return () => commit(app, household.id, {records: [open]});
}

/** Says who is buying an item. With no member, nobody is. */
export function claimItem(
  app: AppStore,
  item: ListItem,
  claimedBy: string | undefined,
): void {
  const household = activeHousehold(app.getState());
  const open = openRecordOf(household, item, app.services.clock.now());
  commit(app, household.id, {records: [{...open, claimedBy}]});
}
