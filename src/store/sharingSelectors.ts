import {isOwner} from '../sync/links';
import type {Sharing} from '../types/sharing';
import type {AppState} from './appStore';
import {activeHousehold} from './selectors';

export {isOwner};

export type SyncState =
  'synced' | 'syncing' | 'partial' | 'offline' | 'needsInvite' | 'removed';

export const SYNC_STATE_TEXT: Record<SyncState, string> = {
  synced: 'Up to date',
  syncing: 'Syncing…',
  partial: 'Partly synced',
  offline: 'Offline — will sync',
  needsInvite: 'Scan a new invite',
  removed: 'No longer shared with you',
};

/** Missing for a private household. */
export function activeSharing(state: AppState): Sharing | undefined {
  return state.sharing.get(activeHousehold(state).id);
}

export function syncStateOf(sharing: Sharing): SyncState {
  const {phase, problem, isCaughtUp, progress, waiting} = sharing;
  if (phase === 'needsInvite' || phase === 'removed') {
    return phase;
  }
  if (problem) {
    return 'offline';
  }
  if (sharing.setAside > 0) {
    return 'partial';
  }
  const isBusy =
    progress !== undefined || waiting > 0 || sharing.removingUids.length > 0;
  return isCaughtUp && !isBusy ? 'synced' : 'syncing';
}
