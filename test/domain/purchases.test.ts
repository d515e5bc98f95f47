import {usualPricesOf, type NewPurchase} from '../../src/domain/purchases';
import {addPurchase} from '../../src/store/purchaseActions';
import {addLowBath, addSixPack, purchasesIn} from '../support/shopping';
import {homeIn, openHome, passDays, type TestStore} from '../support/store';

let app: TestStore;
let roomId: string;

beforeEach(async () => {
  app = await openHome();
  roomId = addLowBath(app);
});

const buy = (fields: Partial<NewPurchase>) =>
  addPurchase(app, {roomId, packs: 1, rollsPerPack: 12, ...fields});

describe('the usual price', () => {
  const usualPerRoll = ({productId, exceptId} = {}) =>
    usualPricesOf(homeIn(app).purchases, productId, exceptId).perRoll;

  test('comes from the latest ten purchases that have a price', () => {
    for (const pricePaid of [99000, ...Array(10).fill(6000), undefined]) {
      passDays(app, 1);
      buy({pricePaid});
    }
    expect(usualPerRoll()).toBe(500);
  });

  test('leaves out the purchase that is being fixed', () => {
    buy({pricePaid: 6000, day: '2027-03-01'});
    buy({pricePaid: 60000});
    expect(usualPerRoll({exceptId: purchasesIn(app)[0].id})).toBe(500);
  });

  test('of a product comes from its own purchases', () => {
    const productId = addSixPack(app);
    buy({pricePaid: 6000});
    buy({productId, pricePaid: 9000});
    expect(usualPerRoll({productId})).toBe(750);
  });

  test('of a product never bought comes from all paper', () => {
    buy({pricePaid: 6000});
    expect(usualPerRoll({productId: addSixPack(app)})).toBe(500);
  });
});
