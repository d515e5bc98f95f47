import {z} from 'zod';

/** What a reminder tells about a room, so that nothing is told twice. */
const news = {
  saysLow: z.boolean(),
  /** If it says that a stock is running out: that stock's latest restock. */
  restockId: z.string().optional(),
};

const plannedReminderSchema = z.object({
  ...news,
  id: z.string(),
  householdId: z.string(),
  roomId: z.string(),
  at: z.number(),
  title: z.string(),
  body: z.string(),
});

/** What a room's past reminders have told, and when the latest one showed. */
const toldSchema = z.object({...news, at: z.number()});

export const reminderPlanSchema = z.object({
  /** Earliest first. One whose time has passed counts as shown. */
  pending: z.array(plannedReminderSchema),
  /** By `<household id>/<room id>`. */
  told: z.record(z.string(), toldSchema),
});

export type PlannedReminder = z.infer<typeof plannedReminderSchema>;
export type Told = z.infer<typeof toldSchema>;
export type ReminderPlan = z.infer<typeof reminderPlanSchema>;

export const EMPTY_PLAN: ReminderPlan = {pending: [], told: {}};
