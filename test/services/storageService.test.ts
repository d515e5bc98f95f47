import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {storageService} from '../../src/services/storageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('spareroll');
const keys = Array.from({length: 2500}, (_, index) => `key${index}`);
const entries = Object.fromEntries(keys.map(key => [key, `value of ${key}`]));

beforeEach(async () => {
  jest.restoreAllMocks();
  await database.clear();
  await database.setMany(entries);
});

test('reads any number of keys', async () => {
  expect(await storageService.getMany(keys)).toEqual(entries);
});

test('removes any number of keys', async () => {
  await storageService.removeMany(keys.slice(1));

  expect(await storageService.getAllKeys()).toEqual(['key0']);
});

test.each(['getMany', 'removeMany'] as const)(
  '%s hands SQLite at most 999 keys at a time',
  async method => {
    const spy = jest.spyOn(database, method);

    await storageService[method](keys);

    expect(spy.mock.calls.map(([batch]) => batch.length)).toEqual([
      999, 999, 502,
    ]);
  },
);

test('a key that the database leaves out of its answer reads as null', async () => {
  jest.spyOn(database, 'getMany').mockResolvedValue({});

  expect(await storageService.getMany(['absent'])).toEqual({absent: null});
});

test('a write is one call, and so one transaction', async () => {
  const setMany = jest.spyOn(database, 'setMany');

  await storageService.setMany({room: 'a', events: 'b'});

  expect(setMany.mock.calls).toEqual([[{room: 'a', events: 'b'}]]);
});
