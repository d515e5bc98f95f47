import type {DeviceLocale} from '../types/services';
import {dateFormatsFor, type DateFormats} from './dateFormats';
import {memoize} from './memoize';
import {numberFormatsFor, type NumberFormats} from './numberFormats';

/** Numbers, prices and dates as the phone's locale writes them. */
export type Format = NumberFormats & DateFormats;

/** Making an `Intl` formatter is slow on phones, so each is made once and kept. */
export const formatFor = memoize((locale: DeviceLocale): Format => ({
  ...numberFormatsFor(locale),
  ...dateFormatsFor(locale),
}));
