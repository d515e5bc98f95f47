import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {connectToEmulators} from '../../../dev/emulatorsClient';
import {
  createFirebaseCloud,
  type FirebaseClients,
} from '../../../src/services/firebase/cloud';
import {phonesOn} from '../../support/sharing/family';
import {keepNudging} from './nudge';

/** The app's real Firebase code. Only the saved account outlasts a restart. */
class EmulatorAccess {
  clients?: FirebaseClients;
  private name = randomUUID();
  private saved = new Map<string, string>();

  async load() {
    const persistence = getReactNativePersistence({
      getItem: async key => this.saved.get(key) ?? null,
      setItem: async (key, value) => {
        this.saved.set(key, value);
      },
      removeItem: async key => {
        this.saved.delete(key);
      },
    });
    this.clients = connectToEmulators(this.name, persistence);
    return createFirebaseCloud(this.clients);
  }

  async unload() {
    const app = this.clients?.auth.app;
    this.clients = undefined;
    if (app) {
      await deleteApp(app);
    }
  }
}

export function phonesOnEmulators() {
  const family = phonesOn(() => new EmulatorAccess());
  const stopNudging = keepNudging(async () =>
    family.phones.flatMap(phone => phone.sharing?.serverId ?? []),
  );
  afterAll(stopNudging);
  return family;
}
