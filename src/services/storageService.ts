import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {KEYS_PER_CALL, type KeyValueStorage} from '../types/services';
import {chunk} from '../utils/lists';

const database = createAsyncStorage('spareroll');

export const storageService: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of chunk(keys, KEYS_PER_CALL)) {
      Object.assign(values, await database.getMany(batch));
    }
    return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
  },

  // Never split into batches: one call is one transaction.
  setMany: entries => database.setMany(entries),

  async removeMany(keys) {
    for (const batch of chunk(keys, KEYS_PER_CALL)) {
      await database.removeMany(batch);
    }
  },
};
