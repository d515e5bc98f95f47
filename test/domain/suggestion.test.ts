import {savingPerPack, suggestionFor} from '../../src/domain/suggestion';
import {addPlan} from '../../src/store/planActions';
import {addRoom} from '../../src/store/roomActions';
import {addPastPurchase, addUsedRoom, daily} from '../support/history';
import {addSale, addTrip} from '../support/plans';
import {addCloset, addSixPack} from '../support/shopping';
import {homeIn, openHome} from '../support/store';
import {describeInEachZone} from '../support/timeZone';

const LEAD_DAYS = 3;

const suggestionIn = app => suggestionFor(homeIn(app), '2027-03-10', LEAD_DAYS);

/** Uses a roll a day, so ten rolls run out on 20 March. */
async function homeWithBath({rollsPerPack, ...room} = {}) {
  const app = await openHome();
  const defaultProductId = rollsPerPack && addSixPack(app, {rollsPerPack});
  addUsedRoom(app, daily(1, 7), {rolls: 10, defaultProductId, ...room});
  return app;
}

test('there is no suggestion without usage', async () => {
  const app = await openHome();
  addRoom(app, {name: 'Bath', rolls: 3, threshold: 4});

  expect(suggestionIn(app)).toBeUndefined();
});

describeInEachZone('the day to shop', () => {
  test('is the lead time before the run-out date when there is no sale', async () => {
    const app = await homeWithBath();

    expect(suggestionIn(app).day).toBe('2027-03-17');
  });

  test('is today when the lead time has already begun', async () => {
    const app = await homeWithBath({rolls: 1});

    expect(suggestionIn(app).day).toBe('2027-03-10');
  });

  test('is the start of the latest sale, up to the day before running out', async () => {
    const app = await homeWithBath();
    addSale(app, '2027-03-12', '2027-03-25');
    addSale(app, '2027-03-19', '2027-03-19');

    expect(suggestionIn(app).day).toBe('2027-03-19');
  });

  test('is never in a sale that starts on the run-out date', async () => {
    const app = await homeWithBath();
    addSale(app, '2027-03-20', '2027-03-25');

    expect(suggestionIn(app).sale).toBeUndefined();
  });

  test('is never in a sale that has ended', async () => {
    const app = await homeWithBath();
    addSale(app, '2027-03-05', '2027-03-09');

    expect(suggestionIn(app).sale).toBeUndefined();
  });

  test('is today in a sale that has begun', async () => {
    const app = await homeWithBath();
    addSale(app, '2027-03-05', '2027-03-10');

    expect(suggestionIn(app)).toMatchObject({
      day: '2027-03-10',
      sale: {store: 'FreshWay'},
    });
  });

  test('comes before days away that fall in the lead time', async () => {
    const app = await homeWithBath();
    addTrip(app, '2027-03-19', '2027-03-25');

    expect(suggestionIn(app).day).toBe('2027-03-17');
  });

  test('follows the whole home’s date when there is storage', async () => {
    const app = await homeWithBath({rolls: 1});
    addCloset(app, 20);

    expect(suggestionIn(app).day).toBe('2027-03-28');
  });
});

