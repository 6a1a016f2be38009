/** Bounds of the spot's share of a well-framed photo. */
const MIN_AREA_RATIO = 0.02;
const MAX_AREA_RATIO = 0.25;
/** A follow-up's share may differ from the baseline's by this fraction. */
const MAX_FRAMING_DIFFERENCE = 0.3;

type Range = [min: number, max: number];

function getAreaRange(baselineAreaRatio: number | null): Range {
  // A baseline without a spot has the area 0, and no framing to match.
  if (baselineAreaRatio === null || baselineAreaRatio === 0)
    return [MIN_AREA_RATIO, MAX_AREA_RATIO];
  const min = baselineAreaRatio * (1 - MAX_FRAMING_DIFFERENCE);
  const max = baselineAreaRatio * (1 + MAX_FRAMING_DIFFERENCE);
  // No distance satisfies two disjoint ranges, and matching the baseline keeps photos comparable.
  if (max <= MIN_AREA_RATIO || min >= MAX_AREA_RATIO) return [min, max];
  return [Math.max(min, MIN_AREA_RATIO), Math.min(max, MAX_AREA_RATIO)];
}

/** The direction in which to move for a spot that fills `areaRatio` of the frame, if any. */
export function getDistanceHint(
  areaRatio: number,
  baselineAreaRatio: number | null,
): "moveCloser" | "moveBack" | null {
  const [min, max] = getAreaRange(baselineAreaRatio);
  if (areaRatio < min) return "moveCloser";
  return areaRatio > max ? "moveBack" : null;
}
