import { parseISO, subDays } from "date-fns";

import type { PhotoSeed, SpotSeed } from "@tests/setup/seedData";

import type { SkinScene } from "../syntheticSkin";
import { SAMPLE_DATE } from "./sampleFile";

export const SAMPLE_NOW = parseISO(`${SAMPLE_DATE}T00:00`);

export interface SampleSpot extends SpotSeed {
  isBaselineFileMissing?: boolean;
}

/** Handheld shots differ a little in distance, position, angle and light. */
const SHOT_VARIATIONS: Partial<SkinScene>[] = [
  {},
  { frameWidthMm: 21, offset: [0.02, -0.01], rotationRadians: 0.08, exposure: 0.95 },
  { frameWidthMm: 19.5, offset: [-0.02, 0.02], rotationRadians: -0.1, warmth: 0.1 },
  { frameWidthMm: 20.5, offset: [0.01, 0.02], rotationRadians: 0.04, exposure: 1.04 },
];

/** Photos of one patch of skin, oldest first. */
export function buildSeries(
  scene: Partial<SkinScene>,
  shots: (PhotoSeed & { ageDays: number })[],
): PhotoSeed[] {
  return shots.map(({ ageDays, ...shot }, index) => ({
    ...shot,
    takenAt: subDays(parseISO(`${SAMPLE_DATE}T10:30`), ageDays),
    scene: { ...SHOT_VARIATIONS[index % 4], noiseSeed: index + 1, ...scene, ...shot.scene },
  }));
}

/** The skin that the fake camera shows, so that a new photo aligns with this baseline. */
export const BASELINE_ONLY_SPOT: SampleSpot = {
  label: "Left shoulder mole",
  pin: { view: "back", position: [0.36, 0.22] },
  photos: buildSeries({}, [{ ageDays: 30 }]),
};

export const ELEVATED_SPOT: SampleSpot = {
  ...BASELINE_ONLY_SPOT,
  notes: "Just below the shoulder blade. First noticed at the pool.",
  photos: buildSeries({}, [
    { ageDays: 280, sizeReference: { frameWidthMm: 20, coin: null } },
    { ageDays: 190, scene: { areaGrowthPct: 4 } },
    { ageDays: 97, scene: { areaGrowthPct: 12 }, note: "Taken by the bathroom window." },
    { ageDays: 6, scene: { areaGrowthPct: 25, darkening: 0.1 }, symptomKinds: ["itchy"] },
  ]),
};

export const LOW_SPOT: SampleSpot = {
  label: "Right forearm",
  bodyArea: "arm",
  side: "right",
  reminderMonths: 6,
  pin: { view: "front", position: [0.2, 0.4] },
  photos: buildSeries({ seed: 2, spotDiameterMm: 4.5 }, [
    { ageDays: 390 },
    { ageDays: 205, sizeReference: { frameWidthMm: 21, coin: null } },
    { ageDays: 24 },
  ]),
};

export const OVERDUE_MODERATE_SPOT: SampleSpot = {
  label: "Lower back",
  bodyArea: "lowerBack",
  side: "center",
  reminderMonths: 1,
  pin: { view: "back", position: [0.5, 0.42] },
  photos: buildSeries({ seed: 3, spotDiameterMm: 7, tone: "medium" }, [
    { ageDays: 135 },
    { ageDays: 43, scene: { areaGrowthPct: 14 } },
  ]),
};

/** Every remaining level and state. */
export const EDGE_CASE_SPOTS: SampleSpot[] = [
  {
    label: "Collarbone",
    bodyArea: "chest",
    pin: { view: "front", position: [0.6, 0.2] },
    photos: buildSeries({ seed: 4, hasSkinFeatures: false, frameWidthMm: 20 }, [
      { ageDays: 110 },
      { ageDays: 18 },
    ]),
  },
  {
    label: "Left calf",
    bodyArea: "leg",
    pin: { view: "back", position: [0.38, 0.8] },
    photos: buildSeries({ seed: 5, tone: "tan" }, [
      { ageDays: 200 },
      { ageDays: 105, scene: { areaGrowthPct: 30 } },
      { ageDays: 12, scene: { areaGrowthPct: 30, exposure: 0.08 } },
    ]),
  },
  {
    label: "Behind the right ear, under the hairline",
    bodyArea: "head",
    side: "right",
    pin: { view: "back", position: [0.56, 0.09] },
    photos: buildSeries({ seed: 6, spotDiameterMm: 5 }, [
      { ageDays: 100, symptomKinds: ["new", "worrying"] },
    ]),
  },
  {
    label: "Right thigh",
    bodyArea: "leg",
    side: "right",
    reminderMonths: 0,
    isBaselineFileMissing: true,
    photos: buildSeries({ seed: 7, tone: "brown" }, [{ ageDays: 150 }, { ageDays: 60 }]),
  },
  { label: "Left hand", bodyArea: "hand", pin: { view: "front", position: [0.89, 0.52] } },
  {
    label: "Neck freckle",
    bodyArea: "neck",
    side: "center",
    status: "archived",
    photos: buildSeries({ seed: 8, spotDiameterMm: 4 }, [{ ageDays: 420 }]),
  },
];
