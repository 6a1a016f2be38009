import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";

import { SectionCard } from "@/components/SectionCard";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { SymptomPicker } from "@/components/symptoms/SymptomPicker";
import { TextField } from "@/components/TextField";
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
