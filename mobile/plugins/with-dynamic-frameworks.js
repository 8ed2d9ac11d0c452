const { withPodfileProperties } = require('expo/config-plugins');

/** Firebase's pods refuse static linking. */
module.exports = (config) =>
  withPodfileProperties(config, (mod) => {
    mod.modResults['ios.useFrameworks'] = 'dynamic';
    return mod;
  });
