import {emptyHousehold} from '../domain/household';
import type {SyncHost} from '../sync/host';
import type {AppStore} from './appStore';
import {commit, requireHousehold, saveChanges} from './commit';
import {listingEntries} from './householdActions';
import {isDamagedKey} from './saving/keys';
import {readValues} from './saving/readValues';

/** The store as the sync engine sees it. */
export function createSyncHost(app: AppStore): SyncHost {
  return {
    services: app.services,
    writes: app.writes,

    async storedKeys(prefix) {
      const keys = await app.services.storage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix) && !isDamagedKey(key));
    },

    read: (keys, schema) => readValues(app, keys, schema),

    household: id => requireHousehold(app, id),

    commit: (id, draft) => commit(app, id, draft),

    applyReceived: (id, changes, alongside) =>
      saveChanges(app, requireHousehold(app, id), changes, alongside),

    addEmptyHousehold: (id, alongside) =>
      saveChanges(app, emptyHousehold(id), [], {
        ...listingEntries(id),
        ...alongside,
      }),

    publish(id, state) {
      const sharing = new Map(app.getState().sharing);
      if (state) {
        sharing.set(id, state);
      } else {
        sharing.delete(id);
      }
      app.setState({sharing});
    },
  };
}
