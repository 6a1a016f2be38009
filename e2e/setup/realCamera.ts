import { renderSkinJpeg } from "@tests/setup/skinImages";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { test } from "./fixtures";

const VIDEO_SIZE_PX = 1024;

/** For `openApp({ camera: "real" })`: Chromium's webcam shows the default synthetic skin. */
export const testWithWebcam = test.extend({
  launchOptions: async ({ launchOptions }, provide) => {
    const videoDirectory = await mkdtemp(path.join(tmpdir(), "dapple-webcam-"));
    // A single JPEG is a valid Motion JPEG stream.
    const videoPath = path.join(videoDirectory, "skin.mjpeg");
    await writeFile(videoPath, await renderSkinJpeg({}, VIDEO_SIZE_PX));
    await provide({
      ...launchOptions,
      args: [
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    await rm(videoDirectory, { recursive: true });
  },
});
