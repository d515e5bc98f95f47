import {z} from 'zod';
import {emptyHousehold} from '../../domain/household';
import {mergeRecords} from '../../domain/merge';
import {appendPages} from '../../domain/roomLog';
import type {Household, RoomLog, Table} from '../../types/household';
import {
  recordSchema,
  usageEventSchema,
  type HouseholdRecord,
  type UsageEvent,
} from '../../types/records';
import type {AppStore} from '../appStore';
import {logPrefix, recordPrefix} from './keys';
import {readValues} from './readValues';

// Compiled, because every stored value passes through them at each start.
const storedRecordSchema = z.compile(recordSchema.nullable());
const storedPageSchema = z.compile(z.array(usageEventSchema));

export async function readHousehold(
  app: AppStore,
  householdId: string,
  keys: string[],
): Promise<Household> {
  const prefix = recordPrefix(householdId);
  const recordKeys = keys.filter(key => key.startsWith(prefix));
  const stored = await readValues(app, recordKeys, storedRecordSchema);

  const records: HouseholdRecord[] = [];
  const deletedIds = new Set<string>();
  stored.forEach((record, key) => {
    if (record) {
      records.push(record);
    } else {
      deletedIds.add(key.slice(prefix.length));
    }
  });

  const logs = await readLogs(app, householdId, keys);
  const household = {...emptyHousehold(householdId), logs, deletedIds};
  return mergeRecords(household, records);
}

async function readLogs(
  app: AppStore,
  householdId: string,
  keys: string[],
): Promise<Table<RoomLog>> {
  const prefix = logPrefix(householdId);
  const pageKeys = keys.filter(key => key.startsWith(prefix));
  const stored = await readValues(app, pageKeys, storedPageSchema);

  const pagesByRoom = new Map<string, UsageEvent[][]>();
  stored.forEach((events, key) => {
    if (events.length > 0) {
      const {roomId} = events[0];
      const pageNumber = Number(key.split('/').pop());
      const pages = pagesByRoom.get(roomId) ?? [];
      pages[pageNumber] = events;
      pagesByRoom.set(roomId, pages);
    }
  });

  const logs = new Map<string, RoomLog>();
  pagesByRoom.forEach((pages, roomId) => {
    // An unreadable page keeps its place, so later pages keep their keys.
    const withoutGaps = Array.from(pages, events => events ?? []);
    logs.set(roomId, appendPages([], withoutGaps));
  });
  return logs;
}
