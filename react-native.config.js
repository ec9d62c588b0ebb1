module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package's ML Kit pod would require iOS 15.5.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
