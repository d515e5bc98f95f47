import {toDayNumber, type DayNumber} from '../days';
import type {Outlook, RoomOutlook} from '../outlook';
import {lastRollsBrought} from '../pool';
import type {RunOut} from '../prediction';

/** Rolls that run out together: one room's, or all of a home's with storage. */
export interface WatchedStock {
  rolls: number;
  dailyRate: number;
  runOutDay: DayNumber;
  restockId: string;
}

/** The stock that a room's "running out" reminder is about, if it has one. */
export function stockWatchedBy(
  room: RoomOutlook,
  home: Outlook,
): WatchedStock | undefined {
  if (!home.hasStorage) {
    const restockId = room.tally.lastRestock?.id;
    return stockOf(
      room.rollsLeft,
      room.prediction.dailyRate,
      room.runOut,
      restockId,
    );
  }
  if (room !== home.rooms.find(other => other.room.isStorage)) {
    return undefined;
  }
  const restockId = lastRollsBrought(home.rooms)?.id;
  return stockOf(home.rollsLeft, home.dailyRate, home.runOut, restockId);
}

function stockOf(
  rolls: number,
  dailyRate: number,
  runOut: RunOut | undefined,
  restockId: string = 'none',
): WatchedStock | undefined {
  return (
    runOut && {
      rolls,
      dailyRate,
      runOutDay: toDayNumber(runOut.day),
      restockId,
    }
  );
}
