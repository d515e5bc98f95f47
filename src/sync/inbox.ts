import {z} from 'zod';
import type {Change} from '../types/change';
import type {Parcel} from '../types/cloud';
import type {StorageEntries} from '../types/services';
import type {Link} from '../types/sharing';
import type {Keyring} from './crypto/keyring';
import {openChanges} from './crypto/parcels';
import type {SyncHost} from './host';
import {sharingKey} from './storageKeys';

const cursorSchema = z.object({
  /** The server's time on the latest parcel that was received. */
  at: z.number(),
  /** This phone's time when it last heard from the server. */
  syncedAt: z.number().optional(),
});

const parcelSchema = z.object({
  id: z.string(),
  at: z.number(),
  deviceId: z.string(),
  epoch: z.int(),
  ciphertext: z.string(),
});

/** Applies parcels to the household, and remembers how far it has got. */
export class Inbox {
  cursor: z.infer<typeof cursorSchema> = {at: 0};
  /** The storage keys of the parcels that could not be opened. */
  setAsideKeys = new Set<string>();
  private readonly cursorKey: string;
  private readonly asidePrefix: string;

  constructor(
    private readonly host: SyncHost,
    private readonly ids: Pick<Link, 'householdId' | 'serverId' | 'deviceId'>,
  ) {
    this.cursorKey = sharingKey(ids.serverId, 'cursor');
    this.asidePrefix = sharingKey(ids.serverId, 'aside/');
  }

  async load(): Promise<void> {
    const stored = await this.host.read([this.cursorKey], cursorSchema);
    this.cursor = stored.get(this.cursorKey) ?? this.cursor;
    this.setAsideKeys = new Set(await this.host.storedKeys(this.asidePrefix));
  }

  async readSetAside(): Promise<Parcel[]> {
    const stored = await this.host.read([...this.setAsideKeys], parcelSchema);
    return [...stored.values()];
  }

  /** Stores the changes, what would not open and the cursor in one transaction. */
  async accept(parcels: Parcel[], keyring: Keyring): Promise<void> {
    const {householdId, serverId, deviceId} = this.ids;
    const changes: Change[] = [];
    const entries: StorageEntries = {};
    const recoveredKeys: string[] = [];

    for (const parcel of parcels.filter(each => each.deviceId !== deviceId)) {
      const key = this.asidePrefix + parcel.id;
      const opened = openChanges(keyring, serverId, parcel);
      changes.push(...(opened ?? []));
      if (!opened) {
        entries[key] = JSON.stringify(parcel);
        this.setAsideKeys.add(key);
      } else if (this.setAsideKeys.delete(key)) {
        recoveredKeys.push(key);
      }
    }

    this.cursor = {
      at: Math.max(this.cursor.at, ...parcels.map(parcel => parcel.at)),
      syncedAt: this.host.services.clock.now(),
    };
    entries[this.cursorKey] = JSON.stringify(this.cursor);
    await this.host.applyReceived(householdId, changes, entries);
    if (recoveredKeys.length > 0) {
      await this.host.writes.remove(recoveredKeys);
    }
  }
}
