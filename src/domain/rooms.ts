import type {Household, Table} from '../types/household';
import {LIMITS} from '../types/limits';
import type {Room} from '../types/records';
import {compareText} from '../utils/lists';
import {memoize} from '../utils/memoize';
import {comparableName, rollsText} from '../utils/words';
import {RuleError} from './ruleError';

export type StockState = 'ok' | 'low' | 'out';

export function stockState(rolls: number, threshold: number): StockState {
  if (rolls === 0) {
    return 'out';
  }
  return rolls <= threshold ? 'low' : 'ok';
}

/** Oldest first, archived ones included. */
export const roomsInOrder = memoize((rooms: Table<Room>): Room[] =>
  [...rooms.values()].sort(
    (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id),
  ),
);

/** The rooms on Home, oldest first. */
export const activeRooms = memoize((rooms: Table<Room>): Room[] =>
  roomsInOrder(rooms).filter(room => !room.archived),
);

/** Someone else may have deleted the room while its screen was open. */
export function requireRoom(household: Household, roomId: string): Room {
  const room = household.rooms.get(roomId);
  if (!room) {
    throw new RuleError('This room has been deleted.');
  }
  return room;
}

export function checkRoomNameIsFree(household: Household, name: string): void {
  const namesake = [...household.rooms.values()].find(
    room => comparableName(room.name) === comparableName(name),
  );
  if (namesake) {
    const kind = namesake.archived ? 'an archived room' : 'a room';
    throw new RuleError(
      `You already have ${kind} called “${namesake.name}”.`,
      'name',
    );
  }
}

export function checkCanTake(count: number, rolls: number): void {
  if (count === 0) {
    throw new RuleError('Already empty', 'rolls');
  }
  if (rolls > count) {
    throw new RuleError(`Only ${rollsText(count)} left.`, 'rolls');
  }
}

export function checkCanAdd(
  room: Room,
  count: number,
  rolls: number,
  field: string = 'rolls',
): void {
  if (count + rolls > LIMITS.rolls) {
    throw new RuleError(
      `That would put ${count + rolls} rolls in ${room.name}. The most is ${LIMITS.rolls}.`,
      field,
    );
  }
}
