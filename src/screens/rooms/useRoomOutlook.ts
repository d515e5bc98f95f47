import {useAppState} from '../../context/AppContext';
import {awayDaysOf} from '../../domain/away';
import {toDayNumber} from '../../domain/days';
import {roomOutlookOf, type RoomOutlook} from '../../domain/outlook';
import {logOf} from '../../domain/roomLog';
import type {AppState} from '../../store/appStore';
import {activeHousehold} from '../../store/selectors';

/** Undefined once the room is deleted. An archived room still has one. */
export function selectRoomOutlook(
  state: AppState,
  roomId: string,
): RoomOutlook | undefined {
  const household = activeHousehold(state);
  const room = household.rooms.get(roomId);
  return (
    room &&
    roomOutlookOf(
      room,
      logOf(household, roomId),
      toDayNumber(state.today),
      awayDaysOf(household.trips),
    )
  );
}

/** Redraws when this room changes, and not when another does. */
export function useRoomOutlook(roomId: string): RoomOutlook | undefined {
  return useAppState(state => selectRoomOutlook(state, roomId));
}
