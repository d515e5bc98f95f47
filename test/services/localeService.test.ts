import {getCountry} from 'react-native-localize';
import {readDeviceLocale} from '../../src/services/localeService';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

test("reads the phone's first language, first currency and clock", () => {
  expect(readDeviceLocale()).toMatchObject({
    tag: 'en-US',
    currency: 'USD',
    uses24HourClock: true,
  });
});

test.each([
  ['DE', 1],
  ['US', 0],
  ['JP', 0],
  ['EG', 6],
  ['MV', 5],
  ['', 1],
])('the week in country "%s" starts on day %i', (country, weekday) => {
  jest.mocked(getCountry).mockReturnValue(country);

  expect(readDeviceLocale().firstWeekday).toBe(weekday);
});
