import type {ReactNode} from 'react';
import {AddButton} from '../../components/AddButton';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';
import {useHousehold} from '../../context/AppContext';
import {
  cheapestProduct,
  productsByTitle,
  productTitle,
  usualDealOf,
} from '../../domain/products';
import type {ScreenProps} from '../../navigation/types';
import {DealCard} from '../shopping/purchases/DealCard';
import {packText} from './productText';

export function ProductsScreen({
  navigation,
}: ScreenProps<'Products'>): ReactNode {
  const products = useHousehold(household =>
    productsByTitle(household.products),
  );
  const cheapest = cheapestProduct(products);
  const scan = {
    title: 'Scan',
    onPress: () => navigation.navigate('Scan', {purpose: 'catalogue'}),
  };
  return (
    <>
      <Page hasAddButton>
        {products.length > 0 ? (
          <Button {...scan} variant="secondary" icon="barcode-scan" />
        ) : (
          <EmptyState
            icon="package-variant-closed"
            title="No products yet"
            hint="Add the paper you buy and make it a room’s default product. Checking it off then takes one tap."
            action={scan}
          />
        )}
        {products.map(product => (
          <DealCard
            key={product.id}
            title={productTitle(product)}
            lines={[packText(product)]}
            deal={usualDealOf(product)}
            badge={
              product === cheapest ? {text: 'Cheapest', tone: 'ok'} : undefined
            }
            onPress={() =>
              navigation.navigate('ProductDetail', {productId: product.id})
            }
          />
        ))}
      </Page>
      <AddButton
        label="Add product"
        onPress={() => navigation.navigate('ProductForm')}
      />
    </>
  );
}
