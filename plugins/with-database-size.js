const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's cap on Android from 6 MB, which the log would fill in a few years. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradle;
  });
