import type {Household} from '../../types/household';
import type {Day} from '../../types/records';
import type {Weekday} from '../../types/services';
import {awayDaysOf} from '../away';
import {toDayNumber} from '../days';
import {activeRooms} from '../rooms';
import {
  addUp,
  averageOf,
  dailyUseOf,
  homeDaysOf,
  openingDayOf,
  withUncountedUse,
  type DayOfUse,
} from './dailyUse';
import {spansOf, type Period} from './periods';

const FEWEST_DAYS = 7;
/** A silence this long, in which this many rolls were due, is a lapse in logging. */
const LAPSE = {shareOfPeriod: 0.2, rolls: 3};

/**
 * 0.1 when a day at home uses 10% more than in the period before. It compares
 * only the rooms that were logged through both, and gives nothing when either
 * period is too patchy for the figure to be true.
 */
export function usageChangeOf(
  household: Household,
  period: Period,
  today: Day,
  firstWeekday: Weekday,
): number | undefined {
  const spans = spansOf(
    {...period, count: period.count * 2},
    today,
    firstWeekday,
  );
  const range = {first: spans[0].first, last: toDayNumber(today)};
  const rooms = activeRooms(household.rooms).filter(
    room => openingDayOf(household, room) <= range.first,
  );
  const rollsByDay = addUp(
    rooms.map(room => dailyUseOf(household, room, range)),
  );
  const days = homeDaysOf(rollsByDay, range, awayDaysOf(household.trips));
  const before = days.filter(({day}) => day < spans[period.count].first);
  const present = days.slice(before.length);
  const rateOf = (part: DayOfUse[]): number =>
    averageOf(withUncountedUse(part, household, rooms, range.last));
  return isWellLogged(before) && isWellLogged(present)
    ? rateOf(present) / rateOf(before) - 1
    : undefined;
}

function isWellLogged(days: DayOfUse[]): boolean {
  const silence = longestSilence(days);
  if (days.length - silence < FEWEST_DAYS) {
    return false;
  }
  const shareOfPeriod = silence / days.length;
  const rateOtherwise = averageOf(days) / (1 - shareOfPeriod);
  return (
    shareOfPeriod < LAPSE.shareOfPeriod || silence * rateOtherwise < LAPSE.rolls
  );
}

function longestSilence(days: DayOfUse[]): number {
  let longest = 0;
  let run = 0;
  for (const {rolls} of days) {
    run = rolls > 0 ? 0 : run + 1;
    longest = Math.max(longest, run);
  }
  return longest;
}
