import {
  errorCodes,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import {filePickerService} from '../../src/services/filePickerService';

jest.mock('@react-native-documents/picker', () => {
  require('../../node_modules/@react-native-documents/picker/jest/build/jest/setup');
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
    releaseSecureAccess: jest.fn(),
  };
});

function pickFileThatReads(text) {
  jest.mocked(pick).mockResolvedValue([{uri: 'file:///home.json', size: 2048}]);
  jest.spyOn(global, 'fetch').mockResolvedValue({text});
  return filePickerService.pickFile();
}

afterEach(() => jest.resetAllMocks());

test('tells the size without reading the file', async () => {
  const file = await pickFileThatReads(async () => '{}');

  expect(file.sizeInBytes).toBe(2048);
  expect(fetch).not.toHaveBeenCalled();
});

test('reads the file where it is', async () => {
  const file = await pickFileThatReads(async () => '{}');

  expect(await file.readText()).toBe('{}');
  expect(fetch).toHaveBeenCalledWith('file:///home.json');
});

test('a file that is not text reads as empty', async () => {
  const file = await pickFileThatReads(async () => null);

  expect(await file.readText()).toBe('');
});

test('gives up its access to the file even when reading fails', async () => {
  const file = await pickFileThatReads(() => Promise.reject(new Error('Gone')));

  await expect(file.readText()).rejects.toThrow('Gone');
  expect(releaseSecureAccess).toHaveBeenCalledWith(['file:///home.json']);
});

test('cancelling picks nothing', async () => {
  jest.mocked(pick).mockRejectedValue({code: errorCodes.OPERATION_CANCELED});

  expect(await filePickerService.pickFile()).toBeNull();
});

test('any other failure is passed on', async () => {
  jest.mocked(pick).mockRejectedValue(new Error('No file app'));

  await expect(filePickerService.pickFile()).rejects.toThrow('No file app');
});
