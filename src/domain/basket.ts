import {LIMITS} from '../types/limits';
import type {Product} from '../types/records';
import {sum} from '../utils/lists';
import type {ListItem} from './listItems';
import type {Outlook, RoomOutlook} from './outlook';
import {usualPriceFor} from './products';
import type {NewPurchase} from './purchases';
import {packsToBuy, spaceIn} from './topUp';

/** One purchase that would settle some items of the same product. */
export interface Basket {
  items: ListItem[];
  product?: Product;
  rollsNeeded: number;
  /** How many rolls can be put away. */
  space: number;
  /** 0 when no pack fits, and 1 when the size of a pack is not known. */
  packs: number;
  /** Where the rolls go or, with several rooms, where the rest of them go. */
  roomId?: string;
}

export function basketOf(items: ListItem[], outlook: Outlook): Basket {
  const [{product}] = items;
  const rollsNeeded = sum(items.map(item => item.rollsNeeded));
  const rooms = roomsOf(items);
  const destination = destinationFor(rooms, outlook, product);
  const filled = rooms.length > 1 ? [...rooms, destination] : [destination];
  const space = spaceInAll(filled);
  const packs = product
    ? packsToBuy(rollsNeeded, product.rollsPerPack, space)
    : 1;
  return {
    items,
    product,
    rollsNeeded,
    space,
    packs: Math.min(packs, LIMITS.packs),
    roomId: destination?.room.id,
  };
}

/** What a tick books, when the room, the product and the price are all known. */
export function oneTapPurchase({
  product,
  packs,
  roomId,
}: Basket): NewPurchase | undefined {
  const pricePaid = usualPriceFor(product, packs);
  if (!roomId || !product || packs === 0 || pricePaid === undefined) {
    return undefined;
  }
  const {id: productId, rollsPerPack} = product;
  return {productId, roomId, packs, rollsPerPack, pricePaid};
}

export function roomsOf(items: readonly ListItem[]): RoomOutlook[] {
  return [...new Set(items.flatMap(item => item.stock ?? []))];
}

/**
 * The rolls that each room gets, by room id. Items of several rooms are topped
 * up first, the emptiest room before the others. The rest goes to `roomId` and,
 * once that is full, to those of the rooms that still have space.
 */
export function shareOut(
  rolls: number,
  items: readonly ListItem[],
  roomId: string,
  outlook: Outlook,
): Map<string, number> {
  const shares = new Map<string, number>();
  let rest = rolls;
  const giveUpTo = (id: string, most: number): void => {
    const share = shares.get(id) ?? 0;
    const added = Math.min(most - share, rest);
    if (added > 0) {
      shares.set(id, share + added);
      rest -= added;
    }
  };

  const rooms = roomsOf(items).sort((a, b) => a.rollsLeft - b.rollsLeft);
  if (rooms.length > 1) {
    const chosen = outlook.rooms.filter(({room}) => room.id === roomId);
    for (const stock of rooms) {
      giveUpTo(stock.room.id, rollsNeededIn(stock, items));
    }
    for (const stock of [...chosen, ...rooms]) {
      giveUpTo(stock.room.id, spaceIn(stock));
    }
  }
  // Rolls that fit nowhere were bought all the same.
  giveUpTo(roomId, Infinity);
  return shares;
}

export function roomiest(rooms: RoomOutlook[]): RoomOutlook | undefined {
  const most = Math.max(...rooms.map(spaceIn));
  return rooms.find(stock => spaceIn(stock) === most);
}

function rollsNeededIn(stock: RoomOutlook, items: readonly ListItem[]): number {
  const own = items.filter(item => item.stock === stock);
  return Math.min(sum(own.map(item => item.rollsNeeded)), spaceIn(stock));
}

/** A single room takes its own packs, unless only storage has space for one. */
function destinationFor(
  rooms: RoomOutlook[],
  outlook: Outlook,
  product?: Product,
): RoomOutlook | undefined {
  const storage = roomiest(outlook.rooms.filter(({room}) => room.isStorage));
  if (rooms.length !== 1) {
    return storage;
  }
  const [own] = rooms;
  const takesAPack = (stock?: RoomOutlook): boolean =>
    stock !== undefined && spaceIn(stock) >= (product?.rollsPerPack ?? 0);
  return [own, storage].find(takesAPack) ?? own;
}

function spaceInAll(rooms: (RoomOutlook | undefined)[]): number {
  const known = [...new Set(rooms)].filter(stock => stock !== undefined);
  return known.length > 0 ? sum(known.map(spaceIn)) : Infinity;
}
