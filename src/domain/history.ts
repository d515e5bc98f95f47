import type {Household, LogPage, RoomLog} from '../types/household';
import type {UsageEvent} from '../types/records';
import {memoize} from '../utils/memoize';
import {countAfter} from './replay';
import {eventsOf} from './roomLog';

export interface HistoryEntry {
  event: UsageEvent;
  /** From the replay: a late tap from another phone changes what a count found missing. */
  change: number;
  countAfter: number;
  /** The count that the room was added with. */
  isOpening: boolean;
}

/** A room's latest events, newest first. Older pages are not read. */
export function latestEntries(log: RoomLog, limit: number): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (let page = log.length - 1; page >= 0 && entries.length < limit; page--) {
    entries.push(...entriesOn(log[page], log[page - 1]));
  }
  return entries.slice(0, limit);
}

/** The restock, or the two halves of the move, that was recorded with a count. */
export function topUpRecordedWith(
  household: Household,
  count: UsageEvent,
): UsageEvent[] {
  return [...household.logs.values()]
    .flatMap(eventsOf)
    .filter(({at, deviceId}) => at === count.at && deviceId === count.deviceId)
    .filter(({kind}) => kind === 'restock' || kind === 'move');
}

const entriesOn = memoize(
  (page: LogPage, pageBefore: LogPage | undefined): HistoryEntry[] => {
    let count = pageBefore?.tally.count ?? 0;
    const entries = page.events.map((event, index) => {
      const before = count;
      count = countAfter(before, event);
      const isOpening = !pageBefore && index === 0;
      return {event, change: count - before, countAfter: count, isOpening};
    });
    return entries.reverse();
  },
);
