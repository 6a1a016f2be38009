import { type ReactElement, useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { HeaderSubtitle } from "@/components/header/HeaderSubtitle";
import { EditorButtons } from "@/components/photos/EditorButtons";
import { SpotPickerSheet } from "@/components/photos/SpotPickerSheet";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { PHOTOS_TITLES, REVIEW_TEXT } from "@/constants/text/review";
import type { PhotoDraft } from "@/hooks/review/usePhotoDraft";
import type { Review } from "@/hooks/review/useReview";
import { useHeaderButton, useHeaderTitle } from "@/hooks/ui/useHeader";

import { FooterButtons } from "./FooterButtons";
import { ReviewDateField, ReviewNoteField, ReviewSymptomsField } from "./ReviewFields";
import { ReviewPhotos } from "./ReviewPhotos";
import { ReviewResults } from "./ReviewResults";

interface ReviewSummaryProps {
  review: Review;
  draft: PhotoDraft;
}

export function ReviewSummary({ review, draft }: ReviewSummaryProps): ReactElement {
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [isSpotPickerOpen, setIsSpotPickerOpen] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { control, values } = review.form;
  // A date that the user must give or check comes before the results.
  const isDateRequested = draft.takenAt === null || draft.isDateFromFileName;
  // An editor replaces both while it is open.
  useHeaderTitle(PHOTOS_TITLES.Review);
  useHeaderButton(null);

  function handleSave(): void {
    if (values.takenAt === null) setIsDatePickerOpen(true);
    review.savePhoto();
  }

  const hasError = (review.measurementError ?? review.saveError) !== null;
  const dateField = (
    <ReviewDateField
      control={control}
      isFromFileName={
        Boolean(draft.isDateFromFileName) && values.takenAt?.getTime() === draft.takenAt?.getTime()
      }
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
      {!isKeyboardVisible && !hasError && <ReviewSymptomsField control={control} />}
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
      <HeaderSubtitle text={review.spot.label} />
      <ReviewPhotos review={review} />
      <EditorButtons
        hasScale={review.edits.scaleMark !== null}
        isDisabled={review.isSaving || !review.isCropKnown}
        onOpen={review.setEditorKind}
      />
      {isDateRequested && dateField}
      <ReviewResults review={review} onChangeSpot={() => setIsSpotPickerOpen(true)} />
      <ReviewNoteField control={control} />
      {!isDateRequested && dateField}
      <SpotPickerSheet
        isVisible={isSpotPickerOpen}
        currentSpotId={review.spot.id}
        onChoose={review.changeSpot}
        onClose={() => setIsSpotPickerOpen(false)}
      />
      <ProgressDialog
        isVisible={review.saveProgress !== null}
        title={REVIEW_TEXT.comparing}
        progress={review.saveProgress}
      />
    </ScreenLayout>
  );
}
