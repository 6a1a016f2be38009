import { renderSkin, type SkinScene } from "@dev/syntheticSkin";
import type { Page } from "@playwright/test";
import { range } from "es-toolkit";
import sharp from "sharp";

import type { Point } from "@/types/geometry";

import { getButton } from "./appSteps";
import { expect } from "./fixtures";
import { getBox, performPinch } from "./gestures";

/** Save is enabled once the photo is measured. */
export async function waitForMeasurement(page: Page): Promise<void> {
  await expect(getButton(page, "Retake")).toBeVisible();
  await expect(getButton(page, "Save")).toBeEnabled();
}

/** Takes a photo on Capture and waits for its results in Review. */
export async function takePhoto(page: Page): Promise<void> {
  await getButton(page, "Take photo").click();
  await waitForMeasurement(page);
}

/** Imports a JPEG of `scene`, without EXIF data, and waits for its results in Review. */
export async function importScene(
  page: Page,
  scene: Partial<SkinScene>,
  { width, height }: { width: number; height: number },
): Promise<void> {
  const pixels = sharp(renderSkin(scene, width, height).data, {
    raw: { width, height, channels: 4 },
  });
  const buffer = await pixels.jpeg({ quality: 95 }).toBuffer();
  const pendingChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from photos").click();
  await (await pendingChooser).setFiles({ name: "skin.jpg", mimeType: "image/jpeg", buffer });
  await waitForMeasurement(page);
}

export async function applyEditor(page: Page): Promise<void> {
  await getButton(page, "Done").click();
  await waitForMeasurement(page);
}

/** Converts points of the editor's frame, which spans 0 to 1, to page coordinates. */
async function getPagePoints(page: Page, framePoints: Point[]): Promise<Point[]> {
  const frame = page.getByTestId("editor-frame");
  // Waits until the frame takes touches, which it does not right after the tap that opened it.
  await frame.hover();
  const box = await getBox(frame);
  return framePoints.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
}

export async function tapFrame(page: Page, framePoint: Point): Promise<void> {
  const [point] = await getPagePoints(page, [framePoint]);
  await page.mouse.click(...point);
}

export async function dragInFrame(page: Page, framePoints: Point[], steps = 8): Promise<void> {
  const [start, ...rest] = await getPagePoints(page, framePoints);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps });
  await page.mouse.up();
}

export function traceCircle(page: Page, [x, y]: Point, radius: number): Promise<void> {
  const angles = range(33).map((index) => (index / 32) * 2 * Math.PI);
  const points = angles.map((angle): Point => [
    x + radius * Math.cos(angle),
    y + radius * Math.sin(angle),
  ]);
  return dragInFrame(page, points, 1);
}

/** Moves two fingers about the frame's center, from `startGap` to `endGap` frame widths apart. */
export async function pinchFrame(page: Page, startGap: number, endGap: number): Promise<void> {
  await page.getByTestId("editor-frame").hover();
  const { x, y, width, height } = await getBox(page.getByTestId("editor-frame"));
  const center = { x: x + width / 2, y: y + height / 2 };
  await performPinch(page, center, { startGap: startGap * width, endGap: endGap * width });
}

/** The number in a metric's column, such as 24 for "Area, +24%". */
export async function readMetric(page: Page, label: string): Promise<number> {
  const name = await getButton(page, new RegExp(`^${label}, `)).getAttribute("aria-label");
  return parseFloat((name ?? "").slice(label.length + 2).replace("−", "-"));
}
