import {randomUUID} from 'node:crypto';
import {newKeyring} from '../../src/sync/crypto/keyring';
import {sealChanges} from '../../src/sync/crypto/parcels';
import {packBySize, packChanges, packContents} from '../../src/sync/packing';
import type {Purchase, UsageEvent} from '../../src/types/records';

const NOW = Date.UTC(2027, 2, 10);
const UID = 'a'.repeat(28);

const anEvent = (): UsageEvent => ({
  id: randomUUID(),
  roomId: randomUUID(),
  kind: 'use',
  delta: -1,
  at: NOW,
  order: NOW,
  deviceId: randomUUID(),
  byMemberId: UID,
});

const purchaseFor50Rooms = (): Purchase => ({
  type: 'purchase',
  id: randomUUID(),
  updatedAt: NOW,
  changeId: randomUUID(),
  store: '🧻'.repeat(60),
  roomId: randomUUID(),
  packs: 10,
  rollsTotal: 300,
  at: NOW,
  restocks: Array.from({length: 50}, () => ({
    id: randomUUID(),
    roomId: randomUUID(),
  })),
  itemIds: [],
});

const packNumbers = (numbers: number[]) => [...packBySize(numbers, n => n, 10)];

test('packs are filled in order, up to the limit', () => {
  expect(packNumbers([4, 6, 1, 5, 5])).toEqual([[4, 6], [1, 5], [5]]);
});

test('an item over the limit has a pack to itself', () => {
  expect(packNumbers([1, 11, 1])).toEqual([[1], [11], [1]]);
});

test('a first share of 20,000 events takes at most 100 parcels', () => {
  const events = Array.from({length: 20_000}, anEvent);

  const parcels = [...packChanges(packContents({records: [], events}))];

  expect(parcels.flat().flatMap(change => change.events)).toHaveLength(20_000);
  expect(parcels.length).toBeLessThanOrEqual(100);
});

test("the largest records still make parcels within the server's limit", () => {
  const records = Array.from({length: 100}, purchaseFor50Rooms);

  const sizes = [...packChanges(packContents({records, events: []}))].map(
    changes => sealChanges(newKeyring(), 'home', changes).ciphertext.length,
  );

  expect(Math.max(...sizes)).toBeLessThanOrEqual(256_000);
});
