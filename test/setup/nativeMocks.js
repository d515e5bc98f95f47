import {jest} from '@jest/globals';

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
