import type { Locator, Page } from "@playwright/test";

import { expect } from "./fixtures";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function openSettingsRow(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton(page, name);
}

export async function scrollBy(page: Page, distance: number): Promise<void> {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

/** Scrolls the virtualized list from its top until the spot's row is mounted, and opens it. */
export async function openSpot(page: Page, label: string): Promise<void> {
  const row = getButton(page, new RegExp(`^${label}, `));
  await expect(page.getByRole("tab", { name: "Active" })).toBeVisible();
  await scrollBy(page, -5000);
  await expect(async () => {
    await scrollBy(page, 300);
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass();
  await row.getByText(label).click();
  await expect(getButton(page, "More actions")).toBeVisible();
}
