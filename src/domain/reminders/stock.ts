import {sum} from '../../utils/lists';
import {toDayNumber} from '../days';
import type {DayNumber} from '../days';
import type {Outlook, RoomOutlook} from '../outlook';
import type {RunOut} from '../prediction';

/** Rolls that run out together: one room's, or all of a home's with storage. */
export interface Stock {
  rolls: number;
  dailyRate: number;
  runOutDay: DayNumber;
  restockId: string;
}

/** The stock that a room's "running out" reminder is about, if it has one. */
export function stockWatchedBy(
  room: RoomOutlook,
  home: Outlook,
): Stock | undefined {
  if (!home.hasStorage) {
    const restockId = room.tally.lastRestock?.id;
    return stockOf([room], room.prediction.dailyRate, room.runOut, restockId);
  }
  if (room !== home.rooms.find(other => other.room.isStorage)) {
    return undefined;
  }
  const [lastRestock] = home.rooms
    .flatMap(({tally}) => tally.lastRestock ?? [])
    .filter(event => event.kind !== 'move')
    .sort((a, b) => b.order - a.order);
  return stockOf(home.rooms, home.dailyRate, home.runOut, lastRestock?.id);
}

function stockOf(
  rooms: RoomOutlook[],
  dailyRate: number,
  runOut: RunOut | undefined,
  restockId: string = 'none',
): Stock | undefined {
  return (
    runOut && {
      rolls: sum(rooms.map(room => room.rollsLeft)),
      dailyRate,
      runOutDay: toDayNumber(runOut.day),
      restockId,
    }
  );
}
