import { scalePoint } from "@/lib/geometry/points";
import { getCentroid } from "@/lib/geometry/polygon";
import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

/** JPEG ringing spreads a saturated channel over the top few levels. */
const CLIPPED_LEVEL = 250;
/** Glints alone stay well under this share of the skin. */
const MAX_CLIPPED_SHARE = 0.35;
/** The skin is sampled on these enlargements of the contour. */
const RING_FACTORS = [1.3, 1.5, 1.7, 1.9];

/** For red, green and blue, whether the skin around `contour` saturates that channel. */
export function getClippedChannels(
  { width, height, data }: RgbaImage,
  contour: Point[],
): boolean[] {
  const center = getCentroid(contour);
  const offsets = RING_FACTORS.flatMap((factor) =>
    contour.map((point) => scalePoint(point, center, factor)),
  )
    .filter(([x, y]) => x >= 0 && y >= 0 && x < 1 && y < 1)
    .map(([x, y]) => 4 * (Math.floor(y * height) * width + Math.floor(x * width)));
  return [0, 1, 2].map((channel) => {
    const clippedCount = offsets.filter((offset) => data[offset + channel] >= CLIPPED_LEVEL).length;
    return clippedCount > MAX_CLIPPED_SHARE * offsets.length;
  });
}

/** A high mean luminance alone loses no color; a clipped channel hides the light that the spot is in. */
export function isSpotOverexposed(image: RgbaImage, contour: Point[]): boolean {
  return getClippedChannels(image, contour).includes(true);
}
