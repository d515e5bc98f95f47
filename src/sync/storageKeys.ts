/**
 * `link`, `cursor`, `join` and `leave` are single values. `outbox/` and
 * `aside/` are followed by the id of a change or of a parcel.
 */
type Part = 'link' | 'cursor' | 'join' | 'leave' | 'outbox/' | 'aside/';

/** Apart from the household's own keys, as a leave outlives its household. */
export function sharingPrefix(serverId: string): string {
  return `sharing/${serverId}/`;
}

export function sharingKey(serverId: string, part: Part): string {
  return sharingPrefix(serverId) + part;
}

export function serverIdIn(key: string): string {
  return key.split('/')[1];
}

export function isSharingKey(key: string, part: Part): boolean {
  return key.startsWith('sharing/') && key.endsWith(`/${part}`);
}
