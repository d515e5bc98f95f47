import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useFormat, useHousehold, useToday} from '../../../context/AppContext';
import {dayAt} from '../../../domain/days';
import {isBulk} from '../../../domain/prices';
import {purchaseTitle} from '../../../domain/purchases';
import type {Purchase} from '../../../types/records';
import {findById} from '../../../utils/lists';
import {factsText} from '../../../utils/words';
import {DealCard} from './DealCard';
import {contentsText} from './purchaseText';

type Props = {purchase: Purchase};

export function PurchaseCard({purchase}: Props): ReactNode {
  const navigation = useNavigation();
  const day = useFormat().day(dayAt(purchase.at), useToday());
  const contents = useHousehold(household => contentsText(household, purchase));
  const buyer = useHousehold(({members}) =>
    findById(members, purchase.byMemberId),
  );
  return (
    <DealCard
      title={purchaseTitle(purchase)}
      lines={[
        factsText(day, purchase.store, buyer && `by ${buyer.displayName}`),
        contents,
      ]}
      deal={purchase}
      badge={isBulk(purchase) ? {text: 'Bulk', tone: 'info'} : undefined}
      onPress={() =>
        navigation.navigate('PurchaseForm', {purchaseId: purchase.id})
      }
    />
  );
}
