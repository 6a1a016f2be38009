/** The path is solved over this many extra rows at each end, which joins its two ends. */
const OVERLAP_FRACTION = 0.25;

/**
 * Chooses one column in each of a circle of `rows`, to minimize the chosen costs plus `stepPenalty`
 * for each column between the choices of neighboring rows.
 */
export function findMinimumCostCycle(rows: Float32Array[], stepPenalty: number): number[] {
  const overlap = Math.ceil(OVERLAP_FRACTION * rows.length);
  const unrolled = [...rows.slice(-overlap), ...rows, ...rows.slice(0, overlap)];
  const columnCount = rows[0].length;
  const totals = new Float64Array(columnCount);
  const columns = Uint8Array.from(totals, (_, column) => column);

  const origins = unrolled.map((costs) => {
    const origin = columns.slice();
    // One sweep in each direction finds the lowest-cost origin of every column.
    for (let column = 1; column < columnCount; column++) {
      if (totals[column - 1] + stepPenalty >= totals[column]) continue;
      totals[column] = totals[column - 1] + stepPenalty;
      origin[column] = origin[column - 1];
    }
    for (let column = columnCount - 2; column >= 0; column--) {
      if (totals[column + 1] + stepPenalty >= totals[column]) continue;
      totals[column] = totals[column + 1] + stepPenalty;
      origin[column] = origin[column + 1];
    }
    for (let column = 0; column < columnCount; column++) totals[column] += costs[column];
    return origin;
  });

  const path = [totals.indexOf(Math.min(...totals))];
  for (let row = unrolled.length - 1; row > 0; row--) path.unshift(origins[row][path[0]]);
  return path.slice(overlap, overlap + rows.length);
}
