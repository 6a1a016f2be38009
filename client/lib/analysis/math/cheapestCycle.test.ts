import { findCheapestCycle } from "./cheapestCycle";

function buildRows(cheapColumns: number[]) {
  return cheapColumns.map((cheap) =>
    Float32Array.from([0, 1, 2, 3], (column) => (column === cheap ? 0 : 1)),
  );
}

it("follows the cheapest columns when steps cost little", () => {
  expect(findCheapestCycle(buildRows([0, 3, 1, 2]), 0.01)).toEqual([0, 3, 1, 2]);
});

it("bridges an outlier in the first row from both of its neighbors", () => {
  expect(findCheapestCycle(buildRows([2, 1, 1, 1, 1, 1, 1, 1]), 0.6)).toEqual([
    1, 1, 1, 1, 1, 1, 1, 1,
  ]);
});
