import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { formatDate } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { findBaselineCandidate } from "@/lib/rules/baselineCandidate";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

const PROBLEM_TEXT = {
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
  const { photos, baseline, baselineProblem, uncountedPhotoCount } = detail;
  const problem = baselineProblem && PROBLEM_TEXT[baselineProblem];
  const candidate = findBaselineCandidate(photos);

  return (
    <>
      {problem && candidate && (
        <Notice
          tone="warning"
          {...problem}
          actions={[
            { label: SPOT_DETAIL_TEXT.chooseBaseline, onPress: () => onOpenPhoto(candidate) },
          ]}
        />
      )}
      {problem && !candidate && (
        <Notice
          tone="warning"
          title={problem.title}
          message={`${problem.message} ${SPOT_DETAIL_TEXT.retakeAdvice}`}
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
