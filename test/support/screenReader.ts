import {AccessibilityInfo} from 'react-native';

/** What a screen reader was given to say during this test, oldest first. */
export function announcements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
}
