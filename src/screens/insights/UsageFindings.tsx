import type {ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {useFormat} from '../../context/AppContext';
import type {Period} from '../../domain/insights/periods';
import {
  busiestFirst,
  peakOf,
  type UsageTrend,
} from '../../domain/insights/usageTrend';
import {percentText, periodText, spanText} from './insightsText';

/** A smaller change is within the chance of when a roll happens to end. */
const NOTABLE_CHANGE = 0.05;

type Props = {usage: UsageTrend; change?: number; period: Period};

export function UsageFindings({usage, change, period}: Props): ReactNode {
  const format = useFormat();
  const peak = peakOf(usage);
  const [busiest] = busiestFirst(usage.rooms);
  return (
    <Group>
      {peak && (
        <ListRow
          icon="image-filter-hdr-outline"
          title={`Peak ${period.unit}`}
          subtitle={spanText(peak, period.unit, format)}
          value={format.rolls(peak.rolls)}
        />
      )}
      {usage.rooms.length > 1 && (
        <ListRow
          icon="door"
          title="Busiest room"
          subtitle={`${busiest.room.name}, ${percentText(busiest.rolls / usage.rolls)} of all use`}
          value={format.rolls(busiest.rolls)}
        />
      )}
      <ChangeRow change={change} period={period} />
    </Group>
  );
}

function ChangeRow({change, period}: Omit<Props, 'usage'>): ReactNode {
  const before = `the ${periodText(period)} before`;
  if (change === undefined) {
    return (
      <ListRow
        icon="timer-sand"
        iconColor="secondaryText"
        title="No comparison yet"
        subtitle={`It takes steady logs in this period and in ${before}.`}
      />
    );
  }
  const subtitle = `Rolls a day, against ${before}`;
  if (Math.abs(change) < NOTABLE_CHANGE) {
    return (
      <ListRow
        icon="trending-neutral"
        title="Use is steady"
        subtitle={subtitle}
      />
    );
  }
  const direction = change > 0 ? 'up' : 'down';
  return (
    <ListRow
      icon={`trending-${direction}`}
      title={`Use is ${direction} ${percentText(change)}`}
      subtitle={subtitle}
    />
  );
}
