import { getDotProduct, getNormalMatrix, solveLinearSystem } from "./leastSquares";

it("solves a symmetric system", () => {
  const solution = solveLinearSystem(
    [
      [4, 1],
      [1, 3],
    ],
    [6, 7],
  );

  expect(solution).toEqual([expect.closeTo(1), expect.closeTo(2)]);
});

it("fits the line y = 1 + 2x through its normal equations", () => {
  const columns = [
    [1, 1, 1],
    [0, 1, 2],
  ];
  const vector = columns.map((column) => getDotProduct(column, [1, 3, 5]));

  const solution = solveLinearSystem(getNormalMatrix(columns, 0), vector);

  expect(solution).toEqual([expect.closeTo(1), expect.closeTo(2)]);
});

it("solves to zero with a ridge and no samples", () => {
  expect(solveLinearSystem(getNormalMatrix([[], []], 1), [0, 0])).toEqual([0, 0]);
});
