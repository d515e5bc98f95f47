import {
  getCountry,
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import type {DeviceLocale, Weekday} from '../types/services';

// From Unicode CLDR 48, as neither Hermes nor react-native-localize tells it.
// Everywhere else the week starts on Monday.
const WEEK_STARTS: {weekday: Weekday; countries: string}[] = [
  {weekday: 5, countries: 'MV'},
  {weekday: 6, countries: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'},
  {
    weekday: 0,
    countries: `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS
      JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV
      TH TT TW UM US VE VI WS YE ZA ZW`,
  },
];

function firstWeekdayIn(country: string): Weekday {
  const start = WEEK_STARTS.find(({countries}) =>
    countries.split(/\s+/).includes(country),
  );
  return start?.weekday ?? 1;
}

export function readDeviceLocale(): DeviceLocale {
  return {
    tag: getLocales()[0].languageTag,
    currency: getCurrencies()[0],
    firstWeekday: firstWeekdayIn(getCountry()),
    uses24HourClock: uses24HourClock(),
  };
}
