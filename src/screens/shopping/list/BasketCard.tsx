import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Group} from '../../../components/Group';
import {useCurrency, useFormat} from '../../../context/AppContext';
import {sizes} from '../../../context/theme';
import type {Basket} from '../../../domain/basket';
import {usualPriceFor} from '../../../domain/products';
import {CardHeading} from './CardHeading';
import {ItemRow} from './ItemRow';
import {basketTitle, coverageText} from './listText';
import type {ItemActions} from './useItemActions';

type Props = {basket: Basket; actions: ItemActions};

export function BasketCard({basket, actions}: Props): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  const {items, product, packs} = basket;
  const title = basketTitle(basket);
  const price = usualPriceFor(product, packs);
  const sharesPacks = items.length > 1;
  return (
    <Group>
      <CardHeading
        title={title}
        detail={coverageText(basket)}
        detailColor={packs === 0 ? 'low' : undefined}
        price={price ? format.price(price, currency) : undefined}
      />
      {items.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          rolls={sharesPacks ? item.rollsNeeded : item.quantityRolls}
          actions={actions}
        />
      ))}
      {sharesPacks && (
        <Button
          variant="secondary"
          icon="check-all"
          title="Check off all"
          label={`Check off all: ${title}`}
          onPress={() => actions.tick(items)}
          style={styles.tickAll}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  tickAll: {margin: sizes.padding},
});
