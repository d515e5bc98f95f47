import {failedWith} from '../types/cloud';
import type {Account} from './connection';
import {finishCreating} from './creating';
import {followHousehold} from './following';
import {Session, type Ending} from './session';
import type {SharedHousehold} from './sharedHousehold';
import {loadKeyring} from './storedKeyring';

/**
 * One attempt at keeping a household in sync. It finishes what was begun on
 * this phone, and then follows the server until something ends the session.
 */
export async function syncHousehold(
  shared: SharedHousehold,
  account: Account,
  signal: AbortSignal,
): Promise<Ending> {
  const {serverId} = shared.link;
  if (shared.link.phase === 'creating') {
    await finishCreating(shared, account);
  }
  const keyring = await loadKeyring(shared.host.services.keychain, serverId);
  if (!keyring || account.uid !== shared.link.uid) {
    return 'needsInvite';
  }
  // Before anything is sent, so that they cannot read what was logged since.
  await finishRemovals(shared, account);
  if (signal.aborted) {
    return 'stopped';
  }

  shared.recordOwnName();
  const session = new Session(shared, account, keyring);
  signal.addEventListener('abort', () => session.end('stopped'));
  followHousehold(session);
  try {
    return await session.ended;
  } catch (error) {
    const wasRefused = failedWith(error, 'denied', 'notMember');
    if (wasRefused && !(await account.cloud.isMember(serverId))) {
      return 'removed';
    }
    throw error;
  }
}

async function finishRemovals(
  shared: SharedHousehold,
  {cloud}: Account,
): Promise<void> {
  for (const uid of shared.link.removingUids) {
    try {
      await cloud.removeMember(shared.link.serverId, uid);
    } catch (error) {
      // Having handed over since, this phone no longer has a say.
      if (!failedWith(error, 'notOwner')) {
        throw error;
      }
    }
    const {members, removingUids} = shared.link;
    await shared.updateLink({
      members: members.filter(member => member.uid !== uid),
      removingUids: removingUids.filter(other => other !== uid),
    });
  }
}
