import type {UsageEvent} from '../types/records';
import {sum} from '../utils/lists';
import {homeDaysBetween, type AwayDays} from './away';
import {dayNumberAt, type DayNumber} from './days';
import type {RoomOutlook} from './outlook';

/**
 * The rolls likely left in a home with storage. Untapped use goes on after a
 * bathroom's own estimate is zero, because people fetch more from the closet.
 */
export function pooledEstimateOf(
  rooms: RoomOutlook[],
  dailyRate: number,
  today: DayNumber,
  away: AwayDays,
): number {
  const usedSince = (instant: number | undefined, rate: number): number =>
    instant === undefined || rate === 0
      ? 0
      : rate * homeDaysBetween(dayNumberAt(instant), today, away).length;
  const inRooms = sum(rooms.map(room => room.estimate));
  const afterFetching = sum(
    rooms.map(
      ({tally, prediction}) =>
        tally.count - usedSince(tally.lastChecked?.at, prediction.untappedRate),
    ),
  );

  // Rolls that were bought cannot have been used before they came.
  const bought = lastRollsBrought(rooms);
  const leftOfBought = (bought?.delta ?? 0) - usedSince(bought?.at, dailyRate);
  return Math.min(inRooms, Math.max(afterFetching, leftOfBought, 0));
}

/** The latest event that brought rolls into the home, and did not just move them. */
export function lastRollsBrought(rooms: RoomOutlook[]): UsageEvent | undefined {
  return rooms
    .flatMap(({tally}) => tally.lastRestock ?? [])
    .filter(event => event.kind !== 'move')
    .sort((a, b) => b.order - a.order)[0];
}
