import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { CROP_SUGGESTION_TEXT } from "@/constants/text/review";
import type { TimelinePhoto } from "@/types/spotViews";

/** Alignment fails below about 0.55 times the baseline's scale, which is 0.3 times its area. */
const MIN_ALIGNABLE_AREA_FRACTION = 0.3;

interface CropSuggestionProps {
  photo: TimelinePhoto;
  baseline: TimelinePhoto;
  onCrop: () => void;
}

/**
 * Renders only for an unaligned follow-up whose spot is far smaller in the frame than the
 * baseline's. The user crops it, because a crop fitted to the spot's size would hide a change.
 */
export function CropSuggestion({
  photo,
  baseline,
  onCrop,
}: CropSuggestionProps): ReactElement | null {
  const { areaRatio } = photo.measurement;
  const isUnaligned = photo.comparison !== null && photo.comparison.alignment === null;
  const isSpotTooSmall =
    areaRatio > 0 && areaRatio < MIN_ALIGNABLE_AREA_FRACTION * baseline.measurement.areaRatio;
  if (!isUnaligned || !isSpotTooSmall) return null;

  return (
    <Notice
      tone="warning"
      icon="crop"
      title={CROP_SUGGESTION_TEXT.title}
      message={CROP_SUGGESTION_TEXT.message}
      actions={[{ label: CROP_SUGGESTION_TEXT.action, onPress: onCrop }]}
    />
  );
}
