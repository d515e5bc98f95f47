import {v5 as derivedId} from 'uuid';
import type {Unstamped} from '../types/change';
import type {Household, Table} from '../types/household';
import type {Day, Product, Room, ShoppingItem} from '../types/records';
import {compareText, findById} from '../utils/lists';
import {memoize} from '../utils/memoize';
import {outlookOf, type Outlook, type RoomOutlook} from './outlook';
import {rollsShort, spaceIn, suggestedMove, type SuggestedMove} from './topUp';

const AUTO_ITEM_NAMESPACE = '6f1c2b0e-5d0a-4b53-9a37-0c8e4d7f21b6';

/** An open item. A room's auto item is computed, so two phones cannot make two. */
export interface ListItem {
  id: string;
  source: ShoppingItem['source'];
  title: string;
  stock?: RoomOutlook;
  product?: Product;
  /** What is missing, whatever the size of a pack. */
  rollsNeeded: number;
  /** What to buy for this item alone. */
  quantityRolls: number;
  claimedBy?: string;
  /** Offered in place of buying. */
  move?: SuggestedMove;
}

/** The rooms' items in Home's order, then those added by hand, oldest first. */
export const openItemsOf = memoize(
  (household: Household, today: Day): ListItem[] => {
    const outlook = outlookOf(household, today);
    const auto = outlook.rooms
      .filter(stock => stock.state !== 'ok')
      .map(stock => autoItem(household, outlook, stock))
      .filter(item => isStillOpen(item, household.items.get(item.id)));
    const manual = openManualRecords(household.items).map(record =>
      manualItem(household, outlook, record),
    );
    return [...auto, ...manual];
  },
);

/** The item as it is stored once a person has done something to it. */
export function openRecordOf(
  household: Household,
  item: ListItem,
  now: number,
): Unstamped<ShoppingItem> {
  const record = household.items.get(item.id) ?? {
    type: 'item',
    id: item.id,
    source: item.source,
    roomId: item.stock?.room.id,
    productId: item.product?.id,
    quantityRolls: item.quantityRolls,
    createdAt: now,
  };
  return {...record, state: 'open', dismissedWhile: undefined};
}

export function closedRecordOf(
  household: Household,
  item: ListItem,
  state: 'bought' | 'dismissed',
  now: number,
): Unstamped<ShoppingItem> {
  const roomState = item.stock?.state;
  const dismissedWhile = roomState === 'ok' ? undefined : roomState;
  const open = openRecordOf(household, item, now);
  return {...open, state, dismissedWhile, claimedBy: undefined};
}

function autoItem(
  household: Household,
  outlook: Outlook,
  stock: RoomOutlook,
): ListItem {
  const {room, tally} = stock;
  const id = autoItemId(room, tally.lastFilled?.id);
  const product = findById(household.products, room.defaultProductId);
  const rollsNeeded = rollsShort(stock);
  const atLeastAPack = Math.max(rollsNeeded, product?.rollsPerPack ?? 0);
  const fitted = (rolls: number): number =>
    Math.max(1, Math.min(rolls, spaceIn(stock)));
  return {
    id,
    source: 'auto',
    title: room.name,
    stock,
    product,
    rollsNeeded: fitted(rollsNeeded),
    quantityRolls: fitted(atLeastAPack),
    claimedBy: household.items.get(id)?.claimedBy,
    move: suggestedMove(outlook, room.id),
  };
}

/** The same on every phone, and new after each edit, count or top-up of the room. */
const autoItemId = memoize((room: Room, lastFilledId?: string): string =>
  derivedId(
    [room.id, room.updatedAt, lastFilledId].join('/'),
    AUTO_ITEM_NAMESPACE,
  ),
);

function isStillOpen({stock, move}: ListItem, stored?: ShoppingItem): boolean {
  if (!stored || stored.state === 'open') {
    return true;
  }
  const ranOutSince = stored.dismissedWhile === 'low' && stock?.state === 'out';
  const waitsInStorage = stored.state === 'bought' && move !== undefined;
  return ranOutSince || waitsInStorage;
}

/** Memoized, so that a tap does not go through years of closed items. */
const openManualRecords = memoize(
  (items: Table<ShoppingItem>): ShoppingItem[] =>
    [...items.values()]
      .filter(item => item.source === 'manual' && item.state === 'open')
      .sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id)),
);

function manualItem(
  household: Household,
  outlook: Outlook,
  record: ShoppingItem,
): ListItem {
  const stock = outlook.rooms.find(({room}) => room.id === record.roomId);
  return {
    id: record.id,
    source: 'manual',
    title: record.label ?? 'Toilet paper',
    stock,
    product: findById(household.products, record.productId),
    rollsNeeded: record.quantityRolls,
    quantityRolls: record.quantityRolls,
    claimedBy: record.claimedBy,
  };
}
