import type { Point } from "@/types/geometry";

import { createRandom } from "./random";
import { DEFAULT_SCENE, SKIN_TONES, type SceneCoin, type SkinScene } from "./scene";

const METALS: SceneCoin["metal"][] = ["silver", "copper", "silver", "copper", "bimetal"];

export interface CoinScene {
  scene: SkinScene & { coin: SceneCoin };
  /** Anywhere on the coin, in frame widths, for a frame whose height is `aspectRatio` widths. */
  tapPoint: Point;
}

/** A spot beside a coin. Any 30 consecutive seeds cover every pair of tone and metal. */
export function createCoinScene(seed: number, aspectRatio: number): CoinScene {
  const getRandom = createRandom("coinScene", seed);
  const diameterMm = getRandom(16, 29);
  const spotDiameterMm = getRandom(4, 9);
  const distanceMm = diameterMm / 2 + spotDiameterMm / 2 + getRandom(5, 12);
  const frameWidthMm = getRandom(60, 130) / Math.min(1, aspectRatio);
  const [towardX, towardY] = getUnitVector(getRandom(0, 2 * Math.PI));
  const centerMm: Point = [distanceMm * towardX, distanceMm * towardY];
  const offset: Point = [(-0.6 * centerMm[0]) / frameWidthMm, (-0.6 * centerMm[1]) / frameWidthMm];

  const [tapX, tapY] = getUnitVector(getRandom(0, 2 * Math.PI));
  const tapDistanceMm = (Math.sqrt(getRandom()) * diameterMm) / 2;
  return {
    scene: {
      ...DEFAULT_SCENE,
      seed,
      noiseSeed: seed,
      tone: SKIN_TONES[seed % SKIN_TONES.length],
      coin: { metal: METALS[seed % METALS.length], diameterMm, centerMm },
      spotDiameterMm,
      frameWidthMm,
      offset,
      exposure: getRandom(0.7, 1.25),
      warmth: getRandom(-0.5, 0.5),
      blur: getRandom(0, 0.0015),
    },
    tapPoint: [
      0.5 + offset[0] + (centerMm[0] + tapDistanceMm * tapX) / frameWidthMm,
      aspectRatio / 2 + offset[1] + (centerMm[1] + tapDistanceMm * tapY) / frameWidthMm,
    ],
  };
}

function getUnitVector(angle: number): Point {
  return [Math.cos(angle), Math.sin(angle)];
}
