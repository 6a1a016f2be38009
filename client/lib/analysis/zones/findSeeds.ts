import type { Affine } from "@/lib/analysis/alignment/affine";
import { createMask, type Mask } from "@/lib/analysis/image/plane";
import type { Steps } from "@/lib/analysis/steps";
import type { Point } from "@/types/geometry";
import type { PointMatch } from "@/types/zoneAnalysis";

import { matchPatch } from "./matchPatch";
import type { PreparedZonePhoto } from "./prepareZonePhoto";
import { getRoughnessAt } from "./texture";
import { getTrianglesAt, type Triangle } from "./triangles";

/** The number of marks that form triangles. The work grows with its square. */
const CORNER_COUNT = 50;
/** What a turn of the body by about 35° does to a triangle. */
const MAX_ANGLE_DELTA_RADIANS = 0.16;
const MAX_LOG_SIDE_RATIO_DELTA = 0.16;
/** One photo may be taken from up to twice as far. */
const MAX_LOG_SIZE_DELTA = Math.log(2);
/** The marks around a triangle that vote on it. Farther ones are moved by the body's curvature. */
const VOTER_COUNT = 14;
/** Voters come from this many of the strongest marks, which the other photo probably shows too. */
const VOTER_POOL_SIZE = 200;
const VOTE_TOLERANCE_PX = 2;
/** Spreads the hypotheses over the photo, so that every separate region has some. */
const HYPOTHESES_PER_MARK = 2;
/** The number of hypotheses whose texture is compared, which costs far more than a vote. */
const VERIFIED_COUNT = 40;

/** Three marks that may be the same in both photos. */
export interface Seed {
  matches: PointMatch[];
  /** The mean correlation of the skin around them. */
  correlation: number;
}

interface Hypothesis {
  earlier: Triangle;
  later: Triangle;
  voteCount: number;
}

/** Pairs similar triangles of marks, at any rotation. The most credible seed is first. */
export function* findSeeds(earlier: PreparedZonePhoto, later: PreparedZonePhoto): Steps<Seed[]> {
  const earlierTriangles: Triangle[] = [];
  const earlierCorners = selectCorners(earlier);
  for (const apex of earlierCorners) {
    earlierTriangles.push(...getTrianglesAt(apex, earlierCorners));
    yield;
  }
  const targets = drawVoteTargets(earlier);

  const hypotheses: Hypothesis[] = [];
  const laterCorners = selectCorners(later);
  for (const apex of laterCorners) {
    const voters = selectVoters(later, apex);
    const candidates = getTrianglesAt(apex, laterCorners).flatMap((triangle) =>
      findSimilarTriangles(earlierTriangles, triangle).map((similar) => ({
        earlier: similar,
        later: triangle,
        voteCount: countVotes(getTriangleAffine(similar, triangle), voters, targets),
      })),
    );
    hypotheses.push(...selectMostVoted(candidates, HYPOTHESES_PER_MARK));
    yield;
  }

  const seeds: Seed[] = [];
  for (const hypothesis of selectMostVoted(hypotheses, VERIFIED_COUNT)) {
    seeds.push(verifyHypothesis(hypothesis, earlier, later));
    yield;
  }
  return seeds.sort((first, second) => second.correlation - first.correlation);
}

/** Prefers a mark on calm skin to a stronger one among hair, folds or patches of sunlight. */
function selectCorners({ marks, texture }: PreparedZonePhoto): Point[] {
  return marks
    .map(({ position, strength }) => ({
      position,
      score: strength / Math.sqrt(getRoughnessAt(texture, position)),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, CORNER_COUNT)
    .map(({ position }) => position);
}

function selectVoters({ marks }: PreparedZonePhoto, apex: Point): Point[] {
  return marks
    .slice(0, VOTER_POOL_SIZE)
    .map(({ position }) => ({
      position,
      distance: Math.hypot(position[0] - apex[0], position[1] - apex[1]),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(1, VOTER_COUNT + 1)
    .map(({ position }) => position);
}

/** Selects the pixels near any mark. */
function drawVoteTargets({ size: { width, height }, marks }: PreparedZonePhoto): Mask {
  const targets = createMask(width, height);
  for (const { position } of marks) {
    const [x, y] = position.map(Math.round);
    for (let row = y - VOTE_TOLERANCE_PX; row <= y + VOTE_TOLERANCE_PX; row++) {
      const center = row * width + x;
      targets.data.fill(1, center - VOTE_TOLERANCE_PX, center + VOTE_TOLERANCE_PX + 1);
    }
  }
  return targets;
}

function findSimilarTriangles(triangles: Triangle[], reference: Triangle): Triangle[] {
  const minAngle = reference.angleRadians - MAX_ANGLE_DELTA_RADIANS;
  const maxAngle = reference.angleRadians + MAX_ANGLE_DELTA_RADIANS;
  return triangles.filter(
    (triangle) =>
      triangle.angleRadians > minAngle &&
      triangle.angleRadians < maxAngle &&
      Math.abs(triangle.logSideRatio - reference.logSideRatio) < MAX_LOG_SIDE_RATIO_DELTA &&
      Math.abs(triangle.logSize - reference.logSize) < MAX_LOG_SIZE_DELTA,
  );
}

/** The transform that takes each corner of `later` to the same corner of `earlier`. */
function getTriangleAffine({ corners: to }: Triangle, { corners: from }: Triangle): Affine {
  const firstX = from[1][0] - from[0][0];
  const firstY = from[1][1] - from[0][1];
  const secondX = from[2][0] - from[0][0];
  const secondY = from[2][1] - from[0][1];
  const determinant = firstX * secondY - firstY * secondX;

  function solveAxis(axis: number): [number, number, number] {
    const first = to[1][axis] - to[0][axis];
    const second = to[2][axis] - to[0][axis];
    const perX = (first * secondY - second * firstY) / determinant;
    const perY = (second * firstX - first * secondX) / determinant;
    return [perX, perY, to[0][axis] - perX * from[0][0] - perY * from[0][1]];
  }
  return [...solveAxis(0), ...solveAxis(1)];
}

function countVotes(affine: Affine, voters: Point[], { width, height, data }: Mask): number {
  let voteCount = 0;
  for (let index = 0; index < voters.length; index++) {
    const voter = voters[index];
    const x = affine[0] * voter[0] + affine[1] * voter[1] + affine[2] + 0.5;
    const y = affine[3] * voter[0] + affine[4] * voter[1] + affine[5] + 0.5;
    if (x >= 0 && y >= 0 && x < width && y < height) voteCount += data[(y | 0) * width + (x | 0)];
  }
  return voteCount;
}

function selectMostVoted(hypotheses: Hypothesis[], count: number): Hypothesis[] {
  return hypotheses.sort((first, second) => second.voteCount - first.voteCount).slice(0, count);
}

function verifyHypothesis(
  hypothesis: Hypothesis,
  earlier: PreparedZonePhoto,
  later: PreparedZonePhoto,
): Seed {
  const affine = getTriangleAffine(hypothesis.earlier, hypothesis.later);
  const { corners } = hypothesis.later;
  const centroid: Point = [
    (corners[0][0] + corners[1][0] + corners[2][0]) / 3,
    (corners[0][1] + corners[1][1] + corners[2][1]) / 3,
  ];
  return {
    matches: corners.map((corner, index) => ({
      earlier: hypothesis.earlier.corners[index],
      later: corner,
    })),
    correlation: matchPatch(earlier.texture.detail, later.texture.detail, centroid, affine)
      .correlation,
  };
}
