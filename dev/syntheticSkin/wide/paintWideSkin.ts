import { getSmoothStep } from "../interpolation";
import { createRandom } from "../random";
import type { Surface } from "../surface";
import { createTexture, sampleTexture } from "../texture";
import { getBodyShape, sampleBodyMap } from "./bodyShape";
import type { Pose } from "./pose";
import type { SkinCoordinates } from "./skinCoordinates";
import { getFreckles, getMoles, type PigmentedMark } from "./wideMarks";
import type { WideScene } from "./wideScene";

const { ceil, floor, max, min, sqrt } = Math;

const ADDED_MARK_DENSITY = 1.25;
const AMBIENT_LIGHT = 0.38;
const DIRECT_LIGHT = 0.72;
const HIGHLIGHT = 1.5;
/** Pixels this far outside the outline are covered by the background. */
const OUTLINE_DISTANCE_MM = 3;

/** Paints the mottling, and the light on the body's form. */
export function paintWideSkin(
  surface: Surface,
  coordinates: SkinCoordinates,
  scene: WideScene,
): void {
  const { melanin, redness, relief, sheen, viewport } = surface;
  const getRandom = createRandom("wideMottling", scene.seed);
  const [tan, mottling, pores, flush, capillaries] = [
    { featureMm: 70, amplitude: 0.022 },
    { featureMm: 5.5, amplitude: 0.011 },
    { featureMm: 2.4, amplitude: 0.018 },
    { featureMm: 45, amplitude: 0.022 },
    { featureMm: 9, amplitude: 0.012 },
  ].map((options) => createTexture(getRandom, viewport.mmPerPx, options));
  const { slopeX, slopeY, openness } = getBodyShape(scene.bodyPart);
  const lightX =
    -0.4 + (scene.poseSeed === 0 ? 0 : createRandom("light", scene.poseSeed)(-0.1, 0.5));
  const lightY = -0.35;
  const lightZ = sqrt(1 - lightX * lightX - lightY * lightY);

  for (let index = 0; index < melanin.length; index++) {
    if (coordinates.distances[index] > OUTLINE_DISTANCE_MM) continue;
    const x = coordinates.xs[index];
    const y = coordinates.ys[index];
    const normalX = -sampleBodyMap(slopeX, x, y);
    const normalY = -sampleBodyMap(slopeY, x, y);
    const length = sqrt(1 + normalX * normalX + normalY * normalY);
    const incidence = max(0, (normalX * lightX + normalY * lightY + lightZ) / length);
    const grain = sampleTexture(pores, x, y);

    melanin[index] = sampleTexture(tan, x, y) + sampleTexture(mottling, x, y) + grain;
    // Light that scatters under the skin reddens its shadows.
    redness[index] =
      sampleTexture(flush, x, y) + sampleTexture(capillaries, x, y) + 0.16 * (0.8 - incidence);
    relief[index] = (AMBIENT_LIGHT + DIRECT_LIGHT * incidence) * sampleBodyMap(openness, x, y) - 1;
    sheen[index] = HIGHLIGHT * getSmoothStep(0.85, 1.05, incidence) * (1 - 6 * grain);
  }
}

export function paintWideMarks(
  surface: Surface,
  coordinates: SkinCoordinates,
  scene: WideScene,
  pose: Pose,
): void {
  const addedMarks = scene.addedMarks.map((mark) => ({ ...mark, density: ADDED_MARK_DENSITY }));
  const edgeNoise = createTexture(createRandom("markEdges", scene.seed), 0.1, {
    featureMm: 4,
    amplitude: 0.11,
  });

  function paintMark({ centerMm, diameterMm, density }: PigmentedMark): void {
    const { width, height, mmPerPx } = surface.viewport;
    const [frameX, frameY] = pose.convertToFrame(centerMm);
    const extentPx = diameterMm / mmPerPx + 1;
    const radiusMm = diameterMm / 2;
    const edgeMm = max(0.3 * radiusMm, 0.8 * mmPerPx);
    const right = min(width - 1, ceil(frameX * width + extentPx));
    const bottom = min(height - 1, ceil(frameY * height + extentPx));
    for (let row = max(0, floor(frameY * height - extentPx)); row <= bottom; row++) {
      for (let column = max(0, floor(frameX * width - extentPx)); column <= right; column++) {
        const index = row * width + column;
        const [x, y] = [coordinates.xs[index], coordinates.ys[index]];
        const distanceMm =
          Math.hypot(x - centerMm[0], y - centerMm[1]) * (1 + sampleTexture(edgeNoise, x, y));
        const coverage = getSmoothStep(radiusMm + edgeMm, radiusMm - edgeMm, distanceMm);
        surface.melanin[index] += density * coverage;
        surface.redness[index] += 0.15 * density * coverage;
        surface.sheen[index] *= 1 - 0.5 * coverage;
      }
    }
  }
  [...getFreckles(scene), ...getMoles(scene), ...addedMarks].forEach(paintMark);
}
