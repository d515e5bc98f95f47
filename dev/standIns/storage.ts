import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Keychain} from '../../src/types/services';
import {phoneName} from './phoneName';

export const storage = createAsyncStorage(`spareroll-${phoneName}`);

export const secrets = createAsyncStorage(`keychain-${phoneName}`);

export const keychain: Keychain = {
  get: name => secrets.getItem(name),
  set: (name, secret) => secrets.setItem(name, secret),
  remove: name => secrets.removeItem(name),
  names: () => secrets.getAllKeys(),
};
