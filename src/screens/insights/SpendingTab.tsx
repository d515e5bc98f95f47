import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import type {Spending} from '../../domain/insights/spending';
import {BrandsCard} from './BrandsCard';
import {MonthlySpendCard} from './MonthlySpendCard';
import {SpendingFindings} from './SpendingFindings';

type Props = {spending?: Spending; rollsPerDay: number};

export function SpendingTab({spending, rollsPerDay}: Props): ReactNode {
  const navigation = useNavigation();
  const history = {
    title: 'Purchase history',
    onPress: () => navigation.navigate('Purchases'),
  };
  if (!spending) {
    return (
      <EmptyState
        icon="receipt-text-outline"
        title="No spending in this period."
        hint="Enter the price when you check off an item, and your spend shows here."
        action={history}
      />
    );
  }
  return (
    <>
      <MonthlySpendCard spending={spending} />
      <SpendingFindings spending={spending} rollsPerDay={rollsPerDay} />
      {spending.brands.length > 0 && <BrandsCard brands={spending.brands} />}
      <Group>
        <ListRow icon="receipt-text-outline" {...history} />
      </Group>
    </>
  );
}
