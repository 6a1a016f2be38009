import type { Circle, Point } from "@/types/geometry";

import { createMask, type Mask } from "../image/plane";

interface Crossing {
  x: number;
  direction: 1 | -1;
}

/** Sets the pixels of row `y` whose centers lie between the normalized `startX` and `endX`. */
function fillSpan({ width, data }: Mask, y: number, startX: number, endX: number): void {
  const start = Math.max(0, Math.ceil(startX * width - 0.5));
  const end = Math.min(width, Math.ceil(endX * width - 0.5));
  if (end > start) data.fill(1, y * width + start, y * width + end);
}

/** Selects the pixels whose centers lie inside the normalized `contour` (nonzero winding rule). */
export function rasterizePolygon(contour: Point[], width: number, height = width): Mask {
  const rows = Array.from({ length: height }, (): Crossing[] => []);
  contour.forEach(([startX, startY], index) => {
    const [endX, endY] = contour[(index + 1) % contour.length];
    const top = Math.max(0, Math.ceil(Math.min(startY, endY) * height - 0.5));
    const bottom = Math.min(height, Math.ceil(Math.max(startY, endY) * height - 0.5));
    for (let y = top; y < bottom; y++) {
      const fraction = ((y + 0.5) / height - startY) / (endY - startY);
      rows[y].push({ x: startX + (endX - startX) * fraction, direction: endY > startY ? 1 : -1 });
    }
  });

  const mask = createMask(width, height);
  rows.forEach((crossings, y) => {
    crossings.sort((first, second) => first.x - second.x);
    let winding = 0;
    for (let index = 0; index < crossings.length - 1; index++) {
      winding += crossings[index].direction;
      if (winding !== 0) fillSpan(mask, y, crossings[index].x, crossings[index + 1].x);
    }
  });
  return mask;
}

/** Selects the pixels whose centers lie inside the normalized `circle`. */
export function rasterizeCircle({ center, radius }: Circle, width: number, height = width): Mask {
  const mask = createMask(width, height);
  for (let y = 0; y < height; y++) {
    const offsetY = (y + 0.5) / height - center[1];
    if (Math.abs(offsetY) >= radius) continue;
    const halfChord = Math.sqrt(radius ** 2 - offsetY ** 2);
    fillSpan(mask, y, center[0] - halfChord, center[0] + halfChord);
  }
  return mask;
}
