import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Group} from '../../components/Group';
import {GroupTitle} from '../../components/GroupTitle';
import {ListRow} from '../../components/ListRow';
import {useCurrency, useFormat, useToday} from '../../context/AppContext';
import {sizes} from '../../context/theme';
import {dayAt} from '../../domain/days';
import {
  bestDeal,
  totalsOf,
  unitPricesOf,
  type UnitPrices,
} from '../../domain/prices';
import {productTitle, usualDealOf} from '../../domain/products';
import type {Product, Purchase} from '../../types/records';
import {factsText} from '../../utils/words';
import {packText} from './productText';

type Props = {product: Product; history: Purchase[]};

export function ProductSummary({product, history}: Props): ReactNode {
  return (
    <View style={styles.summary}>
      <Card>
        <View>
          <AppText role="heading" variant="title">
            {productTitle(product)}
          </AppText>
          <AppText color="secondaryText">{packText(product)}</AppText>
          {!!product.barcode && (
            <AppText color="secondaryText">Barcode {product.barcode}</AppText>
          )}
        </View>
      </Card>
      <PriceRows product={product} history={history} />
      <GroupTitle>Price history</GroupTitle>
    </View>
  );
}

function PriceRows({product, history}: Props): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  const today = useToday();
  const {usualPrice} = product;
  const best = bestDeal(history);
  const perRollText = ({perRoll}: UnitPrices): string | undefined =>
    perRoll === undefined ? undefined : format.unitPrice(perRoll, currency);
  return (
    <Group title="Price of a roll">
      <ListRow
        icon="tag-outline"
        title="Usual price"
        subtitle={
          usualPrice === undefined
            ? 'Not set'
            : `${format.price(usualPrice, currency)} a pack`
        }
        value={perRollText(unitPricesOf(usualDealOf(product)))}
      />
      {best && (
        <ListRow
          icon="scale-balance"
          title="Average paid"
          value={perRollText(totalsOf(history))}
        />
      )}
      {best && (
        <ListRow
          icon="star-outline"
          iconColor="ok"
          title="Best price"
          subtitle={factsText(format.day(dayAt(best.at), today), best.store)}
          value={perRollText(unitPricesOf(best))}
          valueColor="ok"
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  summary: {gap: sizes.gap},
});
