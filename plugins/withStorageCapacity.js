const { withGradleProperties } = require('expo/config-plugins');

const CAPACITY_KEY = 'AsyncStorage_db_size_in_MB';

/**
 * Raises AsyncStorage's Android capacity from 6 MB to 64 MB. 20,000 measurements with full notes
 * take up to 17.5 MB, and a restore holds two copies until it commits.
 */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== CAPACITY_KEY),
      { type: 'property', key: CAPACITY_KEY, value: '64' },
    ];
    return gradleConfig;
  });
};
