import type {Outlook, RoomOutlook} from './outlook';

export interface SuggestedMove {
  fromRoomId: string;
  fromRoomName: string;
  toRoomId: string;
  rolls: number;
}

/** What brings a low room to twice its threshold. Never less than one roll. */
export function rollsShort({room, rollsLeft}: RoomOutlook): number {
  return Math.max(1, room.threshold * 2 - rollsLeft);
}

/** How many more rolls fit: `Infinity` in a room with no capacity. */
export function spaceIn({room, rollsLeft}: RoomOutlook): number {
  return Math.max(0, (room.capacity ?? Infinity) - rollsLeft);
}

/** The whole packs that cover `rolls`, or as many as fit. 0 if none fits. */
export function packsToBuy(
  rolls: number,
  rollsPerPack: number,
  space: number,
): number {
  const enough = Math.ceil(rolls / rollsPerPack);
  return Math.min(enough, Math.floor(space / rollsPerPack));
}

/** Tops up a low bathroom from the fullest storage room, in place of buying. */
export function suggestedMove(
  {rooms}: Outlook,
  roomId: string,
): SuggestedMove | undefined {
  const to = rooms.find(({room}) => room.id === roomId);
  const [from] = rooms
    .filter(({room}) => room.isStorage)
    .sort((a, b) => b.rollsLeft - a.rollsLeft);
  if (!from || !to || to.room.isStorage || to.state === 'ok') {
    return undefined;
  }
  const rolls = Math.min(rollsShort(to), spaceIn(to), from.rollsLeft);
  if (rolls === 0) {
    return undefined;
  }
  const {id: fromRoomId, name: fromRoomName} = from.room;
  return {fromRoomId, fromRoomName, toRoomId: roomId, rolls};
}
