const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's AsyncStorage limit from 6 MB, which one roastery can fill. */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    ),
  }));
};
