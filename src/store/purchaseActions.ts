import {v4 as newId} from 'uuid';
import {roomsOf, shareOut} from '../domain/basket';
import {dayAt} from '../domain/days';
import {closedRecordOf, type ListItem} from '../domain/listItems';
import {outlookOf} from '../domain/outlook';
import {
  isAlreadyCounted,
  purchaseTime,
  type NewPurchase,
  type PurchaseEdits,
} from '../domain/purchases';
import {countOf} from '../domain/roomLog';
import {checkCanAdd, requireRoom} from '../domain/rooms';
import {RuleError} from '../domain/ruleError';
import type {EventDraft, Unstamped} from '../types/change';
import type {Household} from '../types/household';
import type {Purchase, ShoppingItem} from '../types/records';
import {findById} from '../utils/lists';
import type {AppStore} from './appStore';
import {commit, requireHousehold, type Undo} from './commit';
import {activeHousehold} from './selectors';

/** Books a purchase, puts its rolls away and checks off `items`, in one change. */
export function addPurchase(
  app: AppStore,
  entry: NewPurchase,
  items: ListItem[] = [],
): {purchase: Unstamped<Purchase>; undo: Undo} {
  const household = activeHousehold(app.getState());
  const now = app.services.clock.now();
  const today = dayAt(now);
  const {roomId, packs, pricePaid, store, day = today} = entry;
  const rollsTotal = packs * entry.rollsPerPack;
  const at = purchaseTime(day, now);
  const outlook = outlookOf(household, today);
  const shares = shareOut(rollsTotal, items, roomId, outlook);
  const events = isAlreadyCounted(household, roomId, day, today)
    ? []
    : restockEvents(household, shares, at);
  const bought = settledItems(items, shares).map(item =>
    closedRecordOf(household, item, 'bought', now),
  );
  const purchase: Unstamped<Purchase> = {
    type: 'purchase',
    id: newId(),
    ...productCopy(household, entry.productId),
    roomId,
    packs,
    rollsTotal,
    pricePaid,
    store,
    at,
    restocks: events.map(event => ({id: event.id, roomId: event.roomId})),
    itemIds: bought.map(item => item.id),
  };
  commit(app, household.id, {records: [purchase, ...bought], events});
  return {purchase, undo: () => takeBack(app, household.id, purchase.id)};
}

export function editPurchase(
  app: AppStore,
  purchaseId: string,
  {pricePaid, store, day}: PurchaseEdits,
): void {
  const household = activeHousehold(app.getState());
  const purchase = household.purchases.get(purchaseId);
  if (!purchase) {
    throw new RuleError('This purchase has been deleted.');
  }
  const at =
    day === dayAt(purchase.at)
      ? purchase.at
      : purchaseTime(day, app.services.clock.now());
  commit(app, household.id, {records: [{...purchase, pricePaid, store, at}]});
}

/** Takes its rolls back and reopens its items. */
export function deletePurchase(app: AppStore, purchaseId: string): void {
  takeBack(app, activeHousehold(app.getState()).id, purchaseId);
}

function takeBack(app: AppStore, householdId: string, id: string): void {
  const household = requireHousehold(app, householdId);
  const purchase = household.purchases.get(id);
  if (purchase) {
    commit(app, householdId, {
      records: itemsToReopen(household, purchase),
      deletions: [{id}, ...purchase.restocks],
    });
  }
}

/** An item that two people checked off stays bought while either purchase stands. */
function itemsToReopen(
  household: Household,
  purchase: Purchase,
): ShoppingItem[] {
  const others = [...household.purchases.values()].filter(
    other => other !== purchase,
  );
  return purchase.itemIds
    .filter(id => !others.some(other => other.itemIds.includes(id)))
    .flatMap(id => household.items.get(id) ?? [])
    .map(item => ({...item, state: 'open'}));
}

/** When the rolls don't go round, a room that got none stays on the list. */
function settledItems(
  items: ListItem[],
  shares: Map<string, number>,
): ListItem[] {
  return roomsOf(items).length > 1
    ? items.filter(({stock}) => !stock || shares.has(stock.room.id))
    : items;
}

function restockEvents(
  household: Household,
  shares: Map<string, number>,
  at: number,
): EventDraft[] {
  return [...shares].map(([roomId, rolls]) => {
    const room = requireRoom(household, roomId);
    checkCanAdd(room, countOf(household, roomId), rolls, 'packs');
    return {id: newId(), roomId, kind: 'restock', delta: rolls, at};
  });
}

function productCopy(
  household: Household,
  productId: string | undefined,
): Pick<Purchase, 'productId' | 'brand' | 'productName' | 'sheetsPerRoll'> {
  const product = findById(household.products, productId);
  return {
    productId: product?.id,
    brand: product?.brand,
    productName: product?.name,
    sheetsPerRoll: product?.sheetsPerRoll,
  };
}
