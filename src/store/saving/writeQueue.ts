import type {KeyValueStorage, StorageEntries} from '../../types/services';
import {saveWhole} from './journal';

const RETRY_DELAY = 3000;

/**
 * Runs writes one at a time, in order. One that fails is retried until it
 * works and holds back the rest, so storage never skips an action.
 */
export interface WriteQueue {
  /** Resolves once the entries are stored. A kill leaves all of them or none. */
  save(entries: StorageEntries): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Also removes matching keys that earlier writes in the queue will add. */
  removeWhere(matches: (key: string) => boolean): Promise<void>;
  /** Resolves once everything queued so far is stored. */
  settled(): Promise<void>;
  retryNow(): void;
  /** Gives up the timed retries, for when the app shuts down. */
  stopRetrying(): void;
}

export function createWriteQueue(
  storage: KeyValueStorage,
  reportFailing: (isFailing: boolean) => void,
): WriteQueue {
  let last = Promise.resolve();
  let retry: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function waitForRetry(): Promise<void> {
    return new Promise(resolve => {
      retry = resolve;
      retryTimer = setTimeout(resolve, RETRY_DELAY);
    });
  }

  async function writeUntilDone(write: () => Promise<void>): Promise<void> {
    try {
      await write();
    } catch {
      reportFailing(true);
      await waitForRetry();
      clearTimeout(retryTimer);
      await writeUntilDone(write);
      reportFailing(false);
    }
  }

  function enqueue(write: () => Promise<void>): Promise<void> {
    last = last.then(() => writeUntilDone(write));
    return last;
  }

  return {
    save: entries => enqueue(() => saveWhole(storage, entries)),
    remove: keys => enqueue(() => storage.removeMany(keys)),
    removeWhere: matches =>
      enqueue(async () => {
        const keys = await storage.getAllKeys();
        await storage.removeMany(keys.filter(matches));
      }),
    settled: () => last,
    retryNow: () => retry?.(),
    stopRetrying: () => clearTimeout(retryTimer),
  };
}
