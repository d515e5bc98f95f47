import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import type {ChartColumn} from '../../components/charts/types';
import {useFormat, useToday} from '../../context/AppContext';
import {fromDayNumber, toDayNumber} from '../../domain/days';
import type {Period} from '../../domain/insights/periods';
import type {UsageSpan, UsageTrend} from '../../domain/insights/usageTrend';
import {spanText} from './insightsText';

const AVERAGE_DAYS_IN = {week: 7, month: 365 / 12};

type Props = {usage: UsageTrend; unit: Period['unit']; stacksRooms: boolean};

export function RollsCard({usage, unit, stacksRooms}: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const title = `Rolls per ${unit}`;
  const since = format.day(fromDayNumber(usage.since), today);
  const average = usage.rollsPerDay * AVERAGE_DAYS_IN[unit];
  const series = stacksRooms
    ? usage.rooms.map(({room, rollsBySpan}) => ({
        name: room.name,
        values: rollsBySpan,
      }))
    : [{name: 'All rooms', values: usage.spans.map(span => span.rolls)}];

  function columnOf(span: UsageSpan): ChartColumn {
    const start = fromDayNumber(span.first);
    const caveat =
      span.last >= toDayNumber(today) ? ', so far' : ', partly logged';
    return {
      label:
        unit === 'week' ? format.shortDay(start) : format.shortMonth(start),
      title: spanText(span, unit, format) + (span.isWhole ? '' : caveat),
      isPartial: !span.isWhole,
    };
  }

  return (
    <Card title={title}>
      <AppText>
        You have used {format.rolls(Math.round(usage.rolls))} since {since}. A{' '}
        {unit} at home takes about{' '}
        {format.number(average, average < 10 ? 1 : 0)}.
      </AppText>
      <Chart
        kind="bars"
        label={title}
        columns={usage.spans.map(columnOf)}
        series={series}
        valueText={format.rolls}
        shortValueText={format.number}
      />
    </Card>
  );
}
