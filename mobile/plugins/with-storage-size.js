const { AndroidConfig } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB, which a log outgrows in under three years. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '256' }],
  'withStorageSize',
);
