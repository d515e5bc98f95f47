import {useLayoutEffect, type ReactNode} from 'react';
import {FlatList} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CloseScreen} from '../../components/CloseScreen';
import {headerEditButton} from '../../components/headerEditButton';
import {usePagePadding} from '../../components/usePagePadding';
import {useHousehold} from '../../context/AppContext';
import {purchasesByProduct} from '../../domain/purchases';
import type {ScreenProps} from '../../navigation/types';
import {PurchaseCard} from '../shopping/purchases/PurchaseCard';
import {ProductSummary} from './ProductSummary';

export function ProductDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const {productId} = route.params;
  const padding = usePagePadding();
  const product = useHousehold(({products}) => products.get(productId));
  const history = useHousehold(
    ({purchases}) => purchasesByProduct(purchases).get(productId) ?? [],
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: headerEditButton('Edit product', () =>
        navigation.navigate('ProductForm', {productId}),
      ),
    });
  }, [navigation, productId]);

  if (!product) {
    return <CloseScreen />;
  }
  return (
    <FlatList
      data={history}
      renderItem={({item}) => <PurchaseCard purchase={item} />}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <ProductSummary product={product} history={history} />
      }
      ListEmptyComponent={
        <Card>
          <AppText color="secondaryText">
            Each time you buy this product, its price is kept here.
          </AppText>
        </Card>
      }
    />
  );
}
