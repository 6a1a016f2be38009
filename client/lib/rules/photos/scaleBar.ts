/** In descending order. */
const BAR_LENGTHS_MM = [100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];
const MAX_BAR_FRACTION = 0.3;

/** The longest round length that suits a view of `visibleWidthMm`; null when none is short enough. */
export function getScaleBarLengthMm(visibleWidthMm: number): number | null {
  return BAR_LENGTHS_MM.find((lengthMm) => lengthMm <= visibleWidthMm * MAX_BAR_FRACTION) ?? null;
}
