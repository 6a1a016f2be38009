import { getDotProduct, getNormalMatrix, solveLinearSystem } from "../math/leastSquares";
import { composeAffines, type Affine } from "./affine";
import { getSharedSkin, sampleFollowUp } from "./sharedSkin";
import type { SkinTexture } from "./skinTexture";

const MAX_ITERATION_COUNT = 12;
/** Central differences understate the gradient of fine detail, so a full step would overshoot. */
const STEP_FACTOR = 0.7;
/** In frame widths: half a pixel of the 1024 px photo. */
const CONVERGED_STEP = 0.0005;
/** Negligible against the gradients of any skin, but keeps the equations solvable without any. */
const RIDGE = 1;

/** Maximizes the correlation of the shared skin by Gauss-Newton steps, to a fraction of a pixel. */
export function refineAlignment(
  baseline: SkinTexture,
  followUp: SkinTexture,
  initialAffine: Affine,
): Affine {
  const skin = getSharedSkin(baseline, followUp, initialAffine);
  // The baseline's gradients stand in for the follow-up's, so the matrix is computed only once.
  const jacobian = [skin.gradientX, skin.gradientY].flatMap((gradient) => [
    gradient.map((value, index) => value * skin.x[index]),
    gradient.map((value, index) => value * skin.y[index]),
    gradient,
  ]);
  const normalMatrix = getNormalMatrix(jacobian, RIDGE);
  const energy = getDotProduct(skin.detail, skin.detail);

  let affine = initialAffine;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const samples = sampleFollowUp(skin, followUp, affine);
    // Only the part of the follow-up that agrees with the baseline responds to a step.
    const gain = getDotProduct(skin.detail, samples) / energy;
    if (!(gain > 0)) break;
    const residuals = skin.detail.map((value, index) => value - samples[index] / gain);
    const step = solveLinearSystem(
      normalMatrix,
      jacobian.map((column) => STEP_FACTOR * getDotProduct(column, residuals)),
    );
    affine = composeAffines(affine, [1 + step[0], step[1], step[2], step[3], 1 + step[4], step[5]]);
    if (step.every((change) => Math.abs(change) < CONVERGED_STEP)) break;
  }
  return affine;
}
