import type {Household, RoomLog, Tally} from '../types/household';
import type {Day, Room} from '../types/records';
import {sum} from '../utils/lists';
import {memoize} from '../utils/memoize';
import {awayDaysOf, type AwayDays} from './away';
import {toDayNumber, type DayNumber} from './days';
import {estimateOf} from './estimate';
import {pooledEstimateOf} from './pool';
import {predict, runOutOf, type Prediction, type RunOut} from './prediction';
import {logOf, tallyOf} from './roomLog';
import {activeRooms, stockState, type StockState} from './rooms';

/** Where a room stands today and where it is heading. */
export interface RoomOutlook {
  room: Room;
  /** What the events add up to. "−1" acts on `tally.count`. */
  tally: Tally;
  /** The recorded count less the rolls likely used since without a tap. */
  estimate: number;
  /** The estimate in whole rolls, which the card, list and reminders follow. */
  rollsLeft: number;
  state: StockState;
  prediction: Prediction;
  runOut?: RunOut;
  /** The day on which an ok room turns low even if nobody taps. */
  turnsLowOn?: Day;
}

export interface Outlook {
  /** Without the archived rooms. */
  rooms: RoomOutlook[];
  hasStorage: boolean;
  rollsLeft: number;
  dailyRate: number;
  runOut?: RunOut;
}

export const outlookOf = memoize((household: Household, day: Day): Outlook => {
  const today = toDayNumber(day);
  const away = awayDaysOf(household.trips);
  const rooms = activeRooms(household.rooms).map(room =>
    roomOutlookIn(household, room, today),
  );
  const hasStorage = rooms.some(({room}) => room.isStorage);
  const dailyRate = sum(rooms.map(room => room.prediction.dailyRate));
  // A home with storage moves rolls around, so they all count as one stock.
  const rolls = hasStorage
    ? pooledEstimateOf(rooms, dailyRate, today, away)
    : sum(rooms.map(room => room.rollsLeft));
  const runOut = hasStorage
    ? runOutOf(rolls, dailyRate, today, away)
    : firstToRunOut(rooms)?.runOut;
  return {rooms, hasStorage, rollsLeft: Math.round(rolls), dailyRate, runOut};
});

export function worstStateOf({rooms}: Outlook): StockState {
  const states = rooms.map(room => room.state);
  if (states.includes('out')) {
    return 'out';
  }
  return states.includes('low') ? 'low' : 'ok';
}

export function firstToRunOut(rooms: RoomOutlook[]): RoomOutlook | undefined {
  const daysLeft = (room: RoomOutlook): number => room.runOut?.daysLeft ?? 0;
  return rooms
    .filter(room => room.runOut)
    .sort((a, b) => daysLeft(a) - daysLeft(b))[0];
}

/** An archived room has one too. */
export function roomOutlookIn(
  household: Household,
  room: Room,
  today: DayNumber,
): RoomOutlook {
  const log = logOf(household, room.id);
  return roomOutlookOf(room, log, today, awayDaysOf(household.trips));
}

/** Takes only the room's own parts, so that a tap elsewhere leaves it memoized. */
export const roomOutlookOf = memoize(
  (room: Room, log: RoomLog, today: DayNumber, away: AwayDays): RoomOutlook => {
    const tally = tallyOf(log);
    const prediction = predict(log, today, away);
    const {dailyRate, untappedRate} = prediction;
    const estimate = estimateOf(log, untappedRate, today, away);
    const rollsLeft = Math.round(estimate);
    const state = stockState(rollsLeft, room.threshold);
    return {
      room,
      tally,
      estimate,
      rollsLeft,
      state,
      prediction,
      runOut: runOutOf(estimate, dailyRate, today, away),
      turnsLowOn:
        state === 'ok'
          ? firstLowDay(estimate - room.threshold, untappedRate, today, away)
          : undefined,
    };
  },
);

function firstLowDay(
  rollsAboveThreshold: number,
  untappedRate: number,
  today: DayNumber,
  away: AwayDays,
): Day | undefined {
  // The estimate rounds down to the threshold a day after its last spare half roll.
  const rolls = rollsAboveThreshold - 0.5 + untappedRate;
  return runOutOf(rolls, untappedRate, today, away)?.day;
}
