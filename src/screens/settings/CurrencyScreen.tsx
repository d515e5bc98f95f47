import {useState, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Group} from '../../components/Group';
import {RadioRow} from '../../components/RadioRow';
import {usePagePadding} from '../../components/usePagePadding';
import {
  useAction,
  useCurrency,
  useHouseholdId,
  useServices,
} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {currencyName, findCurrencies} from '../../domain/currencies';
import type {ScreenProps} from '../../navigation/types';
import {editHousehold} from '../../store/householdActions';
import {SearchBox} from './SearchBox';

export function CurrencyScreen({
  navigation,
}: ScreenProps<'Currency'>): ReactNode {
  const run = useAction();
  const {locale} = useServices();
  const padding = usePagePadding();
  const householdId = useHouseholdId();
  const currency = useCurrency();
  const [search, setSearch] = useState('');

  function choose(code: string): void {
    run(app => {
      editHousehold(app, householdId, {currency: code});
      navigation.popTo('Tabs');
    });
  }

  return (
    <>
      <View style={[padding, styles.top]}>
        <SearchBox
          label="Search currencies"
          value={search}
          onChange={setSearch}
        />
        <AppText variant="caption" color="secondaryText">
          Prices keep their numbers. Nothing is converted.
        </AppText>
      </View>
      <FlatList
        data={findCurrencies(search, [currency, locale.currency])}
        keyExtractor={code => code}
        renderItem={({item: code}) => (
          <Group>
            <RadioRow
              title={currencyName(code)}
              subtitle={code}
              isChosen={code === currency}
              onChoose={() => choose(code)}
            />
          </Group>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No currency found"
            hint="Try its name or its three letters, such as Euro or EUR."
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[padding, styles.list]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: {paddingBottom: sizes.gap},
  list: {paddingTop: 0},
});
