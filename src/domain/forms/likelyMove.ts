import type {Outlook} from '../outlook';

/**
 * The rooms that a move starts out with: from storage, or else the fullest
 * room, to the emptiest. `roomId` is one of the two. Needs two rooms.
 */
export function likelyMove(
  {rooms}: Outlook,
  roomId?: string,
): {fromRoomId: string; toRoomId: string} {
  const bestSourceFirst = [...rooms]
    .sort(
      (a, b) =>
        Number(b.room.isStorage) - Number(a.room.isStorage) ||
        b.rollsLeft - a.rollsLeft,
    )
    .map(({room}) => room);
  const chosen =
    bestSourceFirst.find(room => room.id === roomId) ?? bestSourceFirst[0];
  const others = bestSourceFirst.filter(room => room !== chosen);
  const isSource = chosen.isStorage || chosen === bestSourceFirst[0];
  return isSource
    ? {fromRoomId: chosen.id, toRoomId: others[others.length - 1].id}
    : {fromRoomId: others[0].id, toRoomId: chosen.id};
}
