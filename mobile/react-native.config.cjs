module.exports = {
  dependencies: {
    // It brings ML Kit, which reports to Google, and iOS reads QR codes by itself.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
