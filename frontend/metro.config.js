const reactNative = require('@react-native/metro-config');
const expo = require('expo/metro-config');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function checkServerUrl({ dev }) {
  const { protocol, search, hash } = URL.parse(serverUrl) ?? {};
  const allowed = dev ? ['https:', 'http:'] : ['https:'];
  if (allowed.includes(protocol) && serverUrl.includes('://') && !search && !hash) return;
  const start = allowed.map((name) => `${name}//`).join(' or ');
  throw new Error(`Set EXPO_PUBLIC_SERVER_URL to the server's address, starting with ${start}`);
}

const expoConfig = expo.getDefaultConfig(__dirname);

module.exports = reactNative.mergeConfig(reactNative.getDefaultConfig(__dirname), expoConfig, {
  // The address is written into the code, so code cached for another address must not be used.
  cacheVersion: serverUrl,
  transformer: {
    getTransformOptions(entries, options, getDependencies) {
      checkServerUrl(options);
      return expoConfig.transformer.getTransformOptions(entries, options, getDependencies);
    },
  },
});
