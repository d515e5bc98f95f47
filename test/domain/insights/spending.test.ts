import {fromDayNumber} from '../../../src/domain/days';
import {FOUR_WEEKS, TWELVE_WEEKS} from '../../../src/domain/insights/periods';
import {
  cheapestBrandSaving,
  spendingOf,
} from '../../../src/domain/insights/spending';
import {addPastPurchase} from '../../support/history';
import {homeIn, openHome} from '../../support/store';
import {describeInEachZone} from '../../support/timeZone';

const IN_MARCH = '2027-03-02T10:00';
const LONG_ROLLS = {brand: 'Longleaf', sheetsPerRoll: 300, pricePaid: 9000};
const SHORT_ROLLS = {brand: 'Budget', sheetsPerRoll: 150, pricePaid: 6000};

const spendingIn = (app, period = TWELVE_WEEKS) =>
  spendingOf(homeIn(app).purchases, period, '2027-03-10', 0);

const spentByMonth = (app, period?) =>
  Object.fromEntries(
    spendingIn(app, period).months.map(({first, spent}) => [
      fromDayNumber(first).slice(0, 7),
      spent,
    ]),
  );

async function spendingOn(...purchases) {
  const app = await openHome();
  purchases.forEach(purchase => addPastPurchase(app, IN_MARCH, purchase));
  return spendingIn(app);
}

describeInEachZone('monthly spend', () => {
  test('a purchase at 23:30 on 31 January is January’s', async () => {
    const app = await openHome();
    addPastPurchase(app, '2027-01-31T23:30', {pricePaid: 9000});

    expect(spentByMonth(app)).toMatchObject({'2027-01': 9000, '2027-02': 0});
  });

  test('a purchase at midnight on 1 February is February’s', async () => {
    const app = await openHome();
    addPastPurchase(app, '2027-02-01T00:00', {pricePaid: 9000});

    expect(spentByMonth(app)).toEqual({'2027-02': 9000, '2027-03': 0});
  });
});

test('a month that the period only touches still has its whole total', async () => {
  const app = await openHome();
  addPastPurchase(app, '2027-02-02T10:00', {pricePaid: 9000});
  addPastPurchase(app, '2027-02-20T10:00', {pricePaid: 4500});

  expect(spentByMonth(app, FOUR_WEEKS)).toEqual({
    '2027-02': 13_500,
    '2027-03': 0,
  });
});

test('brands are compared on the period alone, not on its whole months', async () => {
  const app = await openHome();
  addPastPurchase(app, '2027-02-13T10:00', LONG_ROLLS);
  addPastPurchase(app, '2027-02-14T10:00', SHORT_ROLLS);

  expect(spendingIn(app, FOUR_WEEKS).brands).toMatchObject([{brand: 'Budget'}]);
});

test('purchases from before the period make no spending', async () => {
  const app = await openHome();
  addPastPurchase(app, '2027-01-20T10:00', {pricePaid: 9000});

  expect(spendingIn(app, FOUR_WEEKS)).toBeUndefined();
});

test('purchases with no price make no spending', async () => {
  expect(await spendingOn({pricePaid: undefined})).toBeUndefined();
});

test('30 rolls for 18.99 are a spend of 18.99, not 30 times 0.63', async () => {
  const spending = await spendingOn({rollsTotal: 30, pricePaid: 18_990});

  expect(spending.spent).toBe(18_990);
});

test('a purchase with no price lowers no brand’s unit price', async () => {
  const {brands} = await spendingOn(LONG_ROLLS, {
    ...LONG_ROLLS,
    pricePaid: undefined,
  });

  expect(brands).toMatchObject([{brand: 'Longleaf', perRoll: 750}]);
});

test('0.75 for 300 sheets is a cheaper brand than 0.50 for 150', async () => {
  const {brands} = await spendingOn(SHORT_ROLLS, LONG_ROLLS);

  expect(brands.map(({brand}) => brand)).toEqual(['Longleaf', 'Budget']);
});

test('twelve rolls are bulk and eleven are not', async () => {
  const spending = await spendingOn(
    {rollsTotal: 12, pricePaid: 6000},
    {rollsTotal: 11, pricePaid: 11_000},
  );

  expect(spending).toMatchObject({
    bulk: {perRoll: 500},
    small: {perRoll: 1000},
  });
});

describe('what the cheapest brand would save', () => {
  test('is worked out on the same number of sheets', async () => {
    const spending = await spendingOn(SHORT_ROLLS, LONG_ROLLS);

    // Budget's 1,800 sheets cost 6.00, and would cost 4.50 from Longleaf.
    expect(cheapestBrandSaving(spending, 0)).toEqual({inPeriod: 1500});
  });

  test('is stretched to a year at the rate of use', async () => {
    const spending = await spendingOn(SHORT_ROLLS, LONG_ROLLS);

    // 1.50 on 24 rolls, and 730 rolls in a year.
    expect(cheapestBrandSaving(spending, 2).inAYear).toBe(45_625);
  });

  test('is nothing when only one brand was bought', async () => {
    const spending = await spendingOn(LONG_ROLLS, {
      ...LONG_ROLLS,
      pricePaid: 7000,
    });

    expect(cheapestBrandSaving(spending, 2)).toBeUndefined();
  });
});
