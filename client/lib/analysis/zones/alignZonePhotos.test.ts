import { applyAffine } from "@/lib/analysis/alignment/affine";
import { runSteps } from "@/lib/analysis/steps";
import { getPointDistance } from "@/lib/geometry/points";
import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { PointMatch } from "@/types/zoneAnalysis";
import { buildPreparedZonePhoto, buildTrueMatch, buildZonePhoto } from "@tests/builders/zonePhotos";

import { alignZonePhotos } from "./alignZonePhotos";
import { findComparedCells } from "./comparedCells";
import { findSeeds, type Seed } from "./findSeeds";
import { createGrid, getCellAt } from "./grid";
import { growMatches, type CellMatches } from "./growMatches";
import { fitLocalAffine } from "./localAffine";
import { matchCell } from "./matchCell";
import { prepareZonePhoto } from "./prepareZonePhoto";

const LATER_SCENE = { poseSeed: 3 };
const earlier = buildPreparedZonePhoto({});
const later = buildPreparedZonePhoto(LATER_SCENE);
const grid = createGrid(later.size);

function getTrueMatch(xMm: number, yMm: number): PointMatch {
  return buildTrueMatch({}, LATER_SCENE, [xMm, yMm]);
}

function getError(matches: CellMatches | null, expected: PointMatch): number {
  const affine = fitLocalAffine([...(matches?.values() ?? [])], expected.later);
  return getPointDistance(applyAffine(affine, expected.later), expected.earlier);
}

/** Aligns the earlier photo with a copy whose pixel (x, y) comes from `getSource(x, y)`. */
function alignWithRemapped(getSource: (x: number, y: number) => Point): CellMatches | null {
  const { width, height, data } = buildZonePhoto({});
  const image: RgbaImage = { width, height, data: new Uint8Array(data.length) };
  const [source, target] = [data, image.data].map(({ buffer }) => new Uint32Array(buffer));
  target.forEach((_, index) => {
    const [x, y] = getSource(index % width, Math.floor(index / width));
    target[index] = source[y * width + x];
  });
  return runSteps(alignZonePhotos(earlier, runSteps(prepareZonePhoto(image))));
}

const trueSeed: Seed = {
  matches: [getTrueMatch(0, 0), getTrueMatch(40, 0), getTrueMatch(0, 40)],
  correlation: 1,
};
const grownMatches = runSteps(growMatches(earlier, later, trueSeed, new Map()));

describe("findSeeds", () => {
  it("ranks first a seed that pairs the same marks", () => {
    const [seed] = runSteps(findSeeds(earlier, later));

    expect(Math.max(...seed.matches.map((match) => getError(grownMatches, match)))).toBeLessThan(
      1.5,
    );
  });
});

describe("matchCell", () => {
  it("corrects a prediction that is 2 px off", () => {
    const center = trueSeed.matches[0].later;
    const support = trueSeed.matches.map((match): PointMatch => ({
      ...match,
      earlier: [match.earlier[0] + 2, match.earlier[1]],
    }));

    const match = matchCell(earlier, later, center, support);

    expect(getError(grownMatches, match!)).toBeLessThan(0.5);
  });

  it("does not match the wall", () => {
    expect(matchCell(earlier, later, [20, 20], trueSeed.matches)).toBeNull();
  });
});

describe("growMatches", () => {
  it.each([
    [-120, -160],
    [120, -160],
    [-100, 200],
    [205, 60],
  ])("reaches the skin at (%d, %d) mm to within 1 px", (xMm, yMm) => {
    expect(getError(grownMatches, getTrueMatch(xMm, yMm))).toBeLessThan(1);
  });

  it("matches no excluded cell", () => {
    expect(runSteps(growMatches(earlier, later, trueSeed, grownMatches)).size).toBe(0);
  });
});

describe("findComparedCells", () => {
  const centerCell = getCellAt(grid, ...getTrueMatch(0, 0).later);

  it("includes an unmatched cell amid matches", () => {
    const matches = new Map([...grownMatches].filter(([cell]) => cell !== centerCell));

    expect(runSteps(findComparedCells(earlier, later, matches))).toContain(centerCell);
  });

  it("excludes skin that is far from every match", () => {
    const upperMatches = new Map(
      [...grownMatches].filter(([cell]) => cell < centerCell - 4 * grid.columnCount),
    );

    expect(runSteps(findComparedCells(earlier, later, upperMatches))).not.toContain(centerCell);
  });

  it("excludes clothing", () => {
    const waistbandCell = getCellAt(grid, ...getTrueMatch(0, 305).later);

    expect(runSteps(findComparedCells(earlier, later, grownMatches))).not.toContain(waistbandCell);
  });
});

describe("alignZonePhotos", () => {
  it("aligns a photo that is upside down", () => {
    const matches = alignWithRemapped((x, y) => [575 - x, 767 - y]);

    expect(getError(matches, { later: [100, 150], earlier: [187, 233] })).toBeLessThan(0.5);
  });

  it("aligns two halves that moved separately", () => {
    const matches = alignWithRemapped((x, y) => [x, x < 288 ? y : Math.max(0, y - 60)]);

    expect(getError(matches, { later: [90, 190], earlier: [90, 190] })).toBeLessThan(0.5);
    expect(getError(matches, { later: [200, 190], earlier: [200, 160] })).toBeLessThan(0.5);
  });

  it("returns null for a mirrored photo, whose left is not the earlier left", () => {
    expect(alignWithRemapped((x, y) => [575 - x, y])).toBeNull();
  });
});
