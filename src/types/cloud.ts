/** Something encrypted, and which of the household's keys goes with it. */
export interface Sealed {
  epoch: number;
  ciphertext: string;
}

export type Role = 'owner' | 'member';

export interface CloudMember {
  uid: string;
  role: Role;
  joinedAt: number;
  /** The newest key, boxed to this member. Empty until they see a rotation. */
  grant: Sealed;
  profile: Sealed;
}

export interface CloudHousehold {
  epoch: number;
  rotationDue: boolean;
  /** Sealed under the newest key. Empty until the first rotation. */
  olderKeys: string;
  /** In the order in which they joined. */
  members: CloudMember[];
}

/** One or more changes, sealed together. The server keeps it as one document. */
export interface OutgoingParcel extends Sealed {
  deviceId: string;
}

export interface Parcel extends OutgoingParcel {
  id: string;
  /** By the server's clock. */
  at: number;
}

export interface Rotation {
  epoch: number;
  olderKeys: string;
  /** The new key, boxed to each member, by uid. */
  grants: Record<string, string>;
}

export interface Observer<Value> {
  next(value: Value): void;
  error(error: CloudError): void;
}

/**
 * The sharing server. Every call rejects with a `CloudError`. A `watch…` call
 * reports only what the server has confirmed, and returns a way to stop. While
 * offline, `saveProfile` and `sendParcel` stay pending.
 */
export interface Cloud
  extends
    CloudAccount,
    CloudFunctions,
    CloudMembers,
    CloudParcels,
    CloudBacklog {
  /** Pauses listeners and pending writes, or resumes them without delay. */
  setOnline(isOnline: boolean): Promise<void>;
}

export interface CloudAccount {
  /** The uid of this phone's anonymous account, which is made if need be. */
  signIn(): Promise<string>;
  signOut(): Promise<void>;
}

/** Each is safe to call twice. */
export interface CloudFunctions {
  createHousehold(serverId: string, profile: Sealed): Promise<void>;
  deleteHousehold(serverId: string): Promise<void>;
  createInvite(serverId: string, code: string, epoch: number): Promise<void>;
  redeemInvite(serverId: string, code: string, profile: Sealed): Promise<void>;
  removeMember(serverId: string, uid: string): Promise<void>;
  transferOwnership(serverId: string, uid: string): Promise<void>;
  rotateKey(serverId: string, rotation: Rotation): Promise<void>;
}

/** It is `unknown` for as long as the server cannot be reached. */
export type Membership = 'member' | 'gone' | 'unknown';

export interface CloudMembers {
  isMember(serverId: string): Promise<boolean>;
  readMembers(serverId: string): Promise<CloudMember[]>;
  watchMembership(serverId: string, observer: Observer<Membership>): () => void;
  watchHousehold(
    serverId: string,
    observer: Observer<CloudHousehold>,
  ): () => void;
  saveProfile(serverId: string, profile: Sealed): Promise<void>;
}

export interface CloudParcels {
  sendParcel(serverId: string, parcel: OutgoingParcel): Promise<void>;
  /** Reports what is there, even if that is nothing, and then what is added. */
  watchParcels(
    serverId: string,
    since: number,
    observer: Observer<Parcel[]>,
  ): () => void;
}

export interface CloudBacklog {
  countParcels(serverId: string, since: number): Promise<number>;
  /** Oldest first. */
  readParcels(serverId: string, page: ParcelPage): Promise<Parcel[]>;
}

export interface ParcelPage {
  since: number;
  /** The last parcel of the page before. */
  after?: Parcel;
  size: number;
}

/** The reasons that the functions give, as listed in their `refusals.ts`. */
export const REFUSALS = [
  'notMember',
  'notOwner',
  'noSuchMember',
  'ownerCannotLeave',
  'staleKey',
  'inviteUnknown',
  'inviteUsed',
  'inviteExpired',
  'tooManyMembers',
  'tooManyInvites',
  'tooManyHouseholds',
] as const;

export type CloudFailure =
  | (typeof REFUSALS)[number]
  /** By the database's rules, which give no reason. */
  | 'denied'
  | 'notSetUp'
  | 'offline'
  | 'signInFailed'
  | 'unreachable';

export class CloudError extends Error {
  readonly reason: CloudFailure;

  constructor(reason: CloudFailure, detail: string = reason) {
    super(detail);
    this.reason = reason;
  }
}

export function failedWith(
  error: unknown,
  ...reasons: CloudFailure[]
): error is CloudError {
  return error instanceof CloudError && reasons.includes(error.reason);
}
