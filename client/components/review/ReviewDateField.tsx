import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { DateField } from "@/components/DateField";
import { REVIEW_TEXT } from "@/constants/text/review";
import type { ReviewFormValues } from "@/hooks/review/useReviewForm";

interface ReviewDateFieldProps {
  control: Control<ReviewFormValues>;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
}

/** The parent owns `isPickerOpen`, so that Save can ask for a missing date. */
export function ReviewDateField({
  control,
  isPickerOpen,
  setIsPickerOpen,
}: ReviewDateFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "takenAt" });

  return (
    <DateField
      label={REVIEW_TEXT.date}
      placeholder={REVIEW_TEXT.datePlaceholder}
      pickerTitle={REVIEW_TEXT.dateQuestion}
      hint={field.value === null ? REVIEW_TEXT.dateMissingHint : undefined}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
      isPickerOpen={isPickerOpen}
      setIsPickerOpen={setIsPickerOpen}
    />
  );
}
