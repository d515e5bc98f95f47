import {v4 as newId} from 'uuid';
import {commit} from '../../src/store/commit';
import {addRoom, type NewRoom} from '../../src/store/roomActions';
import type {Purchase} from '../../src/types/records';
import {sum} from '../../src/utils/lists';
import {homeIn, logDaily, passDays, type TestStore} from './store';

/** `daily(2, 7)` is two rolls a day for seven days. */
export const daily = (rolls: number, days: number): number[] =>
  Array(days).fill(rolls);

/** Adds a room whose last day of usage is today, and which has `rolls` left. */
export function addUsedRoom(
  app: TestStore,
  rollsByDay: number[],
  {rolls = 10, ...room}: Partial<NewRoom> = {},
) {
  passDays(app, 1 - rollsByDay.length);
  const roomId = addRoom(app, {
    name: 'Main bath',
    threshold: 2,
    ...room,
    rolls: rolls + sum(rollsByDay),
  });
  logDaily(app, roomId, rollsByDay);
  return roomId;
}

/** Books twelve rolls at a local time, such as `2027-01-31T23:30`, and adds no stock. */
export function addPastPurchase(
  app: TestStore,
  moment: string,
  fields: Partial<Purchase>,
) {
  const purchase = {
    type: 'purchase' as const,
    id: newId(),
    roomId: 'some-room',
    packs: 1,
    rollsTotal: 12,
    at: new Date(moment).getTime(),
    restocks: [],
    itemIds: [],
    ...fields,
  };
  commit(app, homeIn(app).id, {records: [purchase]});
}
