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
  const stops = [
    system.onForeground(refresh),
    // Nothing announces a change of the clock or the zone, so each action checks.
    app.subscribe(({today, households}, before) => {
      if (households !== before.households && today !== dayAt(clock.now())) {
        refresh();
      }
    }),
  ];
  return () => {
    clearTimeout(midnightTimer);
    stops.forEach(stop => stop());
  };
}
