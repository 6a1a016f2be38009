import type { Locator, Page } from "@playwright/test";

import { convertToFramePoint } from "@/lib/rules/figureLayout";
import type { Point } from "@/types/geometry";

interface PagePoint {
  x: number;
  y: number;
}

export async function openBodyTab(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Body" }).click();
}

export function getPin(page: Page, spotNumber: number): Locator {
  return page.getByRole("button", { name: new RegExp(`^Spot ${spotNumber}, `) });
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`locator=${locator} is not visible`);
  return box;
}

export async function getCenter(locator: Locator): Promise<PagePoint> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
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
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    const radius = 20 * (1 + ((factor - 1) * step) / stepCount);
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [-1, 1].map((sign, id) => ({ id, x: center.x + sign * radius, y: center.y })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export async function openLocationPhoto(page: Page, label: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${label}, `) }).click();
  await page.getByRole("button", { name: /^(Add|Open) location photo$/ }).click();
}
