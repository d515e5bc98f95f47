import type {
  Details,
  Member,
  Product,
  Purchase,
  Room,
  Sale,
  ShoppingItem,
  Stockup,
  Trip,
  UsageEvent,
} from './records';

/** Records by id. Its order differs between phones, so sort before showing. */
export type Table<T> = ReadonlyMap<string, T>;

export interface Tables {
  /** Holds one record. Read it with `detailsOf`. */
  details: Table<Details>;
  members: Table<Member>;
  rooms: Table<Room>;
  products: Table<Product>;
  purchases: Table<Purchase>;
  items: Table<ShoppingItem>;
  sales: Table<Sale>;
  stockups: Table<Stockup>;
  trips: Table<Trip>;
}

/** Immutable: a change replaces the parts that it touches and keeps the rest. */
export interface Household extends Tables {
  /** This phone's id for it. The server knows it by another. */
  id: string;
  /** By room id. */
  logs: Table<RoomLog>;
  deletedIds: ReadonlySet<string>;
}

/** A room's events in replay order. A tap touches only the last page. */
export type RoomLog = readonly LogPage[];

export interface LogPage {
  events: readonly UsageEvent[];
  /** The room after this page and all before it. */
  tally: Tally;
  shortfalls: readonly Shortfall[];
}

export interface Tally {
  count: number;
  firstEventAt: number;
  latestEventAt: number;
  /** The latest event that added or counted rolls. */
  lastFilled?: UsageEvent;
  /** The latest event that raised the count. */
  lastRestock?: UsageEvent;
  /** The latest count or correction, and the rolls that it left in the room. */
  lastChecked?: {at: number; rolls: number};
  /** When the latest count was made. A correction is not a count. */
  lastCountAt?: number;
}

/** Rolls found missing at a count: used at some time since the check before. */
export interface Shortfall {
  rolls: number;
  since: number;
  until: number;
}
