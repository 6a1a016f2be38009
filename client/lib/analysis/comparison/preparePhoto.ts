import { getCentroid, getEquivalentRadius } from "@/lib/geometry/polygon";
import { getPointDistance, scalePoint } from "@/lib/geometry/points";
import type { ComparisonInput, RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { downsampleChannel } from "../image/channelPlanes";
import { createMask, type Mask, type Plane, subtractMask } from "../image/plane";
import { rasterizeCircle, rasterizePolygon } from "../raster/rasterize";

/** The finest skin texture is read at this size. */
export const MIN_IMAGE_SIZE_PX = 128;

/** Freckles and mottling survive at this size; pores, glints and noise do not. */
export const OVERVIEW_SIZE_PX = 64;

/** Pigment fades out beyond the contour, so skin starts this many spot radii outside it. */
const SPOT_MARGIN_RADII = 0.3;
/** In frame widths. Added for the contour's own error, which does not shrink with the spot. */
const SPOT_MARGIN = 0.016;
/** Covers the coin's shadow and the error of its fitted circle. */
const COIN_MARGIN_FACTOR = 1.25;

/** A photo and its regions, in frame widths. */
export interface PreparedPhoto {
  image: RgbaImage;
  /** The 8-bit levels of each channel at `OVERVIEW_SIZE_PX`. */
  overview: Plane[];
  contour: Point[];
  /** The user traced or chose `contour`, so the baseline's edge does not replace it. */
  isContourFixed: boolean;
  spotCenter: Point;
  spotRadius: number;
  /** The contour with its margin. The skin lies outside it. */
  skinBoundary: Point[];
  /** The coin with its margin. */
  coin: Circle | null;
}

/** Returns null when there is no spot, or no image of at least `MIN_IMAGE_SIZE_PX`. */
export function preparePhoto(input: ComparisonInput): PreparedPhoto | null {
  const { image, measurement, sizeReference } = input;
  if (image === null || Math.min(image.width, image.height) < MIN_IMAGE_SIZE_PX) return null;
  const { contour } = measurement;
  const spotRadius = getEquivalentRadius(contour);
  if (spotRadius * image.width < 1) return null;

  const spotCenter = getCentroid(contour);
  const coin = sizeReference?.coin ?? null;
  return {
    image,
    overview: [0, 1, 2].map((channel) => downsampleChannel(image, channel, OVERVIEW_SIZE_PX)),
    contour,
    isContourFixed: measurement.isTraced || input.isContourChosen === true,
    spotCenter,
    spotRadius,
    skinBoundary: expandContour(contour, spotCenter, SPOT_MARGIN_RADII * spotRadius + SPOT_MARGIN),
    coin: coin && { ...coin, radius: coin.radius * COIN_MARGIN_FACTOR },
  };
}

/** Selects what is clear of both the spot and the coin. */
export function getSkinMask({ skinBoundary, coin }: PreparedPhoto, size: number): Mask {
  const frameMask = createMask(size, size);
  frameMask.data.fill(1);
  const mask = subtractMask(frameMask, rasterizePolygon(skinBoundary, size));
  return coin === null ? mask : subtractMask(mask, rasterizeCircle(coin, size));
}

/** Moves each point `distance` away from `center`. */
export function expandContour(contour: Point[], center: Point, distance: number): Point[] {
  return contour.map((point) =>
    scalePoint(point, center, 1 + distance / (getPointDistance(point, center) + Number.EPSILON)),
  );
}
