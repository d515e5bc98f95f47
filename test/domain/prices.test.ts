import {
  bestDeal,
  isBulk,
  priceDifference,
  totalsByBrand,
  totalsOf,
  unitPricesOf,
} from '../../src/domain/prices';

describe('unit prices', () => {
  test('12 rolls of 300 sheets for 9.00 are 0.75 a roll and 0.25 per 100 sheets', () => {
    const deal = {rollsTotal: 12, pricePaid: 9000, sheetsPerRoll: 300};
    expect(unitPricesOf(deal)).toMatchObject({perRoll: 750, per100Sheets: 250});
  });

  test('rolls with no price have none', () => {
    expect(unitPricesOf({rollsTotal: 12}).perRoll).toBeUndefined();
  });

  test('free rolls cost 0', () => {
    expect(unitPricesOf({rollsTotal: 12, pricePaid: 0}).perRoll).toBe(0);
  });
});

test.each([
  [11, false],
  [12, true],
])('a purchase of %i rolls is bulk: %s', (rollsTotal, expected) => {
  expect(isBulk({rollsTotal})).toBe(expected);
});

describe('totals', () => {
  test('spend is what was paid, not rolls times a rounded unit price', () => {
    expect(totalsOf([{rollsTotal: 30, pricePaid: 18990}]).spent).toBe(18990);
  });

  test('a purchase with no price does not lower the unit price', () => {
    const deals = [{rollsTotal: 12, pricePaid: 9000}, {rollsTotal: 12}];
    expect(totalsOf(deals)).toMatchObject({rolls: 24, perRoll: 750});
  });

  test('rolls of unknown length are left out of the price per 100 sheets', () => {
    const deals = [
      {rollsTotal: 10, pricePaid: 5000, sheetsPerRoll: 100},
      {rollsTotal: 10, pricePaid: 9000},
    ];
    expect(totalsOf(deals).per100Sheets).toBe(500);
  });
});

describe('brands', () => {
  test('the cheapest is the one that costs least per 100 sheets', () => {
    const brands = totalsByBrand([
      {brand: 'Short', rollsTotal: 1, pricePaid: 500, sheetsPerRoll: 150},
      {brand: 'Long', rollsTotal: 1, pricePaid: 750, sheetsPerRoll: 300},
    ]);
    expect(brands.map(({brand}) => brand)).toEqual(['Long', 'Short']);
  });

  test('a brand’s unit price is its total paid over its total rolls', () => {
    const brands = totalsByBrand([
      {brand: 'Cloudsoft', rollsTotal: 4, pricePaid: 4000},
      {brand: 'Cloudsoft', rollsTotal: 16, pricePaid: 8000},
    ]);
    expect(brands).toMatchObject([{perRoll: 600}]);
  });

  test('letter case does not make a second brand', () => {
    const brands = totalsByBrand([
      {brand: 'Cloudsoft', rollsTotal: 4, pricePaid: 4000},
      {brand: 'CLOUDSOFT', rollsTotal: 4, pricePaid: 4000},
    ]);
    expect(brands).toMatchObject([{brand: 'Cloudsoft', rolls: 8}]);
  });

  test('purchases with no brand or no price are not ranked', () => {
    const brands = totalsByBrand([
      {rollsTotal: 4, pricePaid: 4000},
      {brand: 'Cloudsoft', rollsTotal: 4},
    ]);
    expect(brands).toEqual([]);
  });
});

describe('the difference from a usual price', () => {
  test('goes by sheets when both prices have them', () => {
    const price = {perRoll: 750, per100Sheets: 250};
    const usual = {perRoll: 500, per100Sheets: 500};
    expect(priceDifference(price, usual)).toBe(-0.5);
  });

  test('goes by rolls when one of them lacks sheets', () => {
    const usual = {perRoll: 500, per100Sheets: 500};
    expect(priceDifference({perRoll: 750}, usual)).toBe(0.5);
  });

  test('is unknown when the usual price is nothing', () => {
    expect(priceDifference({perRoll: 750}, {perRoll: 0})).toBeUndefined();
  });
});

test('the best deal has the lowest unit price, not the smallest bill', () => {
  const deals = [
    {rollsTotal: 6, pricePaid: 4500},
    {rollsTotal: 12, pricePaid: 8000},
    {rollsTotal: 18},
  ];
  expect(bestDeal(deals)?.pricePaid).toBe(8000);
});
