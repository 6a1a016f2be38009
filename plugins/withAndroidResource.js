const fs = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

/** Copies the file at `sourcePath` to `resourcePath`, which is relative to Android's `res`. */
function withAndroidResource(config, { sourcePath, resourcePath }) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputPath = path.join(platformProjectRoot, "app/src/main/res", resourcePath);
      await fs.mkdir(path.dirname(outputPath), { recursive: true });
      await fs.copyFile(sourcePath, outputPath);
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidResource };
