const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, so Android must not mirror it, or its chart, for a right-to-left locale. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
