import { inRange, range } from "es-toolkit";

import { findComponents } from "@/lib/analysis/image/components";
import { createMask, type Mask, type Plane } from "@/lib/analysis/image/plane";
import { getMedian } from "@/lib/analysis/image/statistics";
import type { Steps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";

import type { ColorPlanes } from "./colorPlanes";

/** The mask has one pixel for each 2 × 2 pixels of the planes, which still resolves a strap. */
const MASK_PIXEL_SIZE = 2;
/** The first window fits a forearm. The others serve when it shows the gap between two legs. */
const CENTRAL_WINDOW_FRACTIONS = [0.2, 0.5, 1];
const SAMPLES_PER_SIDE = 32;
const MIN_SAMPLE_FRACTION = 0.3;
/** Skin of every tone is redder than gray, and less red than dyed fabric. */
const SKIN_REDNESS = { min: 0.04, max: 0.9 };
/** Shade saturates skin and a highlight bleaches it, each in proportion to its saturation. */
const CHROMA_TOLERANCE = { base: 0.09, perSaturation: 0.55 };
/** In log units. Skin that turns away from the light is darker, but hair is darker still. */
const MAX_DARKENING = 1;
/** An enclosed region under this fraction of the frame is a mark, and so part of the skin. */
const MAX_HOLE_FRACTION = 0.006;

/** Selects what has the color of the skin at the frame's center, so that no skin tone is assumed. */
export function* findSkin(planes: ColorPlanes): Steps<Mask> {
  const background = selectOtherColors(planes);
  yield;
  const skin = createMask(background.width, background.height);
  skin.data.fill(1);
  const components = findComponents(background);
  yield;
  for (const component of components) {
    if (component.length <= MAX_HOLE_FRACTION * skin.data.length) continue;
    for (const index of component) skin.data[index] = 0;
  }
  return skin;
}

/** `x` and `y` are pixels of the color planes. False outside the frame. */
function isSkinAt({ width, height, data }: Mask, x: number, y: number): boolean {
  const column = (x + 0.5) / MASK_PIXEL_SIZE;
  const row = (y + 0.5) / MASK_PIXEL_SIZE;
  if (column < 0 || row < 0 || column >= width || row >= height) return false;
  return data[(row | 0) * width + (column | 0)] === 1;
}

/** The fraction of skin among 3 × 3 samples around `center`, `spacing` pixels apart. */
export function getSkinFraction(skin: Mask, [x, y]: Point, spacing: number): number {
  let skinCount = 0;
  for (let row = -1; row <= 1; row++) {
    for (let column = -1; column <= 1; column++) {
      if (isSkinAt(skin, x + column * spacing, y + row * spacing)) skinCount++;
    }
  }
  return skinCount / 9;
}

function selectOtherColors({ lightness, redness, yellowness }: ColorPlanes): Mask {
  const samples = sampleCentralSkin(redness);
  const [skinLightness, skinRedness, skinYellowness] = [lightness, redness, yellowness].map(
    ({ data }) => getMedian(samples.map((index) => data[index])),
  );
  const minLightness = skinLightness - MAX_DARKENING;
  const saturation = Math.hypot(skinRedness, skinYellowness);
  const squaredTolerance =
    (CHROMA_TOLERANCE.base + CHROMA_TOLERANCE.perSaturation * saturation) ** 2;

  const mask = createMask(
    Math.floor(lightness.width / MASK_PIXEL_SIZE),
    Math.floor(lightness.height / MASK_PIXEL_SIZE),
  );
  for (let row = 0, target = 0; row < mask.height; row++) {
    let index = row * MASK_PIXEL_SIZE * lightness.width;
    for (const end = target + mask.width; target < end; target++, index += MASK_PIXEL_SIZE) {
      const rednessDelta = redness.data[index] - skinRedness;
      const yellownessDelta = yellowness.data[index] - skinYellowness;
      const squaredDelta = rednessDelta * rednessDelta + yellownessDelta * yellownessDelta;
      if (squaredDelta > squaredTolerance || lightness.data[index] < minLightness) {
        mask.data[target] = 1;
      }
    }
  }
  return mask;
}

/** The indices of pixels that may be skin, in the smallest central window that has enough of them. */
function sampleCentralSkin(redness: Plane): number[] {
  const windows = CENTRAL_WINDOW_FRACTIONS.map((fraction) => sampleWindow(redness, fraction));
  const reddishWindows = windows.map((samples) =>
    samples.filter((index) => inRange(redness.data[index], SKIN_REDNESS.min, SKIN_REDNESS.max)),
  );
  const minCount = MIN_SAMPLE_FRACTION * SAMPLES_PER_SIDE ** 2;
  return reddishWindows.find((samples) => samples.length >= minCount) ?? windows[0];
}

function sampleWindow({ width, height }: Plane, fraction: number): number[] {
  const positions = range(SAMPLES_PER_SIDE).map(
    (step) => 0.5 + fraction * ((step + 0.5) / SAMPLES_PER_SIDE - 0.5),
  );
  return positions.flatMap((y) =>
    positions.map((x) => Math.floor(y * height) * width + Math.floor(x * width)),
  );
}
