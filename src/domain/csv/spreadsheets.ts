import type {Household} from '../../types/household';
import type {Day, Money, Product, Purchase} from '../../types/records';
import {findById} from '../../utils/lists';
import {MONEY_SCALE} from '../../utils/money';
import {dayAt, toDayNumber} from '../days';
import {latestEntries, type HistoryEntry} from '../history';
import {detailsOf} from '../household';
import {roomOutlookIn, type RoomOutlook} from '../outlook';
import {isBulk, unitPricesOf} from '../prices';
import {productsByTitle, productTitle} from '../products';
import {newestPurchasesFirst} from '../purchases';
import {clockTimeAt} from '../reminders/quietHours';
import {logOf} from '../roomLog';
import {roomsInOrder} from '../rooms';
import type {Cell} from './text';

/** One CSV file: a row for each item, and the columns by their headings. */
export interface Spreadsheet<Item> {
  items: readonly Item[];
  columns: Record<string, (item: Item) => Cell>;
}

/** Room by room, oldest first. Sorting years of rooms together would freeze the screen. */
export function usageSpreadsheet(
  household: Household,
): Spreadsheet<HistoryEntry> {
  const {rooms, members} = household;
  return {
    items: roomsInOrder(rooms).flatMap(room =>
      latestEntries(logOf(household, room.id), Infinity).reverse(),
    ),
    columns: {
      Date: ({event}) => dayAt(event.at),
      Time: ({event}) => clockTimeAt(event.at),
      Room: ({event}) => rooms.get(event.roomId)?.name,
      Event: ({event}) => event.kind,
      Change: ({change}) => change,
      'Rolls after': ({countAfter}) => countAfter,
      'Logged by': ({event}) =>
        findById(members, event.byMemberId)?.displayName,
      'Room ID': ({event}) => event.roomId,
    },
  };
}

export function purchasesSpreadsheet(
  household: Household,
): Spreadsheet<Purchase> {
  const {rooms, members} = household;
  return {
    items: [...newestPurchasesFirst(household.purchases)].reverse(),
    columns: {
      Date: ({at}) => dayAt(at),
      Room: ({roomId}) => rooms.get(roomId)?.name ?? 'Deleted room',
      Brand: ({brand}) => brand,
      Product: ({productName}) => productName,
      Store: ({store}) => store,
      Packs: ({packs}) => packs,
      Rolls: ({rollsTotal}) => rollsTotal,
      'Sheets per roll': ({sheetsPerRoll}) => sheetsPerRoll,
      'Price paid': ({pricePaid}) => amount(pricePaid),
      'Price per roll': purchase => amount(unitPricesOf(purchase).perRoll),
      'Price per 100 sheets': purchase =>
        amount(unitPricesOf(purchase).per100Sheets),
      Currency: () => detailsOf(household).currency,
      Bulk: purchase => yesOrNo(isBulk(purchase)),
      'Bought by': ({byMemberId}) => findById(members, byMemberId)?.displayName,
      'Room ID': ({roomId}) => roomId,
      'Product ID': ({productId}) => productId,
    },
  };
}

export function roomsSpreadsheet(
  household: Household,
  today: Day,
): Spreadsheet<RoomOutlook> {
  return {
    items: roomsInOrder(household.rooms).map(room =>
      roomOutlookIn(household, room, toDayNumber(today)),
    ),
    columns: {
      Room: ({room}) => room.name,
      Rolls: ({tally}) => tally.count,
      'Estimated rolls': ({rollsLeft}) => rollsLeft,
      'Low at': ({room}) => room.threshold,
      State: ({state}) => state,
      'Rolls per day': ({prediction}) => rounded(prediction.dailyRate),
      'Runs out on': ({room, runOut}) => (room.archived ? '' : runOut?.day),
      Capacity: ({room}) => room.capacity,
      Storage: ({room}) => yesOrNo(room.isStorage),
      Archived: ({room}) => yesOrNo(room.archived),
      'Default product': ({room}) => {
        const product = findById(household.products, room.defaultProductId);
        return product && productTitle(product);
      },
      'Room ID': ({room}) => room.id,
    },
  };
}

export function productsSpreadsheet(
  household: Household,
): Spreadsheet<Product> {
  return {
    items: productsByTitle(household.products),
    columns: {
      Brand: ({brand}) => brand,
      Product: ({name}) => name,
      Barcode: ({barcode}) => barcode,
      Ply: ({ply}) => ply,
      'Sheets per roll': ({sheetsPerRoll}) => sheetsPerRoll,
      'Rolls per pack': ({rollsPerPack}) => rollsPerPack,
      'Usual price': ({usualPrice}) => amount(usualPrice),
      Currency: () => detailsOf(household).currency,
      'Product ID': ({id}) => id,
    },
  };
}

function amount(money?: Money): Cell {
  return money === undefined ? undefined : rounded(money / MONEY_SCALE);
}

function rounded(value: number): number {
  return Number(value.toFixed(4));
}

function yesOrNo(isTrue: boolean): string {
  return isTrue ? 'yes' : 'no';
}
