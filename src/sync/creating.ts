import type {Account} from './connection';
import {newKeyring} from './crypto/keyring';
import {sealProfile} from './crypto/profiles';
import type {SharedHousehold} from './sharedHousehold';
import {loadKeyring, saveKeyring} from './storedKeyring';

/** Takes a link from `creating` to `member`. Every step is safe to repeat. */
export async function finishCreating(
  shared: SharedHousehold,
  {cloud, uid}: Account,
): Promise<void> {
  const {keychain, clock} = shared.host.services;
  const {serverId, displayName} = shared.link;

  const saved = await loadKeyring(keychain, serverId);
  const keyring = saved ?? newKeyring();
  await saveKeyring(keychain, serverId, keyring, saved);
  await cloud.createHousehold(serverId, sealProfile(keyring, uid, displayName));
  await shared.outbox.addWholeHousehold();
  await shared.updateLink({
    phase: 'member',
    uid,
    members: [{uid, role: 'owner', joinedAt: clock.now(), displayName}],
  });
}
