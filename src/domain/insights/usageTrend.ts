import type {Household} from '../../types/household';
import type {Day, Room} from '../../types/records';
import type {Weekday} from '../../types/services';
import {sum} from '../../utils/lists';
import {awayDaysOf} from '../away';
import {toDayNumber, type DayNumber} from '../days';
import {roomsInOrder} from '../rooms';
import type {DayRange} from '../usage';
import {
  addUp,
  averageOf,
  dailyUseOf,
  homeDaysOf,
  openingDayOf,
  withUncountedUse,
} from './dailyUse';
import {spansOf, type Period} from './periods';
import {weekdaysOf, type WeekdayUsage} from './weekdays';

const FEWEST_DAYS = 7;

/** A week or a month of the chart. */
export interface UsageSpan extends DayRange {
  rolls: number;
  /** False while it is not over, and if logging began after it did. */
  isWhole: boolean;
}

export interface RoomUsage {
  room: Room;
  rolls: number;
  rollsBySpan: number[];
}

export interface UsageTrend {
  /** The start of the period, or of the logs if that is later. */
  since: DayNumber;
  rolls: number;
  /** While someone is home. */
  rollsPerDay: number;
  /** None from before the logs began: those were not weeks of no use. */
  spans: UsageSpan[];
  /** The rooms that used any, archived ones too, in the order of Home. */
  rooms: RoomUsage[];
  /** In the order of the week. */
  weekdays: WeekdayUsage[];
}

/** Gives nothing until the period holds a week of usage. */
export function usageTrendOf(
  household: Household,
  period: Period,
  today: Day,
  firstWeekday: Weekday,
): UsageTrend | undefined {
  const allSpans = spansOf(period, today, firstWeekday);
  const range = {first: allSpans[0].first, last: toDayNumber(today)};
  const used = roomsInOrder(household.rooms)
    .map(room => ({room, byDay: dailyUseOf(household, room, range)}))
    .filter(({byDay}) => sum(byDay) > 0);
  const totalByDay = addUp(used.map(({byDay}) => byDay));
  const daysOfUsage =
    totalByDay.length - totalByDay.findIndex(rolls => rolls > 0);
  if (used.length === 0 || daysOfUsage < FEWEST_DAYS) {
    return undefined;
  }

  const within = (span: DayRange, byDay: number[]): number =>
    sum(byDay.slice(span.first - range.first, span.last - range.first + 1));
  const openingDay = Math.min(
    ...used.map(({room}) => openingDayOf(household, room)),
  );
  const since = Math.max(range.first, openingDay);
  const spans = allSpans.filter(span => span.last >= since);
  const loggedDays = homeDaysOf(
    totalByDay,
    range,
    awayDaysOf(household.trips),
  ).filter(({day}) => day >= since);
  const rooms = used.map(({room}) => room);
  const homeDays = withUncountedUse(loggedDays, household, rooms, range.last);
  const [thisWeek] = spansOf({count: 1, unit: 'week'}, today, firstWeekday);
  return {
    since,
    rolls: sum(totalByDay),
    rollsPerDay: averageOf(homeDays),
    spans: spans.map(span => ({
      ...span,
      rolls: within(span, totalByDay),
      isWhole: span.first >= since && span.last < range.last,
    })),
    rooms: used.map(({room, byDay}) => ({
      room,
      rolls: sum(byDay),
      rollsBySpan: spans.map(span => within(span, byDay)),
    })),
    weekdays: weekdaysOf(homeDays, thisWeek.first),
  };
}

/** The week or month that used the most, once two whole ones can be compared. */
export function peakOf({spans}: UsageTrend): UsageSpan | undefined {
  const whole = spans.filter(span => span.isWhole);
  const peak = spans.reduce((most, span) =>
    span.rolls >= most.rolls ? span : most,
  );
  const standsOut = whole.some(
    span => Math.round(span.rolls) < Math.round(peak.rolls),
  );
  return whole.length >= 2 && standsOut ? peak : undefined;
}

export function busiestFirst(rooms: RoomUsage[]): RoomUsage[] {
  return [...rooms].sort((a, b) => b.rolls - a.rolls);
}
