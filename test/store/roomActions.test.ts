import {activeRooms} from '../../src/domain/rooms';
import {addRoom, deleteRoom, editRoom} from '../../src/store/roomActions';
import {logUse} from '../../src/store/stockActions';
import {
  eventsIn,
  homeIn,
  openHome,
  outlookIn,
  restart,
  rollsIn,
} from '../support/store';

let app;
let bath;

beforeEach(async () => {
  app = await openHome();
  bath = addRoom(app, {name: 'Main bath', rolls: 8, threshold: 4});
});

const addRoomCalled = name => addRoom(app, {name, rolls: 1, threshold: 1});

test('a room’s opening count is its first event', () => {
  expect(eventsIn(app, bath)).toMatchObject([{kind: 'correction', counted: 8}]);
});

test.each([
  [5, 'ok'],
  [4, 'low'],
  [1, 'low'],
  [0, 'out'],
])('%i rolls with a threshold of 4 is %s', (rolls, state) => {
  editRoom(app, bath, {rolls});

  expect(outlookIn(app, bath).state).toBe(state);
});

test('a new room goes last even if the clock went back', () => {
  app.services.clock.advance({days: -3});

  addRoomCalled('Guest');

  const names = activeRooms(homeIn(app).rooms).map(room => room.name);
  expect(names).toEqual(['Main bath', 'Guest']);
});

describe('a room’s name', () => {
  test('clashes whatever its case and spacing', () => {
    expect(() => addRoomCalled(' main BATH ')).toThrow(
      'You already have a room called “Main bath”.',
    );
  });

  test('clashes whatever its Unicode form', () => {
    addRoomCalled('G\u00E4ste');

    expect(() => addRoomCalled('Ga\u0308ste')).toThrow('You already have');
  });

  test('says so when it clashes with an archived room', () => {
    editRoom(app, bath, {archived: true});

    expect(() => addRoomCalled('Main bath')).toThrow('an archived room');
  });

  test('cannot be changed to another room’s', () => {
    const guest = addRoomCalled('Guest');

    expect(() => editRoom(app, guest, {name: 'Main bath'})).toThrow(
      'You already have',
    );
  });

  test('can change its own case', () => {
    editRoom(app, bath, {name: 'Main Bath'});

    expect(homeIn(app).rooms.get(bath).name).toBe('Main Bath');
  });
});

test('an edit that leaves the count alone makes no correction', () => {
  editRoom(app, bath, {threshold: 2});

  expect(eventsIn(app, bath)).toHaveLength(1);
});

test('an edited count sets the room to that number', () => {
  editRoom(app, bath, {rolls: 3});

  expect(rollsIn(app, bath)).toBe(3);
});

test('undoing an edit takes back its correction', () => {
  const undo = editRoom(app, bath, {rolls: 3});

  undo();

  expect(rollsIn(app, bath)).toBe(8);
});

test('an archived room leaves Home', () => {
  editRoom(app, bath, {archived: true});

  expect(outlookIn(app, bath)).toBeUndefined();
});

test('an archived room keeps its history', () => {
  logUse(app, bath);

  editRoom(app, bath, {archived: true});

  expect(eventsIn(app, bath)).toHaveLength(2);
});

test('a deleted room stays deleted after a restart', async () => {
  deleteRoom(app, bath);

  expect(homeIn(await restart(app)).rooms.size).toBe(0);
});

test('deleting a room erases its name and events from storage', async () => {
  logUse(app, bath);

  deleteRoom(app, bath);
  await app.writes.settled();

  const stored = Object.values(app.services.storage.entries).join();
  expect(stored).not.toMatch(/Main bath|"kind"/);
});
