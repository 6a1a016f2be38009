import { noop } from "es-toolkit";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";

export interface FormSaving {
  submitForm: () => void;
  allowLeaving: () => void;
}

/** Saves a valid form once, and asks before its unsaved changes are discarded. */
export function useFormSaving<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<Result>,
  onSaved: (result: Result) => void,
): FormSaving {
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useUnsavedWorkGuard(isDirty);
  const { playSuccess } = useHaptics();

  async function handleValidValues(values: Values): Promise<void> {
    const result = await saveValues(values);
    playSuccess();
    allowLeaving();
    onSaved(result);
  }

  // The screen shows a failure from the mutation's `error`.
  const submitForm = useExclusiveAction(() => form.handleSubmit(handleValidValues)().catch(noop));

  return { submitForm, allowLeaving };
}
