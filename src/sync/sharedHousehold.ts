import {CloudError} from '../types/cloud';
import type {Link, SyncActivity} from '../types/sharing';
import type {Connection} from './connection';
import type {SyncHost} from './host';
import {Inbox} from './inbox';
import {linkEntry} from './links';
import {Outbox} from './outbox';
import {describeProblem} from './problems';
import {Retrier} from './retrier';
import {syncHousehold} from './syncing';

const OFFLINE = describeProblem(new CloudError('offline'));

/** The state of one shared household, which outlasts its sessions. */
export class SharedHousehold {
  readonly outbox: Outbox;
  readonly inbox: Inbox;
  readonly retrier = new Retrier(
    signal => this.attempt(signal),
    error => this.report({problem: describeProblem(error)}),
  );
  private activity: SyncActivity = {isCaughtUp: false};
  private isLoaded = false;
  private isClosed = false;

  constructor(
    readonly host: SyncHost,
    private readonly connection: Connection,
    public link: Link,
  ) {
    this.outbox = new Outbox(host, link, () => this.publish());
    this.inbox = new Inbox(host, link);
  }

  async updateLink(edits: Partial<Link>): Promise<void> {
    // An attempt that is still winding down must not bring the old link back.
    if (this.isClosed) {
      return;
    }
    this.link = {...this.link, ...edits};
    const saved = this.host.writes.save(linkEntry(this.link));
    this.publish();
    return saved;
  }

  /** Stores what the person asked for. A new session then carries it out. */
  restartWith(edits: Partial<Link>): void {
    this.updateLink(edits);
    this.retrier.start();
  }

  /** Puts the name among the records, where it outlasts the membership. */
  recordOwnName(): void {
    const {householdId, uid, displayName} = this.link;
    const {members} = this.host.household(householdId);
    if (uid && members.get(uid)?.displayName !== displayName) {
      this.host.commit(householdId, {
        records: [{type: 'member', id: uid, displayName}],
      });
    }
  }

  report(activity: Partial<SyncActivity>): void {
    this.activity = {...this.activity, ...activity};
    this.publish();
  }

  reportCaughtUp(): void {
    if (this.outbox.waiting.size === 0) {
      this.retrier.resetBackoff();
    }
    this.report({isCaughtUp: true, progress: undefined});
  }

  publish(): void {
    if (this.isClosed) {
      return;
    }
    const {link, activity, outbox, inbox} = this;
    this.host.publish(link.householdId, {
      ...link,
      ...activity,
      problem: this.connection.isOnline ? activity.problem : OFFLINE,
      waiting: outbox.waiting.size,
      setAside: outbox.refused.size + inbox.setAsideKeys.size,
      lastSyncAt: inbox.cursor.syncedAt,
    });
  }

  /** Makes the household private at once. Resolves when syncing has stopped. */
  close(): Promise<void> {
    this.isClosed = true;
    this.host.publish(this.link.householdId, undefined);
    return this.retrier.stop();
  }

  private async attempt(signal: AbortSignal): Promise<void> {
    // The server hears of an intent only once a kill can no longer lose it.
    await this.host.writes.settled();
    await this.loadOnce();
    if (signal.aborted || this.link.phase === 'removed') {
      return;
    }
    try {
      const account = await this.connection.signIn();
      const ending = await syncHousehold(this, account, signal);
      if (ending !== 'stopped') {
        await this.updateLink({phase: ending});
      }
    } finally {
      this.report({isCaughtUp: false, progress: undefined});
    }
  }

  private async loadOnce(): Promise<void> {
    if (!this.isLoaded) {
      await this.outbox.load();
      await this.inbox.load();
      this.isLoaded = true;
      this.publish();
    }
  }
}
