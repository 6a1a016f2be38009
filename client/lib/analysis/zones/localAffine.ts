import type { Affine } from "@/lib/analysis/alignment/affine";
import type { Point } from "@/types/geometry";
import type { PointMatch } from "@/types/zoneAnalysis";

/** Matches within about this distance have equal weight, which averages their errors. */
const SOFTENING_PX = 16;
/** In squared pixels. Matches that lie along a line leave the shear open; this pulls it to 0. */
const SIMILARITY_PRIOR = 4;

/**
 * The transform from the later to the earlier photo that fits the matches near `laterPoint`
 * (moving least squares). `matches` needs two distinct points.
 */
export function fitLocalAffine(matches: PointMatch[], [pointX, pointY]: Point): Affine {
  let [total, sumX, sumY, sumU, sumV] = [0, 0, 0, 0, 0];
  let [sumXX, sumXY, sumYY, sumUX, sumUY, sumVX, sumVY] = [0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < matches.length; index++) {
    const { later, earlier } = matches[index];
    const x = later[0] - pointX;
    const y = later[1] - pointY;
    const falloff = 1 + (x * x + y * y) / (SOFTENING_PX * SOFTENING_PX);
    const weight = 1 / (falloff * falloff * falloff * falloff);
    const weightedU = weight * earlier[0];
    const weightedV = weight * earlier[1];
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumU += weightedU;
    sumV += weightedV;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
    sumUX += weightedU * x;
    sumUY += weightedU * y;
    sumVX += weightedV * x;
    sumVY += weightedV * y;
  }
  const [meanX, meanY, meanU, meanV] = [sumX / total, sumY / total, sumU / total, sumV / total];
  const [xx, xy, yx, yy] = solveLinearPart(
    [sumXX / total - meanX * meanX, sumXY / total - meanX * meanY, sumYY / total - meanY * meanY],
    [sumUX / total - meanU * meanX, sumUY / total - meanU * meanY],
    [sumVX / total - meanV * meanX, sumVY / total - meanV * meanY],
  );
  const [centerX, centerY] = [pointX + meanX, pointY + meanY];
  return [xx, xy, meanU - xx * centerX - xy * centerY, yx, yy, meanV - yx * centerX - yy * centerY];
}

/** The arguments are the covariances of later (x, y) with itself, and with earlier u and v. */
function solveLinearPart(
  [varianceX, covarianceXY, varianceY]: number[],
  [ux, uy]: number[],
  [vx, vy]: number[],
): number[] {
  const cosine = (ux + vy) / (varianceX + varianceY);
  const sine = (vx - uy) / (varianceX + varianceY);
  const [diagonalX, diagonalY] = [varianceX + SIMILARITY_PRIOR, varianceY + SIMILARITY_PRIOR];
  const determinant = diagonalX * diagonalY - covarianceXY * covarianceXY;

  function solveRow(byX: number, byY: number): number[] {
    return [
      (byX * diagonalY - byY * covarianceXY) / determinant,
      (byY * diagonalX - byX * covarianceXY) / determinant,
    ];
  }
  return [
    ...solveRow(ux + SIMILARITY_PRIOR * cosine, uy - SIMILARITY_PRIOR * sine),
    ...solveRow(vx + SIMILARITY_PRIOR * sine, vy + SIMILARITY_PRIOR * cosine),
  ];
}

/** The length in the earlier photo of one pixel of the later photo. */
export function getAffineScale([xx, xy, , yx, yy]: Affine): number {
  return Math.sqrt(Math.abs(xx * yy - xy * yx));
}
