const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Not expo/metro-config: under React Native's own commands it saves a release's pictures where the app
// does not look for them, and cannot make a debug bundle.
const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: [join(__dirname, '../contract'), join(__dirname, '../node_modules')],
  // Babel writes the address into the code, so code cached for another address must not be used.
  cacheVersion: process.env.DAGSRO_SERVER_URL ?? '',
  serializer: {
    // Expo's modules come with their own `fetch`, which counts on a ReadableStream that Hermes lacks.
    getPolyfills: () => [...defaults.serializer.getPolyfills(), require.resolve('expo/virtual/streams.js')],
  },
  transformer: {
    // Modules then load in the order that the tests and the preview exercise.
    getTransformOptions: async () => ({ transform: { inlineRequires: false } }),
  },
});
