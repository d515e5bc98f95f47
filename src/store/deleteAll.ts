import {v4 as newId} from 'uuid';
import {defaultSettings} from '../types/settings';
import type {AppState, AppStore} from './appStore';
import {DELETING_ALL_KEY} from './saving/keys';
import {isPendingLeaveKey, leaveAllHouseholds} from './sharingActions';

/** Works offline. The next start finishes what a kill or a failure cuts short. */
export async function deleteAllData(app: AppStore): Promise<void> {
  await app.writes.save({[DELETING_ALL_KEY]: JSON.stringify(true)});
  // Closes the screens, so that nothing is added while the rest is deleted.
  app.setState({status: 'loading'});
  app.setState(await finishDeletingAll(app));
}

/** Safe to repeat. Gives the state of a fresh install, once everything is gone. */
export async function finishDeletingAll(
  app: AppStore,
): Promise<Partial<AppState>> {
  const {keychain, reminders} = app.services;
  leaveAllHouseholds(app);
  // If this fails, the next plan cancels what is still pending.
  await reminders.cancelAll().catch(() => {});
  await app.writes.removeWhere(
    key => key !== DELETING_ALL_KEY && !isPendingLeaveKey(key),
  );
  try {
    for (const name of await keychain.names()) {
      await keychain.remove(name);
    }
  } catch {
    return {status: 'keysLeft'};
  }
  await app.writes.remove([DELETING_ALL_KEY]);
  return {
    status: 'ready',
    households: new Map(),
    settings: defaultSettings(newId()),
    damagedKeys: [],
  };
}
