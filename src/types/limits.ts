/** The largest value that each kind of input accepts. */
export const LIMITS = {
  nameLength: 30,
  textLength: 60,
  rolls: 999,
  threshold: 99,
  packs: 99,
  ply: 6,
  sheetsPerRoll: 2000,
  leadDays: 30,
  tripDays: 366,
} as const;
