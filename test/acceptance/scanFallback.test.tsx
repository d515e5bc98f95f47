import {renderTab} from '../support/renderTab';
import {addSixPack} from '../support/shopping';
import {settle, tap, typedIn} from '../support/user';

test('check 9: an unknown barcode opens the product form with only the barcode filled in', async () => {
  const {services} = await renderTab('List', home =>
    addSixPack(home, {barcode: '012345678905'}),
  );
  await tap('Products');
  await tap('Scan');

  await settle(() => services.camera.scan('4006381333931'));

  expect(typedIn('Barcode')).toBe('4006381333931');
  const others = [
    'Brand',
    'Name',
    'Ply',
    'Sheets per roll',
    'Rolls per pack',
    'Usual price',
  ];
  expect(others.map(typedIn)).toEqual(['', '', '', '', '', '']);
});
