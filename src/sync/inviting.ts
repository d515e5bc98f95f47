import {CloudError} from '../types/cloud';
import {inviteAsText, newInviteCode} from './crypto/invites';
import {newestKey} from './crypto/keyring';
import type {SyncEngine} from './engine';
import type {SharedHousehold} from './sharedHousehold';
import {loadKeyring} from './storedKeyring';

/** Registers a new code with the server, and gives the invite as text. */
export async function invite(
  engine: SyncEngine,
  {link: {serverId}}: SharedHousehold,
): Promise<string> {
  const {cloud} = await engine.connection.signIn();
  const keyring = await loadKeyring(engine.host.services.keychain, serverId);
  if (!keyring) {
    throw new CloudError('staleKey');
  }
  const {epoch, key} = newestKey(keyring);
  const code = newInviteCode();
  await cloud.createInvite(serverId, code, epoch);
  return inviteAsText({serverId, code, epoch, key});
}
