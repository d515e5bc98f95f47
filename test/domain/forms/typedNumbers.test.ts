import {
  priceAsTyped,
  readPrice,
  readWholeNumber,
} from '../../../src/domain/forms/typedNumbers';

describe('a typed price', () => {
  test.each([
    '8,49',
    '8.49',
    ' 8.49 ',
    '$8.49',
    '8,49 €',
    'usd 8.49',
    'R$ 8,49',
    '8,49 kr.',
    '８．４９',
    '٨٫٤٩',
    '\uFEFF8.49',
  ])('%j is 8.49', typed => {
    expect(readPrice(typed, 'USD')).toEqual({value: 8490});
  });

  test.each(['1,234.50', '1.234,50', '1 234,50', '1\u202F234,50', "1'234.50"])(
    '%j is 1234.50',
    typed => {
      expect(readPrice(typed, 'EUR')).toEqual({value: 1_234_500});
    },
  );

  test.each([
    ['0', 0],
    ['.5', 500],
    ['9.', 9000],
    ['9999.99', 9_999_990],
  ])('%j is accepted', (typed, value) => {
    expect(readPrice(typed, 'USD')).toEqual({value});
  });

  test.each([
    [
      '1,234',
      '“1,234” could mean thousands or decimals. Write 1234, or use two decimals.',
    ],
    ['-1', 'A price can’t be negative.'],
    ['1e3', 'Use only digits for the price, like 8.49.'],
    ['8k', 'Use only digits for the price, like 8.49.'],
    ['8 49', 'Use only digits for the price, like 8.49.'],
    ['.', 'Use only digits for the price, like 8.49.'],
    ['10000', 'The highest price is 9999.99.'],
    ['0.499', 'Use at most 2 decimals.'],
  ])('%j is refused with its cause', (typed, problem) => {
    expect(readPrice(typed, 'USD')).toEqual({problem});
  });

  test.each(['18900', '18,900', '₩18,900', '18900원'])(
    '%j is 18,900 won',
    typed => {
      expect(readPrice(typed, 'KRW')).toEqual({value: 18_900_000});
    },
  );

  test('in won it may not pass 999,999', () => {
    expect(readPrice('1000000', 'KRW')).toEqual({
      problem: 'The highest price is 999999.',
    });
  });

  test('in won it may not have decimals', () => {
    expect(readPrice('8.49', 'KRW')).toEqual({
      problem: 'KRW prices have no decimals.',
    });
  });

  test('in Kuwaiti dinars it keeps three decimals', () => {
    expect(readPrice('2.375', 'KWD')).toEqual({value: 2375});
  });
});

test.each([
  [9000, 'USD', '9.00'],
  [18_900_000, 'KRW', '18900'],
  [2375, 'KWD', '2.375'],
  [undefined, 'USD', ''],
])('a form shows %j in %s as %j', (amount, currency, text) => {
  expect(priceAsTyped(amount, currency)).toBe(text);
});

describe('a typed whole number', () => {
  test.each([' 12 ', '012', '１２', '۱۲'])('%j is 12', typed => {
    expect(readWholeNumber(typed, 0, 99)).toEqual({value: 12});
  });

  test.each(['', '-1', '1.5', '1e1', '100', 'two'])(
    '%j is refused with the range',
    typed => {
      expect(readWholeNumber(typed, 0, 99)).toEqual({
        problem: 'Enter a whole number from 0 to 99.',
      });
    },
  );
});
