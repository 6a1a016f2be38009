import { getMedian } from "../image/statistics";
import type { Steps } from "../steps";
import type { LogPlanes } from "./convertToLogPlanes";

const { atan2, cos, sin, sqrt } = Math;

/** Each block of this many pixels a side gives at most one edge point. */
const BLOCK_SIZE_PX = 2;
/** An edge is at least this many times as strong as the image's median gradient. */
const MIN_STRENGTH_RATIO = 2.5;
const MAX_EDGE_POINT_COUNT = 4000;
/** Prime, so that the sampled blocks do not fall into a few columns. */
const MEDIAN_SAMPLE_STRIDE = 17;

/** A position in pixels, with the unit vector across the edge. */
export interface EdgePoint {
  x: number;
  y: number;
  normalX: number;
  normalY: number;
  strength: number;
}

/** The color structure tensor of each block. */
interface Tensors {
  xx: Float32Array;
  xy: Float32Array;
  yy: Float32Array;
}

/** Finds the strongest color edges, each thinned to one block. */
export function* findEdgePoints(planes: LogPlanes): Steps<EdgePoint[]> {
  const columnCount = Math.floor(planes[0].width / BLOCK_SIZE_PX);
  const rowCount = Math.floor(planes[0].height / BLOCK_SIZE_PX);
  const { xx, xy, yy } = yield* computeTensors(planes, columnCount, rowCount);
  const energies = xx.map((value, index) => value + yy[index]);
  const medianEnergy = getMedian(energies.filter((_, index) => index % MEDIAN_SAMPLE_STRIDE === 0));
  const minEnergy = MIN_STRENGTH_RATIO ** 2 * medianEnergy;

  const points: EdgePoint[] = [];
  for (let index = 0; index < energies.length; index++) {
    const energy = energies[index];
    if (energy <= minEnergy) continue;
    const across = xx[index] > yy[index] ? 1 : columnCount;
    if (energy < energies[index - across] || energy < energies[index + across]) continue;
    const angle = atan2(2 * xy[index], xx[index] - yy[index]) / 2;
    const column = index % columnCount;
    points.push({
      x: column * BLOCK_SIZE_PX,
      y: ((index - column) / columnCount) * BLOCK_SIZE_PX,
      normalX: cos(angle),
      normalY: sin(angle),
      strength: sqrt(energy),
    });
  }
  yield;
  return points
    .sort((first, second) => second.strength - first.strength)
    .slice(0, MAX_EDGE_POINT_COUNT);
}

/** Scharr gradients at each block's first pixel. The blocks on the border stay 0. */
function* computeTensors(planes: LogPlanes, columnCount: number, rowCount: number): Steps<Tensors> {
  const xx = new Float32Array(columnCount * rowCount);
  const xy = new Float32Array(xx.length);
  const yy = new Float32Array(xx.length);
  for (const { width, data } of planes) {
    for (let row = 1; row < rowCount - 1; row++) {
      for (let column = 1; column < columnCount - 1; column++) {
        const pixel = (row * width + column) * BLOCK_SIZE_PX;
        const falling = data[pixel + width + 1] - data[pixel - width - 1];
        const rising = data[pixel - width + 1] - data[pixel + width - 1];
        const gradientX = 10 * (data[pixel + 1] - data[pixel - 1]) + 3 * (falling + rising);
        const gradientY = 10 * (data[pixel + width] - data[pixel - width]) + 3 * (falling - rising);
        const block = row * columnCount + column;
        xx[block] += gradientX * gradientX;
        xy[block] += gradientX * gradientY;
        yy[block] += gradientY * gradientY;
      }
    }
    yield;
  }
  return { xx, xy, yy };
}
