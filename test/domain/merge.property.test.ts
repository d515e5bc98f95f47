import fc from 'fast-check';
import {emptyHousehold} from '../../src/domain/household';
import {applyChanges} from '../../src/domain/merge';
import {stampChange} from '../../src/domain/stamp';

const ROOMS = ['bath', 'closet', 'guest'];

const step = fc.record({
  phone: fc.nat(2),
  // A narrow range of unrelated times gives ties and clocks that jump about.
  now: fc.nat(30),
  action: fc.constantFrom(
    ...['edit', 'tap', 'manyTaps', 'restock', 'correct', 'count', 'move'],
    ...['undo', 'deleteRoom', 'catchUp'],
  ),
  roomId: fc.constantFrom(...ROOMS),
  amount: fc.integer({min: 1, max: 60}),
});

function draftFor({action, roomId, amount}, id, earlierChanges) {
  const event = (kind, delta, more = {}) => ({
    id,
    roomId,
    kind,
    delta,
    ...more,
  });
  switch (action) {
    case 'edit':
      return {records: [{type: 'room', id: roomId, threshold: amount}]};
    case 'tap':
      return {events: [event('use', -1)]};
    case 'manyTaps':
      return {
        events: Array.from({length: amount}, (_, tap) =>
          event('use', -1, {id: `${id}-${tap}`}),
        ),
      };
    case 'restock':
      return {events: [event('restock', amount)]};
    case 'correct':
      return {events: [event('correction', 0, {counted: amount})]};
    case 'count':
      return {events: [event('count', 0, {counted: amount})]};
    case 'move':
      return {
        events: [
          event('move', -amount, {id: `${id}-out`, roomId: 'closet'}),
          event('move', amount),
        ],
      };
    case 'undo': {
      const events =
        earlierChanges[amount % earlierChanges.length]?.events ?? [];
      return {
        deletions: events.map(undone => ({
          id: undone.id,
          roomId: undone.roomId,
        })),
      };
    }
    case 'deleteRoom':
      return {deletions: [{id: 'guest'}]};
  }
}

/** Three phones act on what each has seen so far. */
function changesFrom(steps) {
  const phones = [0, 1, 2].map(() => emptyHousehold('home'));
  const changes = [];
  steps.forEach((next, index) => {
    const {phone, now} = next;
    if (next.action === 'catchUp') {
      phones[phone] = applyChanges(phones[phone], changes);
      return;
    }
    const draft = draftFor(next, `event-${index}`, changes);
    const stamp = {
      changeId: `change-${index}`,
      now,
      deviceId: `phone-${phone}`,
    };
    changes.push(stampChange(phones[phone], draft, stamp));
    phones[phone] = applyChanges(phones[phone], changes.slice(-1));
  });
  return changes;
}

const deliveries = fc
  .array(step, {maxLength: 40, size: 'max'})
  .map(changesFrom)
  .chain(changes =>
    fc.record({
      inOrder: fc.constant(changes),
      shuffledTwice: fc.shuffledSubarray([...changes, ...changes], {
        minLength: changes.length * 2,
      }),
    }),
  );

const oneByOne = changes =>
  changes.reduce(
    (household, change) => applyChanges(household, [change]),
    emptyHousehold('home'),
  );

const SEEDED = {seed: 2027, numRuns: 200};

test('changes in any order, with repeats, give one household', () => {
  fc.assert(
    fc.property(deliveries, ({inOrder, shuffledTwice}) => {
      expect(oneByOne(shuffledTwice)).toEqual(oneByOne(inOrder));
    }),
    SEEDED,
  );
});

test('changes applied as one batch give the same household as one by one', () => {
  fc.assert(
    fc.property(deliveries, ({inOrder, shuffledTwice}) => {
      const atOnce = applyChanges(emptyHousehold('home'), shuffledTwice);

      expect(atOnce).toEqual(oneByOne(inOrder));
    }),
    SEEDED,
  );
});
