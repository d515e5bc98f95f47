import {afterEach, jest} from '@jest/globals';
import {cleanupAsync, configure} from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The bottom sheet passes dependency lists that Reanimated ignores, and looks
// for a native view that tests don't have.
const HARMLESS =
  /Dependencies should only be used on the web|scrollable node handle/;
const {warn} = console;
console.warn = (message, ...details) => {
  if (!HARMLESS.test(message)) {
    warn(message, ...details);
  }
};

configure({asyncUtilTimeout: 15_000});

// The library's own clean-up first waits a turn, in which the timers of tabs,
// lists and sheets would redraw outside act().
afterEach(cleanupAsync);
