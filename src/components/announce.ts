import {AccessibilityInfo} from 'react-native';

/** Queued, so that it does not clash with what VoiceOver says of the tapped button. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
}
