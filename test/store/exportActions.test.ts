import Papa from 'papaparse';
import {exportBackup, exportCsv} from '../../src/store/exportActions';
import {addRoom, deleteRoom} from '../../src/store/roomActions';
import {logUse} from '../../src/store/stockActions';
import {FakeClock} from '../fakes/clock';
import {fakeLocale} from '../fakes/locale';
import {addPastPurchase} from '../support/history';
import {addSixPack} from '../support/shopping';
import {openHome, type TestStore} from '../support/store';
import {describeInEachZone} from '../support/timeZone';

/** A German phone, whose own numbers and dates must not reach the files. */
async function homeWithRoom(name = 'Main bath') {
  const app = await openHome({
    clock: new FakeClock('2027-01-31T23:30'),
    locale: fakeLocale({tag: 'de-DE', currency: 'EUR'}),
  });
  return {app, roomId: addRoom(app, {name, rolls: 8, threshold: 4})};
}

function buy(app: TestStore, roomId: string) {
  addPastPurchase(app, '2027-01-31T23:30', {
    roomId,
    brand: 'Cloudsoft',
    sheetsPerRoll: 200,
    rollsTotal: 30,
    pricePaid: 1_234_500,
  });
}

async function exported(app: TestStore, subject: string) {
  await exportCsv(app);
  const [{text}] = app.services.shareSheet.files.filter(({name}) =>
    name.startsWith(`Spareroll ${subject}`),
  );
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('the share sheet gets usage, purchases, rooms and products', async () => {
  const {app} = await homeWithRoom();

  await exportCsv(app);

  expect(app.services.shareSheet.files.map(({name}) => name)).toEqual([
    'Spareroll usage My home 2027-01-31.csv',
    'Spareroll purchases My home 2027-01-31.csv',
    'Spareroll rooms My home 2027-01-31.csv',
    'Spareroll products My home 2027-01-31.csv',
  ]);
});

test('every file starts with a byte order mark', async () => {
  const {app} = await homeWithRoom();

  await exportCsv(app);

  const starts = app.services.shareSheet.files.map(({text}) => text[0]);
  expect(starts).toEqual(Array(4).fill('\uFEFF'));
});

describeInEachZone('usage', () => {
  test('has a row for each event, with its room and local time', async () => {
    const {app, roomId} = await homeWithRoom();
    logUse(app, roomId);

    expect(await exported(app, 'usage')).toMatchObject([
      {Event: 'correction', Change: '8', 'Rolls after': '8'},
      {
        Date: '2027-01-31',
        Time: '23:30',
        Room: 'Main bath',
        Event: 'use',
        Change: '-1',
        'Rolls after': '7',
      },
    ]);
  });
});

test('usage goes room by room, oldest first', async () => {
  const {app, roomId} = await homeWithRoom();
  addRoom(app, {name: 'Guest', rolls: 3, threshold: 1});
  logUse(app, roomId);

  expect(await exported(app, 'usage')).toMatchObject([
    {Room: 'Main bath', 'Rolls after': '8'},
    {Room: 'Main bath', 'Rolls after': '7'},
    {Room: 'Guest', 'Rolls after': '3'},
  ]);
});

test('a purchase has plain numbers and an ISO date', async () => {
  const {app, roomId} = await homeWithRoom();
  buy(app, roomId);

  expect(await exported(app, 'purchases')).toMatchObject([
    {
      Date: '2027-01-31',
      Room: 'Main bath',
      Brand: 'Cloudsoft',
      'Price paid': '1234.5',
      'Price per roll': '41.15',
      'Price per 100 sheets': '20.575',
      Currency: 'EUR',
      Bulk: 'yes',
    },
  ]);
});

test('a purchase outlives its room', async () => {
  const {app, roomId} = await homeWithRoom();
  buy(app, roomId);
  deleteRoom(app, roomId);

  expect(await exported(app, 'purchases')).toMatchObject([
    {Room: 'Deleted room', Rolls: '30'},
  ]);
});

test.each(['Gäste, "oben"', 'Bad; unten', '浴室 🧻', '101'])(
  'a room named %s comes out whole',
  async name => {
    const {app} = await homeWithRoom(name);

    expect(await exported(app, 'rooms')).toMatchObject([
      {Room: name, Rolls: '8'},
    ]);
  },
);

test.each(['=1+1', '+1 floor', '-1 floor', '@home', '007', '1-2', '2E1'])(
  'a room named %s stays text',
  async name => {
    const {app} = await homeWithRoom(name);

    expect(await exported(app, 'rooms')).toMatchObject([{Room: `'${name}`}]);
  },
);

test('a barcode stays text, with its zeros', async () => {
  const {app} = await homeWithRoom();
  addSixPack(app, {barcode: '0012345678905', usualPrice: undefined});

  expect(await exported(app, 'products')).toMatchObject([
    {Brand: 'Cloudsoft', Barcode: "'0012345678905", 'Usual price': ''},
  ]);
});

test('no export holds a key', async () => {
  const {app} = await homeWithRoom();
  await app.services.keychain.set('household.key.1', 'the-household-key');

  await exportCsv(app);
  await exportBackup(app);

  const {files} = app.services.shareSheet;
  expect(files.map(({text}) => text.includes('the-household-key'))).toEqual(
    Array(5).fill(false),
  );
});
