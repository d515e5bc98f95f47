import type {Household, LogPage, RoomLog, Tally} from '../types/household';
import type {UsageEvent} from '../types/records';
import {chunk, compareText} from '../utils/lists';
import {EMPTY_TALLY, replayPage} from './replay';

/** Each page is one stored value, so this bounds what a tap writes. */
export const EVENTS_PER_PAGE = 50;

const EMPTY_LOG: RoomLog = [];

export function logOf(household: Household, roomId: string): RoomLog {
  return household.logs.get(roomId) ?? EMPTY_LOG;
}

export function tallyOf(log: RoomLog): Tally {
  return log.at(-1)?.tally ?? EMPTY_TALLY;
}

/** The recorded number of rolls in a room. */
export function countOf(household: Household, roomId: string): number {
  return tallyOf(logOf(household, roomId)).count;
}

export function eventsOf(log: RoomLog): UsageEvent[] {
  return log.flatMap(page => page.events);
}

/** The latest count or correction, and the events after it. */
export function eventsFromLastCheck(log: RoomLog): UsageEvent[] {
  const isCheck = (event: UsageEvent): boolean => event.counted !== undefined;
  const page = lastPageWhere(log, ({events}) => events.some(isCheck));
  const events = eventsOf(log.slice(page));
  return events.slice(events.map(isCheck).lastIndexOf(true));
}

export function highestOrder(log: RoomLog): number {
  const index = lastPageWhere(log, page => page.events.length > 0);
  return log[index]?.events.at(-1)?.order ?? 0;
}

/** Adds pages of events, already in replay order, to the end of a log. */
export function appendPages(
  log: RoomLog,
  pages: readonly (readonly UsageEvent[])[],
): RoomLog {
  const appended = [...log];
  for (const events of pages) {
    appended.push(replayPage(events, tallyOf(appended)));
  }
  return appended;
}

/** Puts events in their place in the replay, and skips those already there. */
export function addEvents(log: RoomLog, events: UsageEvent[]): RoomLog {
  const [earliest] = [...events].sort(inReplayOrder);
  const startsBeforeThem = ({events: [first]}: LogPage): boolean =>
    first !== undefined && inReplayOrder(first, earliest) <= 0;
  const from = Math.max(0, lastPageWhere(log, startsBeforeThem));

  const known = eventsOf(log.slice(from));
  const byId = new Map([...events, ...known].map(event => [event.id, event]));
  if (byId.size === known.length) {
    return log;
  }
  return rewriteFrom(log, from, [...byId.values()].sort(inReplayOrder));
}

export function removeEvent(log: RoomLog, eventId: string): RoomLog {
  const from = lastPageWhere(log, page =>
    page.events.some(event => event.id === eventId),
  );
  if (from === -1) {
    return log;
  }
  const kept = eventsOf(log.slice(from)).filter(event => event.id !== eventId);
  return rewriteFrom(log, from, kept);
}

function rewriteFrom(
  log: RoomLog,
  from: number,
  events: UsageEvent[],
): RoomLog {
  return appendPages(log.slice(0, from), chunk(events, EVENTS_PER_PAGE));
}

function inReplayOrder(a: UsageEvent, b: UsageEvent): number {
  return a.order - b.order || compareText(a.id, b.id);
}

/** Searches from the newest page, where nearly every change lands. */
function lastPageWhere(
  log: RoomLog,
  matches: (page: LogPage) => boolean,
): number {
  let index = log.length - 1;
  while (index >= 0 && !matches(log[index])) {
    index--;
  }
  return index;
}
