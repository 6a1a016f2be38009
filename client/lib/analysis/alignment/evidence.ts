import { meanBy, range, sumBy } from "es-toolkit";

import { getMedian } from "../image/statistics";
import type { Affine } from "./affine";
import type { SkinTexture } from "./skinTexture";
import { getSharedSkin, sampleTarget } from "./template";

/** Blocks are larger than the texture's detail, so their agreements are nearly independent. */
const BLOCKS_PER_SIDE = 16;
const MAX_SAMPLE_COUNT = 8000;
const AXIS_COUNT = 4;

/** The mean product of two textures over a square of skin. `x` and `y` are relative to the spot. */
interface Block {
  x: number;
  y: number;
  agreement: number;
}

/** Each is a t-statistic of the blocks' agreement, so one hair or ink mark cannot supply it. */
export interface Evidence {
  overall: number;
  /**
   * The weakest among the outer halves of the skin, by distance from the spot and along each axis.
   * A halo grows with the spot, and a strip of skin leaves the scale across it open.
   */
  outer: number;
}

export function getEvidence(
  baseline: SkinTexture,
  followUp: SkinTexture,
  affine: Affine,
): Evidence {
  const blocks = listBlocks(baseline, followUp, affine);
  const axisDistances = range(AXIS_COUNT).map((index) => {
    const angle = (Math.PI * index) / AXIS_COUNT;
    return blocks.map(({ x, y }) => Math.abs(x * Math.cos(angle) + y * Math.sin(angle)));
  });
  const outerHalves = [blocks.map(({ x, y }) => Math.hypot(x, y)), ...axisDistances].map(
    (distances) => {
      const medianDistance = getMedian(distances);
      return blocks.filter((_, index) => distances[index] >= medianDistance);
    },
  );
  return { overall: getTStatistic(blocks), outer: Math.min(...outerHalves.map(getTStatistic)) };
}

function listBlocks(baseline: SkinTexture, followUp: SkinTexture, affine: Affine): Block[] {
  const skin = getSharedSkin(baseline, followUp, affine, MAX_SAMPLE_COUNT);
  const { x, y, values } = skin;
  const samples = sampleTarget(skin, followUp.detail, affine);
  const sums = new Float32Array(BLOCKS_PER_SIDE ** 2);
  const counts = new Float32Array(BLOCKS_PER_SIDE ** 2);
  for (let index = 0, count = samples.length; index < count; index++) {
    const block =
      ((y[index] * BLOCKS_PER_SIDE) | 0) * BLOCKS_PER_SIDE + ((x[index] * BLOCKS_PER_SIDE) | 0);
    sums[block] += values[index] * samples[index];
    counts[block]++;
  }
  const minCount = Math.max(1, Math.max(...counts) / 4);
  return range(sums.length)
    .filter((block) => counts[block] >= minCount)
    .map((block) => ({
      x: ((block % BLOCKS_PER_SIDE) + 0.5) / BLOCKS_PER_SIDE - baseline.spotCenter[0],
      y: (Math.floor(block / BLOCKS_PER_SIDE) + 0.5) / BLOCKS_PER_SIDE - baseline.spotCenter[1],
      agreement: sums[block] / counts[block],
    }));
}

/** Under this many blocks, their variance is itself a matter of chance. */
const MIN_BLOCK_COUNT = 8;

function getTStatistic(blocks: Block[]): number {
  if (blocks.length < MIN_BLOCK_COUNT) return 0;
  const mean = meanBy(blocks, ({ agreement }) => agreement);
  const variance = sumBy(blocks, ({ agreement }) => (agreement - mean) ** 2) / (blocks.length - 1);
  return mean / Math.sqrt(variance / blocks.length + Number.EPSILON);
}
