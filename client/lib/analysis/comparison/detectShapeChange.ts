import { mean } from "es-toolkit";

import { getDotProduct } from "../math/leastSquares";
import type { EdgeDisplacement } from "./edgeDisplacement";

/** RMS in log radius. Hair and glare stay under half of this. */
const MIN_DEFORMATION = 0.06;
/** A raised spot in other light matches poorly, and its shifts scatter by up to this share of that. */
const MISMATCH_SHARE = 0.5;

/** Whether the edge moved unevenly, beyond growing as a whole or moving to one side. */
export function detectShapeChange({ shifts, mismatch }: EdgeDisplacement): boolean {
  const rayCount = shifts.length;
  const angles = shifts.map((_, ray) => (2 * Math.PI * ray) / rayCount);
  const cosineTerm = getDotProduct(shifts, angles.map(Math.cos)) / rayCount;
  const sineTerm = getDotProduct(shifts, angles.map(Math.sin)) / rayCount;
  const variance =
    getDotProduct(shifts, shifts) / rayCount -
    mean(shifts) ** 2 -
    2 * (cosineTerm ** 2 + sineTerm ** 2);
  return variance >= Math.max(MIN_DEFORMATION, MISMATCH_SHARE * mismatch) ** 2;
}
