import type { Plane } from "../image/plane";
import { getNormalMatrix, solveLinearSystem } from "../math/leastSquares";
import { multiplyArrays } from "../math/quadraticSurface";
import { composeAffines, type Affine } from "./affine";
import { sampleTarget, type Template } from "./template";

/** Central differences understate the gradient of fine detail, so a full step would overshoot. */
const STEP_FACTOR = 0.7;
/** In frame widths: half a pixel of the 1024 px photo. */
const CONVERGED_STEP = 0.0005;
/** Negligible against the gradients of any skin, but keeps the equations solvable without any. */
const RIDGE = 0.01;

export interface Match {
  affine: Affine;
  /** Of the template with the target, from −1 to 1. */
  correlation: number;
}

export type RefineMatch = (initialAffine: Affine, maxIterationCount: number) => Match;

/** Maximizes the correlation of `template` with `target` by Gauss-Newton steps. */
export function createRefiner(template: Template, target: Plane): RefineMatch {
  const { x, y, values, gradientX, gradientY } = template;
  // The template's gradients stand in for the target's, so the matrix is computed only once.
  const jacobian = [gradientX, gradientY].flatMap((gradient) => [
    multiplyArrays(gradient, x),
    multiplyArrays(gradient, y),
    gradient,
  ]);
  const normalMatrix = getNormalMatrix(jacobian, RIDGE);
  const own = projectSamples(template, values);

  return (initialAffine, maxIterationCount) => {
    let affine = initialAffine;
    for (let iteration = 0; ; iteration++) {
      const samples = sampleTarget(template, target, affine);
      const { projections, covariance, energy } = projectSamples(template, samples);
      const correlation = covariance / Math.sqrt(energy * own.energy + Number.EPSILON);
      if (iteration === maxIterationCount || !(correlation > 0)) return { affine, correlation };

      // Only the part of the target that agrees with the template responds to a step.
      const gain = covariance / own.energy;
      const step = solveLinearSystem(
        normalMatrix,
        projections.map((value, term) => STEP_FACTOR * (own.projections[term] - value / gain)),
      );
      affine = composeAffines(affine, [
        1 + step[0],
        step[1],
        step[2],
        step[3],
        1 + step[4],
        step[5],
      ]);
      if (step.every((change) => Math.abs(change) < CONVERGED_STEP)) return { affine, correlation };
    }
  };
}

/** The dot products of `samples` with the Jacobian's columns, the template and itself, in one pass. */
function projectSamples(
  { x, y, values, gradientX, gradientY }: Template,
  samples: Float32Array,
): { projections: number[]; covariance: number; energy: number } {
  let [xx, xy, x0, yx, yy, y0, covariance, energy] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index];
    const alongX = gradientX[index] * sample;
    const alongY = gradientY[index] * sample;
    const pixelX = x[index];
    const pixelY = y[index];
    xx += alongX * pixelX;
    xy += alongX * pixelY;
    x0 += alongX;
    yx += alongY * pixelX;
    yy += alongY * pixelY;
    y0 += alongY;
    covariance += values[index] * sample;
    energy += sample * sample;
  }
  return { projections: [xx, xy, x0, yx, yy, y0], covariance, energy };
}
