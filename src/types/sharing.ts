import {z} from 'zod';

const listedMemberSchema = z.object({
  uid: z.string(),
  role: z.enum(['owner', 'member']),
  joinedAt: z.number(),
  /** Missing when their profile cannot be read. */
  displayName: z.string().optional(),
});

/** What ties a household on this phone to one on the server. It is stored. */
export const linkSchema = z.object({
  householdId: z.string(),
  serverId: z.string(),
  /** Marks what this phone sent. It is new for each link. */
  deviceId: z.string(),
  /**
   * `creating`: the server does not have the household yet.
   * `needsInvite`: the phone has lost its account or its keys.
   * `removed`: the owner removed this member, or stopped sharing.
   */
  phase: z.enum(['creating', 'member', 'needsInvite', 'removed']),
  /** This phone's account. Missing while `creating`. */
  uid: z.string().optional(),
  displayName: z.string(),
  /** As last seen, in the order in which they joined. */
  members: z.array(listedMemberSchema),
  /** Removed on this phone, but not yet on the server. */
  removingUids: z.array(z.string()),
});

export type ListedMember = z.infer<typeof listedMemberSchema>;
export type Link = z.infer<typeof linkSchema>;

export interface SyncActivity {
  /** Why the phone is not in touch with the server, in words for the user. */
  problem?: string;
  /** True from having read all that the server holds until losing touch. */
  isCaughtUp: boolean;
  /** From 0 to 1, while a backlog is being read. */
  progress?: number;
}

/** All that screens know about one shared household. */
export interface Sharing extends Link, SyncActivity {
  /** The number of changes that are still to be sent. */
  waiting: number;
  /** How many could not be opened or were refused. They are tried again. */
  setAside: number;
  lastSyncAt?: number;
}
