import { getSmoothStep } from "./interpolation";
import { createRandom } from "./random";
import type { SceneCoin } from "./scene";
import type { LinearPlanes, Rgb } from "./surface";
import { createTexture, sampleTexture } from "./texture";
import { visitPixelsNear, type Viewport } from "./viewport";

const { abs, atan2, cos, max, sin, sqrt, PI } = Math;

const SILVER: Rgb = [0.42, 0.41, 0.385];
const COPPER: Rgb = [0.43, 0.175, 0.085];
const BRASS: Rgb = [0.48, 0.35, 0.12];
const METAL_COLORS: Record<SceneCoin["metal"], { ring: Rgb; disc: Rgb }> = {
  silver: { ring: SILVER, disc: SILVER },
  copper: { ring: COPPER, disc: COPPER },
  bimetal: { ring: BRASS, disc: SILVER },
};

// Lengths are in coin radii.
const RIM_RADIUS = 0.91;
const LEGEND_RADIUS = 0.8;
const DISC_RADIUS = 0.7;
const RELIEF_STEP = 0.018;
const LETTER_COUNT = 34;

export function paintCoin(
  planes: LinearPlanes,
  viewport: Viewport,
  coin: SceneCoin,
  seed: number,
): void {
  const illuminationAngle = createRandom("coinLight", seed)(0, 2 * PI);
  paintShadow(planes, viewport, coin, seed, illuminationAngle);

  const radiusMm = coin.diameterMm / 2;
  const pixelSize = viewport.mmPerPx / radiusMm;
  const getBrightness = createFaceShader(seed, pixelSize, illuminationAngle);
  const { ring, disc } = METAL_COLORS[coin.metal];

  visitPixelsNear(viewport, coin.centerMm, radiusMm + viewport.mmPerPx, (index, xMm, yMm) => {
    const distance = sqrt(xMm * xMm + yMm * yMm) / radiusMm;
    const coverage = getSmoothStep(1 + pixelSize, 1 - pixelSize, distance);
    if (coverage === 0) return;
    const brightness = getBrightness(xMm / radiusMm, yMm / radiusMm);
    const discWeight = getSmoothStep(DISC_RADIUS + pixelSize, DISC_RADIUS - pixelSize, distance);
    for (let channel = 0; channel < planes.length; channel++) {
      const color = ring[channel] + (disc[channel] - ring[channel]) * discWeight;
      planes[channel][index] += (color * brightness - planes[channel][index]) * coverage;
    }
  });
}

/** A cast shadow opposite the light, and a thin contact shadow all around. */
function paintShadow(
  planes: LinearPlanes,
  viewport: Viewport,
  coin: SceneCoin,
  seed: number,
  illuminationAngle: number,
): void {
  const getRandom = createRandom("coinShadow", seed);
  const radiusMm = coin.diameterMm / 2;
  const lengthMm = getRandom(0.4, 2.2);
  const penumbraMm = getRandom(0.2, 0.9);
  const opacity = getRandom(0.35, 0.75);
  const shiftX = lengthMm * cos(illuminationAngle);
  const shiftY = lengthMm * sin(illuminationAngle);

  visitPixelsNear(viewport, coin.centerMm, radiusMm + lengthMm + penumbraMm, (index, x, y) => {
    const castDistance = sqrt((x + shiftX) ** 2 + (y + shiftY) ** 2) - radiusMm;
    const cast = opacity * getSmoothStep(penumbraMm, -penumbraMm, castDistance);
    const contact = 0.2 * getSmoothStep(0.5, -0.1, sqrt(x * x + y * y) - radiusMm);
    for (const plane of planes) plane[index] *= (1 - cast) * (1 - contact);
  });
}

/** Returns the metal's relative brightness at a point, given in coin radii from the center. */
function createFaceShader(
  seed: number,
  pixelSize: number,
  illuminationAngle: number,
): (x: number, y: number) => number {
  const getRandom = createRandom("coinFace", seed);
  const polish = getRandom(0.55, 1.25);
  const portrait = createTexture(getRandom, pixelSize, { featureMm: 0.35, amplitude: 1 });
  const engraving = createTexture(getRandom, pixelSize, { featureMm: 0.09, amplitude: 1 });
  const tarnish = createTexture(getRandom, pixelSize, { featureMm: 0.6, amplitude: 0.09 });
  const bevel = max(0.015, pixelSize);
  const stepX = RELIEF_STEP * cos(illuminationAngle);
  const stepY = RELIEF_STEP * sin(illuminationAngle);

  function getHeight(x: number, y: number): number {
    const distance = sqrt(x * x + y * y);
    const detail = sampleTexture(engraving, x, y);
    const rim =
      getSmoothStep(RIM_RADIUS - bevel, RIM_RADIUS + bevel, distance) -
      getSmoothStep(0.97, 1.03, distance);
    const legendBand = getSmoothStep(0.07, 0.05, abs(distance - LEGEND_RADIUS));
    const letters =
      legendBand * getSmoothStep(-0.3, 0.5, cos(LETTER_COUNT * atan2(y, x)) + 0.6 * detail);
    const form = sampleTexture(portrait, x, y);
    const bust = getSmoothStep(0.54, 0.46, sqrt(1.4 * x * x + y * y) + 0.06 * form);
    return rim + 0.5 * letters + bust * (0.9 + 0.25 * form + 0.08 * detail);
  }

  return (x, y) => {
    const height = getHeight(x, y);
    const slope = height - getHeight(x + stepX, y + stepY);
    const luster = 0.2 * cos(2 * (atan2(y, x) - illuminationAngle)) * sqrt(x * x + y * y);
    const shading = 0.85 + 0.18 * height + 1.1 * slope + luster + sampleTexture(tarnish, x, y);
    return polish * max(0.15, shading);
  };
}
