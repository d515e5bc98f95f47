import {findCurrencies} from '../../src/domain/currencies';

test.each([
  [' chf ', ['CHF']],
  ['yen', ['JPY']],
  ['dollar zealand', ['NZD']],
  ['krona', ['ISK', 'SEK']],
  ['doubloon', []],
])('searching for "%s" finds %j', (search, codes) => {
  expect(findCurrencies(search, [])).toEqual(codes);
});

test('the likely currencies come first', () => {
  expect(findCurrencies('', ['USD', 'EUR']).slice(0, 3)).toEqual([
    'USD',
    'EUR',
    'AED',
  ]);
});
