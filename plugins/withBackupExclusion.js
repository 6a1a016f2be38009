const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { withAndroidResource } = require("./withAndroidResource");

/** From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. */
function withBackupExclusion(config) {
  const configWithRules = withAndroidResource(config, {
    sourcePath: require.resolve("./data_extraction_rules.xml"),
    resourcePath: "xml/data_extraction_rules.xml",
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

module.exports = withBackupExclusion;
