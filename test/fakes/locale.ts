import type {DeviceLocale} from '../../src/types/services';

export function fakeLocale(
  overrides: Partial<DeviceLocale> = {},
): DeviceLocale {
  return {
    tag: 'en-US',
    currency: 'USD',
    firstWeekday: 0,
    uses24HourClock: false,
    ...overrides,
  };
}
