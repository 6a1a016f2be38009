import type { Point } from "@/types/geometry";

import type { SkinScene } from "./scene";

const { ceil, cos, floor, max, min, sin } = Math;

/** The similarity transform between skin coordinates (mm) and pixel indices. */
export interface Viewport {
  width: number;
  height: number;
  mmPerPx: number;
  /** The skin's origin in pixel indices. */
  originX: number;
  originY: number;
  cosine: number;
  sine: number;
}

export function createViewport(scene: SkinScene, width: number, height: number): Viewport {
  return {
    width,
    height,
    mmPerPx: scene.frameWidthMm / width,
    originX: (width - 1) / 2 + scene.offset[0] * width,
    originY: (height - 1) / 2 + scene.offset[1] * width,
    cosine: cos(scene.rotationRadians),
    sine: sin(scene.rotationRadians),
  };
}

export function projectToPixels(viewport: Viewport, [xMm, yMm]: Point): Point {
  const { mmPerPx, originX, originY, cosine, sine } = viewport;
  return [
    originX + (xMm * cosine - yMm * sine) / mmPerPx,
    originY + (xMm * sine + yMm * cosine) / mmPerPx,
  ];
}

/** Visits the pixels of a square about `centerMm`, with their skin coordinates relative to it. */
export function visitPixelsNear(
  viewport: Viewport,
  centerMm: Point,
  extentMm: number,
  visitPixel: (index: number, xMm: number, yMm: number) => void,
): void {
  const { width, height, mmPerPx, cosine, sine } = viewport;
  const [centerX, centerY] = projectToPixels(viewport, centerMm);
  const extentPx = extentMm / mmPerPx;
  const left = max(0, ceil(centerX - extentPx));
  const right = min(width - 1, floor(centerX + extentPx));
  const bottom = min(height - 1, floor(centerY + extentPx));

  for (let y = max(0, ceil(centerY - extentPx)); y <= bottom; y++) {
    const downMm = (y - centerY) * mmPerPx;
    for (let x = left; x <= right; x++) {
      const rightMm = (x - centerX) * mmPerPx;
      visitPixel(y * width + x, rightMm * cosine + downMm * sine, downMm * cosine - rightMm * sine);
    }
  }
}

/** Visits each cell of a grid on the skin that lies within `extentMm` of the frame. */
export function visitCells(
  viewport: Viewport,
  cellMm: number,
  extentMm: number,
  visitCell: (column: number, row: number) => void,
): void {
  const { width, height, mmPerPx, originX, originY } = viewport;
  const marginPx = (extentMm + cellMm) / mmPerPx;
  const farthestPx = Math.hypot(max(originX, width - originX), max(originY, height - originY));
  const limit = ceil(((farthestPx + marginPx) * mmPerPx) / cellMm);

  for (let row = -limit; row <= limit; row++) {
    for (let column = -limit; column <= limit; column++) {
      const [x, y] = projectToPixels(viewport, [(column + 0.5) * cellMm, (row + 0.5) * cellMm]);
      const isNearFrame =
        x > -marginPx && x < width + marginPx && y > -marginPx && y < height + marginPx;
      if (isNearFrame) visitCell(column, row);
    }
  }
}
