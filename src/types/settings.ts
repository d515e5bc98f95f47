import {z} from 'zod';
import {LIMITS} from './limits';

/** A time of day as `HH:mm`. */
const clockTime = z.iso.time({precision: z.TimePrecision.Minute});

/** Kept on this phone, and never shared. */
export const settingsSchema = z.object({
  deviceId: z.string(),
  activeHouseholdId: z.string().optional(),
  quietStart: clockTime,
  quietEnd: clockTime,
  leadDays: z.int().min(0).max(LIMITS.leadDays),
  appearance: z.enum(['system', 'light', 'dark']),
  /** By household id. */
  lastBackupAt: z.record(z.string(), z.number()),
  /** The damaged values that the user has been told about. */
  seenDamage: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(deviceId: string): Settings {
  return {
    deviceId,
    quietStart: '21:00',
    quietEnd: '08:00',
    leadDays: 3,
    appearance: 'system',
    lastBackupAt: {},
    seenDamage: [],
  };
}
