import {Platform} from 'react-native';
import Share from 'react-native-share';
import {shareSheetService} from '../../src/services/shareSheetService';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const open = jest.mocked(Share.open);
const csv = {name: 'rooms.csv', mimeType: 'text/csv', text: 'Bath'};

beforeEach(() => open.mockResolvedValue({success: true, message: ''}));
afterEach(() => jest.restoreAllMocks());

test('a file goes as UTF-8, with its BOM', async () => {
  await shareSheetService.shareFiles([{...csv, text: '\uFEFFGäste 🧻'}]);

  expect(open).toHaveBeenLastCalledWith({
    urls: ['data:text/csv;base64,77u/R8Okc3RlIPCfp7s='],
    filenames: ['rooms.csv'],
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('a slash in a file name does not become a folder', async () => {
  await shareSheetService.shareFiles([{...csv, name: 'Flat 2/3.csv'}]);

  expect(open.mock.lastCall[0].filenames).toEqual(['Flat 2-3.csv']);
});

test.each([
  ['ios', true, 'shared'],
  ['ios', false, 'cancelled'],
  ['android', true, 'shared'],
  ['android', false, 'unknown'],
])('on %s, success %s means %s', async (platform, success, outcome) => {
  jest.replaceProperty(Platform, 'OS', platform);
  open.mockResolvedValue({success, message: ''});

  expect(await shareSheetService.shareText('12 rolls')).toBe(outcome);
});
