import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {FieldRow} from '../../../components/form/FieldRow';
import {ProductField} from '../../../components/form/ProductField';
import {TextField} from '../../../components/form/TextField';
import {PillButton} from '../../../components/PillButton';
import {useCurrency, useHousehold} from '../../../context/AppContext';
import {
  packsSchema,
  type TypedPurchase,
} from '../../../domain/forms/shoppingForms';
import {priceAsTyped} from '../../../domain/forms/typedNumbers';
import {usualPriceFor} from '../../../domain/products';
import type {BuyingPurpose, Scanned} from '../../../navigation/types';
import type {Money} from '../../../types/records';
import {ReceiptFields} from './ReceiptFields';

type Props = {scanFor: BuyingPurpose; scanned?: Scanned};

/** What was bought and for how much. A product fills in its pack size and price. */
export function PackFields({scanFor, scanned}: Props): ReactNode {
  const navigation = useNavigation();
  const {values, setFieldValue} = useFormikContext<TypedPurchase>();
  const products = useHousehold(household => household.products);
  const product = products.get(values.productId);
  const size = packsSchema.safeParse(values).data;
  const isUsualPack = size && size.rollsPerPack === product?.rollsPerPack;
  useSuggestedPrice(
    isUsualPack ? usualPriceFor(product, size.packs) : undefined,
  );

  function fillPackSize(productId: string): void {
    const chosen = products.get(productId);
    if (chosen) {
      setFieldValue('rollsPerPack', String(chosen.rollsPerPack));
    }
  }

  const takeScan = useEffectEvent(({productId}: Scanned) => {
    setFieldValue('productId', productId);
    fillPackSize(productId);
  });
  useEffect(() => {
    if (scanned) {
      takeScan(scanned);
    }
  }, [scanned]);

  return (
    <>
      <ProductField
        name="productId"
        label="Product"
        noneLabel="Other"
        onChosen={fillPackSize}
      />
      <PillButton
        icon="barcode-scan"
        title="Scan"
        onPress={() => navigation.navigate('Scan', {purpose: scanFor})}
      />
      <FieldRow>
        <TextField
          name="packs"
          label="Packs"
          icon="package-variant-closed"
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          name="rollsPerPack"
          label="Rolls per pack"
          icon="paper-roll-outline"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
      <ReceiptFields
        bought={
          size && {
            rollsTotal: size.packs * size.rollsPerPack,
            productId: product?.id,
            sheetsPerRoll: product?.sheetsPerRoll,
          }
        }
      />
    </>
  );
}

/** Keeps the price in step with the packs, until the person types their own. */
function useSuggestedPrice(price: Money | undefined): void {
  const {values, setFieldValue} = useFormikContext<TypedPurchase>();
  const suggestion = priceAsTyped(price, useCurrency());
  const previous = useRef(suggestion);

  useEffect(() => {
    if (
      suggestion !== previous.current &&
      values.pricePaid === previous.current
    ) {
      setFieldValue('pricePaid', suggestion);
    }
    previous.current = suggestion;
  }, [setFieldValue, suggestion, values.pricePaid]);
}
