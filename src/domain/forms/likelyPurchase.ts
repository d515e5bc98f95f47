import type {Household} from '../../types/household';
import type {Day} from '../../types/records';
import {roomiest, roomsOf, type Basket} from '../basket';
import {detailsOf} from '../household';
import {usualPriceFor} from '../products';
import {newestPurchasesFirst, packSizeOf} from '../purchases';
import {activeRooms} from '../rooms';
import type {TypedPurchase} from './shoppingForms';
import {priceAsTyped} from './typedNumbers';

/** The purchase form, filled in as far as the list and the last purchase allow. */
export function likelyPurchase(
  household: Household,
  today: Day,
  basket?: Basket,
): TypedPurchase {
  const packs = Math.max(1, basket?.packs ?? 1);
  const price = usualPriceFor(basket?.product, packs);
  return {
    productId: basket?.product?.id ?? '',
    packs: String(packs),
    rollsPerPack: String(likelyPackSize(household, basket) ?? ''),
    pricePaid: priceAsTyped(price, detailsOf(household).currency),
    store: '',
    roomId: likelyRoomId(household, basket) ?? '',
    day: today,
  };
}

function likelyPackSize(
  household: Household,
  basket?: Basket,
): number | undefined {
  if (basket?.product) {
    return basket.product.rollsPerPack;
  }
  const [latest] = newestPurchasesFirst(household.purchases);
  return latest ? packSizeOf(latest) : basket?.rollsNeeded;
}

function likelyRoomId(
  household: Household,
  basket?: Basket,
): string | undefined {
  const rooms = activeRooms(household.rooms);
  if (rooms.length === 1) {
    return rooms[0].id;
  }
  return basket && (basket.roomId ?? roomiest(roomsOf(basket.items))?.room.id);
}
