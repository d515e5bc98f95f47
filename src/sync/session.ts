import type {Cloud, Observer} from '../types/cloud';
import type {Account} from './connection';
import type {Keyring} from './crypto/keyring';
import type {SharedHousehold} from './sharedHousehold';

export type Ending = 'stopped' | 'removed' | 'needsInvite';

/**
 * One unbroken stretch of contact with the server about one household. What
 * its listeners report is handled one thing at a time, and any failure ends it.
 */
export class Session {
  readonly cloud: Cloud;
  readonly uid: string;
  readonly serverId: string;
  hasEnded = false;
  /** Settles once the listeners are off and the work in hand is done. */
  readonly ended: Promise<Ending>;
  private settle!: (outcome: Promise<Ending>) => void;
  private queue = Promise.resolve();
  private readonly stops: (() => void)[] = [];

  constructor(
    readonly shared: SharedHousehold,
    account: Account,
    public keyring: Keyring,
  ) {
    this.cloud = account.cloud;
    this.uid = account.uid;
    this.serverId = shared.link.serverId;
    this.ended = new Promise(resolve => {
      this.settle = resolve;
    });
  }

  listen<Value>(
    watch: (observer: Observer<Value>) => () => void,
    handle: (value: Value) => void | Promise<void>,
  ): void {
    this.enqueue(() => {
      const stop = watch({
        next: value => this.enqueue(() => handle(value)),
        error: error => this.fail(error),
      });
      this.stops.push(stop);
    });
  }

  end(ending: Ending): void {
    this.close(() => ending);
  }

  fail(error: unknown): void {
    this.close(() => {
      throw error;
    });
  }

  private enqueue(task: () => void | Promise<void>): void {
    this.queue = this.queue
      .then(() => (this.hasEnded ? undefined : task()))
      .catch(error => this.fail(error));
  }

  private close(outcome: () => Ending): void {
    if (!this.hasEnded) {
      this.hasEnded = true;
      this.stops.forEach(stop => stop());
      this.shared.outbox.setRoute(undefined);
      this.settle(this.queue.then(outcome));
    }
  }
}
