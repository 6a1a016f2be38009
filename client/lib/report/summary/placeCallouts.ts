export interface CalloutRange {
  minY: number;
  maxY: number;
  spacing: number;
}

/**
 * Returns a y for each of the ascending `anchorYs`, in the same order, at least `spacing` apart and
 * near its anchor. The range must have room for all of them.
 */
export function placeCallouts(anchorYs: number[], { minY, maxY, spacing }: CalloutRange): number[] {
  // Pushing only down or only up would shift a whole cluster to one side of its anchors.
  const pushedDown = spreadAscending(anchorYs, spacing);
  const pushedUp = mirrorValues(spreadAscending(mirrorValues(anchorYs), spacing));

  return anchorYs.map((_, index) => {
    const lowestY = minY + index * spacing;
    const highestY = maxY - (anchorYs.length - 1 - index) * spacing;
    return Math.min(Math.max((pushedDown[index] + pushedUp[index]) / 2, lowestY), highestY);
  });
}

function spreadAscending(values: number[], spacing: number): number[] {
  let previous = -Infinity;
  return values.map((value) => {
    previous = Math.max(value, previous + spacing);
    return previous;
  });
}

function mirrorValues(values: number[]): number[] {
  return values.map((value) => -value).reverse();
}
