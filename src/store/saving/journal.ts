import {z} from 'zod';
import {
  KEYS_PER_CALL,
  type KeyValueStorage,
  type StorageEntries,
} from '../../types/services';
import {chunk} from '../../utils/lists';
import type {AppStore} from '../appStore';
import {journalKey} from './keys';
import {readValues} from './readValues';

/** Keeps a part under 1 MB, even if each entry is a full page of events. */
const ENTRIES_PER_PART = 50;

const partSchema = z.record(z.string(), z.string());

/**
 * Stores all of the entries or none. More than one transaction takes are first
 * packed into a journal of few values, which the next start can finish from.
 */
export async function saveWhole(
  storage: KeyValueStorage,
  entries: StorageEntries,
): Promise<void> {
  const pairs = Object.entries(entries);
  if (pairs.length <= KEYS_PER_CALL) {
    return storage.setMany(entries);
  }
  const parts = chunk(pairs, ENTRIES_PER_PART).map(Object.fromEntries);
  const journal = Object.fromEntries(
    parts.map((part, index) => [journalKey(index), JSON.stringify(part)]),
  );
  await storage.setMany(journal);
  await unpack(storage, parts, Object.keys(journal));
}

/** Finishes the large save that a kill cut short. */
export async function finishJournal(
  app: AppStore,
  journalKeys: string[],
): Promise<void> {
  const parts = await readValues(app, journalKeys, partSchema);
  await unpack(app.services.storage, [...parts.values()], journalKeys);
}

async function unpack(
  storage: KeyValueStorage,
  parts: StorageEntries[],
  journalKeys: string[],
): Promise<void> {
  for (const part of parts) {
    await storage.setMany(part);
  }
  await storage.removeMany(journalKeys);
}
