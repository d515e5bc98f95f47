/** Lets touches and drawing through, between two slices of a long task. */
export function yieldToScreen(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
