import type {Choice} from '../../components/ChoiceChips';
import {useHousehold} from '../../context/AppContext';
import {activeRooms} from '../../domain/rooms';

export function useRoomChoices(): Choice<string>[] {
  const rooms = useHousehold(household => activeRooms(household.rooms));
  return rooms.map(room => ({value: room.id, label: room.name}));
}
