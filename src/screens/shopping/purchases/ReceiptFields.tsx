import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {FieldRow} from '../../../components/form/FieldRow';
import {PriceField} from '../../../components/form/PriceField';
import {TextField} from '../../../components/form/TextField';
import {
  useCurrency,
  useFormat,
  useHousehold,
} from '../../../context/AppContext';
import type {TypedReceipt} from '../../../domain/forms/shoppingForms';
import {readPrice} from '../../../domain/forms/typedNumbers';
import {priceDifference, unitPricesOf, type Deal} from '../../../domain/prices';
import {usualPricesOf} from '../../../domain/purchases';
import {comparisonOf, unitPricesText} from './purchaseText';

/** The rolls that the price is for, and their purchase's id once it is saved. */
type Bought = Deal & {id?: string; productId?: string};

type Props = {bought?: Bought};

export function ReceiptFields({bought}: Props): ReactNode {
  const {values} = useFormikContext<TypedReceipt>();
  const price = readPrice(values.pricePaid, useCurrency());
  return (
    <>
      <FieldRow>
        <PriceField
          name="pricePaid"
          label="Price paid"
          hint="For all packs, if known"
        />
        <TextField
          name="store"
          label="Store"
          icon="store-outline"
          placeholder="Optional"
          autoCapitalize="words"
        />
      </FieldRow>
      {bought && 'value' in price && (
        <PriceCheck deal={{...bought, pricePaid: price.value}} />
      )}
    </>
  );
}

function PriceCheck({deal}: {deal: Bought}): ReactNode {
  const format = useFormat();
  const currency = useCurrency();
  const usual = useHousehold(({purchases}) =>
    usualPricesOf(purchases, deal.productId, deal.id),
  );
  const prices = unitPricesOf(deal);
  const difference = priceDifference(prices, usual);
  return (
    <View accessible aria-live="polite" style={styles.check}>
      <AppText variant="label">
        {unitPricesText(prices, currency, format)}
      </AppText>
      {difference !== undefined && <Badge {...comparisonOf(difference)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  check: {gap: 6},
});
