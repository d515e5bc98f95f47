const ES_MODULES = ['uuid', '@stablelib', 'd3-'];
const SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@gorhom',
  '@notifee',
  '@shopify',
  'standard-navigation',
  'victory-native',
  'internmap',
];

/** Has Babel compile the packages whose names start with one of these. */
function compile(prefixes) {
  return [`/node_modules/(?!${prefixes.join('|')})`];
}

const logic = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/(e2e|firebase|services)/'],
  testEnvironment: '<rootDir>/test/setup/logicEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup/repeatableIds.js'],
  transform: {'\\.m?[jt]sx?$': 'babel-jest'},
  transformIgnorePatterns: compile(ES_MODULES),
};

const app = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: [
    '<rootDir>/test/**/*.test.tsx',
    '<rootDir>/test/services/**/*.test.ts',
  ],
  testPathIgnorePatterns: ['<rootDir>/test/(e2e|firebase)/'],
  testEnvironment: '<rootDir>/test/setup/appEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro takes its source too. In its CommonJS build, worklets capture whole modules.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  clearMocks: true,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/repeatableIds.js',
    '<rootDir>/test/setup/nativeMocks.js',
    '<rootDir>/test/setup/fakeTimers.js',
  ],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: compile([...ES_MODULES, ...SOURCE_PACKAGES]),
};

module.exports = {
  projects: [logic, app],
  // On a cold cache, a file's first test also waits for Babel.
  testTimeout: 300_000,
};
