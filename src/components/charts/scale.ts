export const PLOT_HEIGHT = 176;
/** The space above the highest grid line and below the lowest. */
export const PLOT_INSET = 8;

const MOST_STEPS = 4;

/** Round whole numbers, evenly spaced from 0 to at least `highest`. */
export function ticksUpTo(highest: number): number[] {
  const leastStep = Math.max(1, highest / MOST_STEPS);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const factor = [1, 2, 5].find(round => round * magnitude >= leastStep) ?? 10;
  const step = factor * magnitude;
  const steps = Math.max(1, Math.ceil(highest / step));
  return Array.from({length: steps + 1}, (_, index) => index * step);
}
