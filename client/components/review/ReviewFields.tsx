import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { SymptomPicker } from "@/components/symptoms/SymptomPicker";
import { DateField } from "@/components/ui/DateField";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextField } from "@/components/ui/TextField";
import { REVIEW_TEXT } from "@/constants/text/review";
import type { ReviewFormValues } from "@/hooks/review/useReviewForm";

interface ReviewFieldProps {
  control: Control<ReviewFormValues>;
}

export function ReviewNoteField({ control }: ReviewFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "note" });

  return (
    <TextField
      multiline
      isLabelHidden
      ref={ref}
      label={REVIEW_TEXT.note}
      placeholder={REVIEW_TEXT.notePlaceholder}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function ReviewSymptomsField({ control }: ReviewFieldProps): ReactElement {
  const { field } = useController({ control, name: "symptomKinds" });

  return (
    <SectionCard title={REVIEW_TEXT.symptomsTitle}>
      <SymptomPicker value={field.value} onChange={field.onChange} />
      <SymptomAdvice kinds={field.value} />
    </SectionCard>
  );
}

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
