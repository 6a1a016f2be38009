import type { Measurement, RgbaImage } from "@/types/analysis";
import type { Circle } from "@/types/geometry";

import { downsampleImage } from "../image/downsample";
import { getDistanceToMask } from "../image/morphology";
import type { Mask } from "../image/plane";
import { getPercentile } from "../image/statistics";
import { rasterizeCircle, rasterizePolygon } from "../raster/rasterize";

/** The size at which alignment searches: freckles and mottling survive, and sensor noise does not. */
const PATTERN_SIZE_PX = 64;
/** Each pixel is compared with four others this far away, which cancels shading. */
const SPACING_PX = 2;
/** Pigment fades out beyond the contour, and a coin casts a shadow. */
const MARGIN_PX = 4;
/** Alignment needs this share of the frame to be skin. */
const MIN_SKIN_SHARE = 0.25;
/** A few hairs or one freckle are not enough, so this share of the skin must show the pattern. */
const PATTERNED_SHARE = 0.25;
/** In 8-bit levels: twice the contrast of sensor noise and JPEG banding. */
const MIN_PATTERN_LEVELS = 1.5;

function getSkinContrasts(image: RgbaImage, excluded: Mask): number[] {
  const { width, height, data } = image;
  const distances = getDistanceToMask(excluded).data;
  // Melanin and blood absorb green and blue, while relief shades all three channels.
  const pigment = distances.map(
    (_, index) => data[4 * index + 1] + data[4 * index + 2] - data[4 * index],
  );
  const rowSpacing = SPACING_PX * width;
  const contrasts: number[] = [];
  for (let y = SPACING_PX; y < height - SPACING_PX; y++) {
    for (let x = SPACING_PX, index = y * width + x; x < width - SPACING_PX; x++, index++) {
      if (distances[index] < MARGIN_PX) continue;
      const horizontal = pigment[index - SPACING_PX] + pigment[index + SPACING_PX];
      const vertical = pigment[index - rowSpacing] + pigment[index + rowSpacing];
      contrasts.push(Math.abs(pigment[index] - (horizontal + vertical) / 4));
    }
  }
  return contrasts;
}

/** Whether the skin around the spot has enough pattern for a later photo to be aligned on it. */
export function hasSkinPattern(
  image: RgbaImage,
  { contour }: Pick<Measurement, "contour">,
  coin: Circle | null = null,
): boolean {
  const frame = downsampleImage(image, PATTERN_SIZE_PX);
  const { width, height } = frame;
  const excluded = rasterizePolygon(contour, width, height);
  if (coin !== null) {
    rasterizeCircle(coin, width, height).data.forEach(
      (value, index) => (excluded.data[index] |= value),
    );
  }
  const contrasts = getSkinContrasts(frame, excluded);
  if (contrasts.length < MIN_SKIN_SHARE * width * height) return false;
  return getPercentile(contrasts, 1 - PATTERNED_SHARE) >= MIN_PATTERN_LEVELS;
}
