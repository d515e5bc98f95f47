import type {Household} from '../../types/household';
import type {Day} from '../../types/records';
import type {Weekday} from '../../types/services';
import type {Period} from './periods';
import {spendingOf, type Spending} from './spending';
import {usageChangeOf} from './usageChange';
import {usageTrendOf, type UsageTrend} from './usageTrend';

export interface Insights {
  usage?: UsageTrend;
  change?: number;
  spending?: Spending;
}

/** Reads the events of the period and of the one before it, and no older ones. */
export function insightsOf(
  household: Household,
  period: Period,
  today: Day,
  firstWeekday: Weekday,
): Insights {
  return {
    usage: usageTrendOf(household, period, today, firstWeekday),
    change: usageChangeOf(household, period, today, firstWeekday),
    spending: spendingOf(household.purchases, period, today, firstWeekday),
  };
}
