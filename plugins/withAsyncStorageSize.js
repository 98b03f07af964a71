const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/** Raises Android's 6 MB limit on all AsyncStorage values together, which a large cached wardrobe would reach. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key), SIZE_PROPERTY],
  }));
};
