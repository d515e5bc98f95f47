const FIRST_DELAY = 1000;
const LONGEST_DELAY = 5 * 60_000;

/** Doubles with each failure. The jitter keeps phones from retrying in step. */
export function backoffDelay(failures: number): number {
  const ceiling = Math.min(FIRST_DELAY * 2 ** (failures - 1), LONGEST_DELAY);
  return ceiling * (0.5 + Math.random() / 2);
}

/** Repeats an attempt until one succeeds. Two attempts never overlap. */
export class Retrier {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private controller = new AbortController();
  private running = Promise.resolve();

  constructor(
    private readonly attempt: (signal: AbortSignal) => Promise<void>,
    private readonly onFailure?: (error: unknown) => void,
  ) {}

  /** Aborts the attempt that is under way, if any, and starts another. */
  start(): void {
    const stopped = this.stop();
    this.controller = new AbortController();
    const {signal} = this.controller;
    this.running = stopped.then(() => this.run(signal));
  }

  /** Ends the wait now, or keeps the next one short if an attempt is under way. */
  hurry(): void {
    this.resetBackoff();
    if (this.timer !== undefined) {
      this.start();
    }
  }

  resetBackoff(): void {
    this.failures = 0;
  }

  /** Resolves once the attempt that is under way has ended. */
  stop(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.controller.abort();
    return this.running;
  }

  private async run(signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      return;
    }
    try {
      await this.attempt(signal);
    } catch (error) {
      if (!signal.aborted) {
        this.failures += 1;
        const delay = backoffDelay(this.failures);
        this.timer = setTimeout(() => this.start(), delay);
        this.onFailure?.(error);
      }
    }
  }
}
