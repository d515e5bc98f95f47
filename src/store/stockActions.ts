import {v4 as newId} from 'uuid';
import {topUpRecordedWith} from '../domain/history';
import {countOf} from '../domain/roomLog';
import {checkCanAdd, checkCanTake, requireRoom} from '../domain/rooms';
import {RuleError} from '../domain/ruleError';
import type {EventDraft} from '../types/change';
import type {Household} from '../types/household';
import type {UsageEvent} from '../types/records';
import {rollsText} from '../utils/words';
import type {AppStore} from './appStore';
import {commit, type Undo} from './commit';
import {activeHousehold} from './selectors';

export interface Move {
  fromRoomId: string;
  toRoomId: string;
  rolls: number;
}

interface Count {
  roomId: string;
  found: number;
  /** After topping up, so at least `found`. */
  left: number;
  /** The storage room that the top-up came from, if it was not brought in. */
  fromRoomId?: string;
}

export function logUse(app: AppStore, roomId: string, rolls: number = 1): Undo {
  const household = activeHousehold(app.getState());
  requireRoom(household, roomId);
  checkCanTake(countOf(household, roomId), rolls);
  return commitEvents(app, household, [
    {id: newId(), roomId, kind: 'use', delta: -rolls},
  ]);
}

export function logRestock(app: AppStore, roomId: string, rolls: number): Undo {
  const household = activeHousehold(app.getState());
  const room = requireRoom(household, roomId);
  checkCanAdd(room, countOf(household, roomId), rolls);
  return commitEvents(app, household, [
    {id: newId(), roomId, kind: 'restock', delta: rolls},
  ]);
}

export function moveRolls(app: AppStore, move: Move): Undo {
  const {fromRoomId, toRoomId, rolls} = move;
  const household = activeHousehold(app.getState());
  if (fromRoomId === toRoomId) {
    throw new RuleError('Choose two different rooms.', 'toRoomId');
  }
  requireRoom(household, fromRoomId);
  checkCanTake(countOf(household, fromRoomId), rolls);
  const toRoom = requireRoom(household, toRoomId);
  checkCanAdd(toRoom, countOf(household, toRoomId), rolls);
  return commitEvents(app, household, moveEvents(move));
}

/** Records a count even when it finds the number expected: that is news too. */
export function countRolls(app: AppStore, count: Count): Undo {
  const {roomId, found} = count;
  const household = activeHousehold(app.getState());
  requireRoom(household, roomId);
  const delta = found - countOf(household, roomId);
  return commitEvents(app, household, [
    {id: newId(), roomId, kind: 'count', delta, counted: found},
    ...topUpEvents(household, count),
  ]);
}

/** Takes back a mistaken use or count, which would skew the rate for weeks. */
export function deleteEntry(app: AppStore, event: UsageEvent): void {
  const household = activeHousehold(app.getState());
  const topUp =
    event.kind === 'count' ? topUpRecordedWith(household, event) : [];
  deleteEvents(app, household.id, [event, ...topUp]);
}

function topUpEvents(
  household: Household,
  {roomId, found, left, fromRoomId}: Count,
): EventDraft[] {
  const rolls = left - found;
  if (rolls < 0) {
    throw new RuleError(`Enter at least the ${found} you found.`, 'left');
  }
  if (rolls === 0) {
    return [];
  }
  if (fromRoomId === undefined) {
    return [{id: newId(), roomId, kind: 'restock', delta: rolls}];
  }
  const {name} = requireRoom(household, fromRoomId);
  const stored = countOf(household, fromRoomId);
  if (rolls > stored) {
    throw new RuleError(`${name} has only ${rollsText(stored)}.`, 'left');
  }
  return moveEvents({fromRoomId, toRoomId: roomId, rolls});
}

function moveEvents({fromRoomId, toRoomId, rolls}: Move): EventDraft[] {
  return [
    {id: newId(), roomId: fromRoomId, kind: 'move', delta: -rolls},
    {id: newId(), roomId: toRoomId, kind: 'move', delta: rolls},
  ];
}

function commitEvents(
  app: AppStore,
  household: Household,
  events: EventDraft[],
): Undo {
  commit(app, household.id, {events});
  return () => deleteEvents(app, household.id, events);
}

function deleteEvents(
  app: AppStore,
  householdId: string,
  events: EventDraft[],
): void {
  const deletions = events.map(({id, roomId}) => ({id, roomId}));
  commit(app, householdId, {deletions});
}
