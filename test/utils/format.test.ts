import {formatFor} from '../../src/utils/format';
import {fakeLocale} from '../fakes/locale';
import {describeInEachZone} from '../support/timeZone';

const american = formatFor(fakeLocale());
const german = formatFor(fakeLocale({tag: 'de-DE', uses24HourClock: true}));

test('a price is written as the locale writes it', () => {
  expect(german.price(1_234_500, 'EUR')).toBe('1.234,50\u00A0€');
});

test('a unit price under ten cents shows a third decimal', () => {
  expect(american.unitPrice(63, 'USD')).toBe('$0.063');
});

test('a unit price is rounded to cents', () => {
  expect(american.unitPrice(633, 'USD')).toBe('$0.63');
});

test('a short price drops the decimals of a whole amount only', () => {
  expect(
    [20_000, 500].map(amount => american.shortPrice(amount, 'USD')),
  ).toEqual(['$20', '$0.50']);
});

test('rolls are singular when they round to one', () => {
  expect([0.98, 1.5].map(american.rolls)).toEqual(['1 roll', '1.5 rolls']);
});

test.each([
  ['th-TH', 'มกราคม 2027'],
  ['fa-IR', 'ژانویهٔ ۲۰۲۷'],
])('a month is the Gregorian one in %s', (tag, january) => {
  expect(formatFor(fakeLocale({tag})).month('2027-01-17')).toBe(january);
});

test('a range of one day names it once', () => {
  expect(american.dayRange('2027-03-01', '2027-03-01')).toBe('Mar 1');
});

test('a day in another year names the year', () => {
  expect(american.day('2028-01-17', '2027-12-30')).toBe('Jan 17, 2028');
});

describeInEachZone('dates', () => {
  test('a day is shown as that day', () => {
    expect(american.day('2027-03-01', '2027-02-20')).toBe('Mon, Mar 1');
  });

  test('a time is local and follows the phone’s clock style', () => {
    expect(german.time(new Date('2027-03-01T21:05').getTime())).toBe('21:05');
  });
});
