import {tableNameOf} from '../../domain/household';
import {logOf} from '../../domain/roomLog';
import type {Change} from '../../types/change';
import type {Household} from '../../types/household';
import type {StorageEntries} from '../../types/services';
import {logPrefix, recordPrefix} from './keys';

/** The stored values that differ once `changes` have turned `before` into `after`. */
export function changedEntries(
  before: Household,
  after: Household,
  changes: readonly Change[],
): StorageEntries {
  const entries = changedPages(before, after);
  const prefix = recordPrefix(after.id);
  for (const {records, deletions} of changes) {
    for (const record of records) {
      const hasWon = after[tableNameOf(record)].get(record.id) === record;
      if (hasWon) {
        entries[prefix + record.id] = JSON.stringify(record);
      }
    }
    for (const {id} of deletions) {
      entries[prefix + id] = JSON.stringify(null);
    }
  }
  return entries;
}

function changedPages(before: Household, after: Household): StorageEntries {
  const entries: StorageEntries = {};
  const roomIds = new Set([...before.logs.keys(), ...after.logs.keys()]);
  for (const roomId of roomIds) {
    const oldLog = logOf(before, roomId);
    const newLog = logOf(after, roomId);
    // A log is only ever rewritten from some page to its end.
    let page = Math.max(oldLog.length, newLog.length) - 1;
    for (; page >= 0 && oldLog[page] !== newLog[page]; page--) {
      // A page that is gone is emptied, as one transaction cannot also remove.
      entries[`${logPrefix(after.id)}${roomId}/${page}`] = JSON.stringify(
        newLog[page]?.events ?? [],
      );
    }
  }
  return entries;
}
