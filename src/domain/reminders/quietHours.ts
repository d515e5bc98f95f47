import type {Settings} from '../../types/settings';
import {dayNumberAt, type DayNumber} from '../days';

const MORNING = '08:00';

/** They may cross midnight. An equal start and end means none. */
export type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>;

/** 08:00, or the end of quiet hours if 08:00 is quiet. */
export function morningOf(day: DayNumber, hours: QuietHours): number {
  return afterQuietHours(instantAt(day, MORNING), hours);
}

/** The first moment from `instant` on that is not quiet. */
export function afterQuietHours(instant: number, hours: QuietHours): number {
  if (!isQuiet(clockTimeAt(instant), hours)) {
    return instant;
  }
  const day = dayNumberAt(instant);
  const endToday = instantAt(day, hours.quietEnd);
  const end =
    endToday > instant ? endToday : instantAt(day + 1, hours.quietEnd);
  // Checked again, because the clocks can jump past the end in spring.
  return afterQuietHours(end, hours);
}

/** The `HH:mm` that the phone's clock shows at an instant. */
export function clockTimeAt(instant: number): string {
  const local = new Date(instant);
  return [local.getHours(), local.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** When the phone's clock shows an `HH:mm` on a day. */
export function instantAt(day: DayNumber, clockTime: string): number {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(1970, 0, 1 + day, hours, minutes).getTime();
}

function isQuiet(time: string, {quietStart, quietEnd}: QuietHours): boolean {
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}
