import { clamp } from "es-toolkit";

import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { ACCURATE_SCHEDULE, detectSpot } from "./contour/detectSpot";
import { getCentroid, getPolygonArea } from "./geometry/polygon";

export interface CropProposal {
  center: Point;
  /** Side of the window as a fraction of the frame's side. */
  fraction: number;
}

/** A square window around the central spot of an uncropped shot; null when no spot is found. */
export function proposeCrop(image: RgbaImage): CropProposal | null {
  const contour = detectSpot(image, { schedule: ACCURATE_SCHEDULE })?.contour ?? [];
  if (contour.length === 0) return null;
  const area = getPolygonArea(contour);
  const fraction = area >= 0.03 ? 1 : Math.sqrt(area / 0.07);
  const [x, y] = getCentroid(contour).map((value) => clamp(value, fraction / 2, 1 - fraction / 2));
  return { center: [x, y], fraction };
}
