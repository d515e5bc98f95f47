import type {Household} from '../types/household';
import type {Day, Money, Product, Room, Sale, Stockup} from '../types/records';
import {findById} from '../utils/lists';
import {awayDaysOf, homeDaysBetween, shiftByHomeDays} from './away';
import {fromDayNumber, toDayNumber} from './days';
import {firstToRunOut, outlookOf, type RoomOutlook} from './outlook';
import {earlierFirst, overlaps} from './plans';
import type {RunOut} from './prediction';
import {totalsOf} from './prices';
import {newestPurchasesFirst, packSizeOf} from './purchases';
import {amountToBuy, type Amount} from './suggestedAmount';

const DAYS_TO_COVER = 30;
const DAYS_TO_COVER_IN_A_SALE = 60;

/** When to shop next, and what for. */
export interface Suggestion {
  runOut: RunOut;
  /** The room that runs out first. Missing with storage, where the home is one stock. */
  room?: Room;
  day: Day;
  sale?: Sale;
  /** What a pack saves in the sale. 0 or less when it is no bargain. */
  saving?: Money;
  product?: Product;
  /** For the whole home. */
  amount: Amount;
  /** A stock-up that already answers it. */
  planned?: Stockup;
}

/** Gives nothing until there is a run-out date. */
export function suggestionFor(
  household: Household,
  today: Day,
  leadDays: number,
): Suggestion | undefined {
  const outlook = outlookOf(household, today);
  const {runOut} = outlook;
  if (!runOut) {
    return undefined;
  }
  const sale = latestSaleBefore(household, runOut.day, today);
  const wanted = sale?.startDate ?? dayToShop(household, runOut.day, leadDays);
  const day = wanted < today ? today : wanted;

  const product = productFor(household, sale, outlook.rooms);
  return {
    runOut,
    room: outlook.hasStorage ? undefined : firstToRunOut(outlook.rooms)?.room,
    day,
    sale,
    saving: sale && savingPerPack(household, sale),
    product,
    amount: amountToBuy(outlook, {
      daysUntil: homeDaysUntil(household, today, day),
      daysToCover: sale ? DAYS_TO_COVER_IN_A_SALE : DAYS_TO_COVER,
      rollsPerPack: product?.rollsPerPack ?? lastPackSize(household),
    }),
    planned: stockupsBetween(household, today, runOut.day).find(
      ({date}) => !sale || overlaps(sale, date, date),
    ),
  };
}

/** What a pack costs less than its usual price, or than the home has paid for it. */
export function savingPerPack(
  household: Household,
  {productId, salePrice}: Sale,
): Money | undefined {
  const product = findById(household.products, productId);
  const usual =
    product && (product.usualPrice ?? averagePackPrice(household, product));
  return usual === undefined || salePrice === undefined
    ? undefined
    : usual - salePrice;
}

function averagePackPrice(
  household: Household,
  product: Product,
): Money | undefined {
  const {perRoll} = totalsOf(
    [...household.purchases.values()].filter(
      ({productId}) => productId === product.id,
    ),
  );
  return perRoll === undefined
    ? undefined
    : Math.round(perRoll * product.rollsPerPack);
}

function latestSaleBefore(
  {sales}: Household,
  runOutDay: Day,
  today: Day,
): Sale | undefined {
  return [...sales.values()]
    .filter(sale => sale.startDate < runOutDay && sale.endDate >= today)
    .sort(earlierFirst)
    .at(-1);
}

/** `leadDays` before the run-out date, not counting the days when nobody is home. */
function dayToShop({trips}: Household, runOutDay: Day, leadDays: number): Day {
  return fromDayNumber(
    shiftByHomeDays(toDayNumber(runOutDay), -leadDays, awayDaysOf(trips)),
  );
}

function homeDaysUntil({trips}: Household, today: Day, day: Day): number {
  const away = awayDaysOf(trips);
  return homeDaysBetween(toDayNumber(today), toDayNumber(day), away).length;
}

/** The one on sale, or else the rooms' own, or else the one bought last. */
function productFor(
  household: Household,
  sale: Sale | undefined,
  rooms: RoomOutlook[],
): Product | undefined {
  const [lastPurchase] = newestPurchasesFirst(household.purchases);
  return [
    sale?.productId,
    ...rooms.map(({room}) => room.defaultProductId),
    lastPurchase?.productId,
  ]
    .map(id => findById(household.products, id))
    .find(product => product !== undefined);
}

function lastPackSize({purchases}: Household): number | undefined {
  const [last] = newestPurchasesFirst(purchases);
  return last && Math.round(packSizeOf(last));
}

function stockupsBetween(
  {stockups}: Household,
  first: Day,
  last: Day,
): Stockup[] {
  return [...stockups.values()]
    .filter(stockup => overlaps(stockup, first, last))
    .sort(earlierFirst);
}
