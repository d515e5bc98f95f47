import type {Change, Deletion} from '../types/change';
import type {Household, RoomLog, Table} from '../types/household';
import type {HouseholdRecord, UsageEvent} from '../types/records';
import {groupBy} from '../utils/lists';
import {TABLE_NAMES, tableNameOf, tableOf} from './household';
import {addEvents, logOf, removeEvent} from './roomLog';

/** The same changes give the same household in any order, with any repeats. */
export function applyChanges(
  household: Household,
  changes: readonly Change[],
): Household {
  const deletions = changes.flatMap(change => change.deletions);
  const records = changes.flatMap(change => change.records);
  const events = changes.flatMap(change => change.events);

  const afterDeletions = deletions.reduce(applyDeletion, household);
  return mergeEvents(mergeRecords(afterDeletions, records), events);
}

/** Keeps the newest version of each record that has not been deleted. */
export function mergeRecords(
  household: Household,
  records: readonly HouseholdRecord[],
): Household {
  let merged = household;
  for (const [name, incoming] of groupBy(records, tableNameOf)) {
    const table = new Map(tableOf(household, name));
    let hasChanged = false;
    for (const record of incoming) {
      const isDeleted = household.deletedIds.has(record.id);
      if (!isDeleted && isNewer(record, table.get(record.id))) {
        table.set(record.id, record);
        hasChanged = true;
      }
    }
    if (hasChanged) {
      merged = {...merged, [name]: table};
    }
  }
  return merged;
}

function isNewer(record: HouseholdRecord, current?: HouseholdRecord): boolean {
  if (!current) {
    return true;
  }
  return record.updatedAt === current.updatedAt
    ? record.changeId > current.changeId
    : record.updatedAt > current.updatedAt;
}

function mergeEvents(household: Household, events: UsageEvent[]): Household {
  const {deletedIds} = household;
  const living = events.filter(
    event => !deletedIds.has(event.id) && !deletedIds.has(event.roomId),
  );
  let merged = household;
  for (const [roomId, incoming] of groupBy(living, event => event.roomId)) {
    const log = addEvents(logOf(merged, roomId), incoming);
    merged = withLog(merged, roomId, log);
  }
  return merged;
}

function applyDeletion(
  household: Household,
  {id, roomId}: Deletion,
): Household {
  if (household.deletedIds.has(id)) {
    return household;
  }
  const deletedIds = new Set(household.deletedIds).add(id);
  const marked = {...household, deletedIds};
  if (roomId !== undefined) {
    return withLog(marked, roomId, removeEvent(logOf(marked, roomId), id));
  }

  // A room's events go with it.
  const withoutLog = withLog(marked, id, []);
  const name = TABLE_NAMES.find(candidate => household[candidate].has(id));
  return name
    ? {...withoutLog, [name]: without(tableOf(household, name), id)}
    : withoutLog;
}

function withLog(
  household: Household,
  roomId: string,
  log: RoomLog,
): Household {
  if (log === logOf(household, roomId)) {
    return household;
  }
  const logs =
    log.length > 0
      ? new Map(household.logs).set(roomId, log)
      : without(household.logs, roomId);
  return {...household, logs};
}

function without<T>(table: Table<T>, id: string): Table<T> {
  const copy = new Map(table);
  copy.delete(id);
  return copy;
}
