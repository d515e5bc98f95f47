import type {ReactNode} from 'react';
import {PriceField} from '../../components/form/PriceField';
import {ProductField} from '../../components/form/ProductField';
import {TextField} from '../../components/form/TextField';
import {useCurrency, useHousehold} from '../../context/AppContext';
import {saleFormSchema} from '../../domain/forms/planForms';
import {priceAsTyped} from '../../domain/forms/typedNumbers';
import type {ScreenProps} from '../../navigation/types';
import {findById} from '../../utils/lists';
import {DateRangeFields} from './DateRangeFields';
import {PlanForm} from './PlanForm';

export function SaleFormScreen({route}: ScreenProps<'SaleForm'>): ReactNode {
  const {id, day} = route.params;
  const currency = useCurrency();
  const sale = useHousehold(household => findById(household.sales, id));
  const product = useHousehold(household =>
    findById(household.products, sale?.productId),
  );
  return (
    <PlanForm
      id={id}
      noun="sale"
      schema={saleFormSchema(currency, sale?.salePrice)}
      initialValues={{
        type: 'sale',
        store: sale?.store ?? '',
        startDate: sale?.startDate ?? day,
        endDate: sale?.endDate ?? day,
        productId: product?.id ?? '',
        salePrice: priceAsTyped(sale?.salePrice, currency),
      }}>
      <TextField
        name="store"
        label="Store"
        icon="store-outline"
        autoCapitalize="words"
      />
      <DateRangeFields />
      <ProductField name="productId" label="Product" noneLabel="Any brand" />
      <PriceField
        name="salePrice"
        label="Sale price"
        hint="For one pack, if known. With a product, it shows what you save."
      />
    </PlanForm>
  );
}
