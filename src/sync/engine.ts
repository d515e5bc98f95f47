import {linkSchema, type Link} from '../types/sharing';
import {Connection} from './connection';
import type {SyncHost} from './host';
import {joinSchema, resumeJoin} from './joining';
import {finishLeaving, leaveSchema} from './leaving';
import {isOwner} from './links';
import {Retrier} from './retrier';
import {SharedHousehold} from './sharedHousehold';
import {isSharingKey, serverIdIn, sharingKey} from './storageKeys';

/** A join or a leave that is being finished in the background. */
interface Errand {
  kind: 'join' | 'leave';
  retrier: Retrier;
}

/** Everything that this phone shares. With nothing shared, it does nothing. */
export class SyncEngine {
  readonly connection: Connection;
  /** By the household's id on this phone. */
  readonly shared = new Map<string, SharedHousehold>();
  /** By server id. */
  readonly errands = new Map<string, Errand>();
  /** The server ids of the joins that someone is waiting for. */
  readonly joiningIds = new Set<string>();

  constructor(readonly host: SyncHost) {
    this.connection = new Connection(host.services.loadCloud);
  }

  /** Must finish before the first tap, which has to find its outbox. */
  async load(storedKeys: string[]): Promise<void> {
    // A start that failed is tried again, and may have left errands running.
    this.stop();
    const keysOf = (part: 'link' | 'join' | 'leave'): string[] =>
      storedKeys.filter(key => isSharingKey(key, part));
    const leaves = await this.host.read(keysOf('leave'), leaveSchema);
    const links = await this.host.read(keysOf('link'), linkSchema);
    const joins = await this.host.read(keysOf('join'), joinSchema);
    const isKept = ({serverId}: {serverId: string}): boolean =>
      !storedKeys.includes(sharingKey(serverId, 'leave'));

    for (const link of [...links.values()].filter(isKept)) {
      this.add(link);
    }
    for (const join of [...joins.values()].filter(isKept)) {
      this.addErrand('join', join.serverId, signal =>
        resumeJoin(this, join, signal),
      );
    }
    for (const key of keysOf('leave')) {
      const serverId = serverIdIn(key);
      // Even an unreadable leave says that this phone is out.
      const leave = leaves.get(key) ?? {serverId, isForEveryone: false};
      this.addErrand('leave', serverId, () => finishLeaving(this, leave));
    }
  }

  hasWork(): boolean {
    return this.retriers().length > 0 || this.joiningIds.size > 0;
  }

  /** Starts work on what `load` found. */
  start(): void {
    this.retriers().forEach(retrier => retrier.start());
  }

  stop(): void {
    this.retriers().forEach(retrier => retrier.stop());
  }

  setOnline(isOnline: boolean): void {
    this.connection.setOnline(isOnline);
    this.shared.forEach(shared => shared.publish());
    if (isOnline) {
      this.hurry();
    }
  }

  /** Whatever is waiting to try again does so now. */
  hurry(): void {
    this.retriers().forEach(retrier => retrier.hurry());
  }

  add(link: Link): SharedHousehold {
    const shared = new SharedHousehold(this.host, this.connection, link);
    this.shared.set(link.householdId, shared);
    shared.publish();
    return shared;
  }

  withServerId(serverId: string): SharedHousehold | undefined {
    return [...this.shared.values()].find(
      shared => shared.link.serverId === serverId,
    );
  }

  /** For the owner, this stops sharing for everyone. */
  leave(serverId: string): void {
    const shared = this.withServerId(serverId);
    const leave = {serverId, isForEveryone: !!shared && isOwner(shared.link)};
    const key = sharingKey(serverId, 'leave');
    this.host.writes.save({[key]: JSON.stringify(leave)});
    if (shared) {
      this.shared.delete(shared.link.householdId);
    }

    // A create or a join that is in flight must not land after the leave.
    const inFlight = [
      shared?.close(),
      this.errands.get(serverId)?.retrier.stop(),
    ];
    this.addErrand('leave', serverId, async () => {
      await Promise.all(inFlight);
      await finishLeaving(this, leave);
    }).start();
  }

  leaveAll(): void {
    [...this.shared.values()].forEach(({link}) => this.leave(link.serverId));
    for (const [serverId, {kind}] of [...this.errands]) {
      if (kind === 'join') {
        this.leave(serverId);
      }
    }
  }

  private addErrand(
    kind: Errand['kind'],
    serverId: string,
    work: (signal: AbortSignal) => Promise<void>,
  ): Retrier {
    const retrier = new Retrier(async signal => {
      await work(signal);
      if (!signal.aborted) {
        this.errands.delete(serverId);
        await this.dropUnusedAccount();
      }
    });
    this.errands.set(serverId, {kind, retrier});
    return retrier;
  }

  private async dropUnusedAccount(): Promise<void> {
    if (!this.hasWork()) {
      await this.connection.signOut();
    }
  }

  private retriers(): Retrier[] {
    const all = [...this.shared.values(), ...this.errands.values()];
    return all.map(each => each.retrier);
  }
}
