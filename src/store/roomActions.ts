import {v4 as newId} from 'uuid';
import {countOf} from '../domain/roomLog';
import {checkRoomNameIsFree, requireRoom, roomsInOrder} from '../domain/rooms';
import type {Draft, EventDraft} from '../types/change';
import type {Room} from '../types/records';
import {comparableName} from '../utils/words';
import type {AppStore} from './appStore';
import {commit, type Undo} from './commit';
import {activeHousehold} from './selectors';

type RoomOptions = Pick<Room, 'defaultProductId' | 'capacity' | 'isStorage'>;

export interface NewRoom extends Partial<RoomOptions> {
  name: string;
  rolls: number;
  threshold: number;
}

/** Give `rolls` only if the person changed it, or it may undo another phone's log. */
type RoomEdits = Partial<NewRoom & Pick<Room, 'archived'>>;

export function addRoom(app: AppStore, room: NewRoom): string {
  const household = activeHousehold(app.getState());
  checkRoomNameIsFree(household, room.name);
  // A new room goes last on Home, whatever the clock says.
  const newest = roomsInOrder(household.rooms).at(-1)?.createdAt ?? 0;
  const createdAt = Math.max(app.services.clock.now(), newest + 1);
  const id = newId();
  commit(app, household.id, newRoomDraft(id, room, createdAt));
  return id;
}

export function newRoomDraft(
  id: string,
  {rolls, isStorage = false, ...fields}: NewRoom,
  createdAt: number,
): Draft {
  return {
    records: [
      {type: 'room', id, ...fields, isStorage, archived: false, createdAt},
    ],
    events: [correction(id, 0, rolls)],
  };
}

export function editRoom(
  app: AppStore,
  roomId: string,
  {rolls, ...edits}: RoomEdits,
): Undo {
  const household = activeHousehold(app.getState());
  const room = requireRoom(household, roomId);
  const edited = {...room, ...edits};
  // Two phones can each add a "Guest" offline, and both must stay editable.
  if (comparableName(edited.name) !== comparableName(room.name)) {
    checkRoomNameIsFree(household, edited.name);
  }
  const count = countOf(household, roomId);
  const events = rolls === undefined ? [] : [correction(roomId, count, rolls)];
  commit(app, household.id, {records: [edited], events});
  const deletions = events.map(({id}) => ({id, roomId}));
  return () => commit(app, household.id, {records: [room], deletions});
}

/** Its events go with it. Its purchases stay, so that past spend never moves. */
export function deleteRoom(app: AppStore, roomId: string): void {
  commit(app, activeHousehold(app.getState()).id, {deletions: [{id: roomId}]});
}

function correction(roomId: string, from: number, to: number): EventDraft {
  const delta = to - from;
  return {id: newId(), roomId, kind: 'correction', delta, counted: to};
}
