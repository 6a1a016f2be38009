import { createChannels, type Channels } from "../image/sampleColors";
import { getMedian } from "../image/statistics";
import { createQuadraticFitter, multiplyArrays } from "../math/quadraticSurface";
import { BLACK_OFFSET, RED_GREEN_WEIGHT, YELLOW_BLUE_WEIGHT } from "./opponentColor";
import type { PolarGrid } from "./polarGrid";

/** A sample this many median residuals from the model (hair, ink, a freckle) has no weight. */
const OUTLIER_RESIDUAL = 5;
const FIT_COUNT = 2;
/** Ridge per sample on the quadratic terms, which the skin ring constrains poorly under the spot. */
const CURVATURE_RIDGE = 0.12;

/** For each of R, G and B, the coefficients of 1, u, v, u², uv and v². */
type SkinModel = number[][];

/** Positions in equivalent radii from the spot's center, with their RGB. */
interface Samples {
  us: Float32Array;
  vs: Float32Array;
  colors: Channels;
}

export interface RelativeColors {
  /** Lightness, red–green and yellow–blue of each sample relative to the skin; 0 is skin. */
  channels: Channels;
  /** For each of `grid.skinIndices`, from 0 (an outlier) to 1. */
  skinWeights: Float32Array;
}

function divideByModel({ us, vs, colors }: Samples, model: SkinModel): Channels {
  const count = us.length;
  const [reds, greens, blues] = model.map(([constant, byU, byV, byUU, byUV, byVV], channel) => {
    const values = colors[channel];
    const ratios = new Float32Array(count);
    for (let index = 0; index < count; index++) {
      const u = us[index];
      const v = vs[index];
      const skin = constant + u * (byU + u * byUU + v * byUV) + v * (byV + v * byVV);
      ratios[index] = (values[index] + BLACK_OFFSET) / ((skin > 0 ? skin : 0) + BLACK_OFFSET);
    }
    return ratios;
  });
  const channels = createChannels(count);
  const [lightness, redGreen, yellowBlue] = channels;
  for (let index = 0; index < count; index++) {
    const red = reds[index];
    const green = greens[index];
    const blue = blues[index];
    lightness[index] = (red + green + blue) / 3 - 1;
    redGreen[index] = RED_GREEN_WEIGHT * (red - green);
    yellowBlue[index] = YELLOW_BLUE_WEIGHT * ((red + green) / 2 - blue);
  }
  return channels;
}

/** Square roots of Tukey's biweight, so that they scale both sides of the design equations. */
function getRootWeights([lightness, redGreen, yellowBlue]: Channels): Float32Array {
  const squares = lightness.map(
    (value, index) => value * value + redGreen[index] ** 2 + yellowBlue[index] ** 2,
  );
  const limit = OUTLIER_RESIDUAL ** 2 * getMedian(squares) + Number.EPSILON;
  return squares.map((square) => (square < limit ? 1 - square / limit : 0));
}

export function selectSamples(values: Float32Array, indices: number[]): Float32Array {
  const selected = new Float32Array(indices.length);
  for (let index = 0, count = indices.length; index < count; index++) {
    selected[index] = values[indices[index]];
  }
  return selected;
}

/**
 * Divides `colors` by a quadratic fitted robustly to the skin around the spot. That removes
 * shading, exposure, white balance and skin tone, which all multiply the color.
 */
export function divideBySkin(grid: PolarGrid, colors: Channels): RelativeColors {
  const {
    center: [centerX, centerY],
    radius,
    skinIndices,
  } = grid;
  const us = grid.xs.map((x) => (x - centerX) / radius);
  const vs = grid.ys.map((y) => (y - centerY) / radius);
  const [reds, greens, blues] = colors.map((values) => selectSamples(values, skinIndices));
  const skin: Samples = {
    us: selectSamples(us, skinIndices),
    vs: selectSamples(vs, skinIndices),
    colors: [reds, greens, blues],
  };

  let model = skin.colors.map((values) => [getMedian(values), 0, 0, 0, 0, 0]);
  let rootWeights: Float32Array = new Float32Array(0);
  for (let fit = 0; fit < FIT_COUNT; fit++) {
    rootWeights = getRootWeights(divideByModel(skin, model));
    model = skin.colors.map(createQuadraticFitter(skin.us, skin.vs, rootWeights, CURVATURE_RIDGE));
  }
  return {
    channels: divideByModel({ us, vs, colors }, model),
    skinWeights: multiplyArrays(rootWeights, rootWeights),
  };
}
