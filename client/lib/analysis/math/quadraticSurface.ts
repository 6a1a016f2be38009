import { getDotProduct, getNormalMatrix, solveLinearSystem } from "./leastSquares";

/** Keeps the fit regular when the samples are few or collinear. */
const BASE_RIDGE = 1e-4;
const FIRST_CURVATURE_TERM = 3;

/** Coefficients of 1, x, y, x², xy and y². */
export type Quadratic = number[];

/**
 * Returns a least-squares fit of any values sampled at (`xs`, `ys`). `rootWeights` are the square
 * roots of the samples' weights. `curvatureRidge`, per sample, favors a flatter surface.
 */
export function createQuadraticFitter(
  xs: Float32Array,
  ys: Float32Array,
  rootWeights: Float32Array,
  curvatureRidge: number,
): (values: Float32Array) => Quadratic {
  const byX = multiplyArrays(rootWeights, xs);
  const byY = multiplyArrays(rootWeights, ys);
  const curvature = [multiplyArrays(byX, xs), multiplyArrays(byX, ys), multiplyArrays(byY, ys)];
  const columns = [rootWeights, byX, byY, ...curvature];
  const matrix = getNormalMatrix(columns, BASE_RIDGE);
  for (let term = FIRST_CURVATURE_TERM; term < columns.length; term++) {
    matrix[term][term] += curvatureRidge * xs.length;
  }
  return (values) => {
    const weighted = multiplyArrays(values, rootWeights);
    return solveLinearSystem(
      matrix,
      columns.map((column) => getDotProduct(column, weighted)),
    );
  };
}

export function evaluateQuadratic(quadratic: Quadratic, x: number, y: number): number {
  return (
    quadratic[0] +
    x * (quadratic[1] + x * quadratic[3] + y * quadratic[4]) +
    y * (quadratic[2] + y * quadratic[5])
  );
}

export function multiplyArrays(first: Float32Array, second: Float32Array): Float32Array {
  const product = new Float32Array(first.length);
  for (let index = 0, count = first.length; index < count; index++) {
    product[index] = first[index] * second[index];
  }
  return product;
}
