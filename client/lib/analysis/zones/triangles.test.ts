import type { Point } from "@/types/geometry";

import { getTrianglesAt } from "./triangles";

it("describes a right triangle by its angle, side ratio and size", () => {
  const points: Point[] = [
    [0, 0],
    [40, 0],
    [0, 10],
  ];

  expect(getTrianglesAt(points[0], points)).toEqual([
    {
      corners: points,
      angleRadians: Math.PI / 2,
      logSideRatio: Math.log(4),
      logSize: expect.closeTo(Math.log(20)),
    },
  ]);
});

it("forms no triangle from points on a line", () => {
  expect(
    getTrianglesAt(
      [0, 0],
      [
        [20, 0],
        [40, 1],
      ],
    ),
  ).toEqual([]);
});
