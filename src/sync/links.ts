import {v4 as newId} from 'uuid';
import type {StorageEntries} from '../types/services';
import type {Link} from '../types/sharing';
import {sharingKey} from './storageKeys';

export function newLink(
  known: Omit<Link, 'deviceId' | 'members' | 'removingUids'>,
): Link {
  return {...known, deviceId: newId(), members: [], removingUids: []};
}

export function linkEntry(link: Link): StorageEntries {
  return {[sharingKey(link.serverId, 'link')]: JSON.stringify(link)};
}

/** Only a new invite brings such a phone back in. */
export function isShutOut({phase}: Link): boolean {
  return phase === 'removed' || phase === 'needsInvite';
}

/** Whether this phone can act as the owner. */
export function isOwner({phase, uid, members}: Link): boolean {
  const owner = members.find(member => member.role === 'owner');
  return phase === 'creating' || (phase === 'member' && owner?.uid === uid);
}
