import {addItem, claimItem, removeItem} from '../../src/store/listActions';
import {deleteProduct} from '../../src/store/productActions';
import {deleteRoom, editRoom} from '../../src/store/roomActions';
import {countRolls, logRestock, logUse} from '../../src/store/stockActions';
import {addLowBath, addSixPack, itemsIn, listedIn} from '../support/shopping';
import {
  homeIn,
  openHome,
  passDays,
  restart,
  type TestStore,
} from '../support/store';

let app: TestStore;

beforeEach(async () => {
  app = await openHome();
});

describe('a room is listed', () => {
  test('at once when it starts low', () => {
    addLowBath(app);
    expect(listedIn(app)).toEqual(['Main bath']);
  });

  test('when its threshold is raised to its count', () => {
    const bath = addLowBath(app, {rolls: 6});
    editRoom(app, bath, {threshold: 6});
    expect(listedIn(app)).toEqual(['Main bath']);
  });

  test('as the same item while it goes from low to out', () => {
    const bath = addLowBath(app);
    const [{id}] = itemsIn(app);
    logUse(app, bath, 2);
    expect(itemsIn(app)).toMatchObject([{id}]);
  });

  test('when only its estimate is low', () => {
    const roomId = addLowBath(app, {rolls: 19});
    passDays(app, 14);
    countRolls(app, {roomId, found: 12, left: 12});
    passDays(app, 18);
    expect(listedIn(app)).toEqual(['Main bath']);
  });
});

describe('a room leaves the list', () => {
  test('when the tap that made it low is undone', () => {
    const undo = logUse(app, addLowBath(app, {rolls: 5}));
    undo();
    expect(listedIn(app)).toEqual([]);
  });

  test('when it is restocked', () => {
    logRestock(app, addLowBath(app), 3);
    expect(listedIn(app)).toEqual([]);
  });

  test.each([
    ['its count is corrected', {rolls: 5}],
    ['its threshold is lowered', {threshold: 1}],
    ['it is archived', {archived: true}],
  ])('when %s', (_means, edits) => {
    editRoom(app, addLowBath(app), edits);
    expect(listedIn(app)).toEqual([]);
  });
});

describe('the quantity', () => {
  test('brings the room to twice its threshold', () => {
    addLowBath(app);
    expect(itemsIn(app)[0].quantityRolls).toBe(6);
  });

  test('is at least a pack of the room’s product', () => {
    addLowBath(app, {defaultProductId: addSixPack(app, {rollsPerPack: 9})});
    expect(itemsIn(app)[0].quantityRolls).toBe(9);
  });

  test('is 1 for an empty room with threshold 0', () => {
    addLowBath(app, {rolls: 0, threshold: 0});
    expect(itemsIn(app)[0].quantityRolls).toBe(1);
  });

  test('stays within the room’s capacity', () => {
    addLowBath(app, {capacity: 6});
    expect(itemsIn(app)[0].quantityRolls).toBe(4);
  });

  test('ignores a product that has been deleted', () => {
    const defaultProductId = addSixPack(app, {rollsPerPack: 9});
    addLowBath(app, {defaultProductId});
    deleteProduct(app, defaultProductId);
    expect(itemsIn(app)[0].quantityRolls).toBe(6);
  });
});

describe('a room’s item that was removed by hand', () => {
  let bath: string;
  let undo: () => void;

  beforeEach(() => {
    bath = addLowBath(app);
    undo = removeItem(app, itemsIn(app)[0]);
  });

  test('stays away while the room is low', () => {
    logUse(app, bath);
    expect(listedIn(app)).toEqual([]);
  });

  test('stays away after a restart', async () => {
    expect(listedIn(await restart(app))).toEqual([]);
  });

  test.each([
    ['the removal is undone', () => undo()],
    ['the room runs out', () => logUse(app, bath, 2)],
    ['the room is edited', () => editRoom(app, bath, {threshold: 3})],
    ['a top-up leaves the room low', () => logRestock(app, bath, 1)],
    [
      'the room is counted',
      () => countRolls(app, {roomId: bath, found: 2, left: 2}),
    ],
  ])('comes back when %s', (_cause, happen) => {
    happen();
    expect(listedIn(app)).toEqual(['Main bath']);
  });

  test('can be removed again once the room is out', () => {
    logUse(app, bath, 2);
    removeItem(app, itemsIn(app)[0]);
    expect(listedIn(app)).toEqual([]);
  });
});

describe('a claim', () => {
  let bath: string;

  beforeEach(() => {
    bath = addLowBath(app);
    claimItem(app, itemsIn(app)[0], 'sam');
  });

  test('holds when the room runs out', () => {
    logUse(app, bath, 2);
    expect(itemsIn(app)[0].claimedBy).toBe('sam');
  });

  test('can be taken back', () => {
    claimItem(app, itemsIn(app)[0], undefined);
    expect(itemsIn(app)[0].claimedBy).toBeUndefined();
  });

  test('survives a removal that is undone', () => {
    const undo = removeItem(app, itemsIn(app)[0]);
    undo();
    expect(itemsIn(app)[0].claimedBy).toBe('sam');
  });

  test('is gone the next time the room is low', () => {
    logRestock(app, bath, 6);
    logUse(app, bath, 6);
    expect(itemsIn(app)[0].claimedBy).toBeUndefined();
  });
});

describe('an item added by hand', () => {
  test('comes after the rooms', () => {
    addItem(app, {label: 'For the camper', quantityRolls: 4});
    addLowBath(app);
    expect(listedIn(app)).toEqual(['Main bath', 'For the camper']);
  });

  test('outlives its room', () => {
    const roomId = addLowBath(app);
    addItem(app, {roomId, quantityRolls: 4});
    deleteRoom(app, roomId);
    expect(itemsIn(app)).toMatchObject([
      {title: 'Toilet paper', stock: undefined},
    ]);
  });
});

test('after a tap, the list does not go through the stored items again', () => {
  const bath = addLowBath(app);
  addItem(app, {quantityRolls: 4});
  itemsIn(app);
  const scan = jest.spyOn(homeIn(app).items, 'values');

  logUse(app, bath);

  expect(itemsIn(app)).toHaveLength(2);
  expect(scan).not.toHaveBeenCalled();
});
