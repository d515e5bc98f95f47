import {latestEntries} from '../../src/domain/history';
import {appendPages, EVENTS_PER_PAGE} from '../../src/domain/roomLog';
import type {UsageEvent} from '../../src/types/records';
import {chunk} from '../../src/utils/lists';

type Happening = Pick<UsageEvent, 'kind' | 'delta' | 'counted'>;

const USE: Happening = {kind: 'use', delta: -1};

function logOpeningWith(rolls: number, later: Happening[]) {
  const opening: Happening = {kind: 'correction', delta: rolls, counted: rolls};
  const events = [opening, ...later].map((happening, order) => ({
    ...happening,
    id: `event-${order}`,
    roomId: 'bath',
    deviceId: 'phone',
    at: order,
    order,
  }));
  return appendPages([], chunk(events, EVENTS_PER_PAGE));
}

test('lists the newest event first, each with the count that it left', () => {
  const log = logOpeningWith(8, [USE, {kind: 'restock', delta: 6}]);

  expect(latestEntries(log, 10).map(entry => entry.countAfter)).toEqual([
    13, 7, 8,
  ]);
});

test('carries the count from one page to the next', () => {
  const log = logOpeningWith(100, Array(51).fill(USE));

  expect(latestEntries(log, 4).map(entry => entry.countAfter)).toEqual([
    49, 50, 51, 52,
  ]);
});

test('only the very first event is the opening count', () => {
  const log = logOpeningWith(100, Array(60).fill(USE));

  expect(
    latestEntries(log, 100).filter(entry => entry.isOpening),
  ).toMatchObject([{countAfter: 100}]);
});

test('a tap that arrived late is no longer among the rolls that a count missed', () => {
  const log = logOpeningWith(8, [USE, {kind: 'count', delta: -3, counted: 5}]);

  expect(latestEntries(log, 1)).toMatchObject([{change: -2}]);
});

test('does not read pages older than those it lists', () => {
  const log = logOpeningWith(999, Array(500).fill(USE));
  const readOldEvents = jest.fn();
  Object.defineProperty(log[0], 'events', {get: readOldEvents});

  latestEntries(log, 30);

  expect(readOldEvents).not.toHaveBeenCalled();
});
