import {dayAt, dayNumberAt, startOfDayNumber} from '../domain/days';
import type {AppStore} from './appStore';

/** Keeps `today` right across midnight and on return to the app. */
export function watchToday(app: AppStore): () => void {
  const {clock, system} = app.services;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    const now = clock.now();
    app.setState({today: dayAt(now)});
    clearTimeout(midnightTimer);
    const midnight = startOfDayNumber(dayNumberAt(now) + 1);
    midnightTimer = setTimeout(refresh, midnight - now);
  }

  refresh();
  const stopListening = system.onForeground(refresh);
  return () => {
    clearTimeout(midnightTimer);
    stopListening();
  };
}
