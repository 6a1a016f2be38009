import { range } from "es-toolkit";

import type { Point } from "@/types/geometry";
import type { BodyArea } from "@/types/spot";

import { buildSeries, type SampleSpot } from "./sampleSpots";

const SPOT_COUNT = 40;
const DISTINCT_SKIN_COUNT = 6;

const BACK_PIN_POSITIONS: Point[] = [
  [0.36, 0.21],
  [0.4, 0.23],
  [0.38, 0.26],
  [0.5, 0.2],
  [0.6, 0.22],
  [0.63, 0.24],
  [0.52, 0.28],
  [0.58, 0.31],
  [0.42, 0.36],
  [0.5, 0.39],
  [0.53, 0.4],
  [0.6, 0.43],
];
const LOWER_BACK_TOP = 0.33;
const UNPINNED_AREAS: BodyArea[] = ["head", "neck", "chest", "abdomen", "arm", "hand", "leg"];

function getLocation(index: number): Pick<SampleSpot, "bodyArea" | "side" | "pin"> {
  const position = BACK_PIN_POSITIONS.at(index);
  if (position === undefined) {
    const side = index % 2 === 0 ? "left" : "right";
    return { bodyArea: UNPINNED_AREAS[index % UNPINNED_AREAS.length], side };
  }
  const [x, y] = position;
  const offCenterSide = x < 0.5 ? "left" : "right";
  return {
    bodyArea: y < LOWER_BACK_TOP ? "upperBack" : "lowerBack",
    side: Math.abs(x - 0.5) < 0.05 ? "center" : offCenterSide,
    pin: { view: "back", position },
  };
}

/** Every fifth spot has a follow-up, with 0%, 14% or 28% growth. */
export const LARGE_SAMPLE_SPOTS: SampleSpot[] = range(SPOT_COUNT).map((index) => {
  const baseline = { ageDays: 130 - 2 * index };
  const followUp = { ageDays: 5 + index, scene: { areaGrowthPct: 14 * (index % 3) } };
  const shots = index % 5 === 0 ? [baseline, followUp] : [baseline];
  return {
    ...getLocation(index),
    label: `Mole ${index + 1}`,
    photos: buildSeries({ seed: 1 + (index % DISTINCT_SKIN_COUNT) }, shots),
  };
});
