import {useState, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import {Form} from '../../components/form/Form';
import {FormPage} from '../../components/form/FormPage';
import {SubmitButton} from '../../components/form/SubmitButton';
import {TextField} from '../../components/form/TextField';
import {Scanner} from '../../components/scanner/Scanner';
import {useHousehold} from '../../context/AppContext';
import {barcodeFormSchema} from '../../domain/forms/productForms';
import {productByBarcode} from '../../domain/products';
import type {ScreenProps} from '../../navigation/types';
import {returnToPurchase} from './returnToPurchase';

export function ScanScreen({
  navigation,
  route,
}: ScreenProps<'Scan'>): ReactNode {
  const {purpose} = route.params;
  const products = useHousehold(household => household.products);
  const [isTyping, setIsTyping] = useState(false);

  function take(barcode: string): void {
    const productId = productByBarcode(products, barcode)?.id;
    if (purpose === 'barcodeField') {
      navigation.popTo('ProductForm', {barcode}, {merge: true});
    } else if (purpose === 'catalogue') {
      navigation.replace('ProductForm', productId ? {productId} : {barcode});
    } else if (productId) {
      returnToPurchase(navigation, purpose, productId);
    } else {
      navigation.replace('ProductForm', {barcode, purpose});
    }
  }

  const typing = (
    <Form
      schema={barcodeFormSchema}
      initialValues={{barcode: ''}}
      onSubmit={({barcode}) => take(barcode)}>
      <TextField
        name="barcode"
        label="Barcode"
        hint="All the digits under the bars on the pack."
        icon="barcode"
        inputMode="numeric"
        autoFocus={isTyping}
      />
      <SubmitButton title="Continue" />
    </Form>
  );

  return (
    <FormPage>
      {isTyping ? (
        typing
      ) : (
        <Scanner
          looksFor="barcode"
          hint="Hold the pack’s barcode inside the frame."
          onCode={take}
          fallback={typing}>
          <Button
            variant="secondary"
            icon="keyboard-outline"
            title="Type the barcode"
            onPress={() => setIsTyping(true)}
          />
        </Scanner>
      )}
    </FormPage>
  );
}
