import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {
  useAppState,
  useHousehold,
  useHouseholdId,
} from '../../context/AppContext';
import {currencyName} from '../../domain/currencies';
import {detailsOf} from '../../domain/household';
import {activeSharing} from '../../store/sharingSelectors';
import {sharingSummary} from '../household/sharingText';

export function HouseholdGroup(): ReactNode {
  const navigation = useNavigation();
  const householdId = useHouseholdId();
  const {name, currency} = useHousehold(detailsOf);
  const summary = useAppState(state => sharingSummary(activeSharing(state)));
  return (
    <Group title="This home">
      <ListRow
        icon="home-edit-outline"
        title="Name"
        subtitle={name}
        onPress={() => navigation.navigate('HouseholdForm', {householdId})}
      />
      <ListRow
        icon="account-group-outline"
        title="Household"
        subtitle={summary}
        onPress={() => navigation.navigate('Household')}
      />
      <ListRow
        icon="cash-multiple"
        title="Currency"
        subtitle={`${currencyName(currency)} (${currency})`}
        onPress={() => navigation.navigate('Currency')}
      />
      <ListRow
        icon="package-variant-closed"
        title="Products"
        onPress={() => navigation.navigate('Products')}
      />
      <ListRow
        icon="archive-outline"
        title="Archived rooms"
        onPress={() => navigation.navigate('ArchivedRooms')}
      />
    </Group>
  );
}
