import {likelyMove} from '../../../src/domain/forms/likelyMove';
import {addRoom, type NewRoom} from '../../../src/store/roomActions';
import {activeOutlook} from '../../../src/store/selectors';
import {homeIn, openHome} from '../../support/store';

const MAIN = {name: 'Main', rolls: 9, threshold: 4};
const GUEST = {name: 'Guest', rolls: 1, threshold: 4};
const CLOSET = {name: 'Closet', rolls: 6, threshold: 4, isStorage: true};

async function moveAmong(rooms: NewRoom[], openedFrom?: NewRoom) {
  const app = await openHome();
  const ids = rooms.map(room => addRoom(app, room));
  const {fromRoomId, toRoomId} = likelyMove(
    activeOutlook(app.getState()),
    openedFrom && ids[rooms.indexOf(openedFrom)],
  );
  return [fromRoomId, toRoomId].map(id => homeIn(app).rooms.get(id)?.name);
}

test('a move starts out from storage to the emptiest room', async () => {
  expect(await moveAmong([MAIN, GUEST, CLOSET])).toEqual(['Closet', 'Guest']);
});

test('with no storage it starts from the fullest room', async () => {
  expect(await moveAmong([GUEST, MAIN])).toEqual(['Main', 'Guest']);
});

test('opened from a bathroom, it fills that bathroom', async () => {
  expect(await moveAmong([MAIN, GUEST, CLOSET], MAIN)).toEqual([
    'Closet',
    'Main',
  ]);
});

test('opened from a second storage room, it takes from that one', async () => {
  const attic = {...CLOSET, name: 'Attic', rolls: 2};

  expect(await moveAmong([GUEST, CLOSET, attic], attic)).toEqual([
    'Attic',
    'Guest',
  ]);
});