describe('the amount to buy', () => {
  test('is the whole packs that cover 30 days', async () => {
    const app = await homeWithBath({rollsPerPack: 9});

    expect(suggestionIn(app).amount).toMatchObject({
      rolls: 36,
      rollsPerPack: 9,
      lastsDays: 36,
    });
  });

  test('covers 60 days in a sale', async () => {
    const app = await homeWithBath({rollsPerPack: 9});
    addSale(app, '2027-03-15', '2027-03-16');

    expect(suggestionIn(app).amount.rolls).toBe(63);
  });

  test('is in packs of the product that is on sale', async () => {
    const app = await homeWithBath({rollsPerPack: 9});
    addSale(app, '2027-03-15', '2027-03-16', {
      productId: addSixPack(app, {rollsPerPack: 24}),
    });

    expect(suggestionIn(app).amount.rollsPerPack).toBe(24);
  });

  test('is in packs like the last purchase when there is no product', async () => {
    const app = await homeWithBath();
    addPastPurchase(app, '2027-03-01T10:00', {packs: 2, rollsTotal: 16});

    expect(suggestionIn(app).amount.rollsPerPack).toBe(8);
  });

  test('is in rolls when nothing has been bought yet', async () => {
    const app = await homeWithBath();

    expect(suggestionIn(app).amount).toMatchObject({
      rolls: 30,
      rollsPerPack: undefined,
    });
  });

  test('is one pack of 4 for 3 rolls and a capacity of 8', async () => {
    const app = await homeWithBath({rolls: 3, capacity: 8, rollsPerPack: 4});

    expect(suggestionIn(app).amount.rolls).toBe(4);
  });

  test('fits the space on the day of the purchase, not today’s', async () => {
    const app = await homeWithBath({rolls: 12, capacity: 12, rollsPerPack: 4});

    expect(suggestionIn(app).amount).toMatchObject({space: 9, rolls: 8});
  });

  test('is nothing when no pack fits', async () => {
    const app = await homeWithBath({rolls: 3, capacity: 8, rollsPerPack: 6});

    expect(suggestionIn(app).amount).toMatchObject({space: 5, rolls: 0});
  });

  test('is rough after only a week of logs', async () => {
    const app = await homeWithBath();

    expect(suggestionIn(app).amount.isRough).toBe(true);
  });

  test('is no longer rough after two weeks', async () => {
    const app = await openHome();
    addUsedRoom(app, daily(1, 14));

    expect(suggestionIn(app).amount.isRough).toBe(false);
  });

  test('covers every room’s use', async () => {
    const app = await homeWithBath();
    addUsedRoom(app, daily(2, 7), {name: 'Kids'});

    expect(suggestionIn(app).amount).toMatchObject({rolls: 90, lastsDays: 30});
  });

  test('fits the capacity of the storage', async () => {
    const app = await homeWithBath();
    addCloset(app, 20, {capacity: 24});

    expect(suggestionIn(app).amount.rolls).toBe(24);
  });
});

describe('a planned stock-up', () => {
  test('answers the suggestion when it comes before the run-out date', async () => {
    const app = await homeWithBath();
    addPlan(app, {type: 'stockup', date: '2027-03-14', rolls: 24});

    expect(suggestionIn(app).planned).toMatchObject({date: '2027-03-14'});
  });

  test('does not answer it when it comes too late', async () => {
    const app = await homeWithBath();
    addPlan(app, {type: 'stockup', date: '2027-03-21', rolls: 24});

    expect(suggestionIn(app).planned).toBeUndefined();
  });

  test('does not answer it when it misses the suggested sale', async () => {
    const app = await homeWithBath();
    addPlan(app, {type: 'stockup', date: '2027-03-17', rolls: 24});
    addSale(app, '2027-03-12', '2027-03-13');

    expect(suggestionIn(app).planned).toBeUndefined();
  });
});

describe('what a pack saves in a sale', () => {
  const savingIn = app =>
    savingPerPack(homeIn(app), [...homeIn(app).sales.values()][0]);

  test('is its usual price less the sale price', async () => {
    const app = await openHome();
    const productId = addSixPack(app, {usualPrice: 14_990});
    addSale(app, '2027-03-15', '2027-03-16', {productId, salePrice: 11_990});

    expect(savingIn(app)).toBe(3000);
  });

  test('goes by what the home has paid when there is no usual price', async () => {
    const app = await openHome();
    const productId = addSixPack(app, {usualPrice: undefined});
    addPastPurchase(app, '2027-03-01T10:00', {
      productId,
      packs: 2,
      pricePaid: 9000,
    });
    addSale(app, '2027-03-15', '2027-03-16', {productId, salePrice: 4000});

    expect(savingIn(app)).toBe(500);
  });

  test('is unknown without a product', async () => {
    const app = await openHome();
    addSale(app, '2027-03-15', '2027-03-16', {salePrice: 4000});

    expect(savingIn(app)).toBeUndefined();
  });
});
