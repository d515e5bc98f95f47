import {
  FORMAT_VERSION,
  type Change,
  type Draft,
  type EventDraft,
  type Unstamped,
} from '../types/change';
import type {Household} from '../types/household';
import type {HouseholdRecord, UsageEvent} from '../types/records';
import {tableNameOf} from './household';
import {highestOrder, logOf} from './roomLog';

interface Stamp {
  changeId: string;
  now: number;
  deviceId: string;
  /** Present in a shared household. */
  memberId?: string;
}

/** Stamps a draft to follow all that the phone has seen, whatever its clock says. */
export function stampChange(
  household: Household,
  {records = [], events = [], deletions = []}: Draft,
  stamp: Stamp,
): Change {
  return {
    version: FORMAT_VERSION,
    id: stamp.changeId,
    records: records.map(record => stampRecord(household, record, stamp)),
    events: stampEvents(household, events, stamp),
    deletions,
  };
}

function stampRecord(
  household: Household,
  draft: Unstamped<HouseholdRecord>,
  {changeId, now, memberId}: Stamp,
): HouseholdRecord {
  const previous = household[tableNameOf(draft)].get(draft.id);
  const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
  const record = {...draft, updatedAt, changeId};
  return record.type === 'purchase' && !previous
    ? {...record, byMemberId: memberId}
    : record;
}

function stampEvents(
  household: Household,
  drafts: EventDraft[],
  {now, deviceId, memberId}: Stamp,
): UsageEvent[] {
  const lastOrders = new Map<string, number>();
  return drafts.map(draft => {
    const lastOrder =
      lastOrders.get(draft.roomId) ??
      highestOrder(logOf(household, draft.roomId));
    const order = Math.max(now, lastOrder + 1);
    lastOrders.set(draft.roomId, order);
    const at = draft.at ?? now;
    return {...draft, at, order, deviceId, byMemberId: memberId};
  });
}
