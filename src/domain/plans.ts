import type {Household} from '../types/household';
import {LIMITS} from '../types/limits';
import type {Day, Sale, Stockup, Trip} from '../types/records';
import {compareText} from '../utils/lists';
import {daysBetween} from './days';
import {RuleError} from './ruleError';

/** What a person puts on the calendar. */
export type Plan = Sale | Stockup | Trip;

export type PlanFields<T extends Plan = Plan> = T extends unknown
  ? Omit<T, 'id' | 'updatedAt' | 'changeId'>
  : never;

export function plansOf({sales, stockups, trips}: Household): Plan[] {
  return [...stockups.values(), ...sales.values(), ...trips.values()];
}

function datesOf(plan: PlanFields): {startDate: Day; endDate: Day} {
  return plan.type === 'stockup'
    ? {startDate: plan.date, endDate: plan.date}
    : plan;
}

export function overlaps(plan: Plan, first: Day, last: Day): boolean {
  const {startDate, endDate} = datesOf(plan);
  return startDate <= last && endDate >= first;
}

export function earlierFirst(a: Plan, b: Plan): number {
  return (
    compareText(datesOf(a).startDate, datesOf(b).startDate) ||
    compareText(a.id, b.id)
  );
}

export function checkPlan(plan: PlanFields): void {
  const {startDate, endDate} = datesOf(plan);
  if (endDate < startDate) {
    throw new RuleError('The last day can’t be before the first.', 'endDate');
  }
  if (
    plan.type === 'trip' &&
    daysBetween(startDate, endDate) >= LIMITS.tripDays
  ) {
    throw new RuleError(
      `Mark at most ${LIMITS.tripDays} days at a time.`,
      'endDate',
    );
  }
}
