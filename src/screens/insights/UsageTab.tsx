import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {chartColors} from '../../context/theme';
import type {Period} from '../../domain/insights/periods';
import type {UsageTrend} from '../../domain/insights/usageTrend';
import {RollsCard} from './RollsCard';
import {RoomRankingCard} from './RoomRankingCard';
import {UsageFindings} from './UsageFindings';
import {WeekdayCard} from './WeekdayCard';

type Props = {usage?: UsageTrend; change?: number; period: Period};

export function UsageTab({usage, change, period}: Props): ReactNode {
  if (!usage) {
    return (
      <EmptyState
        icon="chart-bar"
        title="Log a week of usage to see trends."
        hint="Tap −1 on Home when a roll is finished, or count the rolls now and then."
      />
    );
  }
  // More rooms than colours would be stripes too thin to read, so they get a list.
  const stacksRooms = usage.rooms.length <= chartColors.light.length;
  return (
    <>
      <RollsCard usage={usage} unit={period.unit} stacksRooms={stacksRooms} />
      <UsageFindings usage={usage} change={change} period={period} />
      <WeekdayCard weekdays={usage.weekdays} />
      {!stacksRooms && <RoomRankingCard rooms={usage.rooms} />}
    </>
  );
}
