import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import path from "node:path";

const SMALL_VIEWPORT = { width: 320, height: 568 };
/** A closing sheet or dialog stays mounted, but hidden, until its transition has ended. */
const CLOSING_OVERLAY_SELECTOR =
  ':is([data-testid="sheet"], [data-testid="dialog"])[aria-hidden="true"]';
/** Skia and image transitions paint outside anything that Playwright can wait for. axe reads neither. */
const SCREENSHOT_DELAY_MS = 300;

const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;

export interface CaptureOptions {
  /** Also captures the screen at 320 × 568, as `<name>-small-<scheme>.png`. */
  isDense?: boolean;
}

async function waitForPaint(page: Page): Promise<void> {
  await expect(page.locator(CLOSING_OVERLAY_SELECTOR)).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    // decode() never settles for a lazy image that is off screen.
    for (const image of document.images) image.loading = "eager";
    await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
    // The first frame runs the pending effects, and the second follows their paint.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** The schemes differ only in color, so the dark one runs only the contrast rule. */
async function checkAccessibility(page: Page, label: string, colorScheme: string): Promise<void> {
  // Legacy mode skips the report preview's iframe, in which scripts are disabled.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A toast can fade out during the scan, so theme.test.ts checks its contrast instead.
    .exclude('[data-testid="toast"]')
    .options({
      iframes: false,
      resultTypes: ["violations"],
      runOnly: colorScheme === "dark" ? ["color-contrast"] : undefined,
    })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  expect.soft(findings, `axe findings on ${label}`).toEqual([]);
}

async function saveScreenshot(page: Page, label: string): Promise<void> {
  if (screenshotDirectory === undefined) return;
  await page.waitForTimeout(SCREENSHOT_DELAY_MS);
  await page.screenshot({ path: path.join(screenshotDirectory, `${label}.png`) });
}

/** Runs `action` in the light and the dark color scheme, and ends in the light one. */
async function runInBothSchemes(
  page: Page,
  action: (colorScheme: string) => Promise<void>,
): Promise<void> {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await action(colorScheme);
  }
  await page.emulateMedia({ colorScheme: "light" });
}

/** Runs axe in both color schemes, and saves screenshots when SCREENSHOT_DIRECTORY is set. */
export async function captureScreen(
  page: Page,
  name: string,
  { isDense = false }: CaptureOptions = {},
): Promise<void> {
  await runInBothSchemes(page, async (colorScheme) => {
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`, colorScheme);
  });

  const viewport = page.viewportSize();
  if (!isDense || screenshotDirectory === undefined || viewport === null) return;
  await page.setViewportSize(SMALL_VIEWPORT);
  await runInBothSchemes(page, (colorScheme) =>
    saveScreenshot(page, `${name}-small-${colorScheme}`),
  );
  await page.setViewportSize(viewport);
  await waitForPaint(page);
}
