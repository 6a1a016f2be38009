import { getSmoothStep } from "../interpolation";
import { createRandom } from "../random";
import type { LinearPlanes, Rgb, Surface } from "../surface";
import { createTexture, sampleTexture } from "../texture";
import type { SkinCoordinates } from "./skinCoordinates";
import type { WideScene } from "./wideScene";

const { abs, PI } = Math;

const WALL: Rgb = [0.5, 0.57, 0.57];
const HAIR: Rgb = [0.028, 0.017, 0.011];
const FABRIC: Rgb = [0.03, 0.06, 0.09];
/** In frame widths. */
const TILE_SIZE = 0.27;
const GROUT_WIDTH = 0.035;
const SHADOW_WIDTH_MM = 60;

/** Paints the hair and the waistband of a back. */
export function paintHairAndClothing(
  planes: LinearPlanes,
  { relief, viewport }: Surface,
  { xs, ys }: SkinCoordinates,
): void {
  const options = { featureMm: 2.2, amplitude: 1, elongation: 9, angleRadians: PI / 2 };
  const strands = createTexture(createRandom("strands"), viewport.mmPerPx, options);
  for (let index = 0; index < xs.length; index++) {
    const x = xs[index];
    const y = ys[index];
    if (y < -280) {
      const strand = sampleTexture(strands, x * (1 + y / 1500), y);
      const coverage = getSmoothStep(-296, -326, y + 0.006 * x * x + 5 * strand);
      blendColor(planes, index, HAIR, (1 + relief[index]) * (1 + 0.3 * strand), coverage);
    } else if (y > 250 && abs(x) < 178) {
      const depthMm = y - 272 + 0.0005 * x * x;
      const coverage = getSmoothStep(-viewport.mmPerPx, viewport.mmPerPx, depthMm);
      const seam = 1 - 0.45 * getSmoothStep(3, 0, abs(depthMm - 32));
      const weave = 1 + 0.07 * sampleTexture(strands, x, y);
      blendColor(planes, index, FABRIC, (1 + relief[index]) * seam * weave, coverage);
    }
  }
}

/** Paints an unfocused tiled wall. It stays in place when the body moves. */
export function paintBackground(
  planes: LinearPlanes,
  { viewport }: Surface,
  { distances }: SkinCoordinates,
  scene: WideScene,
): void {
  const { width, height, mmPerPx } = viewport;
  const offset = createRandom("wall", scene.seed)();
  const getGrout = (position: number): number =>
    getSmoothStep(GROUT_WIDTH, 0, abs(((position / width / TILE_SIZE + offset) % 1) - 0.5));
  const columnGrouts = Array.from({ length: width }, (_, column) => getGrout(column));

  for (let row = 0, index = 0; row < height; row++) {
    const rowGrout = getGrout(row);
    for (let column = 0; column < width; column++, index++) {
      const distance = distances[index];
      if (distance < -mmPerPx) continue;
      const light = 1.1 - 0.18 * (row / height + column / width);
      const shadow = 1 - 0.16 * getSmoothStep(SHADOW_WIDTH_MM, -10, distance);
      const grout = 1 - 0.1 * Math.max(rowGrout, columnGrouts[column]);
      blendColor(
        planes,
        index,
        WALL,
        light * shadow * grout,
        getSmoothStep(-mmPerPx, mmPerPx, distance),
      );
    }
  }
}

function blendColor(
  planes: LinearPlanes,
  index: number,
  color: Rgb,
  brightness: number,
  coverage: number,
): void {
  for (let channel = 0; channel < planes.length; channel++) {
    planes[channel][index] += (color[channel] * brightness - planes[channel][index]) * coverage;
  }
}
