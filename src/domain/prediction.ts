import type {RoomLog} from '../types/household';
import type {Day} from '../types/records';
import {shiftByHomeDays, type AwayDays} from './away';
import {dayNumberAt, fromDayNumber, type DayNumber} from './days';
import {tallyOf} from './roomLog';
import {tappedByDay, untappedByDay, type DayRange} from './usage';

const WINDOW_DAYS = 56;
const MEDIUM_CONFIDENCE_DAYS = 14;
const HIGH_CONFIDENCE_DAYS = 42;
/** Keeps the date on the calendar when a room is hardly ever used. */
const FURTHEST_DAYS = 36_500;
/** Without it, 6 rolls at 3 a week would round down from 13.999… days. */
const ROUNDING_SLACK = 1e-9;

export type Confidence = 'low' | 'medium' | 'high';

export interface Prediction {
  /** Rolls a day while someone is home, tapped or not. */
  dailyRate: number;
  /** The part of the rate that only counts revealed. */
  untappedRate: number;
  sampleDays: number;
  confidence: Confidence;
}

export interface RunOut {
  day: Day;
  daysLeft: number;
}

export function predict(
  log: RoomLog,
  today: DayNumber,
  away: AwayDays,
): Prediction {
  const tapped = tappedSample(log, today, away);
  const untapped = untappedSample(log, today, away);
  const tappedRate = weightedRate(tapped);
  const untappedRate = weightedRate(untapped);
  // Where nobody taps, the days since the last count have shown nothing.
  const isOnlyCounted = tappedRate === 0 && untappedRate > 0;
  const sampleDays = isOnlyCounted ? untapped.length : tapped.length;
  return {
    dailyRate: tappedRate + untappedRate,
    untappedRate,
    sampleDays,
    confidence: confidenceAfter(sampleDays),
  };
}

/** When `rolls` are gone at `dailyRate`. With no usage there is no date. */
export function runOutOf(
  rolls: number,
  dailyRate: number,
  today: DayNumber,
  away: AwayDays,
): RunOut | undefined {
  if (dailyRate <= 0) {
    return undefined;
  }
  const homeDays = Math.floor(rolls / dailyRate + ROUNDING_SLACK);
  const day = shiftByHomeDays(today, Math.min(homeDays, FURTHEST_DAYS), away);
  return {day: fromDayNumber(day), daysLeft: day - today};
}

function tappedSample(
  log: RoomLog,
  today: DayNumber,
  away: AwayDays,
): number[] {
  const range = windowEnding(today, log, away);
  const rolls = tappedByDay(log, range);
  // Today is not over, so a lack of taps says nothing yet.
  return sampleOf(rolls, range, day => day === today || away.has(day));
}

function untappedSample(
  log: RoomLog,
  today: DayNumber,
  away: AwayDays,
): number[] {
  const {firstEventAt, lastCountAt} = tallyOf(log);
  if (lastCountAt === undefined) {
    return [];
  }
  const countDay = Math.min(dayNumberAt(lastCountAt), today);
  const {first, last} = windowEnding(countDay, log, away);
  // A count on the opening day mends a guess, and spans no day to make a rate of.
  const range = {first: Math.max(first, dayNumberAt(firstEventAt) + 1), last};
  const rolls = untappedByDay(log, range, away);
  return sampleOf(rolls, range, day => away.has(day));
}

/** Reaches back over days away, but never to before the room's first event. */
function windowEnding(last: DayNumber, log: RoomLog, away: AwayDays): DayRange {
  const {firstEventAt} = tallyOf(log);
  const openingDay =
    firstEventAt === Infinity ? last : dayNumberAt(firstEventAt);
  const earliest = shiftByHomeDays(last, -WINDOW_DAYS, away);
  return {first: Math.max(openingDay, earliest), last};
}

/** A day that `saysNothing` counts only if a roll was used on it after all. */
function sampleOf(
  rollsByDay: number[],
  range: DayRange,
  saysNothing: (day: DayNumber) => boolean,
): number[] {
  return rollsByDay
    .filter((rolls, index) => rolls > 0 || !saysNothing(range.first + index))
    .slice(-WINDOW_DAYS);
}

/** Weeks are cut from the newest day back. The oldest weighs 1, the next 2. */
function weightedRate(rollsByDay: number[]): number {
  const weeks = Math.ceil(rollsByDay.length / 7);
  let weightedRolls = 0;
  let weightedDays = 0;
  rollsByDay.forEach((rolls, index) => {
    const daysAgo = rollsByDay.length - 1 - index;
    const weight = weeks - Math.floor(daysAgo / 7);
    weightedRolls += weight * rolls;
    weightedDays += weight;
  });
  return weightedDays > 0 ? weightedRolls / weightedDays : 0;
}

function confidenceAfter(sampleDays: number): Confidence {
  if (sampleDays >= HIGH_CONFIDENCE_DAYS) {
    return 'high';
  }
  return sampleDays >= MEDIUM_CONFIDENCE_DAYS ? 'medium' : 'low';
}
