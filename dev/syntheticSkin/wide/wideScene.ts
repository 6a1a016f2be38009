import type { Point } from "@/types/geometry";

import type { SkinTone } from "../scene";

export type BodyPart = "back" | "limb";

/** Skin coordinates have their origin in the middle of the body part, and y points down. */
export interface WideMark {
  centerMm: Point;
  diameterMm: number;
}

export interface WideScene {
  /** Selects the person: their moles, freckles and mottling. */
  seed: number;
  tone: SkinTone;
  bodyPart: BodyPart;
  /** 0 is upright and centered. Any other value varies the pose, distance, light and noise. */
  poseSeed: number;
  /** Skin covers x = ±120 and y = ±170 of a back, and x = ±25 of a limb. */
  addedMarks: WideMark[];
}

export const DEFAULT_WIDE_SCENE: WideScene = {
  seed: 1,
  tone: "light",
  bodyPart: "back",
  poseSeed: 0,
  addedMarks: [],
};
