import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ProgressDialog } from "@/components/ProgressDialog";
import { ScreenLayout } from "@/components/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { ROUTE_TITLES } from "@/constants/text/navigation";
import { REVIEW_TEXT } from "@/constants/text/review";
import type { Review } from "@/hooks/review/useReview";
import { useHeaderTitle } from "@/hooks/useHeaderTitle";

import { ReviewDateField } from "./ReviewDateField";
import { ReviewNoteField, ReviewSymptomsField } from "./ReviewFields";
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
  useHeaderTitle(ROUTE_TITLES.Review);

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
      <ButtonRow>
        <Button
          label={REVIEW_TEXT.retake}
          variant="outline"
          isDisabled={review.isSaving}
          onPress={review.retakePhoto}
        />
        <Button
          label={COMMON_TEXT.save}
          isDisabled={review.preview === null}
          isBusy={review.isSaving}
          onPress={handleSave}
        />
      </ButtonRow>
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
