import {LIMITS} from '../types/limits';
import {sum} from '../utils/lists';
import type {RoomOutlook} from './outlook';
import {packsToBuy, spaceIn} from './topUp';

export interface Need {
  /** Where the rolls will be kept. */
  rooms: RoomOutlook[];
  dailyRate: number;
  /** The days of use between today and the purchase. */
  daysUntil: number;
  daysToCover: number;
  rollsPerPack?: number;
}

export interface Amount {
  /** 0 when nothing fits. */
  rolls: number;
  /** Missing until the home has a product or a purchase to go by. */
  rollsPerPack?: number;
  lastsDays: number;
  /** How many rolls fit on the day of the purchase. */
  space: number;
}

export function amountToBuy(need: Need): Amount {
  const {dailyRate, daysToCover, rollsPerPack} = need;
  const space = spaceOnTheDay(need);
  const wanted = Math.max(1, Math.round(dailyRate * daysToCover));
  const packSize = rollsPerPack ?? 1;
  const rolls = packsToBuy(wanted, packSize, space) * packSize;
  return {rolls, rollsPerPack, lastsDays: Math.round(rolls / dailyRate), space};
}

/** Each roll used before the purchase makes space for another. */
function spaceOnTheDay({rooms, dailyRate, daysUntil}: Need): number {
  const stock = sum(rooms.map(room => room.rollsLeft));
  const shareLeft = Math.max(
    0,
    1 - (dailyRate * daysUntil) / Math.max(1, stock),
  );
  const spaces = rooms.map(room =>
    spaceIn({...room, rollsLeft: Math.round(room.rollsLeft * shareLeft)}),
  );
  return Math.min(sum(spaces), LIMITS.rolls);
}
