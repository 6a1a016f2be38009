import { getPointDistance } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";

import { applyAffine, composeAffines, invertAffine, type Affine } from "../alignment/affine";
import type { ChannelPlanes } from "../image/channelPlanes";
import { countMaskPixels, type Mask, subtractMask } from "../image/plane";
import { resampleImage } from "../image/resample";
import { rasterizePolygon } from "../raster/rasterize";
import type { Steps } from "../steps";
import { intersectMasks, listMaskIndices } from "./maskOperations";
import type { PreparedPhoto } from "./preparePhoto";
import { createRadialPolygon } from "@/lib/geometry/radialProfile";

/** A spot's radius is then about 16 pixels at any distance, so every later step has a fixed cost. */
export const PATCH_SIZE_PX = 72;
/** The patch's half side, in distances from the baseline's centroid to the farthest contour point. */
const PATCH_RADIUS_FACTOR = 1.7;
/** In frame widths. A smaller patch would magnify a hair beyond what `removeSpecks` removes. */
const MIN_HALF_SIDE = 0.16;
const MAX_HALF_SIDE = 0.5;
export const PATCH_CENTER: Point = [0.5, 0.5];
const COIN_POINT_COUNT = 24;
/** Light varies smoothly, so a few hundred pixels determine it. */
const SKIN_SAMPLE_COUNT = 400;
/** Several samples for each term of a quadratic surface. */
const MIN_SKIN_SAMPLE_COUNT = 24;

/** One photo, resampled onto the pair's patch. Points are normalized to the patch. */
export interface PatchPhoto {
  levels: ChannelPlanes;
  contour: Point[];
  /** Maps the patch's points to the photo's. */
  toPhoto: Affine;
}

/** Two aligned photos on one square patch around the baseline's spot. */
export interface RegisteredPair {
  baseline: PatchPhoto;
  followUp: PatchPhoto;
  /** Inside both frames and clear of any coin. */
  visibleMask: Mask;
  /** Evenly spread pixels that show skin in both photos. */
  skinIndices: number[];
}

/** Returns null when too little skin around the spot is visible in both photos. */
export function* registerPair(
  baseline: PreparedPhoto,
  followUp: PreparedPhoto,
  affine: Affine,
): Steps<RegisteredPair | null> {
  const toBaseline = getPatchFrame(baseline, mapPoints(invertAffine(affine), followUp.contour));
  const first = resamplePhoto(baseline, toBaseline);
  yield;
  const second = resamplePhoto(followUp, composeAffines(affine, toBaseline));
  yield;
  const skinIndices = listSkinIndices(intersectMasks(first.skinMask, second.skinMask));
  if (skinIndices.length < MIN_SKIN_SAMPLE_COUNT) return null;
  return {
    baseline: first.photo,
    followUp: second.photo,
    visibleMask: intersectMasks(first.visibleMask, second.visibleMask),
    skinIndices,
  };
}

/** The patch of a photo that is not aligned, with its own skin; null when too little is visible. */
export function getOwnPatch(
  photo: PreparedPhoto,
): (PatchPhoto & Pick<RegisteredPair, "visibleMask" | "skinIndices">) | null {
  const { photo: patch, visibleMask, skinMask } = resamplePhoto(photo, getPatchFrame(photo, []));
  const skinIndices = listSkinIndices(skinMask);
  return skinIndices.length < MIN_SKIN_SAMPLE_COUNT ? null : { ...patch, visibleMask, skinIndices };
}

export function mapPoints(affine: Affine, points: Point[]): Point[] {
  return points.map((point) => applyAffine(affine, point));
}

/** The patch is centered on the centroid of `photo`'s spot, and also holds `otherContour`. */
function getPatchFrame({ contour, spotCenter }: PreparedPhoto, otherContour: Point[]): Affine {
  const distances = [...contour, ...otherContour].map((point) =>
    getPointDistance(point, spotCenter),
  );
  const halfSide = Math.min(
    MAX_HALF_SIDE,
    Math.max(MIN_HALF_SIDE, PATCH_RADIUS_FACTOR * Math.max(...distances)),
  );
  return [2 * halfSide, 0, spotCenter[0] - halfSide, 0, 2 * halfSide, spotCenter[1] - halfSide];
}

function resamplePhoto(
  { image, contour, skinBoundary, coin }: PreparedPhoto,
  toPhoto: Affine,
): { photo: PatchPhoto; visibleMask: Mask; skinMask: Mask } {
  const toPatch = invertAffine(toPhoto);
  const { levels, frameMask } = resampleImage(image, toPhoto, PATCH_SIZE_PX);
  const coinContour = coin
    ? createRadialPolygon(coin.center, new Array(COIN_POINT_COUNT).fill(coin.radius))
    : [];
  const visibleMask = subtractMask(
    frameMask,
    rasterizePolygon(mapPoints(toPatch, coinContour), PATCH_SIZE_PX),
  );
  return {
    photo: { levels, contour: mapPoints(toPatch, contour), toPhoto },
    visibleMask,
    skinMask: subtractMask(
      visibleMask,
      rasterizePolygon(mapPoints(toPatch, skinBoundary), PATCH_SIZE_PX),
    ),
  };
}

function listSkinIndices(skinMask: Mask): number[] {
  const { width, data } = skinMask;
  const stride = Math.max(1, Math.round(Math.sqrt(countMaskPixels(skinMask) / SKIN_SAMPLE_COUNT)));
  const indices: number[] = [];
  // The filters leave the outermost pixels without meaning.
  for (let y = 2; y < width - 2; y += stride) {
    for (let x = 2; x < width - 2; x += stride) {
      if (data[y * width + x] === 1) indices.push(y * width + x);
    }
  }
  return indices;
}

/** The pixels of `visibleMask` that lie inside all of `contours`. */
export function listSpotIndices(visibleMask: Mask, contours: Point[][]): number[] {
  const masks = contours.map((contour) => rasterizePolygon(contour, PATCH_SIZE_PX));
  return listMaskIndices(masks.reduce(intersectMasks, visibleMask));
}
