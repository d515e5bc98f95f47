import {
  checkBackupSize,
  checkNoRoomIsMissing,
  openBackupText,
  readBackupEntries,
  type Backup,
} from '../domain/backup';
import {freeHouseholdName} from '../domain/householdNames';
import {RuleError} from '../domain/ruleError';
import {mapSlices, type OnProgress} from '../utils/slices';
import type {AppStore} from './appStore';
import {importHousehold} from './householdActions';

/** Null when the person cancels. Changes nothing on the phone. */
export async function pickBackup(
  app: AppStore,
  onProgress?: OnProgress,
): Promise<Backup | null> {
  const file = await app.services.filePicker.pickFile().catch(cannotOpen);
  if (!file) {
    return null;
  }
  checkBackupSize(file.sizeInBytes);
  return readBackup(await file.readText().catch(cannotOpen), onProgress);
}

export async function readBackup(
  text: string,
  onProgress?: OnProgress,
): Promise<Backup> {
  // Some apps hand over a file without its size.
  checkBackupSize(text.length);
  const {savedAt, entries} = openBackupText(text);
  const parts = await mapSlices(entries, readBackupEntries, onProgress);
  const records = parts.flatMap(part => part.records);
  const events = parts.flatMap(part => part.events);
  const contents = {records, events};
  checkNoRoomIsMissing(contents);
  return {savedAt, contents};
}

/** Adds the backup as a household of its own, so nothing is overwritten. */
export function restoreBackup(
  app: AppStore,
  {contents}: Backup,
  onProgress?: OnProgress,
): Promise<string> {
  const {households} = app.getState();
  const records = contents.records.map(record =>
    record.type === 'details'
      ? {...record, name: freeHouseholdName(households, record.name)}
      : record,
  );
  return importHousehold(app, {...contents, records}, onProgress);
}

function cannotOpen(): never {
  throw new RuleError(
    'This file could not be opened. Save it to this phone, then try again.',
  );
}
