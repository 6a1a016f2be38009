import { ATTENTION_TEXT, getAttentionLabel } from "@/constants/text/attention";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatDate } from "@/constants/text/formats";
import { METRIC_TEXT } from "@/constants/text/metrics";
import { PHOTO_DATE_TEXT } from "@/constants/text/photoDates";
import { formatSymptoms } from "@/constants/text/spot";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { isAreaUnverified } from "@/lib/rules/attention/metricValues";
import type { PhotoEntry } from "@/lib/rules/spotDetail/timelineEntries";
import { METRIC_KINDS } from "@/types/metric";
import type { TimelinePhoto } from "@/types/spotViews";

export interface TimelineRowText {
  date: string;
  /** Empty for an unusable photo. */
  metrics: { label: string; value: string }[];
  /** "Baseline" or "Before baseline"; null for a follow-up. */
  position: string | null;
  caveats: string[];
  accessibilityLabel: string;
}

export function getTimelineRowText({ photo, symptomKinds }: PhotoEntry): TimelineRowText {
  const { values } = photo;
  const metrics = METRIC_KINDS.filter((kind) => values[kind] !== null).map((kind) => ({
    label: METRIC_TEXT[kind].shortLabel,
    value: METRIC_TEXT[kind].formatValue(values[kind]),
  }));
  const caveats = [
    photo.dateAnomaly !== null && PHOTO_DATE_TEXT.checkDate,
    photo.isFileMissing && COMMON_TEXT.photoMissing,
    values.area !== null && isAreaUnverified(photo) && SPOT_DETAIL_TEXT.distanceUnchecked,
    photo.measurement.isTraced && ATTENTION_TEXT.traced,
  ].filter((caveat) => caveat !== false);
  const date = formatDate(photo.takenOn);
  const position = getPositionLabel(photo);

  const labelParts = [
    SPOT_DETAIL_TEXT.formatTimelinePhoto(date),
    position,
    photo.attention &&
      photo.attention.status !== "baselineOnly" &&
      getAttentionLabel(photo.attention),
    ...metrics.map(({ label, value }) => `${label} ${value}`),
    ...caveats,
    formatSymptoms(symptomKinds),
    photo.note,
  ];
  const accessibilityLabel = labelParts.filter(Boolean).join(", ");
  return { date, metrics, position, caveats, accessibilityLabel };
}

function getPositionLabel({ isBaseline, attention }: TimelinePhoto): string | null {
  if (isBaseline) return SPOT_DETAIL_TEXT.baseline;
  return attention === null ? SPOT_DETAIL_TEXT.beforeBaseline : null;
}
