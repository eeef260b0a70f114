const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Takes out what libraries add unasked: the push entitlement and the "fetch" background mode.
 * It must be listed first, because the plugin listed first edits last.
 */
module.exports = function withoutPush(config) {
  const withoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutEntitlement, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
