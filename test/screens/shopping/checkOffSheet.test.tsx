import {fireEvent, screen} from '@testing-library/react-native';
import type {AppStore} from '../../../src/store/appStore';
import {addHousehold} from '../../../src/store/householdActions';
import {addPurchase} from '../../../src/store/purchaseActions';
import {fillInVelvet} from '../../support/productForm';
import {renderTab} from '../../support/renderTab';
import {
  addBathWithProduct,
  addLowBath,
  addSixPack,
  purchasesIn,
  tickFirstBasket,
} from '../../support/shopping';
import {fill, settle, tap, typedIn} from '../../support/user';

/** The earlier purchase, 12 rolls for 6.00, is too old to add rolls. */
function addBathWithHistory(app: AppStore) {
  const roomId = addLowBath(app);
  addPurchase(app, {
    roomId,
    packs: 1,
    rollsPerPack: 12,
    pricePaid: 6000,
    day: '2027-02-01',
  });
}

async function openSheet(seed: (app: AppStore) => unknown) {
  const started = await renderTab('List', seed);
  await tap(/^Main bath, \d+ rolls, Low ·/);
  return started;
}

const typedPurchase = () =>
  ['Packs', 'Rolls per pack', 'Price paid'].map(typedIn);

describe('the sheet is filled in', () => {
  test('from the room’s product', async () => {
    await openSheet(addBathWithProduct);
    expect(typedPurchase()).toEqual(['1', '6', '4.50']);
  });

  test('with the pack size last bought when the room has no product', async () => {
    await openSheet(addBathWithHistory);
    expect(typedPurchase()).toEqual(['1', '12', '']);
  });
});

describe('the price', () => {
  test('follows the number of packs', async () => {
    await openSheet(addBathWithProduct);
    await fill('Packs', '');
    await fill('Packs', '3');
    expect(typedIn('Price paid')).toBe('13.50');
  });

  test('stays as it was typed when the packs change', async () => {
    await openSheet(addBathWithProduct);
    await fill('Price paid', '11');
    await fill('Packs', '3');
    expect(typedIn('Price paid')).toBe('11');
  });

  test('is not guessed for a pack of another size', async () => {
    await openSheet(addBathWithProduct);
    await fill('Rolls per pack', '24');
    expect(typedIn('Price paid')).toBe('');
  });

  test('is shown for a roll and for 100 sheets', async () => {
    await openSheet(addBathWithProduct);
    expect(
      screen.getByText('$0.75 a roll · $0.38 per 100 sheets'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['4,50', '25% less than you usually pay'],
    ['6.05', 'About what you usually pay'],
    ['9', '50% more than you usually pay'],
  ])('%s, where 6.00 is usual, is “%s”', async (typed, comparison) => {
    await openSheet(addBathWithHistory);
    await fill('Price paid', typed);
    expect(screen.getByText(comparison)).toBeOnTheScreen();
  });

  test('out of range gets a message, and nothing is saved', async () => {
    const {app} = await openSheet(addBathWithProduct);
    await fill('Price paid', '10000');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The highest price is 9999.99.',
    );
    expect(purchasesIn(app)).toEqual([]);
  });
});

test('a double tap on Save books once', async () => {
  const {app} = await openSheet(addBathWithProduct);
  const save = screen.getByRole('button', {name: 'Save'});
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(purchasesIn(app)).toHaveLength(1);
});

test('Save still books when someone else has checked the item off meanwhile', async () => {
  const {app} = await openSheet(addBathWithProduct);
  await settle(() => tickFirstBasket(app));
  await tap('Save');
  expect(purchasesIn(app)).toHaveLength(2);
});

test('buying more than the room holds gets a warning', async () => {
  await openSheet(app => addLowBath(app, {capacity: 8}));
  await fill('Rolls per pack', '9');
  expect(
    screen.getByText('Main bath gets 9 rolls, 3 more than it has space for.'),
  ).toBeOnTheScreen();
});

test('the sheet closes when the app switches to another home', async () => {
  const {app} = await openSheet(addBathWithProduct);
  await settle(() => addHousehold(app, 'Cabin'));
  expect(screen.queryByLabelText('Packs')).toBeNull();
});

describe('scanning from the sheet', () => {
  test('fills in a known product, and keeps what was typed', async () => {
    const {services} = await openSheet(app => {
      addLowBath(app);
      addSixPack(app, {barcode: '012345678905', rollsPerPack: 9});
    });
    await fill('Packs', '2');
    await tap('Scan');
    await settle(() => services.camera.scan('0012345678905'));
    expect(typedPurchase()).toEqual(['2', '9', '9.00']);
  });

  test('has an unknown product added, and comes back with it', async () => {
    const {app, services} = await openSheet(addLowBath);
    await tap('Scan');
    await settle(() => services.camera.scan('4006381333931'));
    await fillInVelvet();
    await tap('Save');
    await tap('Save');
    expect(purchasesIn(app)).toMatchObject([
      {brand: 'Velvet', rollsTotal: 8, pricePaid: 4990},
    ]);
  });
});
