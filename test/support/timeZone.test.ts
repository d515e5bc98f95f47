import {HONOLULU, setTimeZone} from './timeZone';

const localHourAtNoonUtc = () => new Date('2027-03-01T12:00Z').getHours();

test('a test can move to another zone', () => {
  setTimeZone(HONOLULU);

  expect(localHourAtNoonUtc()).toBe(2);
});

test('every test starts in UTC', () => {
  expect(localHourAtNoonUtc()).toBe(12);
});
