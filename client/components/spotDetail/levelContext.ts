import { compact } from "es-toolkit";

import { formatDuration, formatMillimeters } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import type { TimelinePhoto } from "@/types/spotViews";

/** "6.2 mm to 6.9 mm in 9 months.", or as much of that as was measured. Empty when none was. */
export function formatLevelContext(baseline: TimelinePhoto, latestPhoto: TimelinePhoto): string {
  const [earlierSize, laterSize] = [baseline, latestPhoto].map(({ values: { size } }) =>
    size === null ? null : formatMillimeters(size),
  );
  const areDatesValid = baseline.dateAnomaly === null && latestPhoto.dateAnomaly === null;
  const duration = areDatesValid ? formatDuration(baseline.takenOn, latestPhoto.takenOn) : null;

  if (earlierSize !== null && laterSize !== null && earlierSize !== laterSize) {
    return SPOT_DETAIL_TEXT.formatSizeChange(earlierSize, laterSize, duration);
  }
  return compact([
    laterSize && SPOT_DETAIL_TEXT.formatSize(laterSize),
    latestPhoto.values.area !== null && duration && SPOT_DETAIL_TEXT.formatSinceBaseline(duration),
  ]).join(" ");
}
