import {
  CloudError,
  type CloudFailure,
  type CloudFunctions,
  type CloudHousehold,
  type Parcel,
  type Role,
  type Sealed,
} from '../../src/types/cloud';
import {createListeners} from './listeners';

interface Invite {
  serverId: string;
  hasExpired: boolean;
  redeemedBy?: string;
}

export function refuseIf(isRefused: unknown, reason: CloudFailure) {
  if (isRefused) {
    throw new CloudError(reason);
  }
}

/** An in-memory sharing server for several phones. It knows no limits. */
export class FakeCloudServer {
  households = new Map<string, CloudHousehold>();
  parcels = new Map<string, Parcel[]>();
  invites = new Map<string, Invite>();
  listeners = createListeners();
  /** The server's clock. It moves a millisecond with each write. */
  time = Date.UTC(2027, 2, 10);
  private accounts = 0;

  newUid() {
    this.accounts += 1;
    return `uid${this.accounts}`;
  }

  roleOf(serverId: string, uid?: string) {
    const members = this.households.get(serverId)?.members;
    return members?.find(member => member.uid === uid)?.role;
  }

  expireInvites() {
    this.invites.forEach(invite => (invite.hasExpired = true));
  }

  addParcel(serverId: string, parcel: Omit<Parcel, 'id' | 'at'>) {
    const parcels = this.parcels.get(serverId)!;
    parcels.push({...parcel, id: `parcel${parcels.length}`, at: this.time++});
    this.listeners.notify();
  }

  functionsFor(caller: string): CloudFunctions {
    const requireOwner = (serverId: string) =>
      refuseIf(this.roleOf(serverId, caller) !== 'owner', 'notOwner');

    return {
      createHousehold: async (serverId, profile) => {
        if (!this.households.has(serverId)) {
          const empty = {
            epoch: 1,
            rotationDue: false,
            olderKeys: '',
            members: [],
          };
          this.households.set(serverId, empty);
          this.parcels.set(serverId, []);
          this.addMember(serverId, caller, 'owner', profile);
        }
      },

      deleteHousehold: async serverId => {
        if (this.households.has(serverId)) {
          requireOwner(serverId);
          this.households.delete(serverId);
          this.parcels.delete(serverId);
          this.listeners.notify();
        }
      },

      createInvite: async (serverId, code, epoch) => {
        requireOwner(serverId);
        refuseIf(!this.isUsableEpoch(serverId, epoch), 'staleKey');
        this.invites.set(code, {serverId, hasExpired: false});
      },

      redeemInvite: async (serverId, code, profile) => {
        const invite = this.invites.get(code)!;
        refuseIf(!invite || !this.households.has(serverId), 'inviteUnknown');
        const role = this.roleOf(serverId, caller);
        if (!role || invite.redeemedBy !== caller) {
          refuseIf(invite.redeemedBy, 'inviteUsed');
          refuseIf(invite.hasExpired, 'inviteExpired');
        }
        invite.redeemedBy = caller;
        if (role) {
          this.saveProfile(serverId, caller, profile);
        } else {
          this.addMember(serverId, caller, 'member', profile);
        }
      },

      removeMember: async (serverId, uid) => {
        if (uid !== caller) {
          requireOwner(serverId);
        }
        refuseIf(this.roleOf(serverId, uid) === 'owner', 'ownerCannotLeave');
        if (this.roleOf(serverId, uid)) {
          this.expireInvites();
          this.edit(serverId, ({members}) => ({
            members: members.filter(member => member.uid !== uid),
            rotationDue: true,
          }));
        }
      },

      transferOwnership: async (serverId, uid) => {
        requireOwner(serverId);
        refuseIf(!this.roleOf(serverId, uid), 'noSuchMember');
        this.edit(serverId, ({members}) => ({
          members: members.map(member => ({
            ...member,
            role: member.uid === uid ? 'owner' : 'member',
          })),
        }));
      },

      rotateKey: async (serverId, {epoch, olderKeys, grants}) => {
        refuseIf(!this.roleOf(serverId, caller), 'notMember');
        const {members, ...now} = this.households.get(serverId)!;
        refuseIf(!now.rotationDue || epoch !== now.epoch + 1, 'staleKey');
        refuseIf(Object.keys(grants).length !== members.length, 'staleKey');
        this.edit(serverId, () => ({
          epoch,
          olderKeys,
          rotationDue: false,
          members: members.map(member => ({
            ...member,
            grant: {epoch, ciphertext: grants[member.uid]},
          })),
        }));
      },
    };
  }

  isUsableEpoch(serverId: string, epoch: number) {
    const household = this.households.get(serverId);
    return household?.epoch === epoch && !household.rotationDue;
  }

  saveProfile(serverId: string, uid: string, profile: Sealed) {
    this.edit(serverId, ({members}) => ({
      members: members.map(each =>
        each.uid === uid ? {...each, profile} : each,
      ),
    }));
  }

  private addMember(
    serverId: string,
    uid: string,
    role: Role,
    profile: Sealed,
  ) {
    this.edit(serverId, ({members, epoch}) => {
      const grant = {epoch, ciphertext: ''};
      const member = {uid, role, joinedAt: this.time++, grant, profile};
      return {members: [...members, member]};
    });
  }

  private edit(
    serverId: string,
    edits: (household: CloudHousehold) => Partial<CloudHousehold>,
  ) {
    const household = this.households.get(serverId)!;
    this.households.set(serverId, {...household, ...edits(household)});
    this.listeners.notify();
  }
}
