const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Turns off right-to-left layout on Android, because it would mirror the grids of cube faces. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
