import {oneTapPurchase} from '../../src/domain/basket';
import {newestPurchasesFirst} from '../../src/domain/purchases';
import {shoppingListOf} from '../../src/domain/shoppingList';
import type {AppStore} from '../../src/store/appStore';
import {activeItems} from '../../src/store/listSelectors';
import {addProduct, type NewProduct} from '../../src/store/productActions';
import {addPurchase} from '../../src/store/purchaseActions';
import {addRoom, type NewRoom} from '../../src/store/roomActions';
import {homeIn} from './store';

/** Cloudsoft Quilted: 6 rolls of 200 sheets, usually 4.50. */
export const addSixPack = (app: AppStore, fields: Partial<NewProduct> = {}) =>
  addProduct(app, {
    brand: 'Cloudsoft',
    name: 'Quilted',
    ply: 3,
    sheetsPerRoll: 200,
    rollsPerPack: 6,
    usualPrice: 4500,
    ...fields,
  });

/** Main bath: 2 rolls, low at 4. */
export const addLowBath = (app: AppStore, fields: Partial<NewRoom> = {}) =>
  addRoom(app, {name: 'Main bath', rolls: 2, threshold: 4, ...fields});

export const addBathWithProduct = (app: AppStore) =>
  addLowBath(app, {defaultProductId: addSixPack(app)});

/** Storage that is low only when it is empty. */
export const addCloset = (
  app: AppStore,
  rolls: number,
  fields: Partial<NewRoom> = {},
) =>
  addRoom(app, {
    name: 'Closet',
    rolls,
    threshold: 0,
    isStorage: true,
    ...fields,
  });

export const itemsIn = (app: AppStore) => activeItems(app.getState());

export const listedIn = (app: AppStore) => itemsIn(app).map(item => item.title);

export const basketsIn = (app: AppStore) =>
  shoppingListOf(homeIn(app), app.getState().today).toBuy;

export const purchasesIn = (app: AppStore) =>
  newestPurchasesFirst(homeIn(app).purchases);

export function tickFirstBasket(app: AppStore) {
  const [basket] = basketsIn(app);
  return addPurchase(app, oneTapPurchase(basket)!, basket.items);
}
