import { convertToCropPoint } from "@/lib/rules/review/shotCoordinates";
import type { Circle, Point } from "@/types/geometry";
import type { Crop } from "@/types/photoEdits";

/** Skia needs a valid SVG path even when there is nothing to draw. */
export const EMPTY_PATH = "M0 0";

/** In points. */
const CROSS_RADIUS = 5;
const HANDLE_RADIUS = 4;
const ENDPOINT_RADIUS = 14;

/** Each function takes shot coordinates and returns an SVG path in points of this view. */
export interface PathView {
  crop: Crop;
  cropSide: number;
}

function projectPoint(point: Point, { crop, cropSide }: PathView): Point {
  "worklet";
  const [x, y] = convertToCropPoint(point, crop);
  return [x * cropSide, y * cropSide];
}

function formatPoint([x, y]: Point): string {
  "worklet";
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function formatCircle([x, y]: Point, radius: number): string {
  "worklet";
  const arc = `A${formatPoint([radius, radius])} 0 0 1 `;
  const left = formatPoint([x - radius, y]);
  return `M${left}${arc}${formatPoint([x + radius, y])}${arc}${left}Z`;
}

export function buildCrossPath(point: Point, view: PathView): string {
  "worklet";
  const [x, y] = projectPoint(point, view);
  const length = 2 * CROSS_RADIUS;
  return `M${formatPoint([x - CROSS_RADIUS, y])}h${length}M${formatPoint([x, y - CROSS_RADIUS])}v${length}`;
}

export function buildLinePath(points: Point[], view: PathView): string {
  "worklet";
  if (points.length < 2) return EMPTY_PATH;
  return `M${points.map((point) => formatPoint(projectPoint(point, view))).join("L")}`;
}

/** The circle, its center, and four handles that show that the edge can be dragged. */
export function buildCoinPath({ center, radius }: Circle, view: PathView): string {
  "worklet";
  const [x, y] = projectPoint(center, view);
  const viewRadius = (radius / view.crop.fraction) * view.cropSide;
  const handleDistance = viewRadius + HANDLE_RADIUS;
  const handleCenters: Point[] = [
    [x - handleDistance, y],
    [x + handleDistance, y],
    [x, y - handleDistance],
    [x, y + handleDistance],
  ];
  const handles = handleCenters.map((point) => formatCircle(point, HANDLE_RADIUS)).join("");
  return formatCircle([x, y], viewRadius) + buildCrossPath(center, view) + handles;
}

export function buildEndpointPath(point: Point, view: PathView): string {
  "worklet";
  return formatCircle(projectPoint(point, view), ENDPOINT_RADIUS) + buildCrossPath(point, view);
}
