import type {LogPage, Shortfall, Tally} from '../types/household';
import type {UsageEvent} from '../types/records';

export const EMPTY_TALLY: Tally = {
  count: 0,
  firstEventAt: Infinity,
  latestEventAt: -Infinity,
};

export function countAfter(count: number, event: UsageEvent): number {
  return event.counted ?? Math.max(0, count + event.delta);
}

/** Replays a page of events on from the tally of the page before it. */
export function replayPage(
  events: readonly UsageEvent[],
  opening: Tally,
): LogPage {
  const tally = {...opening};
  const shortfalls: Shortfall[] = [];

  for (const event of events) {
    const {at} = event;
    const count = countAfter(tally.count, event);
    const setsCount = event.counted !== undefined;

    if (event.kind === 'count') {
      tally.lastCountAt = at;
      if (count < tally.count) {
        const since = tally.lastChecked?.at ?? at;
        shortfalls.push({rolls: tally.count - count, since, until: at});
      }
    }
    if (setsCount || event.delta > 0) {
      tally.lastFilled = event;
      const topsUpCount = at === tally.lastCountAt;
      if (setsCount || topsUpCount) {
        tally.lastChecked = {at, rolls: count};
      }
    }
    if (count > tally.count) {
      tally.lastRestock = event;
    }
    if (at < tally.firstEventAt) {
      tally.firstEventAt = at;
    }
    if (at > tally.latestEventAt) {
      tally.latestEventAt = at;
    }
    tally.count = count;
  }
  return {events, tally, shortfalls};
}
