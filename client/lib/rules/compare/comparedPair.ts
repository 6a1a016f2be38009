import { getPhotoAttention } from "@/lib/rules/attention/attention";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import type { Comparison } from "@/types/analysis";
import type { AttentionReason } from "@/types/attention";
import type { ComparedPair, PairSide } from "@/types/compare";
import type { TimelinePhoto } from "@/types/spotViews";

const COLOR_REASONS: AttentionReason["kind"][] = [
  "colorChange",
  "localDarkening",
  "localLightening",
  "spread",
];
/** The smallest change of irregularity that can make a border trend rise. */
const MIN_IRREGULARITY_CHANGE = 0.1;

/**
 * Returns the two chosen photos, or else the baseline and the latest. When the baseline is the
 * latest, the earliest photo takes its role. `photos` is oldest first and has at least 2 entries.
 */
export function selectComparedPair(photos: TimelinePhoto[], chosenIds: string[]): ComparedPair {
  const latestIndex = photos.findLastIndex(({ dateAnomaly }) => dateAnomaly !== "future");
  const latest = latestIndex > 0 ? photos[latestIndex] : photos[photos.length - 1];
  const chosenPhotos = photos.filter(({ id }) => chosenIds.includes(id));
  const reference = photos.find((photo) => photo.isBaseline && photo !== latest) ?? photos[0];
  const [earlier, later] = chosenPhotos.length === 2 ? chosenPhotos : [reference, latest];
  return { earlier, later, isLaterLatest: later === latest && later.dateAnomaly !== "future" };
}

/** Applies the attention level's quality gates to the pair, with `earlier` as the baseline. */
export function isPairMeasurable(
  { earlier, later }: ComparedPair,
  comparison: Comparison,
): boolean {
  return (
    isPhotoUsable({ measurement: earlier.measurement, comparison: null }) &&
    isPhotoUsable({ measurement: later.measurement, comparison })
  );
}

/** Null when either contour is traced, because its irregularity is that of the user's stroke. */
export function getIrregularityChange({
  earlier,
  later,
}: Pick<ComparedPair, PairSide>): number | null {
  if (earlier.measurement.isTraced || later.measurement.isTraced) return null;
  return later.measurement.irregularity - earlier.measurement.irregularity;
}

/** Whether the attention rules find a change of color or border, with `earlier` as the baseline. */
export function getPairChanges(
  { earlier, later }: ComparedPair,
  comparison: Comparison,
): { hasColorChange: boolean; hasBorderChange: boolean } {
  const { reasons } = getPhotoAttention({
    photo: { measurement: later.measurement, comparison },
    baseline: { measurement: earlier.measurement, comparison: null },
    borderTrend: "insufficient",
    isBorderTrendLimited: false,
  });
  const irregularityChange = getIrregularityChange({ earlier, later }) ?? 0;
  return {
    hasColorChange: reasons.some(({ kind }) => COLOR_REASONS.includes(kind)),
    hasBorderChange:
      comparison.hasShapeChange || Math.abs(irregularityChange) >= MIN_IRREGULARITY_CHANGE,
  };
}
