import {encodedLength} from '@stablelib/utf8';
import {changeAdding, type Contents} from '../domain/contents';
import type {Change} from '../types/change';

/** Well within the server's 256 kB, as a parcel is opened without a pause. */
const BYTES_PER_PARCEL = 80_000;

/** Splits changes into the groups that travel together. */
export function packChanges(changes: Iterable<Change>): Iterable<Change[]> {
  return packBySize(changes, bytesIn, BYTES_PER_PARCEL);
}

/** Gives a whole household as changes that each fill one parcel. */
export function* packContents(contents: Contents): Generator<Change, void> {
  // Numbered, so that a second try replaces the outbox entries of the first.
  let count = 0;
  const nextId = (): string => `part-${count++}`;
  for (const records of packBySize(
    contents.records,
    bytesIn,
    BYTES_PER_PARCEL,
  )) {
    yield changeAdding({records}, nextId());
  }
  for (const events of packBySize(contents.events, bytesIn, BYTES_PER_PARCEL)) {
    yield changeAdding({events}, nextId());
  }
}

/**
 * Splits items, in order, into packs whose sizes add up to at most `limit`. An
 * item that is larger than that has a pack to itself.
 */
export function* packBySize<Item>(
  items: Iterable<Item>,
  sizeOf: (item: Item) => number,
  limit: number,
): Generator<Item[], void> {
  let pack: Item[] = [];
  let packSize = 0;
  for (const item of items) {
    const size = sizeOf(item);
    if (pack.length > 0 && packSize + size > limit) {
      yield pack;
      pack = [];
      packSize = 0;
    }
    pack.push(item);
    packSize += size;
  }
  if (pack.length > 0) {
    yield pack;
  }
}

function bytesIn(value: object): number {
  return encodedLength(JSON.stringify(value));
}
