import type { Page } from "@playwright/test";

import { expect, test } from "../setup/fixtures";

const GUIDES = [
  { name: "what-to-look-for", title: "What to look for", pictureCount: 12 },
  { name: "photos", title: "Taking a good photo", pictureCount: 7 },
  { name: "skin-areas", title: "Finding new spots", pictureCount: 4 },
  { name: "measurements", title: "How measurements work", pictureCount: 6 },
];

function countLoadedPictures(page: Page): Promise<number> {
  return page
    .getByRole("img")
    .evaluateAll(
      (images: HTMLImageElement[]) =>
        images.filter(({ src, naturalWidth }) => src?.includes("guides") && naturalWidth > 0)
          .length,
    );
}

test("each guide shows its pictures, and links to the next", async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ sample: "free" });
  await page.getByRole("tab", { name: /Settings/ }).click();

  for (const { name, title, pictureCount } of GUIDES) {
    await page.getByRole("button", { name: title }).last().click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await captureScreen(`guide-${name}`, { isDense: true });
    await expect.poll(() => countLoadedPictures(page)).toBe(pictureCount);
  }

  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await expect(page.getByRole("tab", { name: /Settings/ })).toBeVisible();
});
