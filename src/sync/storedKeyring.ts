import type {Keychain} from '../types/services';
import type {Keyring} from './crypto/keyring';
import type {Key} from './crypto/sealing';

const secretName = (serverId: string): string => `${serverId}.secret`;
/** Followed by the epoch. */
const keyPrefix = (serverId: string): string => `${serverId}.key.`;

async function namesFrom(
  keychain: Keychain,
  prefix: string,
): Promise<string[]> {
  return (await keychain.names()).filter(name => name.startsWith(prefix));
}

export async function loadKeyring(
  keychain: Keychain,
  serverId: string,
): Promise<Keyring | undefined> {
  const prefix = keyPrefix(serverId);
  const keys = new Map<number, Key>();
  for (const name of await namesFrom(keychain, prefix)) {
    const key = await keychain.get(name);
    if (key) {
      keys.set(Number(name.slice(prefix.length)), key);
    }
  }
  const secretKey = await keychain.get(secretName(serverId));
  return secretKey && keys.size > 0 ? {keys, secretKey} : undefined;
}

/** Skips what `saved` holds: a kill while an entry is replaced can lose it. */
export async function saveKeyring(
  keychain: Keychain,
  serverId: string,
  keyring: Keyring,
  saved?: Keyring,
): Promise<void> {
  if (keyring.secretKey !== saved?.secretKey) {
    await keychain.set(secretName(serverId), keyring.secretKey);
  }
  for (const [epoch, key] of keyring.keys) {
    if (key !== saved?.keys.get(epoch)) {
      await keychain.set(keyPrefix(serverId) + epoch, key);
    }
  }
}

export async function eraseKeyring(
  keychain: Keychain,
  serverId: string,
): Promise<void> {
  for (const name of await namesFrom(keychain, serverId)) {
    await keychain.remove(name);
  }
}
