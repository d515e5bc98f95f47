import {randomGamma, randomLcg} from 'd3-random';
import {v4 as newId} from 'uuid';
import type {Contents} from '../../src/domain/contents';
import {DETAILS_ID} from '../../src/domain/household';
import type {Unstamped} from '../../src/types/change';
import type {HouseholdRecord, UsageEvent} from '../../src/types/records';
import {PRODUCTS, STORES} from './catalogue';

const DAY = 86_400_000;
/** The shape of the gamma distribution of the time between two rolls. */
const EVENNESS = 6;

export type Random = () => number;

export interface SimulatedRoom {
  name: string;
  rollsPerDay: number;
  threshold: number;
  /** Ends the room's history with a correction to this number. */
  endsWith?: number;
}

export interface Simulation {
  name: string;
  seed: number;
  now: number;
  days: number;
  rooms: SimulatedRoom[];
}

/** A household that taps every roll and buys a pack whenever a room is low. */
export function simulateHousehold(simulation: Simulation): Contents {
  const {name, seed, now, days, rooms} = simulation;
  const random = randomLcg(seed);
  const start = Math.round(now - days * DAY);
  const histories = rooms.map((room, index) =>
    simulateRoom(room, index, start + index, now, random),
  );
  const details: Unstamped<HouseholdRecord> = {
    type: 'details',
    id: DETAILS_ID,
    name,
    currency: 'USD',
    createdAt: start,
  };
  return {
    records: [
      ...[details, ...PRODUCTS].map(record => stamped(record, start)),
      ...histories.flatMap(history => history.records),
    ],
    events: histories.flatMap(history => history.events),
  };
}

/** The uneven moments at which a room finishes a roll. */
export function* rollTimes(
  start: number,
  rollsPerDay: number,
  random: Random,
): Generator<number, never> {
  const nextGap = randomGamma.source(random)(
    EVENNESS,
    DAY / rollsPerDay / EVENNESS,
  );
  let time = start;
  while (true) {
    time += Math.ceil(nextGap());
    yield time;
  }
}

export function stamped(
  record: Unstamped<HouseholdRecord>,
  updatedAt: number,
): HouseholdRecord {
  return {...record, updatedAt, changeId: newId()};
}

function simulateRoom(
  {name, rollsPerDay, threshold, endsWith}: SimulatedRoom,
  index: number,
  start: number,
  now: number,
  random: Random,
): Contents {
  const roomId = newId();
  const deviceId = newId();
  const usualProduct = PRODUCTS[index % PRODUCTS.length];
  const records = [
    stamped(
      {
        type: 'room',
        id: roomId,
        name,
        threshold,
        defaultProductId: usualProduct.id,
        isStorage: false,
        archived: false,
        createdAt: start,
      },
      start,
    ),
  ];
  const events: UsageEvent[] = [];
  let count = 0;

  function log(
    kind: UsageEvent['kind'],
    delta: number,
    at: number,
  ): UsageEvent {
    count += delta;
    const counted = kind === 'correction' ? count : undefined;
    const event = {id: newId(), roomId, kind, delta, counted, at, deviceId};
    const order = Math.max(at, (events.at(-1)?.order ?? 0) + 1);
    events.push({...event, order});
    return events[events.length - 1];
  }

  log('correction', threshold * 2 + 1, start);
  for (const at of rollTimes(start, rollsPerDay, random)) {
    if (at >= now) {
      break;
    }
    log('use', -1, at);
    if (count < threshold) {
      const product = random() < 0.7 ? usualProduct : pick(PRODUCTS, random);
      const restock = log('restock', product.rollsPerPack, at);
      records.push(...checkOffRecords(restock, product, random));
    }
  }
  if (endsWith !== undefined && endsWith !== count) {
    log('correction', endsWith - count, now);
  }
  return {records, events};
}

function checkOffRecords(
  {id, roomId, delta, at}: UsageEvent,
  product: (typeof PRODUCTS)[number],
  random: Random,
): HouseholdRecord[] {
  const itemId = newId();
  const price = (product.usualPrice ?? 0) * (0.85 + random() * 0.25);
  const records: Unstamped<HouseholdRecord>[] = [
    {
      type: 'purchase',
      id: newId(),
      productId: product.id,
      brand: product.brand,
      productName: product.name,
      sheetsPerRoll: product.sheetsPerRoll,
      roomId,
      packs: 1,
      rollsTotal: delta,
      pricePaid: Math.round(price / 10) * 10,
      store: pick(STORES, random),
      at,
      restocks: [{id, roomId}],
      itemIds: [itemId],
    },
    {
      type: 'item',
      id: itemId,
      source: 'auto',
      state: 'bought',
      roomId,
      productId: product.id,
      quantityRolls: delta,
      createdAt: at,
    },
  ];
  return records.map(record => stamped(record, at));
}

function pick<T>(options: T[], random: Random): T {
  return options[Math.floor(random() * options.length)];
}
