/** The tests that need the Firebase emulators. See `npm run test:firebase`. */
module.exports = {
  testMatch: ['<rootDir>/test/firebase/**/*.test.ts'],
  // The build of the SDK that phones run. Its Node build speaks gRPC, which the
  // emulator now and then garbles, and then waits a minute to try again.
  testEnvironmentOptions: {customExportConditions: ['react-native']},
  setupFiles: ['<rootDir>/test/firebase/support/phoneGlobals.js'],
  transform: {'\\.(m?js|ts)$': 'babel-jest'},
  transformIgnorePatterns: ['/node_modules/(?!@?firebase|uuid|@stablelib|d3-)'],
  // The emulators need the other cores.
  maxWorkers: 1,
  // Closed Firebase clients can keep Node alive for most of a minute.
  forceExit: true,
  testTimeout: 300_000,
};
