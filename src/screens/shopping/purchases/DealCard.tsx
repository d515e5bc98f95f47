import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useCurrency, useFormat} from '../../../context/AppContext';
import {unitPricesOf, type Deal} from '../../../domain/prices';
import {factsText} from '../../../utils/words';
import {unitPricesText} from './purchaseText';

type Props = {
  title: string;
  lines: string[];
  deal: Deal;
  badge?: ComponentProps<typeof Badge>;
  onPress(): void;
};

/** A purchase or a product, with its price and unit prices. */
export function DealCard({
  title,
  lines,
  deal,
  badge,
  onPress,
}: Props): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  const price =
    deal.pricePaid !== undefined && format.price(deal.pricePaid, currency);
  const unitPrices =
    unitPricesText(unitPricesOf(deal), currency, format) || 'No price';
  return (
    <Touchable
      aria-label={factsText(title, price, ...lines, unitPrices, badge?.text)}
      onPress={() => onPress()}>
      <Card>
        <View style={styles.content}>
          <Row style={[styles.row, styles.titleRow]}>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            {price && <AppText variant="title">{price}</AppText>}
          </Row>
          {lines.map(line => (
            <AppText key={line} color="secondaryText">
              {line}
            </AppText>
          ))}
          <Row spread style={styles.row}>
            <AppText style={styles.text}>{unitPrices}</AppText>
            {badge && <Badge {...badge} />}
          </Row>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {gap: 2},
  row: {rowGap: 2},
  titleRow: {alignItems: 'baseline'},
  title: {flexGrow: 1, flexBasis: '65%'},
  text: {flexShrink: 1},
});
