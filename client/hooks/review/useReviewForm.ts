import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useForm, useFormState, useWatch } from "react-hook-form";
import { z } from "zod";

import { REVIEW_TEXT } from "@/constants/text/review";
import { getValidationText } from "@/constants/text/validation";
import { noteSchema } from "@/types/spot";
import { SYMPTOM_KINDS } from "@/types/symptom";

const reviewFormSchema = z.object({
  takenAt: z
    .date()
    .nullable()
    .refine((takenAt): boolean => takenAt !== null, REVIEW_TEXT.dateRequired),
  note: noteSchema,
  symptomKinds: z.array(z.enum(SYMPTOM_KINDS)),
  /** Null until the user changes the default. */
  isBaselineOfferAccepted: z.boolean().nullable(),
});
export type ReviewFormValues = z.infer<typeof reviewFormSchema>;

export interface ReviewForm {
  control: Control<ReviewFormValues>;
  values: ReviewFormValues;
  isDirty: boolean;
  /** Calls `onValid` if every field is valid, and otherwise shows the errors. */
  submitForm: (onValid: () => Promise<void>) => Promise<void>;
}

export function useReviewForm(initialTakenAt: Date | null): ReviewForm {
  const { control, handleSubmit } = useForm<ReviewFormValues>({
    defaultValues: {
      takenAt: initialTakenAt,
      note: "",
      symptomKinds: [],
      isBaselineOfferAccepted: null,
    },
    resolver: zodResolver(reviewFormSchema, { error: getValidationText }),
  });
  const { isDirty } = useFormState({ control });
  const [takenAt, note, symptomKinds, isBaselineOfferAccepted] = useWatch({
    control,
    name: ["takenAt", "note", "symptomKinds", "isBaselineOfferAccepted"],
  });

  return {
    control,
    values: { takenAt, note, symptomKinds, isBaselineOfferAccepted },
    isDirty,
    submitForm: (onValid) => handleSubmit(onValid)(),
  };
}
