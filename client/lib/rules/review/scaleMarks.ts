import { COIN_REGIONS, type CoinRegion } from "@/constants/coins";
import { getPointDistance } from "@/lib/geometry/points";
import type { Circle, Point } from "@/types/geometry";
import type { RulerMark } from "@/types/photoEdits";

import { clampValue } from "./crop";
import { type LengthErrorCode, parseLength } from "./lengthInput";
import { getShotSideMm } from "./photoEdits";

/** In shot coordinates. On a shorter mark, a placement error of a few pixels exceeds 5%. */
const MIN_MARK_LENGTH = 0.04;
const MAX_COIN_RADIUS = 0.75;

/** Bounds of the shot's short side on the skin: from a macro lens to a whole back. */
const MIN_SHOT_SIDE_MM = 5;
const MAX_SHOT_SIDE_MM = 600;

const REGION_BY_CURRENCY: Partial<Record<string, CoinRegion["id"]>> = {
  EUR: "euro",
  GBP: "uk",
  CAD: "canada",
  AUD: "australia",
};

export type RulerErrorCode = LengthErrorCode | "pointsTooClose" | "shotTooNarrow" | "shotTooWide";

export function createRulerMark(
  endpoints: [Point, Point],
  lengthText: string,
): { mark: RulerMark } | { errorCode: RulerErrorCode } {
  const length = parseLength(lengthText);
  if ("errorCode" in length) return length;
  if (getPointDistance(...endpoints) < MIN_MARK_LENGTH) return { errorCode: "pointsTooClose" };

  const mark: RulerMark = { kind: "ruler", endpoints, lengthMm: length.lengthMm };
  const shotSideMm = getShotSideMm(mark);
  if (shotSideMm < MIN_SHOT_SIDE_MM) return { errorCode: "shotTooNarrow" };
  if (shotSideMm > MAX_SHOT_SIDE_MM) return { errorCode: "shotTooWide" };
  return { mark };
}

export function resizeCoinCircle({ center }: Circle, radius: number): Circle {
  "worklet";
  return { center, radius: clampValue(radius, MIN_MARK_LENGTH / 2, MAX_COIN_RADIUS) };
}

/** The part of `circle` that a drag from `point` grabs. */
export function getGrabbedCirclePart(
  circle: Circle,
  point: Point,
  touchRadius: number,
): "center" | "edge" | null {
  "worklet";
  const distance = getPointDistance(point, circle.center);
  if (distance > circle.radius + touchRadius) return null;
  // A small circle keeps its inner half for moving.
  return distance < Math.max(circle.radius - touchRadius, circle.radius / 2) ? "center" : "edge";
}

/** The region of `coinId` if there is one, else the region that uses `currencyCode`. */
export function getCoinRegion(coinId: string | null, currencyCode: string | null): CoinRegion {
  return (
    COIN_REGIONS.find(({ coins }) => coins.some(({ id }) => id === coinId)) ??
    COIN_REGIONS.find(({ id }) => id === REGION_BY_CURRENCY[currencyCode ?? ""]) ??
    COIN_REGIONS[0]
  );
}
