import type {RoomLog} from '../types/household';
import {homeDaysBetween, type AwayDays} from './away';
import {dayNumberAt, type DayNumber} from './days';
import {countAfter} from './replay';
import {eventsFromLastCheck, tallyOf} from './roomLog';

/**
 * The recorded count less the rolls likely used without a tap since the room
 * was last checked. An empty room uses nothing, so a restock always shows.
 */
export function estimateOf(
  log: RoomLog,
  untappedRate: number,
  today: DayNumber,
  away: AwayDays,
): number {
  if (untappedRate === 0) {
    return tallyOf(log).count;
  }
  const events = eventsFromLastCheck(log);
  let day = dayNumberAt(events[0].at);
  let rolls = 0;

  function passDaysUntil(laterDay: DayNumber): void {
    const silentDays = homeDaysBetween(day, laterDay, away).length;
    rolls = Math.max(0, rolls - untappedRate * silentDays);
    day = Math.max(day, laterDay);
  }

  for (const event of events) {
    passDaysUntil(Math.min(dayNumberAt(event.at), today));
    rolls = countAfter(rolls, event);
  }
  passDaysUntil(today);
  return rolls;
}
