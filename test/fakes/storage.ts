import type {KeyValueStorage, StorageEntries} from '../../src/types/services';

export class FakeStorage implements KeyValueStorage {
  entries: StorageEntries;
  /** What each successful `setMany` wrote, oldest first. */
  writes: StorageEntries[] = [];
  failsReads = false;
  failsWrites = false;
  isKilled = false;
  private writesBeforeKill = Infinity;

  constructor(entries: StorageEntries = {}) {
    this.entries = {...entries};
  }

  /** The nth write or removal from now is lost, and so is every later one. */
  killAtWrite(n: number) {
    this.writesBeforeKill = n - 1;
  }

  /** What the app would find at its next start. */
  afterRestart() {
    return new FakeStorage(this.entries);
  }

  async getAllKeys() {
    this.beginRead();
    return Object.keys(this.entries);
  }

  async getMany(keys: string[]) {
    this.beginRead();
    return Object.fromEntries(
      keys.map(key => [key, this.entries[key] ?? null]),
    );
  }

  async setMany(entries: StorageEntries) {
    if (Object.keys(entries).length > 999) {
      throw new Error('Too many SQL variables');
    }
    this.beginWrite();
    Object.assign(this.entries, entries);
    this.writes.push(entries);
  }

  async removeMany(keys: string[]) {
    this.beginWrite();
    keys.forEach(key => delete this.entries[key]);
  }

  private beginRead() {
    if (this.failsReads) {
      throw new Error('The disk cannot be read');
    }
  }

  private beginWrite() {
    if (this.failsWrites) {
      throw new Error('The disk is full');
    }
    if (this.writesBeforeKill === 0) {
      this.isKilled = true;
      throw new Error('The app was killed');
    }
    this.writesBeforeKill -= 1;
  }
}
