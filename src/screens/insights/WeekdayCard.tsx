import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import {useFormat} from '../../context/AppContext';
import {fromDayNumber} from '../../domain/days';
import {
  busiestWeekday,
  type WeekdayUsage,
} from '../../domain/insights/weekdays';

const TITLE = 'Through the week';

type Props = {weekdays: WeekdayUsage[]};

export function WeekdayCard({weekdays}: Props): ReactNode {
  const format = useFormat();
  const busiest = busiestWeekday(weekdays);
  const days = weekdays.map(({day}) => fromDayNumber(day));
  return (
    <Card title={TITLE}>
      <AppText>
        {busiest
          ? `${format.fullWeekday(fromDayNumber(busiest.day))} has been your busiest day.`
          : 'No one day of the week stands out.'}
      </AppText>
      <Chart
        kind="bars"
        label={TITLE}
        columns={days.map(day => ({
          label: format.weekday(day),
          title: `An average ${format.fullWeekday(day)}`,
        }))}
        series={[
          {name: 'Rolls', values: weekdays.map(day => day.averageRolls)},
        ]}
        initialColumn={busiest && weekdays.indexOf(busiest)}
        valueText={format.rolls}
        shortValueText={format.number}
      />
    </Card>
  );
}
