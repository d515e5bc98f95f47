const PATIENCE = 90_000;
const PAUSE = 10;

/** Screen tests run on fake timers, which move only when told to. */
function pause() {
  return 'clock' in setTimeout
    ? jest.advanceTimersByTimeAsync(PAUSE)
    : new Promise(resolve => setTimeout(resolve, PAUSE));
}

/** Repeats a check until it passes. A slow machine only makes it wait longer. */
export async function eventually(check: () => unknown) {
  const deadline = Date.now() + PATIENCE;
  while (true) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await pause();
    }
  }
}
