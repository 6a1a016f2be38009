import { type ReactElement, useState } from "react";

import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { PHOTOS_TITLES, REVIEW_TEXT } from "@/constants/text/review";
import type { Review } from "@/hooks/review/useReview";
import { useHeaderButton, useHeaderTitle } from "@/hooks/ui/useHeader";

import { FooterButtons } from "./FooterButtons";
import { ReviewDateField, ReviewNoteField, ReviewSymptomsField } from "./ReviewFields";
import { ReviewPhoto } from "./ReviewPhoto";
import { ReviewResults } from "./ReviewResults";
import { ReviewTools } from "./ReviewTools";

interface ReviewSummaryProps {
  review: Review;
  /** The file had no date, so the date field comes before the results. */
  isDateRequested: boolean;
}

export function ReviewSummary({ review, isDateRequested }: ReviewSummaryProps): ReactElement {
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const { control, values } = review.form;
  // An editor replaces both while it is open.
  useHeaderTitle(PHOTOS_TITLES.Review);
  useHeaderButton(null);

  function handleSave(): void {
    if (values.takenAt === null) setIsDatePickerOpen(true);
    review.savePhoto();
  }

  const dateField = (
    <ReviewDateField
      control={control}
      isPickerOpen={isDatePickerOpen}
      setIsPickerOpen={setIsDatePickerOpen}
    />
  );
  const footer = (
    <>
      {review.preview === null ? (
        <ErrorNotice error={review.measurementError} onRetry={review.retryMeasurement} />
      ) : (
        <ErrorNotice error={review.saveError} onRetry={handleSave} />
      )}
      <FooterButtons
        secondary={{
          label: REVIEW_TEXT.retake,
          isDisabled: review.isSaving,
          onPress: review.retakePhoto,
        }}
        primary={{
          label: COMMON_TEXT.save,
          isDisabled: review.preview === null,
          isBusy: review.isSaving,
          onPress: handleSave,
        }}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ReviewPhoto review={review} />
      <ReviewTools review={review} />
      {isDateRequested && dateField}
      <ReviewResults review={review} />
      <ReviewNoteField control={control} />
      <ReviewSymptomsField control={control} />
      {!isDateRequested && dateField}
      <ProgressDialog
        isVisible={review.saveProgress !== null}
        title={REVIEW_TEXT.comparing}
        progress={review.saveProgress}
      />
    </ScreenLayout>
  );
}
