import {z} from 'zod';
import {failedWith} from '../types/cloud';
import type {Account} from './connection';
import type {SyncEngine} from './engine';
import {sharingKey, sharingPrefix} from './storageKeys';
import {eraseKeyring} from './storedKeyring';

/** Stored until the server has heard. It overrides a link or a join. */
export const leaveSchema = z.object({
  serverId: z.string(),
  /** The owner is stopping sharing. */
  isForEveryone: z.boolean(),
});

type Leave = z.infer<typeof leaveSchema>;

/** Every step is safe to repeat. */
export async function finishLeaving(
  engine: SyncEngine,
  leave: Leave,
): Promise<void> {
  const {writes, services} = engine.host;
  const {serverId} = leave;
  const leaveKey = sharingKey(serverId, 'leave');
  await writes.removeWhere(
    key => key.startsWith(sharingPrefix(serverId)) && key !== leaveKey,
  );
  await eraseKeyring(services.keychain, serverId);
  await tellServer(await engine.connection.signIn(), leave);
  await writes.remove([leaveKey]);
}

/** The roles may have changed since the person chose, perhaps offline. */
async function tellServer(account: Account, leave: Leave): Promise<void> {
  const {cloud, uid} = account;
  const {serverId, isForEveryone} = leave;
  try {
    await (isForEveryone
      ? cloud.deleteHousehold(serverId)
      : cloud.removeMember(serverId, uid));
  } catch (error) {
    if (failedWith(error, 'notOwner')) {
      await cloud.removeMember(serverId, uid);
    } else if (failedWith(error, 'ownerCannotLeave')) {
      await passOnAndLeave(account, serverId);
    } else {
      throw error;
    }
  }
}

/** The others keep their household, with its longest member as the owner. */
async function passOnAndLeave(
  {cloud, uid}: Account,
  serverId: string,
): Promise<void> {
  const members = await cloud.readMembers(serverId);
  const heir = members.find(member => member.uid !== uid);
  if (heir) {
    await cloud.transferOwnership(serverId, heir.uid);
    await cloud.removeMember(serverId, uid);
  } else {
    await cloud.deleteHousehold(serverId);
  }
}
