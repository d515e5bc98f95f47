import {beforeEach, jest} from '@jest/globals';

// Time stands still until a test moves it, so that toasts, tap guards, lists
// and animations do the same on a slow machine as on a fast one.
beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-03-10T12:00Z')});
});
