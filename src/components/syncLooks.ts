import type {SyncState} from '../store/sharingSelectors';
import type {IconName} from './Icon';
import type {Tone} from './tones';

export const SYNC_LOOKS: Record<SyncState, {icon: IconName; tone: Tone}> = {
  synced: {icon: 'cloud-check-outline', tone: 'ok'},
  syncing: {icon: 'cloud-sync-outline', tone: 'info'},
  partial: {icon: 'tray-alert', tone: 'low'},
  offline: {icon: 'cloud-off-outline', tone: 'low'},
  needsInvite: {icon: 'key-alert-outline', tone: 'low'},
  removed: {icon: 'account-off-outline', tone: 'out'},
};
