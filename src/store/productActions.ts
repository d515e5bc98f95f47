import {v4 as newId} from 'uuid';
import {isSameBarcode} from '../domain/barcodes';
import {
  productByBarcode,
  productTitle,
  type NewProduct,
} from '../domain/products';
import {RuleError} from '../domain/ruleError';
import type {Household} from '../types/household';
import type {AppStore} from './appStore';
import {commit} from './commit';
import {activeHousehold} from './selectors';

export function addProduct(app: AppStore, fields: NewProduct): string {
  const household = activeHousehold(app.getState());
  checkBarcodeIsFree(household, fields.barcode);
  const id = newId();
  commit(app, household.id, {records: [{...fields, type: 'product', id}]});
  return id;
}

export function editProduct(
  app: AppStore,
  productId: string,
  edits: Partial<NewProduct>,
): void {
  const household = activeHousehold(app.getState());
  const product = household.products.get(productId);
  if (!product) {
    throw new RuleError('This product has been deleted.');
  }
  // Two phones can each scan the same pack offline, and both must stay editable.
  if (!isSameBarcode(edits.barcode, product.barcode)) {
    checkBarcodeIsFree(household, edits.barcode);
  }
  commit(app, household.id, {records: [{...product, ...edits}]});
}

/** Its purchases stay, with their own copy of its brand and sheets. */
export function deleteProduct(app: AppStore, productId: string): void {
  const household = activeHousehold(app.getState());
  commit(app, household.id, {deletions: [{id: productId}]});
}

function checkBarcodeIsFree(household: Household, barcode?: string): void {
  const holder = productByBarcode(household.products, barcode);
  if (holder) {
    throw new RuleError(
      `“${productTitle(holder)}” already has this barcode.`,
      'barcode',
    );
  }
}
