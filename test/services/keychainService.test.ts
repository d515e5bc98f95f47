import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychainService} from '../../src/services/keychainService';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a missing entry reads as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await keychainService.get('key-1')).toBeNull();
});

test('an entry that cannot be read is an error, not a missing key', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('Locked'));

  await expect(keychainService.get('key-1')).rejects.toThrow('Locked');
});

test('an entry that was not saved is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(keychainService.set('key-1', 'secret')).rejects.toThrow(
    'The keychain did not save the entry',
  );
});
