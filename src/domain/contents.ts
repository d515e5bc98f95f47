import {FORMAT_VERSION, type Change} from '../types/change';
import type {Household} from '../types/household';
import {chunk} from '../utils/lists';
import {TABLE_NAMES, tableOf} from './household';
import {eventsOf} from './roomLog';

// Sized to fit a change into one storage call and one server document.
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
  const asChange = (part: Partial<Contents>): Change => ({
    version: FORMAT_VERSION,
    id: newId(),
    records: [],
    events: [],
    deletions: [],
    ...part,
  });
  return [
    ...chunk(contents.records, RECORDS_PER_CHANGE).map(records => ({records})),
    ...chunk(contents.events, EVENTS_PER_CHANGE).map(events => ({events})),
  ].map(asChange);
}
