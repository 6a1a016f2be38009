import { BODY_VIEW_BOX } from "@/constants/bodyFigure";
import type { Point } from "@/types/geometry";

/** In view box units. It includes the neck. */
const HEAD = { halfWidth: 19, bottom: 74 };
/** In screen points. A head that is narrower on screen would be covered by one marker. */
const MIN_UNCOVERED_HEAD_WIDTH = 96;
/** In screen points, from the side of the head to the marker's center. */
const MARKER_CLEARANCE = 30;

/**
 * Moves the marker of a pin on the head beside the head, until the zoom leaves room for it.
 * `figureScale` is in screen points per view box unit.
 */
export function getMarkerPosition(position: Point, figureScale: number): Point {
  const [x, y] = position;
  const isOnHead = y * BODY_VIEW_BOX.height < HEAD.bottom;
  if (!isOnHead || 2 * HEAD.halfWidth * figureScale >= MIN_UNCOVERED_HEAD_WIDTH) return position;

  const offset = (HEAD.halfWidth + MARKER_CLEARANCE / figureScale) / BODY_VIEW_BOX.width;
  return [x < 0.5 ? 0.5 - offset : 0.5 + offset, y];
}
