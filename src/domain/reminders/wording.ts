import type {Reminder} from '../../types/services';
import {inDaysText, rollsText} from '../../utils/words';
import {homeDaysBetween, type AwayDays} from '../away';
import {dayNumberAt, type DayNumber} from '../days';
import type {Outlook, RoomOutlook} from '../outlook';
import {stockState} from '../rooms';
import {suggestedMove} from '../topUp';
import type {WatchedStock} from './stock';
import type {Notice} from './timing';

const BUY = 'Time to buy more.';

type Wording = Pick<Reminder, 'title' | 'body'>;

/** Written for the day on which it shows, which can be weeks away. */
export function wordingOf(
  {at, saysLow, runningOut}: Notice,
  outlook: RoomOutlook,
  home: Outlook,
  away: AwayDays,
): Wording {
  const day = dayNumberAt(at);
  if (!runningOut) {
    return lowWording(outlook, home, []);
  }
  const runsOut = `runs out ${inDaysText(Math.max(0, runningOut.runOutDay - day))}`;
  if (saysLow) {
    return lowWording(outlook, home, [`Paper ${runsOut}.`]);
  }
  const rolls = rollsExpectedOn(day, runningOut, away);
  const left = expectedRollsText(rolls, runningOut.rolls);
  return home.hasStorage
    ? {
        title: `Paper ${runsOut}`,
        body: `${left} in all, ${outlook.room.name} included. ${BUY}`,
      }
    : {title: `${outlook.room.name} ${runsOut}`, body: `${left}. ${BUY}`};
}

function lowWording(
  outlook: RoomOutlook,
  home: Outlook,
  forecast: string[],
): Wording {
  const {room, tally} = outlook;
  const rollsLeft = Math.min(outlook.rollsLeft, room.threshold);
  const state = stockState(rollsLeft, room.threshold);
  const roomsThen = home.rooms.map(other =>
    other === outlook ? {...outlook, rollsLeft, state} : other,
  );
  const move = suggestedMove({...home, rooms: roomsThen}, room.id);
  const sentences = [
    `${expectedRollsText(rollsLeft, tally.count)}.`,
    ...(state === 'low' ? forecast : []),
    move ? `Bring ${move.rolls} from ${move.fromRoomName}.` : BUY,
  ];
  return {title: `${room.name} is ${state}`, body: sentences.join(' ')};
}

function rollsExpectedOn(
  day: DayNumber,
  stock: WatchedStock,
  away: AwayDays,
): number {
  const daysLeft = homeDaysBetween(day, stock.runOutDay, away).length;
  const expected = Math.max(1, Math.round(daysLeft * stock.dailyRate));
  return Math.min(expected, stock.rolls);
}

function expectedRollsText(expected: number, recorded: number): string {
  if (expected === recorded) {
    return expected === 0 ? 'No rolls left' : `${rollsText(expected)} left`;
  }
  return expected === 0
    ? 'Probably no rolls left'
    : `About ${rollsText(expected)} left`;
}
