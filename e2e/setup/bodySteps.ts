import type { Locator, Page } from "@playwright/test";

import { convertToFramePoint } from "@/lib/rules/body/figureLayout";
import type { Point } from "@/types/geometry";

import { getBox, type PagePoint, performPinch } from "./gestures";

export async function openBodyTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Body" }).click();
}

export function getPin(page: Page, spotNumber: number): Locator {
  return page.getByRole("button", { name: new RegExp(`^Spot ${spotNumber}, `) });
}

/** Taps a pin `position` on an unzoomed `map`, and returns the page point that it tapped. */
export async function tapFigure(map: Locator, position: Point): Promise<PagePoint> {
  // Waits for a sheet to finish sliding in.
  await map.click({ trial: true });
  const box = await getBox(map);
  const [x, y] = convertToFramePoint(position, box);
  const point = { x: box.x + x * box.width, y: box.y + y * box.height };
  await map.page().mouse.click(point.x, point.y);
  return point;
}

/** Spreads two touches about `center` to `factor` times their distance. */
export async function pinchOpen(page: Page, center: PagePoint, factor: number): Promise<void> {
  await performPinch(page, center, { startGap: 40, endGap: 40 * factor });
}
