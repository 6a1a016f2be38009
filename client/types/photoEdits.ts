import type { ContourCorrection } from "./analysis";
import type { Circle, Point } from "./geometry";

/*
 * Shot coordinates locate a point on the uncropped, unrotated shot. The origin is its center and
 * the unit is its short side, so they do not change with the crop or the rotation.
 */

export interface ShotSize {
  width: number;
  height: number;
}

/** A square region of the shot: the stored crop, or the part that an editor shows. */
export interface Crop {
  /** In shot coordinates. */
  center: Point;
  /** The square's side divided by the shot's short side. */
  fraction: number;
  /** Clockwise. */
  rotationDegrees: 0 | 90 | 180 | 270;
}

export interface CoinMark {
  kind: "coin";
  coinId: string;
  circle: Circle;
  /** The coin's diameter. */
  lengthMm: number;
}

export interface RulerMark {
  kind: "ruler";
  endpoints: [Point, Point];
  lengthMm: number;
}

/** An object of known size, in shot coordinates. */
export type ScaleMark = CoinMark | RulerMark;

/** The user's changes to an unsaved photo, in shot coordinates. */
export interface PhotoEdits {
  crop: Crop;
  correction: ContourCorrection | null;
  scaleMark: ScaleMark | null;
}
