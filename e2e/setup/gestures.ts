import type { Locator, Page } from "@playwright/test";

const PINCH_STEP_COUNT = 20;

export interface PagePoint {
  x: number;
  y: number;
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

/** Moves two touches about `center`, from `startGap` to `endGap` pixels apart. */
export async function performPinch(
  page: Page,
  center: PagePoint,
  { startGap, endGap }: { startGap: number; endGap: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const radius = (startGap + ((endGap - startGap) * step) / PINCH_STEP_COUNT) / 2;
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [-1, 1].map((sign, id) => ({ id, x: center.x + sign * radius, y: center.y })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
