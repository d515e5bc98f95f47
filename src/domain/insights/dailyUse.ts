import type {Household} from '../../types/household';
import type {Room} from '../../types/records';
import {sum} from '../../utils/lists';
import {awayDaysOf, type AwayDays} from '../away';
import {dayNumberAt, type DayNumber} from '../days';
import {roomOutlookIn} from '../outlook';
import {logOf, tallyOf} from '../roomLog';
import {usedByDay, type DayRange} from '../usage';

export interface DayOfUse {
  day: DayNumber;
  rolls: number;
}

export function dailyUseOf(
  household: Household,
  room: Room,
  range: DayRange,
): number[] {
  return usedByDay(
    logOf(household, room.id),
    range,
    awayDaysOf(household.trips),
  );
}

export function openingDayOf(household: Household, room: Room): DayNumber {
  return dayNumberAt(tallyOf(logOf(household, room.id)).firstEventAt);
}

/** Adds lists of equal length, place by place. */
export function addUp(lists: number[][]): number[] {
  const [first = []] = lists;
  return first.map((_, index) => sum(lists.map(list => list[index])));
}

/**
 * The days that an average is taken over, in a range that ends today. A day
 * away, or today, counts only if a roll was used on it.
 */
export function homeDaysOf(
  rollsByDay: number[],
  range: DayRange,
  away: AwayDays,
): DayOfUse[] {
  return rollsByDay
    .map((rolls, index) => ({day: range.first + index, rolls}))
    .filter(
      ({day, rolls}) => rolls > 0 || (day < range.last && !away.has(day)),
    );
}

/**
 * Adds what the rooms' next counts will likely find missing. An average would
 * otherwise take each day since the last count for a day of no use.
 */
export function withUncountedUse(
  days: DayOfUse[],
  household: Household,
  rooms: Room[],
  today: DayNumber,
): DayOfUse[] {
  const counted = rooms
    .filter(room => !room.archived)
    .map(room => roomOutlookIn(household, room, today))
    .flatMap(({tally: {lastCountAt}, prediction: {untappedRate}}) =>
      lastCountAt ? [{countDay: dayNumberAt(lastCountAt), untappedRate}] : [],
    );
  return days.map(({day, rolls}) => {
    const uncounted = counted.filter(({countDay}) => countDay < day);
    return {day, rolls: rolls + sum(uncounted.map(room => room.untappedRate))};
  });
}

export function averageOf(days: DayOfUse[]): number {
  return days.length > 0 ? sum(days.map(day => day.rolls)) / days.length : 0;
}
