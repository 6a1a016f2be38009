const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/** Compiled once for each Jest worker. */
const canvasKitPromise = initCanvasKit();

/** Provides the `CanvasKit` global that Skia's Jest mock builds its paths and fonts with. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
