import type {ReactNode} from 'react';
import {FlatList} from 'react-native';
import {AddButton} from '../../components/AddButton';
import {EmptyState} from '../../components/EmptyState';
import {usePagePadding} from '../../components/usePagePadding';
import {useHousehold} from '../../context/AppContext';
import {newestPurchasesFirst} from '../../domain/purchases';
import type {ScreenProps} from '../../navigation/types';
import {PurchaseCard} from './purchases/PurchaseCard';

export function PurchasesScreen({
  navigation,
}: ScreenProps<'Purchases'>): ReactNode {
  const purchases = useHousehold(household =>
    newestPurchasesFirst(household.purchases),
  );
  const padding = usePagePadding({hasAddButton: true});
  const add = (): void => navigation.navigate('PurchaseForm');
  return (
    <>
      <FlatList
        data={purchases}
        renderItem={({item}) => <PurchaseCard purchase={item} />}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <EmptyState
            icon="receipt-text-outline"
            title="No purchases yet"
            hint="What you check off the list is kept here, with its price per roll."
            action={{title: 'Add a purchase', onPress: add}}
          />
        }
      />
      <AddButton label="Add purchase" onPress={add} />
    </>
  );
}
