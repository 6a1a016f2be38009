import fc from "fast-check";

import { applyAffine, type Affine } from "@/lib/analysis/alignment/affine";
import { getPointDistance } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";
import type { PointMatch } from "@/types/zoneAnalysis";

import { fitLocalAffine } from "./localAffine";

const CORNERS: Point[] = [
  [0, 0],
  [24, 0],
  [0, 24],
  [24, 24],
];

function mapPoints(points: Point[], affine: Affine): PointMatch[] {
  return points.map((later) => ({ later, earlier: applyAffine(affine, later) }));
}

it("recovers any similarity, also far from the matches", () => {
  const coordinate = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.tuple(coordinate, coordinate),
      (degrees, point) => {
        const [cosine, sine] = [Math.cos, Math.sin].map(
          (getPart) => 1.3 * getPart((degrees * Math.PI) / 180),
        );
        const expected: Affine = [cosine, -sine, 7, sine, cosine, -4];

        const fitted = fitLocalAffine(mapPoints(CORNERS, expected), point);

        expect(
          getPointDistance(applyAffine(fitted, point), applyAffine(expected, point)),
        ).toBeLessThan(1e-3);
      },
    ),
    { seed: 1 },
  );
});

it("recovers foreshortening", () => {
  const [xx, , , , yy] = fitLocalAffine(mapPoints(CORNERS, [0.6, 0, 0, 0, 1, 0]), [12, 12]);

  expect([xx, yy]).toEqual([expect.closeTo(0.6, 1), expect.closeTo(1, 1)]);
});

it("assumes no shear across matches that lie on a line", () => {
  const matches = mapPoints(
    [
      [0, 0],
      [0, 12],
      [0, 24],
    ],
    [2, 0, 0, 0, 2, 0],
  );

  expect(applyAffine(fitLocalAffine(matches, [10, 12]), [10, 12])).toEqual([
    expect.closeTo(20),
    expect.closeTo(24),
  ]);
});

it("follows the nearer of two regions that moved separately", () => {
  const farCorners = CORNERS.map(([x, y]): Point => [x + 200, y]);
  const matches = [
    ...mapPoints(CORNERS, [1, 0, 5, 0, 1, 0]),
    ...mapPoints(farCorners, [1, 0, -9, 0, 1, 0]),
  ];

  expect(applyAffine(fitLocalAffine(matches, [12, 12]), [12, 12])[0]).toBeCloseTo(17, 1);
});
