const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Text size, bold text, and a Bluetooth remote that connects or drops out. */
const CHANGES = ['fontScale', 'fontWeightAdjustment', 'navigation', 'touchscreen'];

/** Android otherwise destroys the screen at each of these, which shuts down the voice and so ends guidance. */
module.exports = function withLastingScreen(config) {
  return withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set([...$['android:configChanges'].split('|'), ...CHANGES]);
    $['android:configChanges'] = [...handled].join('|');
    return mod;
  });
};
