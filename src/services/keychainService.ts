import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../types/services';

export const keychainService: Keychain = {
  async get(name) {
    const entry = await getGenericPassword({service: name});
    return entry ? entry.password : null;
  },

  async set(name, secret) {
    const saved = await setGenericPassword(name, secret, {
      service: name,
      // No prompt to read it, and no copy on another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not save the entry');
    }
  },

  async remove(name) {
    await resetGenericPassword({service: name});
  },

  names: () => getAllGenericPasswordServices(),
};
