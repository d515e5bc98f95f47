import type {ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {useCurrency, useFormat} from '../../context/AppContext';
import {
  cheapestBrandSaving,
  type Spending,
} from '../../domain/insights/spending';
import {BULK_ROLLS, priceDifference} from '../../domain/prices';
import {percentText} from './insightsText';

const NOTABLE_DIFFERENCE = 0.01;

type Props = {spending: Spending; rollsPerDay: number};

export function SpendingFindings({spending, rollsPerDay}: Props): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  const {brands, bulk, small} = spending;
  const cheapest = brands.at(0);
  const saving = cheapestBrandSaving(spending, rollsPerDay);
  const bulkDifference = priceDifference(bulk, small);
  if (cheapest?.per100Sheets === undefined && bulkDifference === undefined) {
    return null;
  }
  return (
    <Group>
      {cheapest?.per100Sheets !== undefined && (
        <ListRow
          icon="tag-outline"
          title={`${cheapest.brand} is your ${brands.length > 1 ? 'cheapest' : 'only'} brand`}
          subtitle={`${format.unitPrice(cheapest.per100Sheets, currency)} per 100 sheets`}
        />
      )}
      {saving && (
        <ListRow
          icon="piggy-bank-outline"
          iconColor="ok"
          title={
            saving.inAYear === undefined
              ? `You could have saved ${format.price(saving.inPeriod, currency)}`
              : `You could save about ${format.price(saving.inAYear, currency)} a year`
          }
          subtitle={`By buying only ${cheapest?.brand}`}
        />
      )}
      {bulkDifference !== undefined && (
        <ListRow
          icon="package-variant-closed"
          title={bulkText(bulkDifference)}
          subtitle={`${BULK_ROLLS} rolls or more at a time, against smaller buys`}
        />
      )}
    </Group>
  );
}

function bulkText(difference: number): string {
  return Math.abs(difference) < NOTABLE_DIFFERENCE
    ? 'Bulk has cost you the same'
    : `Bulk has cost you ${percentText(difference)} ${difference < 0 ? 'less' : 'more'}`;
}
