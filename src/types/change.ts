import {z} from 'zod';
import {
  idSchema,
  recordSchema,
  usageEventSchema,
  type HouseholdRecord,
  type UsageEvent,
} from './records';

/** Covers stored values, changes and backups. Raising it needs a migration. */
export const FORMAT_VERSION = 1;

/** `roomId` is there when the id is an event's, to say which log holds it. */
const deletionSchema = z.object({id: idSchema, roomId: idSchema.optional()});

/** What one user action did. It is saved, sent and applied as a whole. */
export const changeSchema = z.compile(
  z.object({
    version: z.literal(FORMAT_VERSION),
    id: idSchema,
    records: z.array(recordSchema),
    events: z.array(usageEventSchema),
    deletions: z.array(deletionSchema),
  }),
);

export type Deletion = z.infer<typeof deletionSchema>;
export type Change = z.infer<typeof changeSchema>;

export type Unstamped<T extends HouseholdRecord> = T extends unknown
  ? Omit<T, 'updatedAt' | 'changeId'>
  : never;

export type EventDraft = Pick<
  UsageEvent,
  'id' | 'roomId' | 'kind' | 'delta' | 'counted'
> & {
  /** Now, when left out. */
  at?: number;
};

/** A change as an action writes it, before it is given its times and author. */
export interface Draft {
  records?: Unstamped<HouseholdRecord>[];
  events?: EventDraft[];
  deletions?: Deletion[];
}
