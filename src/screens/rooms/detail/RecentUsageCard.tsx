import type {ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chart} from '../../../components/charts/Chart';
import {useFormat, useHousehold, useToday} from '../../../context/AppContext';
import {awayDaysOf} from '../../../domain/away';
import {fromDayNumber, toDayNumber} from '../../../domain/days';
import {logOf} from '../../../domain/roomLog';
import {usedByDay} from '../../../domain/usage';
import type {Room} from '../../../types/records';
import {sum} from '../../../utils/lists';

const DAYS = 30;

type Props = {room: Room};

export function RecentUsageCard({room}: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const last = toDayNumber(today);
  const first = last - DAYS + 1;
  const used = useHousehold(household =>
    usedByDay(
      logOf(household, room.id),
      {first, last},
      awayDaysOf(household.trips),
    ),
  );
  const days = used.map((_, index) => fromDayNumber(first + index));
  const total = sum(used);

  if (room.isStorage && total === 0) {
    return null;
  }
  return (
    <Card title={`Last ${DAYS} days`}>
      <AppText>
        {total > 0
          ? `${format.rolls(total)} used since ${format.shortDay(days[0])}.`
          : 'No use logged.'}
      </AppText>
      {total > 0 && (
        <Chart
          kind="bars"
          label="Rolls used each day"
          columns={days.map(day => ({
            label: format.shortDay(day),
            title: format.day(day, today),
          }))}
          series={[{name: room.name, values: used}]}
          valueText={format.rolls}
          shortValueText={format.number}
        />
      )}
    </Card>
  );
}
