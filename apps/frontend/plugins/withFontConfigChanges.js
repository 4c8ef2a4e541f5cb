const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const FONT_CONFIG_CHANGES = ['fontScale', 'fontWeightAdjustment'];

/** Stops Android from recreating the activity, and so closing an open form, when a text setting changes. */
module.exports = function withFontConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set([
      ...attributes['android:configChanges'].split('|'),
      ...FONT_CONFIG_CHANGES,
    ]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
