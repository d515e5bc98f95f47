import {useState, type ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chart} from '../../components/charts/Chart';
import {ChoiceChips, type Choice} from '../../components/ChoiceChips';
import {useCurrency, useFormat} from '../../context/AppContext';
import type {BrandTotals, UnitPrices} from '../../domain/prices';
import {FigureRow} from './FigureRow';

const TITLE = 'Unit price by brand';
/** As many names as fit under the chart. The rows below it list every brand. */
const MOST_BARS = 4;

type Measure = keyof UnitPrices;

const MEASURES: Choice<Measure>[] = [
  {value: 'perRoll', label: 'Per roll'},
  {value: 'per100Sheets', label: 'Per 100 sheets'},
];

type Props = {brands: BrandTotals[]};

export function BrandsCard({brands}: Props): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  const [measure, setMeasure] = useState<Measure>('perRoll');
  const prices = brands
    .flatMap(totals => {
      const price = totals[measure];
      return price === undefined ? [] : [{brand: totals.brand, price}];
    })
    .sort((a, b) => a.price - b.price);
  const bars = prices.slice(0, MOST_BARS);

  return (
    <Card title={TITLE}>
      <AppText>
        What you paid on average, lowest first. Rolls differ in length, so
        sheets are the fairer test.
      </AppText>
      <ChoiceChips
        label="Unit"
        choices={MEASURES}
        value={measure}
        onChange={setMeasure}
      />
      {bars.length > 0 && (
        <Chart
          key={measure}
          kind="bars"
          label={TITLE}
          columns={bars.map(({brand}) => ({label: brand, title: brand}))}
          series={[{name: 'Price', values: bars.map(({price}) => price)}]}
          initialColumn={0}
          valueText={price => format.unitPrice(price, currency)}
          shortValueText={price => format.shortPrice(price, currency)}
        />
      )}
      {prices.map(({brand, price}) => (
        <FigureRow
          key={brand}
          name={brand}
          figure={format.unitPrice(price, currency)}
        />
      ))}
    </Card>
  );
}
