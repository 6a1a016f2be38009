import { BODY_VIEW_BOX } from "@/constants/bodyFigure";
import type { Point } from "@/types/geometry";
import type { BodyArea, BodyPin, BodySide, BodyView, Spot } from "@/types/spot";

export type BodyRegion = Pick<Spot, "bodyArea" | "side">;

// All limits are in view box units. `offset` is the distance from the figure's center line.
const HEAD_BOTTOM = 57;
const NECK_BOTTOM = { y: 73, halfWidth: 18, depth: 3 };
const UPPER_TORSO_BOTTOM = 150;
/** Below the pelvis, which counts as abdomen or lower back. */
const TORSO_BOTTOM = { y: 226, halfWidth: 42, depth: 16 };
const ANKLE_Y = 403;
/** Below the armpit, `slope` keeps the limit in the gap between the arm and the torso. */
const ARMPIT = { offset: 38, y: 123, slope: 0.185 };
const WRIST = { offset: 67, y: 215, slope: -4 / 11 };

/** A pin that is this close to a boundary may belong to either side of it. */
const BOUNDARY_TOLERANCE = 8;

/** Limbs have no entry, because they are always left or right. */
const CENTER_HALF_WIDTHS: Partial<Record<BodyArea, number>> = {
  head: 4,
  neck: 3,
  chest: 7,
  abdomen: 7,
  upperBack: 7,
  lowerBack: 7,
};

/** The person's own sides at the left and right of the drawing. The front view faces the viewer. */
export function getDrawnSides(view: BodyView): ["left", "right"] | ["right", "left"] {
  return view === "front" ? ["right", "left"] : ["left", "right"];
}

/** Areas that both views show count as front. */
export function getViewOfArea(bodyArea: BodyArea): BodyView {
  return bodyArea === "upperBack" || bodyArea === "lowerBack" ? "back" : "front";
}

export function getBodyRegion({ view, position }: BodyPin): BodyRegion {
  const signedOffset = (position[0] - 0.5) * BODY_VIEW_BOX.width;
  const bodyArea = getBodyArea(view, Math.abs(signedOffset), position[1] * BODY_VIEW_BOX.height);
  return { bodyArea, side: getBodySide(view, bodyArea, signedOffset) };
}

/** False when choosing `bodyArea` contradicts the pin. "Other" contradicts none. */
export function isPinInArea(pin: BodyPin, bodyArea: BodyArea): boolean {
  return (
    bodyArea === "other" || listNearbyRegions(pin).some((region) => region.bodyArea === bodyArea)
  );
}

/** False when choosing `side` contradicts the pin. "None" contradicts none. */
export function isPinOnSide(pin: BodyPin, side: BodySide): boolean {
  return side === "none" || listNearbyRegions(pin).some((region) => region.side === side);
}

function listNearbyRegions({ view, position: [x, y] }: BodyPin): BodyRegion[] {
  const stepX = BOUNDARY_TOLERANCE / BODY_VIEW_BOX.width;
  const stepY = BOUNDARY_TOLERANCE / BODY_VIEW_BOX.height;
  const positions: Point[] = [
    [x, y],
    [x - stepX, y],
    [x + stepX, y],
    [x, y - stepY],
    [x, y + stepY],
  ];
  return positions.map((position) => getBodyRegion({ view, position }));
}

function getBodyArea(view: BodyView, offset: number, y: number): BodyArea {
  if (offset > ARMPIT.offset + Math.max(0, y - ARMPIT.y) * ARMPIT.slope) {
    return y > WRIST.y + (offset - WRIST.offset) * WRIST.slope ? "hand" : "arm";
  }
  if (y < HEAD_BOTTOM) return "head";
  if (y < getArcY(NECK_BOTTOM, offset)) return "neck";
  if (y < UPPER_TORSO_BOTTOM) return view === "front" ? "chest" : "upperBack";
  if (y < getArcY(TORSO_BOTTOM, offset)) return view === "front" ? "abdomen" : "lowerBack";
  return y < ANKLE_Y ? "leg" : "foot";
}

/** A parabola that is at `arc.y` at both ends and `arc.depth` lower on the center line. */
function getArcY(arc: { y: number; halfWidth: number; depth: number }, offset: number): number {
  return arc.y + arc.depth * (1 - (offset / arc.halfWidth) ** 2);
}

function getBodySide(view: BodyView, bodyArea: BodyArea, signedOffset: number): BodySide {
  if (Math.abs(signedOffset) < (CENTER_HALF_WIDTHS[bodyArea] ?? 0)) return "center";
  return getDrawnSides(view)[signedOffset < 0 ? 0 : 1];
}
