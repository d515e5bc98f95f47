const {projects} = require('./jest.config');

const logic = projects.find(project => project.displayName === 'logic');

/** The tests that need the Firebase emulators. See `npm run test:firebase`. */
module.exports = {
  ...logic,
  displayName: 'firebase',
  testMatch: ['<rootDir>/test/firebase/**/*.test.ts'],
  testPathIgnorePatterns: [],
  // The emulators need the other cores.
  maxWorkers: 1,
  testTimeout: 180_000,
};
