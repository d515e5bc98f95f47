import {dayAt} from '../../src/domain/days';
import type {NewPurchase} from '../../src/domain/purchases';
import {editHousehold} from '../../src/store/householdActions';
import {addItem} from '../../src/store/listActions';
import {deleteProduct, editProduct} from '../../src/store/productActions';
import {
  addPurchase,
  deletePurchase,
  editPurchase,
} from '../../src/store/purchaseActions';
import {deleteRoom} from '../../src/store/roomActions';
import {countRolls, logUse} from '../../src/store/stockActions';
import {
  addLowBath,
  addSixPack,
  itemsIn,
  listedIn,
  purchasesIn,
} from '../support/shopping';
import {
  homeIn,
  openHome,
  passDays,
  restart,
  rollsIn,
  type TestStore,
} from '../support/store';
import {describeInEachZone} from '../support/timeZone';

let app: TestStore;
let bath: string;

async function openLowBath() {
  app = await openHome();
  bath = addLowBath(app);
}

const twelveRolls = (fields: Partial<NewPurchase> = {}) => ({
  roomId: bath,
  packs: 2,
  rollsPerPack: 6,
  ...fields,
});
const buy = (fields?: Partial<NewPurchase>) =>
  addPurchase(app, twelveRolls(fields));
const checkOff = (fields?: Partial<NewPurchase>) =>
  addPurchase(app, twelveRolls(fields), itemsIn(app));
const newest = () => purchasesIn(app)[0];

beforeEach(openLowBath);

describe('a check-off', () => {
  test('adds its rolls to the room, with no product or price', () => {
    checkOff();
    expect(rollsIn(app, bath)).toBe(14);
  });

  test('marks its item bought', () => {
    checkOff();
    expect([...homeIn(app).items.values()]).toMatchObject([{state: 'bought'}]);
  });

  test('is there after a restart', async () => {
    checkOff({pricePaid: 9000});
    expect(purchasesIn(await restart(app))).toMatchObject([
      {rollsTotal: 12, pricePaid: 9000},
    ]);
  });

  test('lists the room again if it is still low', () => {
    checkOff({packs: 1, rollsPerPack: 1});
    expect(itemsIn(app)).toMatchObject([{quantityRolls: 5}]);
  });

  test('past 999 rolls is refused, and saves nothing', () => {
    expect(() => checkOff({packs: 10, rollsPerPack: 100})).toThrow(
      'That would put 1002 rolls in Main bath. The most is 999.',
    );
    expect(purchasesIn(app)).toEqual([]);
  });

  describe('into another room', () => {
    let guest: string;

    beforeEach(() => {
      guest = addLowBath(app, {name: 'Guest', rolls: 5});
      checkOff({roomId: guest});
    });

    test('puts every roll there', () => {
      expect([rollsIn(app, bath), rollsIn(app, guest)]).toEqual([2, 17]);
    });

    test('closes the item', () => {
      expect(listedIn(app)).toEqual([]);
    });

    test('lists the item’s own room again once it is out', () => {
      logUse(app, bath, 2);
      expect(listedIn(app)).toEqual(['Main bath']);
    });
  });
});

describe('deleting a purchase', () => {
  test('takes its rolls back', () => {
    checkOff();
    deletePurchase(app, newest().id);
    expect(rollsIn(app, bath)).toBe(2);
  });

  test('reopens its item', () => {
    checkOff();
    deletePurchase(app, newest().id);
    expect(listedIn(app)).toEqual(['Main bath']);
  });

  test('is what Undo does', () => {
    const {undo} = checkOff();
    undo();
    expect(purchasesIn(app)).toEqual([]);
  });

  test('leaves an item bought that someone else checked off too', () => {
    addItem(app, {label: 'Spares', quantityRolls: 4});
    const items = itemsIn(app);
    addPurchase(app, twelveRolls(), items);
    addPurchase(app, twelveRolls(), items);
    deletePurchase(app, newest().id);
    expect(listedIn(app)).toEqual([]);
  });
});

describe('a purchase keeps its brand, sheets and price', () => {
  let productId: string;

  beforeEach(() => {
    productId = addSixPack(app);
    buy({productId, pricePaid: 9000});
  });

  test.each([
    [
      'its product is edited',
      () => editProduct(app, productId, {brand: 'Other', sheetsPerRoll: 90}),
    ],
    ['its product is deleted', () => deleteProduct(app, productId)],
    ['its room is deleted', () => deleteRoom(app, bath)],
    [
      'the currency changes',
      () => editHousehold(app, homeIn(app).id, {currency: 'KRW'}),
    ],
  ])('when %s', (_cause, happen) => {
    happen();
    expect(purchasesIn(app)).toMatchObject([
      {brand: 'Cloudsoft', sheetsPerRoll: 200, pricePaid: 9000},
    ]);
  });
});

describeInEachZone('after a count on 15 March, a purchase', () => {
  beforeEach(async () => {
    await openLowBath();
    passDays(app, 5);
    countRolls(app, {roomId: bath, found: 2, left: 2});
    passDays(app, 5);
  });

  test('from the 14th adds to spend but adds no rolls', () => {
    buy({day: '2027-03-14', pricePaid: 9000});
    expect(newest().pricePaid).toBe(9000);
    expect(rollsIn(app, bath)).toBe(2);
  });

  test('from the 15th adds its rolls', () => {
    buy({day: '2027-03-15'});
    expect(rollsIn(app, bath)).toBe(14);
  });

  test('stays on the day that it was given', () => {
    buy({day: '2027-03-01'});
    expect(dayAt(newest().at)).toBe('2027-03-01');
  });

  test('from tomorrow is refused', () => {
    expect(() => buy({day: '2027-03-21'})).toThrow(
      'Choose a day from 2000 up to today.',
    );
  });
});

describe('editing a purchase', () => {
  const edits = {pricePaid: 8490, store: 'FreshWay', day: '2027-03-01'};

  beforeEach(() => {
    buy({pricePaid: 84900});
  });

  test('changes its price, store and date', () => {
    editPurchase(app, newest().id, edits);
    expect(newest()).toMatchObject({
      pricePaid: 8490,
      store: 'FreshWay',
      at: Date.parse('2027-03-01T12:00Z'),
    });
  });

  test('leaves the stock alone', () => {
    editPurchase(app, newest().id, edits);
    expect(rollsIn(app, bath)).toBe(14);
  });

  test('is refused once it has been deleted', () => {
    const {id} = newest();
    deletePurchase(app, id);
    expect(() => editPurchase(app, id, edits)).toThrow(
      'This purchase has been deleted.',
    );
  });
});
