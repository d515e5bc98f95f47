import {FORMAT_VERSION, type Change} from '../types/change';
import type {Household} from '../types/household';
import {chunk} from '../utils/lists';
import {TABLE_NAMES, tableOf} from './household';
import {eventsOf} from './roomLog';

// Sized to fit a change into one storage call.
const RECORDS_PER_CHANGE = 150;
const EVENTS_PER_CHANGE = 500;

/** All that an empty household needs in order to become a copy of another. */
export type Contents = Pick<Change, 'records' | 'events'>;

export function contentsOf(household: Household): Contents {
  return {
    records: TABLE_NAMES.flatMap(name => [
      ...tableOf(household, name).values(),
    ]),
    events: [...household.logs.values()].flatMap(eventsOf),
  };
}

export function contentsAsChanges(
  contents: Contents,
  newId: () => string,
): Change[] {
  return [
    ...chunk(contents.records, RECORDS_PER_CHANGE).map(records => ({records})),
    ...chunk(contents.events, EVENTS_PER_CHANGE).map(events => ({events})),
  ].map(part => changeAdding(part, newId()));
}

export function changeAdding(part: Partial<Contents>, id: string): Change {
  const {records = [], events = []} = part;
  return {version: FORMAT_VERSION, id, records, events, deletions: []};
}
