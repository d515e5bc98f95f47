import {emptyHousehold} from '../../src/domain/household';
import {applyChanges} from '../../src/domain/merge';
import {countOf, logOf} from '../../src/domain/roomLog';
import {stampChange} from '../../src/domain/stamp';

const BATH = {
  type: 'room',
  id: 'bath',
  name: 'Bath',
  threshold: 2,
  isStorage: false,
  archived: false,
  createdAt: 0,
};

const event = (id, kind, delta, counted) => ({
  events: [{id, roomId: 'bath', kind, delta, counted}],
});
const rename = name => ({records: [{...BATH, name}]});

function changeOn(household, now, draft, changeId = `change-${now}`) {
  return stampChange(household, draft, {changeId, now, deviceId: 'phone'});
}

const empty = emptyHousehold('home');
/** What both phones hold before they part: a bath with 8 rolls. */
const shared = applyChanges(empty, [
  changeOn(empty, 100, {
    records: [BATH],
    ...event('opening', 'correction', 8, 8),
  }),
]);

const madeAt = (now, draft, changeId) => changeOn(shared, now, draft, changeId);
const merged = (...changes) =>
  changes.reduce(
    (household, change) => applyChanges(household, [change]),
    shared,
  );

test('logs from two phones add up', () => {
  const home = merged(
    madeAt(200, event('a', 'use', -1)),
    madeAt(200, event('b', 'use', -1)),
  );

  expect(countOf(home, 'bath')).toBe(6);
});

test('a change that is already applied leaves the household untouched', () => {
  const change = madeAt(200, {...rename('Loo'), ...event('a', 'use', -1)});
  const home = merged(change);

  expect(applyChanges(home, [change])).toBe(home);
});

test('two people who both count 5 get 5', () => {
  const home = merged(
    madeAt(200, event('a', 'correction', -3, 5)),
    madeAt(300, event('b', 'correction', -3, 5)),
  );

  expect(countOf(home, 'bath')).toBe(5);
});

test('the replay stops at zero at every step', () => {
  const home = merged(
    madeAt(200, event('a', 'use', -8)),
    madeAt(300, event('b', 'use', -8)),
    madeAt(400, event('c', 'restock', 6)),
  );

  expect(countOf(home, 'bath')).toBe(6);
});

test('a tap that arrives after a later count is not used twice', () => {
  const home = merged(
    madeAt(300, event('count', 'count', -3, 5)),
    madeAt(200, event('late', 'use', -1)),
  );

  expect(logOf(home, 'bath')[0].shortfalls).toMatchObject([{rolls: 2}]);
});

test('the latest edit wins', () => {
  const home = merged(
    madeAt(300, rename('Later')),
    madeAt(200, rename('Earlier')),
  );

  expect(home.rooms.get('bath').name).toBe('Later');
});

test('edits made at one instant are settled by the change’s id', () => {
  const home = merged(
    madeAt(200, rename('B'), 'b'),
    madeAt(200, rename('A'), 'a'),
  );

  expect(home.rooms.get('bath').name).toBe('B');
});

test('an edit from a slow clock still beats the version that it edited', () => {
  const home = merged(madeAt(5, rename('Loo')));

  expect(home.rooms.get('bath').name).toBe('Loo');
});

test('a deletion beats a later edit', () => {
  const home = merged(
    madeAt(200, {deletions: [{id: 'bath'}]}),
    madeAt(300, rename('Loo')),
  );

  expect(home.rooms.size).toBe(0);
});

test('an event that arrives for a deleted room is dropped', () => {
  const home = merged(
    madeAt(300, {deletions: [{id: 'bath'}]}),
    madeAt(200, event('late', 'use', -1)),
  );

  expect(home.logs.size).toBe(0);
});

test('an undo that arrives before its tap still cancels it', () => {
  const home = merged(
    madeAt(300, {deletions: [{id: 'tap', roomId: 'bath'}]}),
    madeAt(200, event('tap', 'use', -1)),
  );

  expect(countOf(home, 'bath')).toBe(8);
});
