const SkiaEnvironment = require('@shopify/react-native-skia/jestEnv').default;
const {withTimeZone} = require('./withTimeZone');

module.exports = class extends withTimeZone(SkiaEnvironment) {
  // As in React Native's own environment: load each package's phone build.
  customExportConditions = ['require', 'react-native'];
};
