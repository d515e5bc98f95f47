import type {Unstamped} from '../types/change';
import type {Household, Table, Tables} from '../types/household';
import type {Details, HouseholdRecord} from '../types/records';

const TABLE_BY_TYPE: Record<HouseholdRecord['type'], keyof Tables> = {
  details: 'details',
  member: 'members',
  room: 'rooms',
  product: 'products',
  purchase: 'purchases',
  item: 'items',
  sale: 'sales',
  stockup: 'stockups',
  trip: 'trips',
};

export const TABLE_NAMES = Object.values(TABLE_BY_TYPE);

/** Fixed, because each phone has its own id for the same household. */
export const DETAILS_ID = 'details';

/** Shown between joining a household and receiving its first change. */
const AWAITED_DETAILS: Unstamped<Details> = {
  type: 'details',
  id: DETAILS_ID,
  name: 'Shared home',
  currency: 'USD',
  createdAt: 0,
};

export function emptyHousehold(id: string): Household {
  return {
    id,
    details: new Map(),
    members: new Map(),
    rooms: new Map(),
    products: new Map(),
    purchases: new Map(),
    items: new Map(),
    sales: new Map(),
    stockups: new Map(),
    trips: new Map(),
    logs: new Map(),
    deletedIds: new Set(),
  };
}

export function detailsOf(household: Household): Unstamped<Details> {
  return household.details.get(DETAILS_ID) ?? AWAITED_DETAILS;
}

export function tableNameOf(
  record: Pick<HouseholdRecord, 'type'>,
): keyof Tables {
  return TABLE_BY_TYPE[record.type];
}

/** For code that treats every type of record alike. */
export function tableOf(
  household: Household,
  name: keyof Tables,
): Table<HouseholdRecord> {
  return household[name];
}
