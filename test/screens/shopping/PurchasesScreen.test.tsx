import {screen} from '@testing-library/react-native';
import type {AppStore} from '../../../src/store/appStore';
import {editHousehold} from '../../../src/store/householdActions';
import {addPurchase} from '../../../src/store/purchaseActions';
import {renderTab} from '../../support/renderTab';
import {addLowBath, addSixPack, purchasesIn} from '../../support/shopping';
import {homeIn} from '../../support/store';
import {fill, settle, tap} from '../../support/user';

function buyTwoSixPacks(app: AppStore, pricePaid = 9000) {
  addPurchase(app, {
    productId: addSixPack(app),
    roomId: addLowBath(app),
    packs: 2,
    rollsPerPack: 6,
    pricePaid,
    store: 'FreshWay',
  });
}

async function openPurchases(seed?: (app: AppStore) => unknown) {
  const started = await renderTab('List', seed);
  await tap('Purchases');
  return started;
}

test('a purchase shows its unit prices and its bulk mark', async () => {
  await openPurchases(buyTwoSixPacks);
  expect(screen.getByRole('button', {name: /^Cloudsoft/})).toHaveAccessibleName(
    'Cloudsoft Quilted · $9.00 · Wed, Mar 10 · FreshWay · 2 packs of 6 for Main bath · $0.75 a roll · $0.38 per 100 sheets · Bulk',
  );
});

test('a long history draws only its first screenful', async () => {
  await openPurchases(app => {
    const roomId = addLowBath(app);
    for (let count = 0; count < 200; count++) {
      addPurchase(app, {roomId, packs: 1, rollsPerPack: 4});
    }
  });
  expect(screen.getAllByText('Toilet paper')).toHaveLength(10);
});

describe('adding a purchase', () => {
  test('needs no list item, product or price', async () => {
    await openPurchases(app => addLowBath(app, {rolls: 9}));
    await tap('Add purchase');
    await fill('Rolls per pack', '4');
    await tap('Save');
    expect(screen.getByText('1 pack of 4 for Main bath')).toBeOnTheScreen();
  });

  test('asks which of several rooms it is for', async () => {
    await openPurchases(app => {
      addLowBath(app);
      addLowBath(app, {name: 'Guest'});
    });
    await tap('Add purchase');
    await fill('Rolls per pack', '4');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a room.');
  });

  test('says so when its date is before the room’s last count', async () => {
    const {services} = await openPurchases(buyTwoSixPacks);
    await tap('Add purchase');
    await tap('Date');
    await settle(() => services.DateTimePicker.pick('2027-02-01T12:00'));
    expect(
      screen.getByText(/adds to your spend but adds no rolls/),
    ).toBeOnTheScreen();
  });

  test('says what to do first in a home with no rooms', async () => {
    await openPurchases();
    await tap('Add purchase');
    expect(screen.getByText(/^Add a room on Home first/)).toBeOnTheScreen();
  });
});

test('a mistyped price can be fixed', async () => {
  await openPurchases(buyTwoSixPacks);
  await tap(/^Cloudsoft/);
  await fill('Price paid', '8,49');
  await tap('Save');
  expect(screen.getByText('$8.49')).toBeOnTheScreen();
});

test('fixing the store after a change to yen leaves the price as it was', async () => {
  const {app} = await openPurchases(home => {
    buyTwoSixPacks(home, 8490);
    editHousehold(home, homeIn(home).id, {currency: 'JPY'});
  });
  await tap(/^Cloudsoft/);
  await fill('Store', 'Corner Market');
  await tap('Save');
  expect(purchasesIn(app)).toMatchObject([
    {store: 'Corner Market', pricePaid: 8490},
  ]);
});

describe('deleting a purchase', () => {
  test('returns to the history without it, unsaved edits or not', async () => {
    await openPurchases(buyTwoSixPacks);
    await tap(/^Cloudsoft/);
    await fill('Store', 'Corner Market');
    await tap('Delete purchase');
    await tap('Delete');
    expect(screen.getByText('No purchases yet')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const {app} = await openPurchases(buyTwoSixPacks);
    await tap(/^Cloudsoft/);
    await tap('Delete purchase');
    await tap('Cancel');
    expect(purchasesIn(app)).toHaveLength(1);
  });
});
