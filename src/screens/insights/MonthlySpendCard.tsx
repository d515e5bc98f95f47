import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import {useCurrency, useFormat} from '../../context/AppContext';
import {fromDayNumber} from '../../domain/days';
import type {Spending} from '../../domain/insights/spending';
import {plural} from '../../utils/words';
import {FigureRow} from './FigureRow';

const TITLE = 'Monthly spend';

type Props = {spending: Spending};

export function MonthlySpendCard({spending}: Props): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  const {purchases} = spending;
  const unpriced = purchases.filter(
    ({pricePaid}) => pricePaid === undefined,
  ).length;
  const months = spending.months.map(({first, spent}, index) => {
    const name = format.month(fromDayNumber(first));
    const isPartial = index === spending.months.length - 1;
    return {
      name,
      spent,
      isPartial,
      label: format.shortMonth(fromDayNumber(first)),
      title: isPartial ? `${name}, so far` : name,
    };
  });

  return (
    <Card title={TITLE}>
      <AppText>
        You have spent {format.price(spending.spent, currency)} on{' '}
        {plural(purchases.length - unpriced, 'purchase')} since the start of{' '}
        {months[0].name}.
        {unpriced > 0 && ` That leaves out ${unpriced} with no price.`}
      </AppText>
      <Chart
        kind={months.length > 1 ? 'line' : 'bars'}
        label={TITLE}
        columns={months}
        series={[{name: 'Spend', values: months.map(month => month.spent)}]}
        valueText={spent => format.price(spent, currency)}
        shortValueText={spent => format.shortPrice(spent, currency)}
      />
      {[...months].reverse().map(({name, spent}) => (
        <FigureRow
          key={name}
          name={name}
          figure={format.price(spent, currency)}
        />
      ))}
    </Card>
  );
}
