const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The charts are drawn left to right. expo-localization's setting covers iOS, but Android reads
 * this flag before any module has loaded.
 */
module.exports = function withLeftToRight(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
};
