import { range } from "es-toolkit";

import type { Point } from "@/types/geometry";

import { createRandom } from "../random";
import { getBodyShape, sampleBodyMap } from "./bodyShape";
import type { BodyPart, WideMark, WideScene } from "./wideScene";

/** Half the width and height of the skin that every pose shows. */
const EXTENTS_MM: Record<BodyPart, Point> = { back: [225, 235], limb: [50, 175] };
/** The numbers of candidates, of which those on the body remain. */
const MOLE_COUNTS: Record<BodyPart, number> = { back: 34, limb: 9 };
const FRECKLE_COUNTS: Record<BodyPart, number> = { back: 700, limb: 130 };
const OUTLINE_MARGIN_MM = 14;

/** The optical density of the pigment is `density` at the center. */
export interface PigmentedMark extends WideMark {
  density: number;
}

/** The person's own moles, largest first. */
export function getMoles({ seed, bodyPart }: WideScene): PigmentedMark[] {
  const getRandom = createRandom("moles", seed);
  return scatterPoints("molePositions", seed, bodyPart, MOLE_COUNTS[bodyPart])
    .map((centerMm) => ({
      centerMm,
      diameterMm: 2.4 + 4.6 * getRandom() ** 2,
      density: getRandom(0.7, 1.5),
    }))
    .sort((first, second) => second.diameterMm - first.diameterMm);
}

export function getFreckles({ seed, bodyPart }: WideScene): PigmentedMark[] {
  const getRandom = createRandom("wideFreckles", seed);
  return scatterPoints("frecklePositions", seed, bodyPart, FRECKLE_COUNTS[bodyPart]).map(
    (centerMm) => ({
      centerMm,
      diameterMm: getRandom(1.2, 3),
      density: 0.08 + 0.32 * getRandom() ** 3,
    }),
  );
}

function scatterPoints(stream: string, seed: number, bodyPart: BodyPart, count: number): Point[] {
  const getRandom = createRandom(stream, seed);
  const [extentX, extentY] = EXTENTS_MM[bodyPart];
  const { distance } = getBodyShape(bodyPart);
  return range(count)
    .map((): Point => [getRandom(-extentX, extentX), getRandom(-extentY, extentY)])
    .filter(([x, y]) => sampleBodyMap(distance, x, y) < -OUTLINE_MARGIN_MM);
}
