import {oneTapPurchase} from '../../src/domain/basket';
import {addItem} from '../../src/store/listActions';
import {addPurchase} from '../../src/store/purchaseActions';
import {editRoom} from '../../src/store/roomActions';
import {
  addCloset,
  addLowBath,
  addSixPack,
  basketsIn,
  itemsIn,
  listedIn,
  purchasesIn,
  tickFirstBasket,
} from '../support/shopping';
import {openHome, rollsIn, type TestStore} from '../support/store';

let app: TestStore;
const firstOneTap = () => oneTapPurchase(basketsIn(app)[0]);

beforeEach(async () => {
  app = await openHome();
});

describe('one tap', () => {
  test('buys whole packs at the usual price', () => {
    const productId = addSixPack(app);
    const roomId = addLowBath(app, {rolls: 1, defaultProductId: productId});
    expect(firstOneTap()).toEqual({
      productId,
      roomId,
      packs: 2,
      rollsPerPack: 6,
      pricePaid: 9000,
    });
  });

  test('is not enough without a product', () => {
    addLowBath(app);
    expect(firstOneTap()).toBeUndefined();
  });

  test('is not enough without a price', () => {
    const defaultProductId = addSixPack(app, {usualPrice: undefined});
    addLowBath(app, {defaultProductId});
    expect(firstOneTap()).toBeUndefined();
  });

  test('is not enough without a room', () => {
    addItem(app, {productId: addSixPack(app), quantityRolls: 6});
    expect(firstOneTap()).toBeUndefined();
  });
});

describe('a room with capacity 8 and 3 rolls', () => {
  const addSmallBath = (rollsPerPack: number) =>
    addLowBath(app, {
      rolls: 3,
      capacity: 8,
      defaultProductId: addSixPack(app, {rollsPerPack}),
    });

  test('takes one pack of 4', () => {
    addSmallBath(4);
    expect(basketsIn(app)[0].packs).toBe(1);
  });

  test('takes no pack of 12', () => {
    addSmallBath(12);
    expect(basketsIn(app)[0]).toMatchObject({packs: 0, space: 5});
  });

  test('is not overfilled by a tick', () => {
    addSmallBath(12);
    expect(firstOneTap()).toBeUndefined();
  });

  test('sends a pack of 12 to storage, and is then offered the move', () => {
    addSmallBath(12);
    addCloset(app, 0);
    tickFirstBasket(app);
    expect(itemsIn(app)).toMatchObject([
      {title: 'Main bath', move: {fromRoomName: 'Closet', rolls: 5}},
    ]);
  });
});

describe('three rooms short by 4, 5 and 6 that use a pack of 30', () => {
  let rooms: string[];
  const counts = () => rooms.map(room => rollsIn(app, room));

  beforeEach(() => {
    const defaultProductId = addSixPack(app, {rollsPerPack: 30});
    rooms = [
      addLowBath(app, {name: 'Main bath', rolls: 4, defaultProductId}),
      addLowBath(app, {name: 'Kids', rolls: 3, defaultProductId}),
      addLowBath(app, {name: 'Guest', rolls: 2, defaultProductId}),
    ];
  });

  test('are one group that one pack covers', () => {
    expect(basketsIn(app)).toMatchObject([{rollsNeeded: 15, packs: 1}]);
  });

  test('need a room chosen for the rest when there is no storage', () => {
    expect(firstOneTap()).toBeUndefined();
  });

  test('are each topped up, with the rest in the chosen room', () => {
    const pack = {roomId: rooms[1], packs: 1, rollsPerPack: 30};
    addPurchase(app, pack, itemsIn(app));
    expect(counts()).toEqual([8, 23, 8]);
  });

  test('take what storage has no space for, emptiest first', () => {
    rooms.push(addCloset(app, 0));
    editRoom(app, rooms[3], {capacity: 10});
    tickFirstBasket(app);
    expect(counts()).toEqual([8, 8, 13, 10]);
  });

  describe('with too few rolls bought', () => {
    beforeEach(() => {
      const pack = {roomId: rooms[0], packs: 1, rollsPerPack: 9};
      addPurchase(app, pack, itemsIn(app));
    });

    test('are topped up emptiest first', () => {
      expect(counts()).toEqual([4, 6, 8]);
    });

    test('keep the room that got none on the list', () => {
      expect(listedIn(app)).toEqual(['Main bath']);
    });
  });

  describe('with storage', () => {
    beforeEach(() => {
      rooms.push(addCloset(app, 0));
    });

    test('are each topped up by one tick, with the rest in storage', () => {
      tickFirstBasket(app);
      expect(counts()).toEqual([8, 8, 8, 15]);
    });

    test('make one purchase', () => {
      tickFirstBasket(app);
      expect(purchasesIn(app)).toMatchObject([{packs: 1, rollsTotal: 30}]);
    });

    test('all get their counts back from Undo', () => {
      const {undo} = tickFirstBasket(app);
      undo();
      expect(counts()).toEqual([4, 3, 2, 0]);
    });
  });
});

describe('two rooms with capacity 8 and 2 rolls', () => {
  function countsAfterBuying(rollsPerPack: number) {
    const rooms = ['Main bath', 'Guest'].map(name =>
      addLowBath(app, {name, threshold: 2, capacity: 8}),
    );
    addPurchase(app, {roomId: rooms[0], packs: 1, rollsPerPack}, itemsIn(app));
    return rooms.map(room => rollsIn(app, room));
  }

  test('share a pack of 12 so that neither is overfilled', () => {
    expect(countsAfterBuying(12)).toEqual([8, 8]);
  });

  test('leave the rolls that fit nowhere in the chosen room', () => {
    expect(countsAfterBuying(16)).toEqual([12, 8]);
  });
});

test('a room that storage can top up is in no basket', () => {
  addCloset(app, 20);
  addLowBath(app);
  expect(basketsIn(app)).toEqual([]);
});
