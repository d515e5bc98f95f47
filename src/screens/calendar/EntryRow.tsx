import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {useCurrency, useFormat, useHousehold} from '../../context/AppContext';
import type {CalendarEntry} from '../../domain/calendar';
import {productTitle} from '../../domain/products';
import type {Day} from '../../types/records';
import {findById} from '../../utils/lists';
import {rollsText} from '../../utils/words';
import {ENTRY_LOOKS} from './entryLooks';

type Props = {entry: CalendarEntry; day: Day};

export function EntryRow({entry, day}: Props): ReactNode {
  const {navigate} = useNavigation();
  const format = useFormat();
  const currency = useCurrency();
  const products = useHousehold(household => household.products);
  const look = {
    icon: ENTRY_LOOKS[entry.type].icon,
    iconColor: ENTRY_LOOKS[entry.type].color,
  };
  const {id} = entry;

  switch (entry.type) {
    case 'runOut':
      return (
        <ListRow
          {...look}
          title={`${entry.room?.name ?? 'Your home'} runs out`}
          subtitle="Predicted from your usage"
          onPress={entry.room && (() => navigate('RoomDetail', {roomId: id}))}
        />
      );
    case 'stockup':
      return (
        <ListRow
          {...look}
          title="Planned stock-up"
          subtitle={entry.note}
          value={rollsText(entry.rolls)}
          onPress={() => navigate('StockupForm', {id, day})}
        />
      );
    case 'sale': {
      const product = findById(products, entry.productId);
      return (
        <ListRow
          {...look}
          title={`Sale at ${entry.store}`}
          subtitle={lines(
            product && productTitle(product),
            format.dayRange(entry.startDate, entry.endDate),
          )}
          value={
            entry.salePrice === undefined
              ? undefined
              : format.price(entry.salePrice, currency)
          }
          onPress={() => navigate('SaleForm', {id, day})}
        />
      );
    }
    case 'trip':
      return (
        <ListRow
          {...look}
          title="Away"
          subtitle={lines(
            entry.note,
            format.dayRange(entry.startDate, entry.endDate),
          )}
          onPress={() => navigate('TripForm', {id, day})}
        />
      );
  }
}

function lines(...texts: (string | undefined)[]): string {
  return texts.filter(Boolean).join('\n');
}
