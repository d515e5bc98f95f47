import {productByBarcode} from '../../src/domain/products';
import {deleteProduct, editProduct} from '../../src/store/productActions';
import {addSixPack} from '../support/shopping';
import {homeIn, openHome, restart, type TestStore} from '../support/store';

let app: TestStore;
let productId: string;

beforeEach(async () => {
  app = await openHome();
  productId = addSixPack(app, {barcode: '012345678905'});
});

test('a barcode keeps its leading zero after a restart', async () => {
  const {products} = homeIn(await restart(app));
  expect(products.get(productId)?.barcode).toBe('012345678905');
});

test('a product is found by another form of its barcode', () => {
  const found = productByBarcode(homeIn(app).products, '0012345678905');
  expect(found?.id).toBe(productId);
});

test('a second product with the same barcode is refused', () => {
  expect(() => addSixPack(app, {barcode: '0012345678905'})).toThrow(
    '“Cloudsoft Quilted” already has this barcode.',
  );
});

test('an edit may keep the product’s own barcode', () => {
  editProduct(app, productId, {barcode: '012345678905', ply: 2});
  expect(homeIn(app).products.get(productId)?.ply).toBe(2);
});

test('an edit of a deleted product is refused', () => {
  deleteProduct(app, productId);
  expect(() => editProduct(app, productId, {ply: 2})).toThrow(
    'This product has been deleted.',
  );
});
