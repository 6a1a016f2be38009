import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Notice } from "@/components/Notice";
import { Skeleton } from "@/components/Skeleton";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { PHOTO_DATE_TEXT } from "@/constants/text/photoDates";
import { REVIEW_TEXT } from "@/constants/text/review";
import { RADII, SIZES } from "@/constants/theme";
import type { Review } from "@/hooks/review/useReview";
import { getCropCorrection } from "@/lib/rules/photoEdits";

import { BaselineOfferNotice } from "./BaselineOfferNotice";
import { CropSuggestion } from "./CropSuggestion";
import { ReviewLevel } from "./ReviewLevel";
import { ReviewMetrics } from "./ReviewMetrics";

export function ReviewResults({ review }: { review: Review }): ReactElement | null {
  const { preview, edits, baseline, baselineOffer } = review;
  if (review.measurementError !== null) return null;
  if (preview === null) return <Skeleton style={styles.skeleton} />;

  const { photo, conflictingPhoto, earlierWarning } = preview;
  // Without its date, an old photo would read as a change since the baseline.
  const isLevelKnown =
    review.form.values.takenAt !== null || photo.attention?.status === "unavailable";
  const isCorrectionCroppedOut = edits.correction !== null && getCropCorrection(edits) === null;

  return (
    <>
      {isCorrectionCroppedOut && (
        <Notice tone="warning" message={REVIEW_TEXT.correctionOutsideCrop} />
      )}
      {baseline !== null && (
        <CropSuggestion
          photo={photo}
          baseline={baseline}
          onCrop={() => review.setEditorKind("crop")}
        />
      )}
      {baselineOffer !== null && (
        <BaselineOfferNotice offer={baselineOffer} photo={photo} control={review.form.control} />
      )}
      {conflictingPhoto !== null && (
        <Notice
          tone="warning"
          icon="calendar"
          title={PHOTO_DATE_TEXT.clockQuestion}
          message={PHOTO_DATE_TEXT.formatClockConflict(photo.takenOn, conflictingPhoto.takenOn)}
        />
      )}
      {isLevelKnown && <ReviewLevel attention={photo.attention} earlierWarning={earlierWarning} />}
      <SymptomAdvice kinds={review.currentSymptoms} />
      {baseline === null && (
        <Notice
          icon="flag"
          title={REVIEW_TEXT.firstPhotoTitle}
          message={REVIEW_TEXT.firstPhotoMessage}
        />
      )}
      <ReviewMetrics preview={preview} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: SIZES.chartHeight, borderRadius: RADII.card },
});
