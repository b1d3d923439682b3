const { version } = require('./package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Inchling',
  slug: 'inchling',
  version,
  scheme: 'inchling',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  ios: { bundleIdentifier: 'app.inchling', supportsTablet: true },
  android: { package: 'app.inchling' },
  plugins: ['./plugins/withStorageCapacity'],
};
