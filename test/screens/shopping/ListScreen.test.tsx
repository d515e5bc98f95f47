import {screen} from '@testing-library/react-native';
import type {AppStore} from '../../../src/store/appStore';
import {renderTab} from '../../support/renderTab';
import {
  addBathWithProduct,
  addCloset,
  addLowBath,
  addSixPack,
  listedIn,
  purchasesIn,
} from '../../support/shopping';
import {choose, fill, tap, wait} from '../../support/user';

function addThreeBaths(app: AppStore) {
  const defaultProductId = addSixPack(app, {
    rollsPerPack: 30,
    usualPrice: 18990,
  });
  addLowBath(app, {name: 'Main bath', rolls: 4, defaultProductId});
  addLowBath(app, {name: 'Kids', rolls: 3, defaultProductId});
  addLowBath(app, {name: 'Guest', rolls: 2, defaultProductId});
}

test('an empty list says “All stocked.”', async () => {
  await renderTab('List');
  expect(screen.getByText('All stocked.')).toBeOnTheScreen();
});

test('the tab counts the open items', async () => {
  await renderTab('List', addThreeBaths);
  expect(screen.getByRole('button', {name: /^List, tab/})).toHaveTextContent(
    /3/,
  );
});

describe('a tick', () => {
  test('books a known product at once, and says what it booked', async () => {
    await renderTab('List', addBathWithProduct);
    await tap('Check off Main bath');
    expect(
      screen.getByText('Bought 1 pack of 6 for Main bath · $4.50'),
    ).toBeOnTheScreen();
  });

  test('is taken back by Undo', async () => {
    const {app} = await renderTab('List', addBathWithProduct);
    await tap('Check off Main bath');
    await tap('Undo');
    expect(purchasesIn(app)).toEqual([]);
    expect(screen.getByText('Low · 2 left')).toBeOnTheScreen();
  });

  test('books once when a double tap lands on the row that moves up', async () => {
    const {app} = await renderTab('List', addThreeBaths);
    await tap('Check off Main bath');
    await tap('Check off Kids');
    expect(purchasesIn(app)).toHaveLength(1);
  });

  test('books again after a moment', async () => {
    const {app} = await renderTab('List', addThreeBaths);
    await tap('Check off Main bath');
    await wait(1000);
    await tap('Check off Kids');
    expect(purchasesIn(app)).toHaveLength(2);
  });
});

describe('three rooms that share a product', () => {
  test('are told that one pack covers them', async () => {
    await renderTab('List', addThreeBaths);
    expect(screen.getByText('1 pack of 30 covers it')).toBeOnTheScreen();
  });

  test('are bought for in one tick when there is storage', async () => {
    await renderTab('List', app => {
      addThreeBaths(app);
      addCloset(app, 0);
    });
    await tap('Check off all: Cloudsoft Quilted');
    expect(
      screen.getByText('Bought 1 pack of 30 for 4 rooms · $18.99'),
    ).toBeOnTheScreen();
  });

  test('are asked where the rest goes when there is none', async () => {
    await renderTab('List', addThreeBaths);
    await tap('Check off all: Cloudsoft Quilted');
    await choose('Guest');
    expect(
      screen.getByText(
        'Main bath gets 4 rolls. Kids gets 5 rolls. Guest gets 21 rolls.',
      ),
    ).toBeOnTheScreen();
  });
});

test('a low bathroom is topped up from storage in one tap', async () => {
  await renderTab('List', app => {
    addLowBath(app);
    addCloset(app, 20);
  });
  await tap('Move 6 from Closet to Main bath');
  expect(
    screen.getByText('Moved 6 rolls to Main bath. 8 left.'),
  ).toBeOnTheScreen();
});

test.each([
  [4, 'There is space for 1 pack of 4'],
  [12, 'A pack of 12 doesn’t fit: there is space for 5 rolls'],
])(
  'capacity 8, 3 rolls and packs of %i reads “%s”',
  async (rollsPerPack, text) => {
    await renderTab('List', app =>
      addLowBath(app, {
        rolls: 3,
        capacity: 8,
        defaultProductId: addSixPack(app, {rollsPerPack}),
      }),
    );
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('an item can be added by hand', async () => {
  await renderTab('List');
  await tap('Add item');
  await fill('Rolls', '4');
  await fill('Name', 'For the camper');
  await tap('Save');
  expect(
    screen.getByRole('button', {
      name: 'For the camper, 4 rolls, Added by hand',
    }),
  ).toBeOnTheScreen();
});

test('a removed item comes back with Undo', async () => {
  const {app} = await renderTab('List', addLowBath);
  await tap('Remove Main bath');
  expect(listedIn(app)).toEqual([]);
  await tap('Undo');
  expect(listedIn(app)).toEqual(['Main bath']);
});

test('the list is shared as plain text', async () => {
  const {services} = await renderTab('List', app => {
    addBathWithProduct(app);
    addLowBath(app, {name: 'Guest', rolls: 3});
  });
  await tap('Share list');
  expect(services.shareSheet.texts[0].split('\n')).toEqual([
    'Toilet paper for My home',
    '',
    'Cloudsoft Quilted: 1 pack of 6',
    '- Main bath: 6 rolls',
    '',
    'Any brand: 5 rolls',
    '- Guest: 5 rolls',
  ]);
});

test('a private household has nobody to claim an item from', async () => {
  await renderTab('List', addLowBath);
  expect(screen.queryByText("I'm buying this")).toBeNull();
});
