import {decimalsOf} from '../../src/utils/money';

test.each([
  ['USD', 2],
  ['KRW', 0],
  ['IDR', 0],
  ['COP', 0],
  ['KWD', 3],
])('%s has %i decimals', (currency, decimals) => {
  expect(decimalsOf(currency)).toBe(decimals);
});
