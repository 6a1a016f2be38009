import { maxBy, sumBy } from "es-toolkit";

import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { traceIsoline } from "../geometry/traceIsoline";
import { applyBoxBlur } from "../image/blur";
import { findComponents } from "../image/components";
import { downsampleImage } from "../image/downsample";
import { convertToLabPlanes } from "../image/lab";
import { createPlane, thresholdPlane } from "../image/plane";
import { getMedian, getPercentile } from "../image/statistics";

export interface Detection {
  contour: Point[];
  confidence: number;
}

export function detectSpot(image: RgbaImage, seed: Point | null, coin: Circle | null): Detection {
  const planes = convertToLabPlanes(downsampleImage(image, 128));
  const { width, height } = planes[0];
  const skin = planes.map((plane) => getMedian(plane.data));
  const raw = createPlane(width, height);
  raw.data.forEach((_, index) => {
    const x = (index % width) / width;
    const y = index / width / height;
    if (coin && Math.hypot(x - coin.center[0], y - coin.center[1]) < coin.radius * 1.1) return;
    const [lightness, a, b] = planes.map((plane, channel) => plane.data[index] - skin[channel]);
    raw.data[index] = Math.hypot(Math.min(lightness, 0), a, b);
  });
  const score = applyBoxBlur(raw, 1);
  const peak = getPercentile(score.data, 0.998);
  const level = Math.max(3, peak * 0.45);
  const [focusX, focusY] = seed ?? [0.5, 0.5];
  const spot = maxBy(findComponents(thresholdPlane(score, level)), (component) =>
    sumBy(component, (index) =>
      Math.exp(
        -40 * (((index % width) / width - focusX) ** 2 + (index / width / height - focusY) ** 2),
      ),
    ),
  );
  if (!spot) return { contour: [], confidence: 0 };
  const noise = getMedian(score.data) * 4 + 1;
  return { contour: traceIsoline(score, level, spot[0]), confidence: peak / (peak + noise) };
}
