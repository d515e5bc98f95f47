import {addMonths} from 'date-fns/addMonths';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import type {Household} from '../types/household';
import type {Day, Room} from '../types/records';
import {dateOf, dayAt, shiftDay} from './days';
import {outlookOf, type Outlook} from './outlook';
import {earlierFirst, overlaps, plansOf, type Plan} from './plans';

export interface RunOutEntry {
  type: 'runOut';
  id: string;
  day: Day;
  /** Missing when it is the whole home that runs out. */
  room?: Room;
}

export type CalendarEntry = RunOutEntry | Plan;

/** Every day of one month, with what falls on it. */
export type CalendarMonth = ReadonlyMap<Day, CalendarEntry[]>;

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** The day to show after turning the month: today if it is there, or else the first. */
export function dayInOtherMonth(from: Day, months: number, today: Day): Day {
  const first = firstOfMonth(dayAt(addMonths(dateOf(from), months).getTime()));
  return first === firstOfMonth(today) ? today : first;
}

/** `month` is any day in it. */
export function calendarMonthOf(
  household: Household,
  month: Day,
  today: Day,
): CalendarMonth {
  const first = firstOfMonth(month);
  const days = Array.from({length: getDaysInMonth(dateOf(first))}, (_, index) =>
    shiftDay(first, index),
  );
  const runOuts = runOutsOf(outlookOf(household, today));
  const plans = plansOf(household)
    .filter(plan => overlaps(plan, first, days[days.length - 1]))
    .sort(earlierFirst);
  return new Map(
    days.map(day => [
      day,
      [
        ...runOuts.filter(runOut => runOut.day === day),
        ...plans.filter(plan => overlaps(plan, day, day)),
      ],
    ]),
  );
}

/** With storage, an empty bathroom is only a walk to the closet, so it gets no mark. */
function runOutsOf(outlook: Outlook): RunOutEntry[] {
  const stocks = outlook.hasStorage
    ? [{room: undefined, runOut: outlook.runOut}]
    : outlook.rooms;
  return stocks.flatMap(({room, runOut}) =>
    runOut
      ? [{type: 'runOut', id: room?.id ?? 'home', day: runOut.day, room}]
      : [],
  );
}
