const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Ten years of history take about 7 MB, and a restore holds two copies. The default is 6 MB. */
const DATABASE_SIZE_MB = '64';

/** Raises the size limit of AsyncStorage's database on Android. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
