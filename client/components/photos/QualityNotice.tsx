import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { getQualityProblemText, REVIEW_TEXT } from "@/constants/text/review";
import { getQualityHints } from "@/lib/analysis/quality/qualityHints";
import { listQualityProblems } from "@/lib/rules/review/qualityProblems";
import type { TimelinePhoto } from "@/types/spotViews";

interface QualityNoticeProps {
  photo: TimelinePhoto;
  /** The screen also shows the reasons of `photo.attention`, which are then not repeated. */
  isLevelShown: boolean;
  /** Known only from the pixels, so a stored photo omits it. */
  isOverexposed?: boolean;
}

/**
 * Names the problems that Capture would have hinted at. The spot's size in the frame is judged
 * without the baseline's, because advice to match it would hide growth.
 */
export function QualityNotice({
  photo,
  isLevelShown,
  isOverexposed,
}: QualityNoticeProps): ReactElement | null {
  const hints = compact([
    isOverexposed && ("tooBright" as const),
    ...getQualityHints(photo.measurement),
  ]);
  const shownReasons = (isLevelShown && photo.attention?.reasons) || [];
  const [firstText, ...otherTexts] = listQualityProblems(photo, hints, shownReasons).map(
    getQualityProblemText,
  );
  if (firstText === undefined) return null;

  return (
    <Notice tone="warning" icon="camera" title={REVIEW_TEXT.qualityTitle} message={firstText}>
      {otherTexts.map((text) => (
        <AppText key={text} variant="small" color="moderate">
          {text}
        </AppText>
      ))}
    </Notice>
  );
}
