import type {BuyingPurpose, ScreenProps} from '../../navigation/types';

/** Goes back to the purchase that asked for a scan, with the product found. */
export function returnToPurchase(
  navigation: Pick<ScreenProps<'Scan'>['navigation'], 'popTo'>,
  purpose: BuyingPurpose,
  productId: string,
): void {
  const params = {scanned: {productId}};
  if (purpose === 'checkOff') {
    navigation.popTo('Tabs', {screen: 'List', params});
  } else {
    navigation.popTo('PurchaseForm', params);
  }
}
