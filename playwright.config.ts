import { defineConfig } from "@playwright/test";
import which from "which";

const STATIC_PREVIEW_PORT = 8090;

/** The address of a running preview, such as `npm run dev`. Without it, a static one is built. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const candidates = ["chromium", "chromium-browser", "google-chrome"];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`none of ${candidates.join(", ")} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
    locale: "en-US",
    // Reanimated then skips its transitions, so no spec waits for one.
    contextOptions: { reducedMotion: "reduce" },
    permissions: ["camera", "clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --port ${STATIC_PREVIEW_PORT} --quiet`,
        port: STATIC_PREVIEW_PORT,
        timeout: 600_000,
        env: { EXPO_OFFLINE: "1" },
      },
});
