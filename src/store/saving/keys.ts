export const FORMAT_KEY = 'format';
export const SETTINGS_KEY = 'settings';
export const REMINDERS_KEY = 'reminders';
/** Present from the moment that "Delete all data" is confirmed until it is done. */
export const DELETING_ALL_KEY = 'deletingAll';

const HOUSEHOLDS = 'household';
const JOURNAL = 'journal/';
const DAMAGED = '#damaged-';

/** Every key of a household starts with this. */
function householdPrefix(householdId: string): string {
  return `${HOUSEHOLDS}/${householdId}/`;
}

/** The household that a key belongs to, if any. */
export function householdIdIn(key: string): string | undefined {
  const parts = key.split('/', 2);
  return parts[0] === HOUSEHOLDS ? parts[1] : undefined;
}

/** A household exists while this key does. Its other keys go when it is gone. */
export function listingKey(householdId: string): string {
  return `${householdPrefix(householdId)}listed`;
}

/** Followed by an id. Holds the record, or `null` once the id is deleted. */
export function recordPrefix(householdId: string): string {
  return `${householdPrefix(householdId)}record/`;
}

/** Followed by `<room id>/<page number>`. Holds that page's events. */
export function logPrefix(householdId: string): string {
  return `${householdPrefix(householdId)}log/`;
}

/** Holds part of a large save until all of it is in place. */
export function journalKey(part: number): string {
  return JOURNAL + part;
}

export function isJournalKey(key: string): boolean {
  return key.startsWith(JOURNAL) && !isDamagedKey(key);
}

/** Where the copy of an unreadable value is kept. */
export function damagedKey(key: string, fingerprint: string): string {
  return `${key}${DAMAGED}${fingerprint}`;
}

export function isDamagedKey(key: string): boolean {
  return key.includes(DAMAGED);
}
