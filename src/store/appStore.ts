import {v4 as newId} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {dayAt} from '../domain/days';
import {SyncEngine} from '../sync/engine';
import type {Household, Table} from '../types/household';
import type {Day} from '../types/records';
import type {NotificationPermission, Services} from '../types/services';
import {defaultSettings, type Settings} from '../types/settings';
import type {Sharing} from '../types/sharing';
import {createWriteQueue, type WriteQueue} from './saving/writeQueue';
import {createSyncHost} from './sharingHost';

export interface AppState {
  /**
   * `tooNew`: a later version of the app wrote the stored data.
   * `keysLeft`: "Delete all data" is done, but for a keychain that failed.
   */
  status: 'loading' | 'ready' | 'failed' | 'tooNew' | 'keysLeft';
  today: Day;
  settings: Settings;
  households: Table<Household>;
  /** By household id. A private household has no entry. */
  sharing: Table<Sharing>;
  isSaveFailing: boolean;
  /** Where the copies of unreadable values are kept. */
  damagedKeys: string[];
  /** Missing until the phone has said. */
  notificationPermission?: NotificationPermission;
}

/** Actions are plain functions that take this as their first argument. */
export interface AppStore extends StoreApi<AppState> {
  services: Services;
  writes: WriteQueue;
  sync: SyncEngine;
}

export function createAppStore(services: Services): AppStore {
  const store = createStore<AppState>(() => ({
    status: 'loading',
    today: dayAt(services.clock.now()),
    settings: defaultSettings(newId()),
    households: new Map(),
    sharing: new Map(),
    isSaveFailing: false,
    damagedKeys: [],
  }));
  const writes = createWriteQueue(services.storage, isSaveFailing =>
    store.setState({isSaveFailing}),
  );
  // The store and the engine each hold the other, so one is completed late.
  const app = {...store, services, writes} as AppStore;
  app.sync = new SyncEngine(createSyncHost(app));
  return app;
}
