import type {Day} from '../types/records';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/**
 * A calendar day counted from 1970-01-01, so that days add and subtract as
 * plain numbers whatever the clocks do.
 */
export type DayNumber = number;

/** The day that an instant falls on in the phone's zone. */
export function dayNumberAt(instant: number): DayNumber {
  const zoneOffset = new Date(instant).getTimezoneOffset() * MINUTE;
  return Math.floor((instant - zoneOffset) / DAY);
}

/** The instant when a day starts in the phone's zone. */
export function startOfDayNumber(dayNumber: DayNumber): number {
  return new Date(1970, 0, 1 + dayNumber).getTime();
}

export function toDayNumber(day: Day): DayNumber {
  return Date.parse(day) / DAY;
}

export function fromDayNumber(dayNumber: DayNumber): Day {
  return new Date(dayNumber * DAY).toISOString().slice(0, 10);
}

/** The day that an instant falls on in the phone's zone. */
export function dayAt(instant: number): Day {
  return fromDayNumber(dayNumberAt(instant));
}

export function shiftDay(day: Day, days: number): Day {
  return fromDayNumber(toDayNumber(day) + days);
}

export function daysBetween(from: Day, to: Day): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** The start of a day in the phone's zone. */
export function dateOf(day: Day): Date {
  return new Date(startOfDayNumber(toDayNumber(day)));
}
