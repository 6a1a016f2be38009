import { clamp, meanBy, range } from "es-toolkit";

import { applyAffine, getAreaScale, type Affine } from "../alignment/affine";
import { createTemplate, listSharedPixels, sampleTarget } from "../alignment/template";
import { applyBoxBlur, getBoxRadius } from "../image/blur";
import { getDotProduct } from "../math/leastSquares";
import { getSkinMask, OVERVIEW_SIZE_PX, type PreparedPhoto } from "./preparePhoto";

/** Rec. 601 weights of red, green and blue. */
export const LUMA_WEIGHTS = [0.3, 0.59, 0.11];

/** In the baseline's pixels, squared. Both photos are blurred to it, so that defocus is no factor. */
const BLUR_VARIANCE = 1.5;
/** What the area average of a pixel already adds to that variance. */
const DOWNSAMPLING_VARIANCE = 1 / 12;
/** Each pixel is compared with the two that are this far away, which cancels any gradient of light. */
const NEIGHBOR_DISTANCE_PX = 5;
/** Keeps noise in the darkest levels from becoming a large ratio. */
const OFFSET_LEVELS = 8;
/** In standard errors for independent samples. Neighboring samples are not, so it is generous. */
const CORRELATION_MARGIN = 3;
/** Chroma is noisy in both photos alike, so its disagreement says less about the ratio. */
const CHROMA_DISCOUNT = 0.5;
/** Bounds how much of a real change a wrong estimate could hide. */
const MAX_RATIO = 1.6;

/** The factors that give the follow-up the look of the baseline's camera. */
export interface SkinContrast {
  contrast: number;
  saturation: number;
}

export const EQUAL_CONTRAST: SkinContrast = { contrast: 1, saturation: 1 };

interface Detail {
  luma: number[];
  chroma: number[];
}

/**
 * Cameras choose a tone curve and a saturation for each photo. Both are read from the skin's own
 * pattern, never from the spot, whose change they would erase.
 */
export function getSkinContrast(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
  affine: Affine,
): SkinContrast {
  const [baselineMask, followUpMask] = [baseline, followUp].map((photo) =>
    getSkinMask(photo, OVERVIEW_SIZE_PX),
  );
  const indices = listSharedPixels(baselineMask, followUpMask, affine);
  const template = createTemplate(baseline.overview[0], indices);
  const baselineRadius = getBoxRadius(BLUR_VARIANCE - DOWNSAMPLING_VARIANCE);
  const followUpRadius = getBoxRadius(
    Math.max(
      0,
      BLUR_VARIANCE * getAreaScale(affine) - DOWNSAMPLING_VARIANCE - getSamplingVariance(affine),
    ),
  );
  const baselineLevels = baseline.overview.map((plane) => applyBoxBlur(plane, baselineRadius).data);
  const followUpLevels = followUp.overview.map((plane) => {
    const samples = sampleTarget(template, applyBoxBlur(plane, followUpRadius), affine);
    const levels = new Float32Array(plane.data.length);
    for (let sample = 0; sample < samples.length; sample++)
      levels[indices[sample]] = samples[sample];
    return levels;
  });

  const triples = listTriples(indices, followUpLevels[0]);
  const first = getDetail(baselineLevels, triples);
  const second = getDetail(followUpLevels, triples);
  const logContrast = estimateLogRatio(first.luma, second.luma, 0, 1);
  const logSaturation = estimateLogRatio(first.chroma, second.chroma, logContrast, CHROMA_DISCOUNT);
  const [contrast, saturation] = [logContrast, logSaturation].map((logRatio) =>
    clamp(Math.exp(logRatio), 1 / MAX_RATIO, MAX_RATIO),
  );
  return { contrast, saturation };
}

/** The blur that bilinear sampling adds: none on whole pixels, and 1/6 on average between them. */
function getSamplingVariance(affine: Affine): number {
  return meanBy(range(OVERVIEW_SIZE_PX), (line) => {
    const position = (line + 0.5) / OVERVIEW_SIZE_PX;
    return meanBy(applyAffine(affine, [position, position]), (coordinate) => {
      const pixel = coordinate * OVERVIEW_SIZE_PX - 0.5;
      const fraction = pixel - Math.floor(pixel);
      return fraction * (1 - fraction);
    });
  });
}

/** A pixel index and the offset of its two neighbors, where all three have a follow-up level. */
type Triple = [index: number, offset: number];

function listTriples(indices: number[], levels: Float32Array): Triple[] {
  const triples: Triple[] = [];
  for (const index of indices) {
    const column = index % OVERVIEW_SIZE_PX;
    const row = (index - column) / OVERVIEW_SIZE_PX;
    // The blur makes adjacent pixels redundant, so one in four is horizontal and one is vertical.
    if ((row + column) % 2 === 1) continue;
    const isVertical = row % 2 === 1;
    const position = isVertical ? row : column;
    if (position < NEIGHBOR_DISTANCE_PX || position >= OVERVIEW_SIZE_PX - NEIGHBOR_DISTANCE_PX)
      continue;
    const offset = NEIGHBOR_DISTANCE_PX * (isVertical ? OVERVIEW_SIZE_PX : 1);
    if (levels[index] * levels[index - offset] * levels[index + offset] > 0)
      triples.push([index, offset]);
  }
  return triples;
}

function getDetail([red, green, blue]: Float32Array[], triples: Triple[]): Detail {
  const detail: Detail = { luma: [], chroma: [] };
  for (const triple of triples) {
    const redDetail = getRelativeDetail(red, triple);
    const blueDetail = getRelativeDetail(blue, triple);
    const luma =
      LUMA_WEIGHTS[0] * redDetail +
      LUMA_WEIGHTS[1] * getRelativeDetail(green, triple) +
      LUMA_WEIGHTS[2] * blueDetail;
    detail.luma.push(luma);
    detail.chroma.push(redDetail - luma, blueDetail - luma);
  }
  return detail;
}

function getRelativeDetail(levels: Float32Array, triple: Triple): number {
  const index = triple[0];
  const surround = (levels[index - triple[1]] + levels[index + triple[1]]) / 2;
  return (levels[index] - surround) / (levels[index] + surround + OFFSET_LEVELS);
}

/**
 * The log of the ratio of two amplitudes, beyond `knownLogRatio`. Detail that only one photo has,
 * such as hair or a shadow, can change the ratio by up to the factor of their correlation, so that
 * much is discounted.
 */
function estimateLogRatio(
  first: number[],
  second: number[],
  knownLogRatio: number,
  discount: number,
): number {
  const firstEnergy = getDotProduct(first, first);
  const secondEnergy = getDotProduct(second, second);
  const correlation = getDotProduct(first, second) / Math.sqrt(firstEnergy * secondEnergy);
  const minCorrelation =
    correlation -
    (CORRELATION_MARGIN * Math.sqrt(1 - Math.min(1, correlation ** 2))) / Math.sqrt(first.length);
  if (!(minCorrelation > 0)) return 0;
  const logRatio = Math.log(firstEnergy / secondEnergy) / 2 - knownLogRatio;
  return (
    Math.sign(logRatio) * Math.max(0, Math.abs(logRatio) + discount * Math.log(minCorrelation))
  );
}
