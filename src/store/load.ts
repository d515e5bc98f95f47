import {z} from 'zod';
import {FORMAT_VERSION} from '../types/change';
import type {Household} from '../types/household';
import {settingsSchema} from '../types/settings';
import {groupBy} from '../utils/lists';
import type {AppState, AppStore} from './appStore';
import {finishDeletingAll} from './deleteAll';
import {finishJournal} from './saving/journal';
import {
  DELETING_ALL_KEY,
  FORMAT_KEY,
  householdIdIn,
  isDamagedKey,
  isJournalKey,
  listingKey,
  SETTINGS_KEY,
} from './saving/keys';
import {readHousehold} from './saving/readHousehold';
import {readValues} from './saving/readValues';

/** Reads what the phone has stored. After a failure, call it again to retry. */
export async function loadStoredData(app: AppStore): Promise<void> {
  app.setState({status: 'loading'});
  try {
    app.setState(await readState(app));
  } catch {
    app.setState({status: 'failed'});
  }
}

async function readState(app: AppStore): Promise<Partial<AppState>> {
  const format = await readValues(app, [FORMAT_KEY], z.int());
  if ((format.get(FORMAT_KEY) ?? FORMAT_VERSION) > FORMAT_VERSION) {
    return {status: 'tooNew'};
  }

  const storedKeys = await app.services.storage.getAllKeys();
  const journalKeys = storedKeys.filter(isJournalKey);
  if (journalKeys.length > 0) {
    await finishJournal(app, journalKeys);
    return readState(app);
  }

  const keys = groupBy(storedKeys, isDamagedKey);
  app.setState({damagedKeys: keys.get(true) ?? []});
  const settings = await readValues(app, [SETTINGS_KEY], settingsSchema);
  await app.sync.load(keys.get(false) ?? []);
  if (keys.get(false)?.includes(DELETING_ALL_KEY)) {
    return finishDeletingAll(app);
  }
  return {
    status: 'ready',
    settings: settings.get(SETTINGS_KEY) ?? app.getState().settings,
    households: await readHouseholds(app, keys.get(false) ?? []),
  };
}

async function readHouseholds(
  app: AppStore,
  allKeys: string[],
): Promise<Map<string, Household>> {
  const households = new Map<string, Household>();
  for (const [id, keys] of groupBy(allKeys, householdIdIn)) {
    if (id === undefined) {
      continue;
    }
    if (keys.includes(listingKey(id))) {
      households.set(id, await readHousehold(app, id, keys));
    } else {
      // Left by a restore or a deletion that was cut short.
      app.writes.removeWhere(key => householdIdIn(key) === id);
    }
  }
  return households;
}
