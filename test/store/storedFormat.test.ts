import {contentsOf} from '../../src/domain/contents';
import {roomsInOrder} from '../../src/domain/rooms';
import {activeOutlook} from '../../src/store/selectors';
import {activeSharing} from '../../src/store/sharingSelectors';
import {loadKeyring} from '../../src/sync/storedKeyring';
import {FakeClock} from '../fakes/clock';
import {FakeKeychain} from '../fakes/keychain';
import {FakeStorage} from '../fakes/storage';
import phone from '../fixtures/phone-format-1.json';
import {launch} from '../support/runningStore';
import {eventually} from '../support/sharing/eventually';
import {homeIn, rollsIn} from '../support/store';

describe('a phone that stored its data in format 1', () => {
  let app;

  beforeEach(async () => {
    const keychain = new FakeKeychain();
    for (const [name, secret] of Object.entries(phone.keychain)) {
      await keychain.set(name, secret);
    }
    const storage = new FakeStorage(phone.storage);
    app = await launch({
      storage,
      keychain,
      clock: new FakeClock('2027-05-06T12:00'),
    });
  });

  test('finds nothing unreadable', () => {
    expect(app.getState()).toMatchObject({status: 'ready', damagedKeys: []});
  });

  test('has its settings', () => {
    expect(app.getState().settings).toMatchObject({
      quietStart: '22:30',
      leadDays: 5,
      appearance: 'dark',
    });
  });

  test('has its rooms and their counts', () => {
    const rooms = roomsInOrder(homeIn(app).rooms);

    expect(rooms.map(({id, name}) => [name, rollsIn(app, id)])).toEqual([
      ['Main bath', 13],
      ['Gäste', 3],
      ['Closet', 16],
    ]);
  });

  test('predicts from its history', () => {
    expect(activeOutlook(app.getState()).runOut.day).toBe('2027-06-07');
  });

  test('has what was paid', () => {
    expect([...homeIn(app).purchases.values()]).toMatchObject([
      {brand: 'Cloudsoft', rollsTotal: 9, pricePaid: 6990},
    ]);
  });

  test('has every type of record', () => {
    const types = contentsOf(homeIn(app)).records.map(record => record.type);

    expect([...new Set(types)].join(' ')).toBe(
      'details member room product purchase item sale stockup trip',
    );
  });

  test('still has the tap that was waiting to be sent', async () => {
    await eventually(() =>
      expect(activeSharing(app.getState()).waiting).toBe(1),
    );
  });

  test('still has its household’s key', async () => {
    const {serverId} = activeSharing(app.getState());

    const keyring = await loadKeyring(app.services.keychain, serverId);

    expect(keyring.keys.size).toBe(1);
  });
});
