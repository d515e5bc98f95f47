import type {z} from 'zod';
import type {Change, Draft} from '../types/change';
import type {Household} from '../types/household';
import type {Services, StorageEntries} from '../types/services';
import type {Sharing} from '../types/sharing';

/** All that syncing needs from the store. */
export interface SyncHost {
  services: Pick<
    Services,
    'clock' | 'keychain' | 'loadCloud' | 'network' | 'system'
  >;
  /** They run in order, and a failed one is retried until it works. */
  writes: {
    save(entries: StorageEntries): Promise<void>;
    remove(keys: string[]): Promise<void>;
    removeWhere(matches: (key: string) => boolean): Promise<void>;
    settled(): Promise<void>;
  };
  storedKeys(prefix: string): Promise<string[]>;
  /** A damaged value is left out, kept and reported. */
  read<Value>(
    keys: string[],
    schema: z.ZodType<Value, Value>,
  ): Promise<Map<string, Value>>;

  household(householdId: string): Household;
  /** Records a change of this phone's own, which is then sent like any other. */
  commit(householdId: string, draft: Draft): void;
  /** Stores the changes and `alongside` in one transaction. */
  applyReceived(
    householdId: string,
    changes: Change[],
    alongside: StorageEntries,
  ): Promise<void>;
  addEmptyHousehold(
    householdId: string,
    alongside: StorageEntries,
  ): Promise<void>;
  /** Shows the state to screens. `undefined` means that it is not shared. */
  publish(householdId: string, sharing: Sharing | undefined): void;
}
