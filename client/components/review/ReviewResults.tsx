import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AttentionChip } from "@/components/attention/AttentionChip";
import { AttentionReasons } from "@/components/attention/AttentionPanel";
import { EarlierWarningNote } from "@/components/attention/EarlierWarningNote";
import { PhotoFixNotice } from "@/components/photos/PhotoFixNotice";
import { QualityNotice } from "@/components/photos/QualityNotice";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { SectionCard } from "@/components/ui/SectionCard";
import { Skeleton } from "@/components/ui/Skeleton";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { PHOTO_DATE_TEXT } from "@/constants/text/photoDates";
import { SCALE_CONFLICT_TEXT } from "@/constants/text/photoDetail";
import { REVIEW_TEXT } from "@/constants/text/review";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { RADII, SIZES } from "@/constants/theme";
import type { Review } from "@/hooks/review/useReview";
import { isCorrectionCroppedOut } from "@/lib/rules/review/photoEdits";
import type { Attention, Warning } from "@/types/attention";

import { BaselineOfferNotice } from "./BaselineOfferNotice";
import { ReviewMetrics } from "./ReviewMetrics";

interface ReviewResultsProps {
  review: Review;
  onChangeSpot: () => void;
}

export function ReviewResults({ review, onChangeSpot }: ReviewResultsProps): ReactElement | null {
  const { preview, edits, baseline, baselineOffer } = review;
  if (review.measurementError !== null) return null;
  if (preview === null) return <Skeleton style={styles.skeleton} />;

  const { photo, conflictingPhoto, earlierWarning } = preview;
  // Without its date, an old photo would read as a change since the baseline.
  const isLevelKnown =
    review.form.values.takenAt !== null || photo.attention?.status === "unavailable";

  return (
    <>
      {isCorrectionCroppedOut(edits) && (
        <Notice tone="warning" message={REVIEW_TEXT.correctionOutsideCrop} />
      )}
      <QualityNotice
        photo={photo}
        isLevelShown={isLevelKnown}
        isOverexposed={review.measuredDraft?.isOverexposed}
      />
      <PhotoFixNotice
        photo={photo}
        baseline={baseline}
        onOpenEditor={review.setEditorKind}
        onChangeSpot={onChangeSpot}
      />
      {preview.hasScaleConflict && (
        <Notice
          tone="warning"
          icon="disc"
          title={SCALE_CONFLICT_TEXT.title}
          message={SCALE_CONFLICT_TEXT.draftMessage}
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
      {review.measuredDraft?.isSkinPlain && (
        <Notice
          icon="zoom-out"
          title={REVIEW_TEXT.plainSkinTitle}
          message={REVIEW_TEXT.plainSkinMessage}
        />
      )}
      <ReviewMetrics preview={preview} />
    </>
  );
}

interface ReviewLevelProps {
  attention: Attention | null;
  earlierWarning: Warning | null;
}

/** Renders nothing for a baseline or a plain Low, which give nothing to act on before saving. */
function ReviewLevel({ attention, earlierWarning }: ReviewLevelProps): ReactElement | null {
  if (attention === null || attention.status === "low" || attention.status === "baselineOnly")
    return null;

  return (
    <SectionCard
      title={SPOT_DETAIL_TEXT.attentionTitle}
      accessory={<AttentionChip attention={attention} />}
    >
      <AttentionReasons attention={attention} warningAdvice={REVIEW_TEXT.warningAdvice} />
      {earlierWarning && <EarlierWarningNote warning={earlierWarning} />}
      <AppText variant="caption" color="textMuted">
        {ATTENTION_TEXT.disclaimer}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: SIZES.chartHeight, borderRadius: RADII.card },
});
