import {contentsOf} from '../domain/contents';
import {changeSchema, type Change} from '../types/change';
import {failedWith} from '../types/cloud';
import type {StorageEntries} from '../types/services';
import type {Link} from '../types/sharing';
import {yieldToScreen} from '../utils/slices';
import type {SyncHost} from './host';
import {packChanges, packContents} from './packing';
import {sharingKey} from './storageKeys';

/** A way to the server under the current key. */
export interface Route {
  send(changes: Change[]): Promise<void>;
  onFailure(error: unknown): void;
}

/** Keeps this phone's changes, one stored value each, until the server has them. */
export class Outbox {
  readonly waiting = new Map<string, Change>();
  /** Refused by the server. They wait again whenever the route changes. */
  readonly refused = new Map<string, Change>();
  /** Resolves once all that can be sent for now has been. */
  idle = Promise.resolve();
  private readonly prefix: string;
  private route?: Route;
  private isSending = false;

  constructor(
    private readonly host: SyncHost,
    private readonly ids: Pick<Link, 'householdId' | 'serverId'>,
    private readonly onChange: () => void,
  ) {
    this.prefix = sharingKey(ids.serverId, 'outbox/');
  }

  async load(): Promise<void> {
    const keys = await this.host.storedKeys(this.prefix);
    const stored = await this.host.read(keys, changeSchema);
    stored.forEach(change => this.waiting.set(change.id, change));
    if (stored.size < keys.length) {
      // Whatever an unreadable entry added is also in the household.
      await this.addWholeHousehold();
      await this.host.writes.remove(
        keys.filter(key => !this.waiting.has(key.slice(this.prefix.length))),
      );
    }
  }

  /** To be stored in the same transaction as the change itself. */
  entryFor(change: Change): StorageEntries {
    return {[this.prefix + change.id]: JSON.stringify(change)};
  }

  /** Takes a change whose entry is already queued to be stored. */
  add(change: Change): void {
    this.waiting.set(change.id, change);
    this.onChange();
    this.startSending();
  }

  async addWholeHousehold(): Promise<void> {
    const contents = contentsOf(this.host.household(this.ids.householdId));
    for (const change of packContents(contents)) {
      await this.host.writes.save(this.entryFor(change));
      this.add(change);
      await yieldToScreen();
    }
  }

  setRoute(route: Route | undefined): void {
    this.route = route;
    this.refused.forEach(change => this.waiting.set(change.id, change));
    this.refused.clear();
    this.onChange();
    this.startSending();
  }

  private startSending(): void {
    if (!this.isSending) {
      this.idle = this.sendAll();
    }
  }

  /** One parcel at a time. Offline it stays pending, so none is sent twice. */
  private async sendAll(): Promise<void> {
    this.isSending = true;
    while (this.route && this.waiting.size > 0) {
      const [pack] = packChanges(this.waiting.values());
      // Others must never hold a change that a kill could take from this phone.
      await this.host.writes.settled();
      if (this.route) {
        await this.send(pack, this.route);
        this.onChange();
      }
    }
    this.isSending = false;
  }

  private async send(pack: Change[], route: Route): Promise<void> {
    try {
      await route.send(pack);
      pack.forEach(change => this.waiting.delete(change.id));
      this.host.writes.remove(pack.map(change => this.prefix + change.id));
    } catch (error) {
      // A newer route may have a newer key, so it gets its own try.
      if (route === this.route) {
        this.handleFailure(error, pack, route);
      }
    }
  }

  private handleFailure(error: unknown, pack: Change[], route: Route): void {
    if (failedWith(error, 'denied')) {
      for (const change of pack) {
        this.waiting.delete(change.id);
        this.refused.set(change.id, change);
      }
    } else {
      this.route = undefined;
      route.onFailure(error);
    }
  }
}
