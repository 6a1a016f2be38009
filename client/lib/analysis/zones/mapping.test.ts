import { range, sumBy } from "es-toolkit";
import fc from "fast-check";

import type { Point } from "@/types/geometry";
import type { ZoneMapping } from "@/types/zoneAnalysis";

import { createGrid, getCellCenter } from "./grid";
import { getLinkedView, getUncomparedRects, mapToEarlier, mapToLater } from "./mapping";

const LATER_SIZE = { width: 48, height: 96 };
/** The upper half of the later photo, which the earlier one shows turned clockwise and twice as large. */
const MAPPING: ZoneMapping = {
  earlierSize: { width: 192, height: 96 },
  laterSize: LATER_SIZE,
  matches: range(16).map((cell) => {
    const [x, y] = getCellCenter(createGrid(LATER_SIZE), cell);
    return { later: [x, y], earlier: [190.5 - 2 * y, 2 * x + 0.5] };
  }),
  comparedCells: range(16),
};

function expectPoint(actual: Point | null, [x, y]: Point): void {
  expect(actual).toEqual([expect.closeTo(x, 4), expect.closeTo(y, 4)]);
}

it("maps a later point to the earlier photo", () => {
  expectPoint(mapToEarlier(MAPPING, [0.25, 0.1]), [0.9, 0.25]);
});

it("maps an earlier point to the later photo", () => {
  expectPoint(mapToLater(MAPPING, [0.9, 0.25]), [0.25, 0.1]);
});

it("maps nothing outside the compared skin", () => {
  expect([mapToEarlier(MAPPING, [0.25, 0.8]), mapToLater(MAPPING, [0.2, 0.25])]).toEqual([
    null,
    null,
  ]);
});

it("extrapolates a linked view outside the compared skin", () => {
  expectPoint(getLinkedView(MAPPING, [0.25, 0.8], "later").position, [0.2, 0.25]);
});

it("gives a linked view's rotation, and its scale in photo widths", () => {
  expect(getLinkedView(MAPPING, [0.5, 0.25], "later")).toMatchObject({
    scale: expect.closeTo(0.5),
    rotationRadians: expect.closeTo(Math.PI / 2),
  });
});

it("shades exactly the area of the cells that were not compared", () => {
  fc.assert(
    fc.property(fc.subarray(range(32)), (comparedCells) => {
      const rects = getUncomparedRects({ ...MAPPING, comparedCells });

      expect(sumBy(rects, ({ width, height }) => width * height)).toBeCloseTo(
        1 - comparedCells.length / 32,
      );
    }),
    { seed: 1 },
  );
});

it("merges a row of uncompared cells into one rectangle", () => {
  expect(getUncomparedRects({ ...MAPPING, comparedCells: range(29) })).toEqual([
    { x: 0.25, y: 0.875, width: 0.75, height: 0.125 },
  ]);
});
