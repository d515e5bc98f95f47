import {daysBetween} from '../../domain/days';
import {productTitle} from '../../domain/products';
import type {Suggestion} from '../../domain/suggestion';
import type {Day} from '../../types/records';
import type {Format} from '../../utils/format';
import {inDaysText, plural, rollsText} from '../../utils/words';

/** "today", "tomorrow" or "on Sun, Jan 17" */
export function whenText(day: Day, today: Day, format: Format): string {
  const days = daysBetween(today, day);
  return days <= 1 ? inDaysText(days) : `on ${format.day(day, today)}`;
}

export function whatRunsOutText(
  {room, runOut}: Suggestion,
  today: Day,
  format: Format,
): string {
  return `${room?.name ?? 'Your home'} runs out ${whenText(runOut.day, today, format)}.`;
}

export function whatToBuyText({amount, product}: Suggestion): string {
  const {rolls, rollsPerPack, lastsDays, space} = amount;
  if (rolls === 0) {
    const pack = rollsPerPack ? `, and a pack holds ${rollsPerPack}` : '';
    return `There will be space for ${rollsText(space)}${pack}.`;
  }
  const lasts = `to last about ${plural(lastsDays, 'day')}`;
  if (!rollsPerPack) {
    return `Buy ${rollsText(rolls)} ${lasts}.`;
  }
  const kind = product ? ` of ${productTitle(product)}` : '';
  return `Buy ${plural(rolls / rollsPerPack, 'pack')}${kind} (${rollsText(rolls)}) ${lasts}.`;
}
