import {toDayNumber} from '../domain/days';
import {detailsOf, emptyHousehold} from '../domain/household';
import {
  outlookOf,
  roomOutlookIn,
  type Outlook,
  type RoomOutlook,
} from '../domain/outlook';
import type {Household, Table} from '../types/household';
import {compareText, findById} from '../utils/lists';
import {memoize} from '../utils/memoize';
import type {AppState} from './appStore';

/** What screens read in the moment between the last deletion and onboarding. */
const NO_HOUSEHOLD = emptyHousehold('none');

export const householdsByName = memoize(
  (households: Table<Household>): Household[] =>
    [...households.values()].sort(
      (a, b) =>
        detailsOf(a).name.localeCompare(detailsOf(b).name) ||
        compareText(a.id, b.id),
    ),
);

export function activeHousehold({households, settings}: AppState): Household {
  return (
    findById(households, settings.activeHouseholdId) ??
    householdsByName(households)[0] ??
    NO_HOUSEHOLD
  );
}

export function activeOutlook(state: AppState): Outlook {
  return outlookOf(activeHousehold(state), state.today);
}

/** The same object until that room changes, and undefined once it is deleted. */
export function activeRoomOutlook(
  state: AppState,
  roomId: string,
): RoomOutlook | undefined {
  const household = activeHousehold(state);
  const room = household.rooms.get(roomId);
  return room && roomOutlookIn(household, room, toDayNumber(state.today));
}

export function unseenDamageCount({damagedKeys, settings}: AppState): number {
  return damagedKeys.filter(key => !settings.seenDamage.includes(key)).length;
}
