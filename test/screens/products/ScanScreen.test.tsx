import {screen} from '@testing-library/react-native';
import type {CameraAccess} from '../../../src/types/services';
import {renderTab} from '../../support/renderTab';
import {addLowBath, addSixPack} from '../../support/shopping';
import {fill, goBack, settle, tap, typedIn} from '../../support/user';

async function openHomeWithBarcode(access: CameraAccess = 'granted') {
  const {services} = await renderTab('List', app => {
    addLowBath(app);
    addSixPack(app, {barcode: '012345678905'});
  });
  services.camera.access = access;
  return services.camera;
}

async function openScan(access?: CameraAccess) {
  const camera = await openHomeWithBarcode(access);
  await tap('Products');
  await tap('Scan');
  return camera;
}

test('a known barcode fills the form in from the earlier product', async () => {
  const camera = await openScan();
  await settle(() => camera.scan('0012345678905'));
  expect(
    ['Brand', 'Ply', 'Sheets per roll', 'Usual price'].map(typedIn),
  ).toEqual(['Cloudsoft', '3', '200', '4.50']);
});

test('one scan opens one form, however many frames saw it', async () => {
  const camera = await openScan();
  await settle(() => [1, 2, 3].forEach(() => camera.scan('4006381333931')));
  await goBack();
  expect(screen.getByRole('button', {name: 'Add product'})).toBeOnTheScreen();
});

test.each(['refused', 'noCamera'] as const)(
  'with camera access “%s”, the barcode can be typed',
  async access => {
    await openScan(access);
    await fill('Barcode', '0 12345-67890 5');
    await tap('Continue');
    expect(typedIn('Brand')).toBe('Cloudsoft');
  },
);

test('a typed barcode with a wrong check digit gets a message', async () => {
  await openScan();
  await tap('Type the barcode');
  await fill('Barcode', '012345678906');
  await tap('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^The check digit doesn’t match/,
  );
});

test('a scan from the product form changes only its barcode', async () => {
  const camera = await openHomeWithBarcode();
  await tap('Products');
  await tap(/^Cloudsoft/);
  await tap('Edit product');
  await fill('Name', 'Extra soft');
  await tap('Scan the barcode');
  await settle(() => camera.scan('4006381333931'));
  expect(['Brand', 'Name', 'Barcode'].map(typedIn)).toEqual([
    'Cloudsoft',
    'Extra soft',
    '4006381333931',
  ]);
});

test('a scan from Add purchase chooses the product there', async () => {
  const camera = await openHomeWithBarcode();
  await tap('Purchases');
  await tap('Add purchase');
  await tap('Scan');
  await settle(() => camera.scan('012345678905'));
  expect(screen.getByRole('radio', {name: 'Cloudsoft Quilted'})).toBeChecked();
});
