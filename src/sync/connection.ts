import {CloudError, type Cloud} from '../types/cloud';
import type {Services} from '../types/services';

export interface Account {
  cloud: Cloud;
  uid: string;
}

/** The phone's one way to the server, for all of its households. */
export class Connection {
  isOnline = true;
  private cloud?: Cloud;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly loadCloud: Services['loadCloud']) {}

  signIn(): Promise<Account> {
    return this.inTurn(async () => {
      if (!this.loadCloud) {
        throw new CloudError('notSetUp');
      }
      if (!this.isOnline) {
        throw new CloudError('offline');
      }
      this.cloud ??= await this.loadCloud();
      return {cloud: this.cloud, uid: await this.cloud.signIn()};
    });
  }

  signOut(): Promise<void> {
    return this.inTurn(async () => this.cloud?.signOut());
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.cloud?.setOnline(isOnline);
    }
  }

  /** Cuts short the SDK's own wait between attempts, which grows to a minute. */
  reconnect(): void {
    if (this.isOnline) {
      this.setOnline(false);
      this.setOnline(true);
    }
  }

  /** Two first sign-ins at once would make two accounts. */
  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTurn.then(task, task);
    this.lastTurn = result;
    return result;
  }
}
