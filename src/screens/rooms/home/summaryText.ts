import {firstToRunOut, type Outlook} from '../../../domain/outlook';
import type {Day} from '../../../types/records';
import type {Format} from '../../../utils/format';
import {inDaysText, plural, rollsText} from '../../../utils/words';
import {isEstimated} from '../stockText';

type Summary = {lead: string; figure: string; detail: string};

export function summaryText(
  {rooms, rollsLeft, runOut, hasStorage}: Outlook,
  format: Format,
  today: Day,
): Summary {
  const empty = rooms.filter(room => room.state === 'out');
  const hasRunOut = hasStorage ? rollsLeft === 0 : empty.length > 0;

  if (hasRunOut) {
    const where =
      empty.length === 1 ? empty[0].room.name : plural(empty.length, 'room');
    return {
      lead: empty.every(isEstimated)
        ? 'Paper has probably run out'
        : 'Paper has run out',
      figure: 'Time to restock',
      detail: `No rolls left in ${where}`,
    };
  }
  if (!runOut) {
    return {
      lead: 'Run-out date',
      figure: 'Not known yet',
      detail: 'Tap −1 for each roll you finish',
    };
  }
  const first = firstToRunOut(rooms);
  const basis =
    first && rooms.length > 1 && !hasStorage
      ? `${first.room.name} first`
      : `${rollsText(rollsLeft)} in all`;
  return {
    lead: 'Paper runs out',
    figure: inDaysText(runOut.daysLeft),
    detail: `${format.day(runOut.day, today)} · ${basis}`,
  };
}
