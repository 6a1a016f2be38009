import fc from "fast-check";

import { METRIC_KINDS } from "@/types/metric";

import { getTrendLayout } from "./trendLayout";

const BOUNDS = { left: 0, right: 100, top: 0, bottom: 200 };

function buildPoint(day: number, value: number) {
  return { takenAt: new Date(Date.UTC(2026, 0, 1 + day)), value, isUnverified: false };
}

it("spaces the points in proportion to time", () => {
  const points = [buildPoint(0, 0), buildPoint(10, 0), buildPoint(100, 0)];

  expect(getTrendLayout(points, "area", BOUNDS).points.map(({ x }) => x)).toEqual([0, 10, 100]);
});

it("draws a 2% area change at a tenth of the height", () => {
  const { points } = getTrendLayout([buildPoint(0, 0), buildPoint(30, 2)], "area", BOUNDS);

  expect(points[0].y - points[1].y).toBeCloseTo(20);
});

it("keeps every point and tick inside the bounds, also for equal dates", () => {
  const entry = fc.tuple(fc.nat(20), fc.double({ min: -100, max: 900, noNaN: true }));

  fc.assert(
    fc.property(
      fc.array(entry, { minLength: 2 }),
      fc.constantFrom(...METRIC_KINDS),
      (entries, kind) => {
        const points = entries.sort(([a], [b]) => a - b).map((args) => buildPoint(...args));
        const layout = getTrendLayout(points, kind, BOUNDS);
        return (
          layout.points.every(({ x }) => x >= 0 && x <= 100) &&
          [...layout.points, ...layout.valueTicks].every(({ y }) => y >= 0 && y <= 200)
        );
      },
    ),
    { seed: 1 },
  );
});
