import {addRoom, deleteRoom} from '../../src/store/roomActions';
import {
  countRolls,
  deleteEntry,
  logRestock,
  logUse,
  moveRolls,
} from '../../src/store/stockActions';
import {addCloset} from '../support/shopping';
import {eventsIn, openHome, rollsIn} from '../support/store';

let app;
let bath;
let closet;

beforeEach(async () => {
  app = await openHome();
  closet = addCloset(app, 20);
  bath = addRoom(app, {name: 'Bath', rolls: 1, threshold: 2});
});

const closetAndBath = () => [rollsIn(app, closet), rollsIn(app, bath)];

describe('using rolls', () => {
  const tapFiveTimes = () => [1, 2, 3, 4, 5].map(() => logUse(app, closet));

  test('five taps in one instant log five rolls', () => {
    tapFiveTimes();

    expect(rollsIn(app, closet)).toBe(15);
  });

  test('undo takes back only its own tap', () => {
    const undoLast = tapFiveTimes()[4];

    undoLast();

    expect(rollsIn(app, closet)).toBe(16);
  });

  test('undo deletes the event', () => {
    const undo = logUse(app, bath);

    undo();

    expect(eventsIn(app, bath)).toMatchObject([{kind: 'correction'}]);
  });

  test('cannot take more than is there', () => {
    expect(() => logUse(app, bath, 2)).toThrow('Only 1 roll left.');
  });

  test('is refused in an empty room', () => {
    logUse(app, bath);

    expect(() => logUse(app, bath)).toThrow('Already empty');
  });

  test('is refused in a room that has just been deleted', () => {
    deleteRoom(app, bath);

    expect(() => logUse(app, bath)).toThrow('This room has been deleted.');
  });

  test('counts even when the clock has gone back to before the opening count', () => {
    app.services.clock.advance({years: -5});

    logUse(app, closet);

    expect(rollsIn(app, closet)).toBe(19);
  });
});

describe('a restock', () => {
  test('may fill a room to 999', () => {
    logRestock(app, bath, 998);

    expect(rollsIn(app, bath)).toBe(999);
  });

  test('past 999 is refused', () => {
    expect(() => logRestock(app, bath, 999)).toThrow(
      'That would put 1000 rolls in Bath. The most is 999.',
    );
  });
});

describe('a move', () => {
  const move = rolls =>
    moveRolls(app, {fromRoomId: closet, toRoomId: bath, rolls});

  test('takes from one room and adds to the other', () => {
    move(4);

    expect(closetAndBath()).toEqual([16, 5]);
  });

  test('is undone in both rooms', () => {
    const undo = move(4);

    undo();

    expect(closetAndBath()).toEqual([20, 1]);
  });

  test('of more than is there is refused', () => {
    expect(() => move(21)).toThrow('Only 20 rolls left.');
    expect(closetAndBath()).toEqual([20, 1]);
  });

  test('within one room is refused', () => {
    expect(() =>
      moveRolls(app, {fromRoomId: bath, toRoomId: bath, rolls: 1}),
    ).toThrow('Choose two different rooms.');
  });
});

describe('a count', () => {
  test('of the same number is still recorded', () => {
    countRolls(app, {roomId: bath, found: 1, left: 1});

    expect(eventsIn(app, bath)[1]).toMatchObject({kind: 'count', counted: 1});
  });

  test('leaves the room at the topped-up number', () => {
    countRolls(app, {roomId: bath, found: 0, left: 6});

    expect(closetAndBath()).toEqual([20, 6]);
  });

  test('can take its top-up from storage', () => {
    countRolls(app, {roomId: bath, found: 0, left: 6, fromRoomId: closet});

    expect(closetAndBath()).toEqual([14, 6]);
  });

  test('cannot top up with more than storage has', () => {
    expect(() =>
      countRolls(app, {roomId: bath, found: 0, left: 21, fromRoomId: closet}),
    ).toThrow('Closet has only 20 rolls.');
  });

  test('that is deleted later takes its top-up with it', () => {
    countRolls(app, {roomId: bath, found: 0, left: 6, fromRoomId: closet});

    deleteEntry(app, eventsIn(app, bath)[1]);

    expect(closetAndBath()).toEqual([20, 1]);
  });

  test('cannot leave fewer than were found', () => {
    expect(() => countRolls(app, {roomId: bath, found: 3, left: 2})).toThrow(
      'Enter at least the 3 you found.',
    );
  });
});
