import type {} from "@dev/browser/previewControls";
import { formatSwitches, parseSwitches, type Switches } from "@dev/browser/switches";
import { test as baseTest, expect, type Page } from "@playwright/test";

import { captureScreen, type CaptureOptions } from "./captureScreen";

/** A dev server may have to bundle the app first. */
const APP_START_TIMEOUT_MS = 120_000;

/** `sample` and `pro` act at launch, so they are passed to `openApp` or `reloadApp`. */
type RuntimeSwitches = Partial<Omit<Switches, "sample" | "pro">>;

interface Fixtures {
  /** Opens the app, with the "empty" sample unless `switches` names another. */
  openApp(switches?: Partial<Switches>): Promise<void>;
  /** Opens the app again over the stored data and the current switches. */
  reloadApp(switches?: Partial<Switches>): Promise<void>;
  setSwitches(switches: RuntimeSwitches): Promise<void>;
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

async function loadApp(page: Page, switches: Partial<Switches>): Promise<void> {
  const options = { timeout: APP_START_TIMEOUT_MS };
  const pendingError = page.waitForEvent("pageerror", options);
  const pendingStart = page
    .goto(`/${formatSwitches(switches)}`, options)
    .then(() => page.waitForFunction(() => window.preview !== undefined, null, options));
  const result = await Promise.race([pendingError, pendingStart]);
  if (result instanceof Error) throw result;
}

export const test = baseTest.extend<Fixtures>({
  /** Fails the test on an uncaught error, or on a request to any server but the preview's. */
  page: async ({ page, baseURL }, provide) => {
    const violations: string[] = [];
    const { origin } = new URL(baseURL ?? "");
    page.on("pageerror", (error) => violations.push(`uncaught error: ${error.stack}`));
    await page.context().route(
      (url) => url.origin !== origin,
      (route) => {
        violations.push(`external request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // A socket that never reaches the dev server keeps source edits from reloading the page.
    await page.routeWebSocket(/./, (socket) => {
      const isExternal = new URL(socket.url()).host !== new URL(origin).host;
      if (isExternal) violations.push(`external socket: ${socket.url()}`);
    });

    await provide(page);
    expect(violations).toEqual([]);
  },
  openApp: ({ page }, provide) =>
    provide((switches) => loadApp(page, { sample: "empty", ...switches })),
  reloadApp: ({ page }, provide) =>
    provide((switches) =>
      loadApp(page, { ...parseSwitches(new URL(page.url()).search), ...switches }),
    ),
  setSwitches: ({ page }, provide) =>
    provide((switches) =>
      page.evaluate((changes) => window.preview?.setSwitches(changes), switches),
    ),
  captureScreen: ({ page }, provide) =>
    provide((name, options) => captureScreen(page, name, options)),
});

export { expect };
