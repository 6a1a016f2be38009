/**
 * Solves `matrix · x = vector` for a symmetric positive definite `matrix`, which needs no
 * pivoting. The result is not finite when `matrix` is singular.
 */
export function solveLinearSystem(matrix: number[][], vector: number[]): number[] {
  const rows = matrix.map((row, index) => [...row, vector[index]]);
  const size = vector.length;
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[pivot] / pivotRow[pivot];
      for (let column = pivot; column <= size; column++) row[column] -= factor * pivotRow[column];
    }
  });
  return rows.map((row, index) => row[size] / row[index]);
}

export function getDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0, count = first.length; index < count; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/**
 * The matrix of the normal equations for a design matrix given as `columns`. `ridge` is added to
 * the diagonal, which keeps the matrix regular when the samples do not determine every term.
 */
export function getNormalMatrix(columns: ArrayLike<number>[], ridge: number): number[][] {
  const matrix = columns.map(() => columns.map(() => 0));
  columns.forEach((values, row) => {
    for (let column = 0; column <= row; column++) {
      matrix[row][column] = matrix[column][row] = getDotProduct(values, columns[column]);
    }
    matrix[row][row] += ridge;
  });
  return matrix;
}
