import { range } from "es-toolkit";

import type { Point } from "@/types/geometry";

import { getSkinMask, MIN_IMAGE_SIZE_PX, type PreparedPhoto } from "../comparison/preparePhoto";
import { applyBoxBlur } from "../image/blur";
import { downsampleChannel } from "../image/channelPlanes";
import { convertMaskToPlane, type Mask, type Plane } from "../image/plane";
import { fitSurface, subtractSurface } from "../math/fitSurface";
import { multiplyArrays } from "../math/quadraticSurface";

/** The band-pass keeps detail between these two box radii; shading is coarser. */
const INNER_RADIUS_PX = 0.3;
/** Contrast is also equalized over this radius, so that one hair or ink mark cannot dominate. */
const OUTER_RADIUS_PX = 3;
/**
 * In 8-bit levels, twice the contrast of sensor noise and JPEG banding. Those belong to the camera,
 * so on featureless skin they would align any two photos at an unchanged scale.
 */
const NOISE_LEVELS = 0.55;
/** Keeps noise in the darkest levels from becoming a large ratio. */
const LOG_OFFSET_LEVELS = 8;
/** Shading is smooth, so a grid of this many samples a side determines it. */
const SHADING_GRID_SIZE = 12;

export interface SkinTexture {
  /** About zero mean and unit variance on textured skin, and 0 elsewhere. */
  detail: Plane;
  skinMask: Mask;
  spotCenter: Point;
}

/** log G + log B − log R: melanin and blood absorb green and blue, while relief shades all three. */
export function getPigment(channels: Plane[]): Plane {
  const [red, green, blue] = channels.map(({ data }) => data);
  const data = new Float32Array(red.length);
  for (let index = 0, count = data.length; index < count; index++) {
    data[index] = Math.log(
      ((green[index] + LOG_OFFSET_LEVELS) * (blue[index] + LOG_OFFSET_LEVELS)) /
        (red[index] + LOG_OFFSET_LEVELS),
    );
  }
  return { ...channels[0], data };
}

/** The freckles and mottling around the spot, which the search compares. */
export function getCoarseTexture(photo: PreparedPhoto): SkinTexture {
  return extractTexture(photo, getPigment(photo.overview));
}

/** The pores and creases around the spot. They are evidence that the search has not seen. */
export function getFineTexture(photo: PreparedPhoto): SkinTexture {
  const green = downsampleChannel(photo.image, 1, MIN_IMAGE_SIZE_PX);
  const { data } = green;
  for (let index = 0, count = data.length; index < count; index++) {
    data[index] = Math.log(data[index] + LOG_OFFSET_LEVELS);
  }
  return extractTexture(photo, green);
}

function extractTexture(photo: PreparedPhoto, logLevels: Plane): SkinTexture {
  const skinMask = getSkinMask(photo, logLevels.width);
  const skin = convertMaskToPlane(skinMask);
  const lines = range(SHADING_GRID_SIZE).map((line) =>
    Math.floor(((line + 0.5) / SHADING_GRID_SIZE) * skin.width),
  );
  const indices = lines
    .flatMap((row) => lines.map((column) => row * skin.width + column))
    .filter((index) => skin.data[index] === 1);
  // A band-pass turns a gradient into a line along the frame's edge, which two photos would share.
  const shading = fitSurface(logLevels, indices);
  const flattened = subtractSurface(logLevels, shading.coefficients);
  const noiseVariance = (NOISE_LEVELS / Math.exp(shading.coefficients[0])) ** 2;

  const band = applyBoxBlur(flattened, INNER_RADIUS_PX).data;
  const sums = blurValues(skin, multiplyArrays(band, skin.data));
  const weights = blurValues(skin, skin.data);
  const isSkin = skinMask.data;
  const count = band.length;
  for (let index = 0; index < count; index++) {
    band[index] = isSkin[index] === 1 ? band[index] - sums[index] / weights[index] : 0;
  }
  const energies = blurValues(skin, multiplyArrays(band, band));
  for (let index = 0; index < count; index++) {
    const variance = isSkin[index] === 1 ? energies[index] / weights[index] : 0;
    band[index] = variance > noiseVariance ? band[index] / Math.sqrt(variance) : 0;
  }
  return { detail: { ...skin, data: band }, skinMask, spotCenter: photo.spotCenter };
}

function blurValues({ width, height }: Plane, data: Float32Array): Float32Array {
  return applyBoxBlur({ width, height, data }, OUTER_RADIUS_PX).data;
}
