import { zodResolver } from "@hookform/resolvers/zod";
import { noop } from "es-toolkit";
import { type DefaultValues, useForm, type UseFormReturn, useFormState } from "react-hook-form";

import { getValidationText } from "@/constants/text/validation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import { spotFormSchema, type SpotFormValues } from "@/types/spot";

interface SpotFormOptions<Result> {
  defaultValues: DefaultValues<SpotFormValues>;
  saveSpot: (values: SpotFormValues) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export interface SpotFormState {
  form: UseFormReturn<SpotFormValues>;
  submitForm: () => void;
  allowLeaving: () => void;
}

export function useSpotForm<Result>({
  defaultValues,
  saveSpot,
  onSaved,
}: SpotFormOptions<Result>): SpotFormState {
  const form = useForm<SpotFormValues>({
    defaultValues,
    resolver: zodResolver(spotFormSchema, { error: getValidationText }),
  });
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useUnsavedWorkGuard(isDirty);
  const { playSuccess } = useHaptics();

  async function saveValues(values: SpotFormValues): Promise<void> {
    const result = await saveSpot(values);
    playSuccess();
    allowLeaving();
    onSaved(result);
  }

  // The screen shows a failure from the mutation's `error`.
  const submitForm = useExclusiveAction(() => form.handleSubmit(saveValues)().catch(noop));

  return { form, submitForm, allowLeaving };
}
