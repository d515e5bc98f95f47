import {screen} from '@testing-library/react-native';
import type {AppStore} from '../../../src/store/appStore';
import {addPurchase} from '../../../src/store/purchaseActions';
import {fillInVelvet} from '../../support/productForm';
import {renderTab} from '../../support/renderTab';
import {addLowBath, addSixPack} from '../../support/shopping';
import {fill, tap, typedIn} from '../../support/user';

async function openProducts(seed?: (app: AppStore) => unknown) {
  await renderTab('List', seed);
  await tap('Products');
}

test('an added product appears in the catalogue', async () => {
  await openProducts();
  await tap('Add product');
  await fillInVelvet();
  await tap('Save');
  expect(screen.getByRole('button', {name: /^Velvet/})).toHaveAccessibleName(
    'Velvet · $4.99 · 8 rolls of 180 sheets · 3-ply · $0.62 a roll · $0.35 per 100 sheets',
  );
});

test.each([
  ['Brand', ' ', 'Enter the brand.'],
  ['Ply', '7', 'Enter a whole number from 1 to 6.'],
  ['Sheets per roll', '2001', 'Enter a whole number from 1 to 2000.'],
  ['Rolls per pack', '0', 'Enter a whole number from 1 to 999.'],
  ['Usual price', '-1', 'A price can’t be negative.'],
  ['Barcode', '012345678906', /^The check digit doesn’t match/],
])(
  '%s “%s” gets a message, and stays as typed',
  async (label, typed, message) => {
    await openProducts();
    await tap('Add product');
    await fillInVelvet();
    await fill(label, typed);
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(typedIn(label)).toBe(typed);
  },
);

test('the product with the cheapest sheets is marked', async () => {
  await openProducts(app => {
    addSixPack(app, {brand: 'Long', sheetsPerRoll: 300, usualPrice: 4500});
    addSixPack(app, {brand: 'Short', sheetsPerRoll: 150, usualPrice: 3000});
  });
  expect(screen.getByRole('button', {name: /Cheapest$/})).toHaveTextContent(
    /^Long/,
  );
});

test('a product’s page names its best price', async () => {
  await openProducts(app => {
    const pack = {
      productId: addSixPack(app),
      roomId: addLowBath(app),
      packs: 1,
      rollsPerPack: 6,
    };
    addPurchase(app, {
      ...pack,
      pricePaid: 3600,
      store: 'FreshWay',
      day: '2027-02-01',
    });
    addPurchase(app, {...pack, pricePaid: 4800});
  });
  await tap(/^Cloudsoft/);
  expect(
    screen.getByLabelText('Best price, Mon, Feb 1 · FreshWay, $0.60'),
  ).toBeOnTheScreen();
});

test('a product’s usual price can be cleared', async () => {
  await openProducts(addSixPack);
  await tap(/^Cloudsoft/);
  await tap('Edit product');
  await fill('Usual price', '');
  await tap('Save');
  expect(screen.getByLabelText('Usual price, Not set')).toBeOnTheScreen();
});

test('deleting a product returns to the catalogue without it', async () => {
  await openProducts(addSixPack);
  await tap(/^Cloudsoft/);
  await tap('Edit product');
  await tap('Delete product');
  await tap('Delete');
  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});
