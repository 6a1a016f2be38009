import { range } from "es-toolkit";

import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import {
  fitIlluminationSurface,
  getValueAtSpot,
  type IlluminationSurface,
  subtractIlluminationSurface,
} from "../comparison/illuminationSurface";
import type { PreparedPhoto } from "../comparison/preparePhoto";
import { applyBoxBlur } from "../image/blur";
import { downsamplePlane } from "../image/downsample";
import { convertMaskToPlane, type Mask, type Plane, thresholdPlane } from "../image/plane";

/** Freckles and mottling survive at this size; pores, glints and noise do not. */
const TEXTURE_SIZE_PX = 64;
/** The band-pass keeps detail between these two box radii; shading is coarser. */
const FINE_RADIUS_PX = 0.3;
const COARSE_RADIUS_PX = 3;
/** Contrast is equalized over this radius, so that one hair or ink mark cannot dominate. */
const CONTRAST_RADIUS_PX = 4;
/**
 * In 8-bit levels, twice the contrast of sensor noise and JPEG banding. Those belong to the camera,
 * so on featureless skin they would align any two photos at an unchanged scale.
 */
const NOISE_LEVELS = 0.55;
/** A few hundred samples determine the shading. */
const SHADING_SAMPLE_STRIDE = 61;

/** The offset keeps noise in the darkest levels from becoming a large ratio. */
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + 8));

export interface SkinTexture {
  /** About zero mean and unit variance on textured skin, and 0 elsewhere. */
  detail: Plane;
  skinMask: Mask;
  spotCenter: Point;
}

/** Extracts the pattern of the skin around the spot, independent of exposure and shading. */
export function getSkinTexture(photo: PreparedPhoto): SkinTexture {
  const { image, skinMask, spotCenter } = photo;
  const coverage = downsamplePlane(convertMaskToPlane(skinMask), TEXTURE_SIZE_PX);
  const mask = thresholdPlane(coverage, 0.5);
  const shadedPigment = getPigment(image);
  const shading = fitShading(shadedPigment, photo);
  // A band-pass turns a gradient into a line along the frame's edge, which two photos would share.
  const pigment = downsamplePlane(
    subtractIlluminationSurface(shadedPigment, photo, shading),
    TEXTURE_SIZE_PX,
  );
  const noiseVariance = (NOISE_LEVELS / Math.exp(getValueAtSpot(shading))) ** 2;

  const fine = blurInsideMask(pigment, mask, FINE_RADIUS_PX).data;
  const coarse = blurInsideMask(pigment, mask, COARSE_RADIUS_PX).data;
  const band = fine.map((value, index) => value - coarse[index]);
  const energy = { ...pigment, data: band.map((value) => value * value) };
  const variance = blurInsideMask(energy, mask, CONTRAST_RADIUS_PX).data;
  const data = band.map((value, index) =>
    variance[index] > noiseVariance ? value / Math.sqrt(variance[index]) : 0,
  );
  return { detail: { ...pigment, data }, skinMask: mask, spotCenter };
}

/** log G + log B − log R: melanin and blood absorb green and blue, while relief shades all three. */
function getPigment({ width, height, data }: RgbaImage): Plane {
  const pigment = new Float32Array(width * height);
  for (let index = 0, offset = 0; index < pigment.length; index++, offset += 4) {
    pigment[index] =
      LOG_LEVELS[data[offset + 1]] + LOG_LEVELS[data[offset + 2]] - LOG_LEVELS[data[offset]];
  }
  return { width, height, data: pigment };
}

function fitShading(pigment: Plane, photo: PreparedPhoto): IlluminationSurface {
  const indices = range(0, pigment.data.length, SHADING_SAMPLE_STRIDE).filter(
    (index) => photo.skinMask.data[index] === 1,
  );
  return fitIlluminationSurface(
    photo,
    indices,
    indices.map((index) => pigment.data[index]),
  );
}

/** Normalized convolution: pixels outside `mask` contribute nothing and become 0. */
function blurInsideMask(plane: Plane, mask: Mask, radius: number): Plane {
  const isInside = mask.data;
  const masked = plane.data.map((value, index) => value * isInside[index]);
  const sums = applyBoxBlur({ ...plane, data: masked }, radius).data;
  const weights = applyBoxBlur(convertMaskToPlane(mask), radius).data;
  return { ...plane, data: sums.map((sum, index) => (isInside[index] ? sum / weights[index] : 0)) };
}
