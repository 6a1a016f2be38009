import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Notice } from "@/components/Notice";
import { Skeleton } from "@/components/Skeleton";
import { REVIEW_TEXT } from "@/constants/text/review";
import { RADII, SIZES } from "@/constants/theme";
import type { Review } from "@/hooks/review/useReview";
import { getCropCorrection } from "@/lib/rules/photoEdits";

import { BaselineOffer } from "./BaselineOffer";
import { CropSuggestion } from "./CropSuggestion";
import { ReviewLevel } from "./ReviewLevel";
import { ReviewMetrics } from "./ReviewMetrics";

export function ReviewResults({ review }: { review: Review }): ReactElement | null {
  const { preview, edits, baseline, baselineOfferCause } = review;
  if (review.measurementError !== null) return null;
  if (preview === null) return <Skeleton style={styles.skeleton} />;

  const { photo } = preview;
  // Without its date, an old photo would read as a change since the baseline.
  const isLevelKnown =
    review.form.values.takenAt !== null || photo.attention?.level === "unavailable";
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
      {baselineOfferCause !== null && (
        <BaselineOffer cause={baselineOfferCause} photo={photo} control={review.form.control} />
      )}
      {isLevelKnown && <ReviewLevel attention={photo.attention} />}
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
