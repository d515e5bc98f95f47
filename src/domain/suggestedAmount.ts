import {LIMITS} from '../types/limits';
import {sum} from '../utils/lists';
import type {Outlook} from './outlook';
import {packsToBuy} from './topUp';

interface Need {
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
  /** No room has been logged for long enough to trust its rate. */
  isRough: boolean;
}

export function amountToBuy(
  outlook: Outlook,
  {daysUntil, daysToCover, rollsPerPack}: Need,
): Amount {
  const {dailyRate, rooms} = outlook;
  const space = spaceAfterUsing(dailyRate * daysUntil, outlook);
  const wanted = Math.max(1, Math.round(dailyRate * daysToCover));
  const packSize = rollsPerPack ?? 1;
  const rolls = packsToBuy(wanted, packSize, space) * packSize;
  return {
    rolls,
    rollsPerPack,
    lastsDays: Math.max(1, Math.round(rolls / dailyRate)),
    space,
    isRough: rooms.every(room => room.prediction.confidence === 'low'),
  };
}

/** A stock-up goes into storage, or is shared among the rooms if there is none. */
function spaceAfterUsing(used: number, {rooms, hasStorage}: Outlook): number {
  const keepers = rooms.filter(({room}) => room.isStorage || !hasStorage);
  const capacity = sum(keepers.map(({room}) => room.capacity ?? Infinity));
  const stock = sum(keepers.map(room => room.rollsLeft));
  const space = capacity - Math.max(0, Math.round(stock - used));
  return Math.min(Math.max(0, space), LIMITS.rolls);
}
