import type {
  Cloud,
  CloudError,
  CloudFailure,
  CloudFunctions,
  Observer,
} from '../../src/types/cloud';
import {FakeCloudServer, refuseIf} from './cloudServer';

/** One phone's way to a fake server: `fakeServices({loadCloud: cloud.load})`. */
export class FakeCloud implements Cloud {
  /** The saved account. Clear it to have the phone lose its account. */
  uid?: string;
  /** While set, signing in fails for this reason. */
  signInFailure?: CloudFailure;
  isLoaded = false;
  parcelsRead = 0;
  private isOnline = true;

  constructor(readonly server = new FakeCloudServer()) {}

  load = async () => {
    this.isLoaded = true;
    this.isOnline = true;
    return this;
  };

  async setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.server.listeners.notify();
  }

  async signIn() {
    refuseIf(this.signInFailure, this.signInFailure!);
    return (this.uid ??= this.server.newUid());
  }

  async signOut() {
    this.uid = undefined;
  }

  createHousehold = this.callTo('createHousehold');
  deleteHousehold = this.callTo('deleteHousehold');
  createInvite = this.callTo('createInvite');
  redeemInvite = this.callTo('redeemInvite');
  removeMember = this.callTo('removeMember');
  transferOwnership = this.callTo('transferOwnership');
  rotateKey = this.callTo('rotateKey');

  isMember: Cloud['isMember'] = async serverId => this.isIn(serverId);

  readMembers: Cloud['readMembers'] = async serverId =>
    this.read(serverId).household.members;

  watchMembership: Cloud['watchMembership'] = (serverId, observer) =>
    this.watch(observer, () => {
      const known = this.isIn(serverId) ? 'member' : 'gone';
      return this.isOnline ? known : 'unknown';
    });

  watchHousehold: Cloud['watchHousehold'] = (serverId, observer) =>
    this.watch(observer, () => this.read(serverId).household);

  saveProfile: Cloud['saveProfile'] = async (serverId, profile) => {
    await this.mayWrite(serverId, profile.epoch);
    this.server.saveProfile(serverId, this.uid!, profile);
  };

  sendParcel: Cloud['sendParcel'] = async (serverId, parcel) => {
    await this.mayWrite(serverId, parcel.epoch);
    this.server.addParcel(serverId, parcel);
  };

  countParcels: Cloud['countParcels'] = async (serverId, since) =>
    this.parcelsSince(serverId, since).length;

  readParcels: Cloud['readParcels'] = async (
    serverId,
    {since, after, size},
  ) => {
    const parcels = this.parcelsSince(serverId, since);
    const start = parcels.findIndex(parcel => parcel.id === after?.id) + 1;
    const page = parcels.slice(start, start + size);
    this.parcelsRead += page.length;
    return page;
  };

  watchParcels: Cloud['watchParcels'] = (serverId, since, observer) => {
    let reported = 0;
    const next = (count: number) => {
      observer.next(this.parcelsSince(serverId, since).slice(reported));
      this.parcelsRead += count - reported;
      reported = count;
    };
    return this.watch(
      {next, error: observer.error},
      () => this.parcelsSince(serverId, since).length,
    );
  };

  private callTo<Name extends keyof CloudFunctions>(name: Name) {
    return async (...args: Parameters<CloudFunctions[Name]>) => {
      refuseIf(!this.isOnline, 'unreachable');
      await Reflect.apply(
        this.server.functionsFor(this.uid!)[name],
        null,
        args,
      );
    };
  }

  private isIn(serverId: string) {
    return this.server.roleOf(serverId, this.uid) !== undefined;
  }

  private read(serverId: string) {
    refuseIf(!this.isOnline, 'unreachable');
    refuseIf(!this.isIn(serverId), 'denied');
    return {
      household: this.server.households.get(serverId)!,
      parcels: this.server.parcels.get(serverId)!,
    };
  }

  private parcelsSince(serverId: string, since: number) {
    return this.read(serverId).parcels.filter(parcel => parcel.at >= since);
  }

  private async mayWrite(serverId: string, epoch: number) {
    while (!this.isOnline) {
      await new Promise<void>(resolve => this.server.listeners.add(resolve));
    }
    refuseIf(!this.isIn(serverId), 'denied');
    refuseIf(!this.server.isUsableEpoch(serverId, epoch), 'denied');
  }

  /** Reports what `look` gives, now and whenever that changes. */
  private watch<Value>(observer: Observer<Value>, look: () => Value) {
    let last: Value | undefined;
    const check = () => {
      try {
        const value = look();
        if (value !== last) {
          last = value;
          observer.next(value);
        }
      } catch (error) {
        // Offline, a listener waits in silence.
        if (this.isOnline) {
          observer.error(error as CloudError);
        }
      }
    };
    check();
    return this.server.listeners.add(check);
  }
}
