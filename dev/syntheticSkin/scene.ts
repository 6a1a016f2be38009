import type { Point } from "@/types/geometry";

export const SKIN_TONES = ["veryLight", "light", "medium", "tan", "brown", "deep"] as const;
export type SkinTone = (typeof SKIN_TONES)[number];

export interface SceneCoin {
  /** "bimetal" is a brass ring around a silver disc. */
  metal: "silver" | "copper" | "bimetal";
  diameterMm: number;
  centerMm: Point;
}

/** Positions in millimeters are skin coordinates, whose origin is the center of the spot. */
export interface SkinScene {
  /** Selects the skin's features and the spot's shape and color. */
  seed: number;
  tone: SkinTone;
  /** False removes mottling, freckles, pores, creases and hair, so that photos cannot be aligned. */
  hasSkinFeatures: boolean;
  hasSpot: boolean;
  /** The longest diameter before `areaGrowthPct` is applied. */
  spotDiameterMm: number;
  /** 30 multiplies the spot's area by exactly 1.3. The surrounding skin does not move. */
  areaGrowthPct: number;
  /** Additional pigment over the whole spot: 0 is none and 1 doubles it. */
  darkening: number;
  /** Strength, 0 to 1, of a dark patch over 12% of the spot. */
  darkPatch: number;
  /** 0 is an ellipse and 1 is deeply notched. It does not change the spot's area. */
  borderIrregularity: number;
  neighborSpot: { centerMm: Point; diameterMm: number } | null;
  coin: SceneCoin | null;
  /** The camera distance, as the width of skin in the frame. */
  frameWidthMm: number;
  /** Position of the spot relative to the frame's center, in frame widths. */
  offset: Point;
  /** Clockwise rotation of the skin about the spot. */
  rotationRadians: number;
  /** Gain in linear RGB. */
  exposure: number;
  /** White balance, from -1 (blue) to 1 (orange). */
  warmth: number;
  /** Standard deviation of the defocus, in frame widths. */
  blur: number;
  /** Selects the sensor noise only. */
  noiseSeed: number;
}

export const DEFAULT_SCENE: SkinScene = {
  seed: 1,
  tone: "light",
  hasSkinFeatures: true,
  hasSpot: true,
  spotDiameterMm: 6,
  areaGrowthPct: 0,
  darkening: 0,
  darkPatch: 0,
  borderIrregularity: 0.25,
  neighborSpot: null,
  coin: null,
  frameWidthMm: 20,
  offset: [0, 0],
  rotationRadians: 0,
  exposure: 1,
  warmth: 0,
  blur: 0,
  noiseSeed: 1,
};
