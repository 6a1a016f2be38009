import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { formatDate } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { findBaselineCandidate } from "@/lib/rules/photos/baseline";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

const DEFECT_TEXT = {
  unusable: {
    title: SPOT_DETAIL_TEXT.baselineUnusableTitle,
    message: SPOT_DETAIL_TEXT.baselineUnusableMessage,
  },
  fileMissing: {
    title: SPOT_DETAIL_TEXT.baselineMissingTitle,
    message: SPOT_DETAIL_TEXT.baselineMissingMessage,
  },
};

interface BaselineNoticesProps {
  detail: SpotDetail;
  onOpenPhoto: (photo: TimelinePhoto) => void;
}

export function BaselineNotices({ detail, onOpenPhoto }: BaselineNoticesProps): ReactElement {
  const { photos, baseline, baselineDefect, uncountedPhotoCount } = detail;
  const defect = baselineDefect && DEFECT_TEXT[baselineDefect];
  const candidate = findBaselineCandidate(photos);

  return (
    <>
      {defect && candidate && (
        <Notice
          tone="warning"
          {...defect}
          actions={[
            { label: SPOT_DETAIL_TEXT.chooseBaseline, onPress: () => onOpenPhoto(candidate) },
          ]}
        />
      )}
      {defect && !candidate && (
        <Notice
          tone="warning"
          title={defect.title}
          message={`${defect.message} ${SPOT_DETAIL_TEXT.retakeAdvice}`}
        />
      )}
      {uncountedPhotoCount > 0 && baseline && (
        <Notice
          message={SPOT_DETAIL_TEXT.formatBeforeBaseline(
            uncountedPhotoCount,
            formatDate(baseline.takenOn),
          )}
        />
      )}
    </>
  );
}
