const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android otherwise ends at 6 MB, which a few long rides fill. */
module.exports = function withStorageCap(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return mod;
  });
};
