import { findMinimumCostCycle } from "./minimumCostCycle";

function buildRows(bestColumns: number[]) {
  return bestColumns.map((best) =>
    Float32Array.from([0, 1, 2, 3], (column) => (column === best ? 0 : 1)),
  );
}

it("follows the lowest-cost columns when steps cost little", () => {
  expect(findMinimumCostCycle(buildRows([0, 3, 1, 2]), 0.01)).toEqual([0, 3, 1, 2]);
});

it("bridges an outlier in the first row from both of its neighbors", () => {
  expect(findMinimumCostCycle(buildRows([2, 1, 1, 1, 1, 1, 1, 1]), 0.6)).toEqual([
    1, 1, 1, 1, 1, 1, 1, 1,
  ]);
});
