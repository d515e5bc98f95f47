import {contentsOf} from '../../../src/domain/contents';
import {createAppStore, type AppStore} from '../../../src/store/appStore';
import {
  createInvite,
  joinHousehold,
  makePrivate,
  removeMember,
  shareHousehold,
} from '../../../src/store/sharingActions';
import {activeSharing, syncStateOf} from '../../../src/store/sharingSelectors';
import {startApp} from '../../../src/store/startApp';
import {loadKeyring} from '../../../src/sync/storedKeyring';
import type {Cloud} from '../../../src/types/cloud';
import {compareText} from '../../../src/utils/lists';
import {fakeServices} from '../../fakes/services';
import {homeIn, rollsIn} from '../store';
import {eventually} from './eventually';
import {Process} from './process';

/** A phone's way to a fake server or to the emulators. It keeps the account. */
export interface CloudAccess {
  load(): Promise<Cloud>;
  /** Drops what the SDK holds only in memory. */
  unload?(): Promise<void>;
}

/** The real store and sync engine over a fake phone, with no screens. */
export class Phone<Access extends CloudAccess = CloudAccess> {
  readonly device = fakeServices();
  app!: AppStore;
  process!: Process;
  private stopApp = () => {};

  constructor(
    readonly name: string,
    readonly cloud: Access,
  ) {}

  get home() {
    return homeIn(this.app);
  }

  get sharing() {
    return activeSharing(this.app.getState())!;
  }

  get state() {
    return this.sharing ? syncStateOf(this.sharing) : 'private';
  }

  get memberNames() {
    return this.sharing.members.map(member => member.displayName);
  }

  /** The household in a form that is equal on phones that agree. */
  get contents() {
    const {records, events} = contentsOf(this.home);
    return [...records, ...events].sort((a, b) => compareText(a.id, b.id));
  }

  get sharingKeys() {
    const keys = Object.keys(this.device.storage.entries);
    return keys.filter(key => key.startsWith('sharing/'));
  }

  async keyring() {
    return (await loadKeyring(this.device.keychain, this.sharing.serverId))!;
  }

  async start() {
    const process = new Process();
    this.process = process;
    this.app = createAppStore({
      ...this.device,
      storage: process.guard(this.device.storage),
      keychain: process.guard(this.device.keychain),
      loadCloud: async () =>
        process.guard(await process.guard(this.cloud).load()),
    });
    this.stopApp = startApp(this.app);
    await eventually(() => expect(this.app.getState().status).toBe('ready'));
  }

  async kill() {
    this.process.isKilled = true;
    this.stopApp();
    await this.cloud.unload?.();
  }

  /** Lets the writes that are queued finish, unless the app is already dead. */
  async restart() {
    if (!this.process.isKilled) {
      await this.app.writes.settled();
    }
    await this.kill();
    await this.start();
  }

  setOnline(isOnline: boolean) {
    this.device.network.setOnline(isOnline);
  }

  reaches(state: Phone['state']) {
    return eventually(() =>
      expect({...this.sharing, state: this.state}).toEqual(
        expect.objectContaining({state}),
      ),
    );
  }

  shows(roomId: string, rolls: number) {
    return eventually(() => expect(rollsIn(this.app, roomId)).toBe(rolls));
  }

  share() {
    shareHousehold(this.app, this.home.id, this.name);
  }

  invite() {
    return createInvite(this.app, this.home.id);
  }

  join(invite: string) {
    return joinHousehold(this.app, invite, this.name);
  }

  remove(other: Phone) {
    removeMember(this.app, this.home.id, other.sharing.uid!);
  }

  leave() {
    makePrivate(this.app, this.home.id);
  }
}
