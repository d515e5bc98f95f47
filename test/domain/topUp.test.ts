import {packsToBuy, suggestedMove} from '../../src/domain/topUp';
import {addRoom, editRoom} from '../../src/store/roomActions';
import {activeOutlook} from '../../src/store/selectors';
import {addCloset, addLowBath} from '../support/shopping';
import {openHome, type TestStore} from '../support/store';

describe('packs to buy', () => {
  test('are rounded up to cover the need', () => {
    expect(packsToBuy(5, 4, Infinity)).toBe(2);
  });

  test('are rounded down to fit the space', () => {
    expect(packsToBuy(5, 4, 5)).toBe(1);
  });

  test('are none when a pack is larger than the space', () => {
    expect(packsToBuy(5, 12, 5)).toBe(0);
  });
});

describe('the suggested move', () => {
  let app: TestStore;
  const moveTo = (roomId: string) =>
    suggestedMove(activeOutlook(app.getState()), roomId);

  beforeEach(async () => {
    app = await openHome();
  });

  test('brings a low bathroom to twice its threshold', () => {
    const closet = addCloset(app, 20);
    const bath = addLowBath(app);
    expect(moveTo(bath)).toEqual({
      fromRoomId: closet,
      fromRoomName: 'Closet',
      toRoomId: bath,
      rolls: 6,
    });
  });

  test('takes no more than storage has', () => {
    addCloset(app, 3);
    expect(moveTo(addLowBath(app))?.rolls).toBe(3);
  });

  test('stays within the bathroom’s capacity', () => {
    addCloset(app, 20);
    expect(moveTo(addLowBath(app, {capacity: 6}))?.rolls).toBe(4);
  });

  test('comes from the fullest storage room', () => {
    addCloset(app, 3);
    addRoom(app, {name: 'Garage', rolls: 30, threshold: 0, isStorage: true});
    expect(moveTo(addLowBath(app))?.fromRoomName).toBe('Garage');
  });

  test('is not made for a room that is ok', () => {
    addCloset(app, 20);
    expect(moveTo(addLowBath(app, {rolls: 5}))).toBeUndefined();
  });

  test('is not made for storage itself', () => {
    expect(moveTo(addLowBath(app, {isStorage: true}))).toBeUndefined();
  });

  test('is not made from empty storage', () => {
    addCloset(app, 0);
    expect(moveTo(addLowBath(app))).toBeUndefined();
  });

  test('is not made from archived storage', () => {
    editRoom(app, addCloset(app, 20), {archived: true});
    expect(moveTo(addLowBath(app))).toBeUndefined();
  });
});
