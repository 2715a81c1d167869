const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English. By default Android mirrors it on a phone set to Arabic or Hebrew. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
