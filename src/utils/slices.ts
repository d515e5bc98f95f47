import {chunk} from './lists';

/** About what a phone gets through between two frames. */
const ITEMS_PER_SLICE = 1000;

/** Takes the part of the work that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Lets the screen draw and answer taps before the work goes on. */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Works through a long list without freezing the screen: one result a slice. */
export async function mapSlices<Item, Result>(
  items: readonly Item[],
  convert: (slice: Item[]) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const slices = chunk(items, ITEMS_PER_SLICE);
  const results: Result[] = [];
  for (const slice of slices) {
    if (results.length > 0) {
      await yieldToScreen();
    }
    results.push(convert(slice));
    onProgress?.(results.length / slices.length);
  }
  return results;
}
