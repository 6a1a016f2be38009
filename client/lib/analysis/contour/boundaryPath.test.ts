import { findBoundaryPath } from "./boundaryPath";

const GRID = { rayCount: 64, ringCount: 30, ringStep: Math.PI / 64 };

function findPath(getScore: (ray: number, ring: number) => number) {
  const scores = Float32Array.from({ length: GRID.rayCount * GRID.ringCount }, (_, index) =>
    getScore(Math.floor(index / GRID.ringCount), index % GRID.ringCount),
  );
  return findBoundaryPath(GRID, scores);
}

it("finds a peak between two rings", () => {
  const path = findPath((_, ring) => -0.2 * (ring - 12.4) ** 2);

  expect(path[0].ring).toBeCloseTo(12.4, 1);
});

it("bridges rays without evidence, across the first ray too", () => {
  const path = findPath((ray, ring) => (ray > 2 && ray < 62 && ring === 10 ? 3 : 0));

  expect(path[0].ring).toBeCloseTo(10, 0);
});

it("reports a larger deviation on a ray without evidence", () => {
  const path = findPath((ray, ring) => (ray > 4 && ring === 10 ? 3 : 0));

  expect(path[2].deviation).toBeGreaterThan(5 * path[30].deviation);
});

it("ignores a stronger peak on a single ray", () => {
  const path = findPath((ray, ring) => (ring === 10 ? 2 : ray === 20 && ring === 25 ? 5 : 0));

  expect(path[20].ring).toBeCloseTo(10, 0);
});
