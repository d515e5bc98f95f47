import type {UnitPrices} from '../../../domain/prices';
import {packSizeOf} from '../../../domain/purchases';
import type {Unstamped} from '../../../types/change';
import type {Household} from '../../../types/household';
import type {Purchase} from '../../../types/records';
import type {Format} from '../../../utils/format';
import {factsText, plural} from '../../../utils/words';

/** A price this close to the usual one is not worth calling higher or lower. */
const SAME_PRICE_PERCENT = 3;

/** "2 packs of 6" */
export function packsText(packs: number, rollsPerPack: number): string {
  return `${plural(packs, 'pack')} of ${rollsPerPack}`;
}

/** "$0.75 a roll · $0.38 per 100 sheets" */
export function unitPricesText(
  {perRoll, per100Sheets}: UnitPrices,
  currency: string,
  format: Format,
): string {
  return factsText(
    perRoll !== undefined && `${format.unitPrice(perRoll, currency)} a roll`,
    per100Sheets !== undefined &&
      `${format.unitPrice(per100Sheets, currency)} per 100 sheets`,
  );
}

export function comparisonOf(difference: number): {
  text: string;
  tone: 'ok' | 'low' | 'neutral';
} {
  const percent = Math.round(Math.abs(difference) * 100);
  if (percent < SAME_PRICE_PERCENT) {
    return {text: 'About what you usually pay', tone: 'neutral'};
  }
  return difference < 0
    ? {text: `${percent}% less than you usually pay`, tone: 'ok'}
    : {text: `${percent}% more than you usually pay`, tone: 'low'};
}

/** "2 packs of 6 for Main bath" */
export function contentsText(
  household: Household,
  purchase: Unstamped<Purchase>,
): string {
  const {packs, restocks, roomId} = purchase;
  const room = household.rooms.get(restocks[0]?.roomId ?? roomId);
  const place =
    restocks.length > 1 ? plural(restocks.length, 'room') : room?.name;
  const amount = packsText(packs, packSizeOf(purchase));
  return place ? `${amount} for ${place}` : amount;
}
