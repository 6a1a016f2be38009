import { min } from "date-fns";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { DateTimeDialog } from "@/components/DateTimeDialog";
import { FieldButton } from "@/components/FieldButton";
import { formatDate } from "@/constants/text/formats";
import { REVIEW_TEXT } from "@/constants/text/review";
import { useServices } from "@/contexts/ServicesContext";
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
  const { clock } = useServices();
  const { field, fieldState } = useController({ control, name: "takenAt" });

  return (
    <>
      <FieldButton
        label={REVIEW_TEXT.date}
        icon="calendar"
        valueText={field.value && formatDate(field.value)}
        placeholder={REVIEW_TEXT.datePlaceholder}
        hint={field.value === null ? REVIEW_TEXT.dateMissingHint : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimeDialog
        isVisible={isPickerOpen}
        title={REVIEW_TEXT.dateQuestion}
        mode="date"
        value={field.value ?? clock.getNow()}
        maximumDate={clock.getNow()}
        // The picker keeps the time of day, which can put today's date in the future.
        onChange={(date) => field.onChange(min([date, clock.getNow()]))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
