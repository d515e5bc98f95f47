import type {ReactNode} from 'react';
import {CloseScreen} from '../../components/CloseScreen';
import {DeleteButton} from '../../components/DeleteButton';
import {Form} from '../../components/form/Form';
import {FormPage} from '../../components/form/FormPage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {useApp, useCurrency, useHousehold} from '../../context/AppContext';
import {
  productAsTyped,
  productFormSchema,
} from '../../domain/forms/productForms';
import type {NewProduct} from '../../domain/products';
import type {ScreenProps} from '../../navigation/types';
import {
  addProduct,
  deleteProduct,
  editProduct,
} from '../../store/productActions';
import {findById} from '../../utils/lists';
import {ProductFields} from './ProductFields';
import {returnToPurchase} from './returnToPurchase';

export function ProductFormScreen({
  navigation,
  route,
}: ScreenProps<'ProductForm'>): ReactNode {
  const {productId, barcode, purpose} = route.params ?? {};
  const app = useApp();
  const currency = useCurrency();
  const product = useHousehold(({products}) => findById(products, productId));
  const schema = productFormSchema(currency, product?.usualPrice);

  function save(fields: NewProduct): void {
    if (productId) {
      editProduct(app, productId, fields);
      navigation.goBack();
    } else if (purpose) {
      returnToPurchase(navigation, purpose, addProduct(app, fields));
    } else {
      addProduct(app, fields);
      navigation.goBack();
    }
  }

  function scan(): void {
    // Cleared, so that scanning the same code again fills it in again.
    navigation.setParams({barcode: undefined});
    navigation.navigate('Scan', {purpose: 'barcodeField'});
  }

  if (productId && !product) {
    return <CloseScreen />;
  }
  return (
    <FormPage>
      <Form
        schema={schema}
        initialValues={productAsTyped(product ?? {barcode}, currency)}
        onSubmit={save}>
        <ProductFields scannedBarcode={barcode} onScan={scan} />
        <SubmitButton />
      </Form>
      {product && (
        <DeleteButton
          noun="product"
          consequence="Its purchases stay in your history. Rooms that use it are left with no default product."
          onDelete={() => deleteProduct(app, product.id)}
        />
      )}
    </FormPage>
  );
}
