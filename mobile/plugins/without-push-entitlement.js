const { withEntitlementsPlist } = require('expo/config-plugins');

/** Every notification is local, and the push entitlement would need a paid signing team. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
