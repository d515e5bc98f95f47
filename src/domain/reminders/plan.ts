import type {Household} from '../../types/household';
import type {PlannedReminder, ReminderPlan, Told} from '../../types/reminders';
import type {ReminderTarget} from '../../types/services';
import {awayDaysOf} from '../away';
import {dayAt} from '../days';
import {detailsOf} from '../household';
import {outlookOf, type RoomOutlook} from '../outlook';
import {stockWatchedBy} from './stock';
import {noticesFor, type ReminderSettings} from './timing';
import {wordingOf} from './wording';

/** Android holds no more than this for one app. */
const MOST_PENDING = 50;

interface Situation {
  households: Household[];
  settings: ReminderSettings;
  now: number;
}

/** The reminders that should be pending now, given those planned before. */
export function planReminders(
  previous: ReminderPlan,
  situation: Situation,
): ReminderPlan {
  const {households, now} = situation;
  const toldSoFar = toldBy(now, previous);
  const {pending, told}: ReminderPlan = {pending: [], told: {}};

  for (const household of households) {
    // Archived rooms too, or one that is brought back would repeat itself.
    for (const roomId of household.rooms.keys()) {
      const key = keyOf({householdId: household.id, roomId});
      if (key in toldSoFar) {
        told[key] = toldSoFar[key];
      }
    }
    for (const outlook of outlookOf(household, dayAt(now)).rooms) {
      const key = keyOf({householdId: household.id, roomId: outlook.room.id});
      if (key in told && outlook.state === 'ok') {
        // Once a room is ok, turning low is news again.
        told[key] = {...told[key], saysLow: false};
      }
      pending.push(...remindersFor(outlook, household, told[key], situation));
    }
  }
  pending.sort((a, b) => a.at - b.at);
  return {pending: pending.slice(0, MOST_PENDING), told};
}

/** Adds the reminders that have shown since the plan was made. */
function toldBy(now: number, plan: ReminderPlan): ReminderPlan['told'] {
  const told = {...plan.told};
  for (const shown of plan.pending.filter(({at}) => at <= now)) {
    const earlier: Told | undefined = told[keyOf(shown)];
    told[keyOf(shown)] = {
      at: shown.at,
      saysLow: shown.saysLow || Boolean(earlier?.saysLow),
      restockId: shown.restockId ?? earlier?.restockId,
    };
  }
  return told;
}

function remindersFor(
  outlook: RoomOutlook,
  household: Household,
  told: Told | undefined,
  {households, settings, now}: Situation,
): PlannedReminder[] {
  const home = outlookOf(household, dayAt(now));
  const away = awayDaysOf(household.trips);
  const target = {householdId: household.id, roomId: outlook.room.id};
  const prefix = households.length > 1 ? `${detailsOf(household).name}: ` : '';

  const stock = stockWatchedBy(outlook, home);
  return noticesFor(outlook, stock, told, settings, now).map(notice => {
    const {title, body} = wordingOf(notice, outlook, home, away);
    return {
      ...target,
      id: `${keyOf(target)}/${dayAt(notice.at)}`,
      at: notice.at,
      title: prefix + title,
      body,
      saysLow: notice.saysLow,
      restockId: notice.runningOut?.restockId,
    };
  });
}

/** A restored household has the same room ids as its original. */
function keyOf({householdId, roomId}: ReminderTarget): string {
  return `${householdId}/${roomId}`;
}
