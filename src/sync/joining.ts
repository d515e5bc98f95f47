import {v4 as newId} from 'uuid';
import {z} from 'zod';
import {RuleError} from '../domain/ruleError';
import {failedWith, REFUSALS} from '../types/cloud';
import type {Invite} from './crypto/invites';
import {newKeyring, type Keyring} from './crypto/keyring';
import {sealProfile} from './crypto/profiles';
import type {SyncEngine} from './engine';
import {isShutOut, linkEntry, newLink} from './links';
import {sharingKey, sharingPrefix} from './storageKeys';
import {eraseKeyring, loadKeyring, saveKeyring} from './storedKeyring';

/** Stored before the server is asked. The invite's key goes in the keychain. */
export const joinSchema = z.object({
  serverId: z.string(),
  code: z.string(),
  epoch: z.int(),
  displayName: z.string(),
});

type Join = z.infer<typeof joinSchema>;

/** Gives the household's id on this phone. A failure leaves nothing behind. */
export async function join(
  engine: SyncEngine,
  invite: Invite,
  displayName: string,
): Promise<string> {
  const {writes, services} = engine.host;
  const {serverId, code, epoch} = invite;
  requireNotIn(engine, serverId);
  engine.joiningIds.add(serverId);
  const intent = {serverId, code, epoch, displayName};
  try {
    await removeLeftovers(engine, serverId);
    await writes.save({[sharingKey(serverId, 'join')]: JSON.stringify(intent)});
    const keyring = newKeyring(invite);
    await saveKeyring(services.keychain, serverId, keyring);
    const uid = await redeem(engine, intent, keyring);
    return await startAsMember(engine, intent, uid);
  } finally {
    await forgetJoin(engine, serverId);
  }
}

/** Finishes a join that a kill cut short, if it can still be finished. */
export async function resumeJoin(
  engine: SyncEngine,
  intent: Join,
  signal: AbortSignal,
): Promise<void> {
  const {keychain} = engine.host.services;
  const keyring = await loadKeyring(keychain, intent.serverId);
  try {
    if (keyring?.keys.has(intent.epoch) && !isIn(engine, intent.serverId)) {
      const uid = await redeem(engine, intent, keyring);
      // All data may have been deleted while the server was answering.
      if (signal.aborted) {
        return;
      }
      await startAsMember(engine, intent, uid);
    }
  } catch (error) {
    if (!failedWith(error, ...REFUSALS)) {
      throw error;
    }
  }
  await forgetJoin(engine, intent.serverId);
}

function isIn(engine: SyncEngine, serverId: string): boolean {
  const shared = engine.withServerId(serverId);
  return shared !== undefined && !isShutOut(shared.link);
}

function requireNotIn(engine: SyncEngine, serverId: string): void {
  if (isIn(engine, serverId)) {
    throw new RuleError('You are already a member of this household.');
  }
  if (engine.joiningIds.has(serverId) || engine.errands.has(serverId)) {
    throw new RuleError(
      'This phone is still joining or leaving this household. Try again in a moment.',
    );
  }
}

/** A link that became unreadable leaves a cursor, which would skip the history. */
async function removeLeftovers(
  engine: SyncEngine,
  serverId: string,
): Promise<void> {
  const {host} = engine;
  if (!engine.withServerId(serverId)) {
    await host.writes.remove(await host.storedKeys(sharingPrefix(serverId)));
  }
}

/** Gives the uid that the server let in. */
async function redeem(
  engine: SyncEngine,
  {serverId, code, displayName}: Join,
  keyring: Keyring,
): Promise<string> {
  const {cloud, uid} = await engine.connection.signIn();
  const profile = sealProfile(keyring, uid, displayName);
  await cloud.redeemInvite(serverId, code, profile);
  return uid;
}

/** A phone that was shut out carries on with its copy and its stored outbox. */
async function startAsMember(
  engine: SyncEngine,
  {serverId, displayName}: Join,
  uid: string,
): Promise<string> {
  const {host} = engine;
  const known = engine.withServerId(serverId);
  const householdId = known?.link.householdId ?? newId();
  const link = newLink({
    householdId,
    serverId,
    uid,
    displayName,
    phase: 'member',
  });
  // Replaced, because a send that was made under a lost account never settles.
  known?.close();
  const saved = known
    ? host.writes.save(linkEntry(link))
    : host.addEmptyHousehold(householdId, linkEntry(link));
  engine.add(link).retrier.start();
  await saved;
  return householdId;
}

async function forgetJoin(engine: SyncEngine, serverId: string): Promise<void> {
  const {writes, services} = engine.host;
  try {
    if (!isIn(engine, serverId)) {
      await eraseKeyring(services.keychain, serverId);
    }
    await writes.remove([sharingKey(serverId, 'join')]);
  } finally {
    engine.joiningIds.delete(serverId);
  }
}
