import {z} from 'zod';
import {FORMAT_VERSION} from '../types/change';
import type {Household} from '../types/household';
import {
  recordSchema,
  usageEventSchema,
  type HouseholdRecord,
  type UsageEvent,
} from '../types/records';
import {parseJson} from '../utils/json';
import {contentsOf, type Contents} from './contents';
import {detailsOf, emptyHousehold} from './household';
import {mergeRecords} from './merge';
import {RuleError} from './ruleError';

const FILE_KIND = 'spareroll-backup';
const MOST_MEGABYTES = 50;

const NOT_A_BACKUP =
  'This file is not a Spareroll backup. Choose the .json file that “Back up this home” made.';
const CUT_SHORT =
  'This backup is cut short, or an edit broke it. Send or download the original again.';
const ROOM_MISSING =
  'This backup is damaged: it holds history for a room that is missing from it. Try another copy of it.';
const EMPTY = 'This file is empty. Send or download the backup again.';
const TOO_NEW =
  'A newer version of Spareroll made this backup. Update the app, then try again.';

/** A backup is JSON, with one of these on each line. */
type BackupEntry = HouseholdRecord | UsageEvent;

export interface Backup {
  savedAt: number;
  contents: Contents;
}

interface BackupSummary {
  homeName: string;
  rooms: number;
  events: number;
  purchases: number;
  products: number;
}

const headingSchema = z.object({kind: z.literal(FILE_KIND), version: z.int()});
const fileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  savedAt: usageEventSchema.shape.at,
  entries: z.custom<unknown[]>(Array.isArray),
});
const compiledEventSchema = z.compile(usageEventSchema);
const compiledRecordSchema = z.compile(recordSchema);

/** Without the events of an unreadable room, which would have the file refused. */
export function backupEntriesOf(household: Household): BackupEntry[] {
  const logs = new Map(
    [...household.logs].filter(([roomId]) => household.rooms.has(roomId)),
  );
  const {records, events} = contentsOf({...household, logs});
  return [...records, ...events];
}

export function backupLines(entries: BackupEntry[]): string {
  return entries.map(entry => JSON.stringify(entry)).join(',\n');
}

/** Puts blocks of `backupLines` together as a file. */
export function backupText(savedAt: number, blocks: string[]): string {
  const heading = `"kind":"${FILE_KIND}","version":${FORMAT_VERSION},"savedAt":${savedAt}`;
  return `{${heading},"entries":[\n${blocks.join(',\n')}\n]}\n`;
}

export function checkBackupSize(bytes: number): void {
  if (bytes > MOST_MEGABYTES * 1_000_000) {
    throw new RuleError(
      `This file is over ${MOST_MEGABYTES} MB, which is more than a backup can hold.`,
    );
  }
}

/** Leaves the entries unchecked, so that they can be read a slice at a time. */
export function openBackupText(text: string): z.infer<typeof fileSchema> {
  // Trimming also drops a byte order mark.
  const trimmed = text.trim();
  if (trimmed === '') {
    throw new RuleError(EMPTY);
  }
  const json = parseJson(trimmed);
  const heading = headingSchema.safeParse(json);
  if (!heading.success) {
    const startsAsOurs = trimmed.slice(0, 100).includes(`"${FILE_KIND}"`);
    throw new RuleError(startsAsOurs ? CUT_SHORT : NOT_A_BACKUP);
  }
  if (heading.data.version > FORMAT_VERSION) {
    throw new RuleError(TOO_NEW);
  }
  return read(json, fileSchema);
}

export function readBackupEntries(entries: unknown[]): Contents {
  const contents: Contents = {records: [], events: []};
  for (const entry of entries) {
    if (typeof entry === 'object' && entry !== null && 'type' in entry) {
      contents.records.push(read(entry, compiledRecordSchema));
    } else {
      contents.events.push(read(entry, compiledEventSchema));
    }
  }
  return contents;
}

export function checkNoRoomIsMissing({records, events}: Contents): void {
  const rooms = records.filter(record => record.type === 'room');
  const roomIds = new Set(rooms.map(room => room.id));
  if (events.some(event => !roomIds.has(event.roomId))) {
    throw new RuleError(ROOM_MISSING);
  }
}

export function backupSummaryOf({contents}: Backup): BackupSummary {
  const household = mergeRecords(emptyHousehold('backup'), contents.records);
  return {
    homeName: detailsOf(household).name,
    rooms: household.rooms.size,
    events: contents.events.length,
    purchases: household.purchases.size,
    products: household.products.size,
  };
}

function read<Value>(json: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    const field = result.error.issues[0].path.join('.') || 'entries';
    throw new RuleError(
      `This backup is damaged: a value for “${field}” is missing or wrong. Try another copy of it.`,
    );
  }
  return result.data;
}
