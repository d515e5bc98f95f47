import {z} from 'zod';
import {LIMITS} from './limits';

/** A calendar day in the phone's zone, as `yyyy-MM-dd`. Sorts as text. */
export type Day = string;

/**
 * An amount in whole thousandths, the smallest unit of any currency: 8.49 is
 * 8490. One scale for all means that changing the currency changes no number.
 */
export type Money = number;

const LAST_INSTANT = Date.UTC(9999, 0);

// Kept light: every stored id and instant passes through these at each start.
export const idSchema = z.string();
const instant = z.number().min(0).max(LAST_INSTANT);
const day = z.iso.date();
const money = z.int().min(0);
const rolls = z.int().min(0).max(LIMITS.rolls);
const someRolls = z.int().min(1);
const sheetsPerRoll = z.int().min(1).max(LIMITS.sheetsPerRoll);
// Roomier than the forms, which count an emoji as one character.
const text = z.string().max(LIMITS.textLength * 4);

/** The latest `updatedAt` wins a conflict, and `changeId` breaks a tie. */
const stamped = {id: idSchema, updatedAt: instant, changeId: idSchema};

/** A household's name and currency. */
const detailsSchema = z.object({
  ...stamped,
  type: z.literal('details'),
  name: text,
  currency: z.string().regex(/^[A-Z]{3}$/),
  createdAt: instant,
});

/** A person's name in the history. Its id is their account's. */
const memberSchema = z.object({
  ...stamped,
  type: z.literal('member'),
  displayName: text,
});

/** The number of rolls is not here: it is rebuilt from the room's events. */
const roomSchema = z.object({
  ...stamped,
  type: z.literal('room'),
  name: text,
  threshold: z.int().min(0).max(LIMITS.threshold),
  defaultProductId: idSchema.optional(),
  capacity: rolls.optional(),
  isStorage: z.boolean(),
  archived: z.boolean(),
  createdAt: instant,
});

const productSchema = z.object({
  ...stamped,
  type: z.literal('product'),
  barcode: text.optional(),
  brand: text,
  name: text,
  ply: z.int().min(1).max(LIMITS.ply),
  sheetsPerRoll,
  rollsPerPack: someRolls,
  usualPrice: money.optional(),
});

const purchaseSchema = z.object({
  ...stamped,
  type: z.literal('purchase'),
  productId: idSchema.optional(),
  // Copied from the product, so that editing or deleting it changes no history.
  brand: text.optional(),
  productName: text.optional(),
  sheetsPerRoll: sheetsPerRoll.optional(),
  roomId: idSchema,
  packs: z.int().min(1),
  rollsTotal: someRolls,
  pricePaid: money.optional(),
  store: text.optional(),
  at: instant,
  byMemberId: idSchema.optional(),
  // What deleting the purchase takes back and reopens.
  restocks: z.array(z.object({id: idSchema, roomId: idSchema})),
  itemIds: z.array(idSchema),
});

/** An auto item is stored only once a person has done something to it. */
const shoppingItemSchema = z.object({
  ...stamped,
  type: z.literal('item'),
  source: z.enum(['auto', 'manual']),
  state: z.enum(['open', 'bought', 'dismissed']),
  label: text.optional(),
  roomId: idSchema.optional(),
  productId: idSchema.optional(),
  quantityRolls: someRolls,
  claimedBy: idSchema.optional(),
  dismissedWhile: z.enum(['low', 'out']).optional(),
  createdAt: instant,
});

const saleSchema = z.object({
  ...stamped,
  type: z.literal('sale'),
  productId: idSchema.optional(),
  store: text,
  startDate: day,
  endDate: day,
  salePrice: money.optional(),
});

const stockupSchema = z.object({
  ...stamped,
  type: z.literal('stockup'),
  date: day,
  rolls: someRolls,
  note: text.optional(),
});

/** Days when the home is empty. */
const tripSchema = z.object({
  ...stamped,
  type: z.literal('trip'),
  startDate: day,
  endDate: day,
  note: text.optional(),
});

export const recordSchema = z.discriminatedUnion('type', [
  detailsSchema,
  memberSchema,
  roomSchema,
  productSchema,
  purchaseSchema,
  shoppingItemSchema,
  saleSchema,
  stockupSchema,
  tripSchema,
]);

/** Never edited. An undo deletes it. */
export const usageEventSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  kind: z.enum(['use', 'restock', 'correction', 'count', 'move']),
  delta: z.int(),
  /** On a correction or a count: the number that the room is set to. */
  counted: rolls.optional(),
  /** When it happened, for charts and prediction. */
  at: instant,
  /** Its place in the replay, which stays right when a clock is wrong. */
  order: instant,
  deviceId: idSchema,
  byMemberId: idSchema.optional(),
});

export type Details = z.infer<typeof detailsSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Room = z.infer<typeof roomSchema>;
export type Product = z.infer<typeof productSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
export type Sale = z.infer<typeof saleSchema>;
export type Stockup = z.infer<typeof stockupSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type HouseholdRecord = z.infer<typeof recordSchema>;
export type UsageEvent = z.infer<typeof usageEventSchema>;
