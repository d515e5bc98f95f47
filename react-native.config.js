module.exports = {
  dependencies: {
    // It brings in Google's ML Kit, which reports usage. iOS reads codes itself.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
