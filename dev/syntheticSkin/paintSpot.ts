import type { Point } from "@/types/geometry";

import { getSmoothStep } from "./interpolation";
import { createRandom } from "./random";
import type { SkinScene } from "./scene";
import { createSpotShape, getRadiusToward } from "./spotShape";
import type { Surface } from "./surface";
import { createTexture, sampleTexture } from "./texture";
import { visitPixelsNear } from "./viewport";

const { cos, max, sin, sqrt, PI } = Math;

// Lengths are in equivalent radii, so the pigment pattern grows with the spot and the mean color
// does not depend on the size.
const EDGE_HALF_WIDTH = 0.1;
const HALO_WIDTH = 0.3;
const PATCH_RADIUS = sqrt(0.12);
const PATCH_DISTANCE = 0.35;
const PATCH_DENSITY = 1.2;
/** Density is exponential in light, so the visible edge lies outside the density's midpoint. */
const EDGE_INSET = 0.008;

export function paintSpot(surface: Surface, scene: SkinScene, centerMm: Point): void {
  const { viewport, melanin, redness, sheen } = surface;
  const shape = createSpotShape(scene);
  const radiusMm = shape.equivalentRadiusMm;
  const pixelSize = viewport.mmPerPx / radiusMm;
  const edgeHalfWidth = max(EDGE_HALF_WIDTH, 0.8 * pixelSize);

  const getRandom = createRandom("spotPigment", scene.seed);
  const density = getRandom(0.95, 1.4) * (1 + scene.darkening);
  const centerDensity = getRandom(0.45, 0.95);
  const blood = getRandom(0, 0.22);
  const patchAngle = getRandom(0, 2 * PI);
  const patchX = PATCH_DISTANCE * cos(patchAngle);
  const patchY = PATCH_DISTANCE * sin(patchAngle);
  const clouds = createTexture(getRandom, pixelSize, { featureMm: 0.75, amplitude: 0.16 });
  const globules = createTexture(getRandom, pixelSize, { featureMm: 0.22, amplitude: 0.075 });
  const network = createTexture(getRandom, pixelSize, { featureMm: 0.085, amplitude: 0.065 });

  const extentMm = radiusMm * (max(...shape.radii) + HALO_WIDTH) + viewport.mmPerPx;
  visitPixelsNear(viewport, centerMm, extentMm, (index, xMm, yMm) => {
    const x = xMm / radiusMm;
    const y = yMm / radiusMm;
    const distance = sqrt(x * x + y * y);
    const depth = getRadiusToward(shape, x, y) - distance;
    const detail = sampleTexture(globules, x, y) + sampleTexture(network, x, y);
    const cloud = sampleTexture(clouds, x, y);
    const coverage = getSmoothStep(
      -edgeHalfWidth,
      edgeHalfWidth,
      depth - EDGE_INSET + 0.2 * detail,
    );
    const core = getSmoothStep(0, 0.7, depth);
    const pigment = 0.74 + centerDensity * core + (0.5 + core) * cloud + detail;
    const patchDistance = sqrt((x - patchX) ** 2 + (y - patchY) ** 2) + 0.3 * (detail + cloud);
    const patch =
      scene.darkPatch * getSmoothStep(PATCH_RADIUS + 0.1, PATCH_RADIUS - 0.1, patchDistance);
    const halo = getSmoothStep(-HALO_WIDTH, 0, depth);

    melanin[index] += coverage * (density * pigment + PATCH_DENSITY * patch) + 0.04 * halo;
    redness[index] += coverage * blood * (1 - 2 * cloud) + 0.03 * halo;
    sheen[index] *= 1 - 0.5 * coverage;
  });
}
