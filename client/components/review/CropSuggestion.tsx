import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { CROP_SUGGESTION_TEXT } from "@/constants/text/review";
import { shouldSuggestCrop } from "@/lib/rules/review/crop";
import type { TimelinePhoto } from "@/types/spotViews";

interface CropSuggestionProps {
  photo: TimelinePhoto;
  baseline: TimelinePhoto;
  onCrop: () => void;
}

/** The user crops the photo, because a crop fitted to the spot's size would hide a change. */
export function CropSuggestion({
  photo,
  baseline,
  onCrop,
}: CropSuggestionProps): ReactElement | null {
  if (!shouldSuggestCrop(photo, baseline)) return null;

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
