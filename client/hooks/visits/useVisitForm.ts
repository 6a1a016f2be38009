import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { type Control, useForm, useFormState } from "react-hook-form";

import { getValidationText } from "@/constants/text/validation";
import { VISIT_TEXT } from "@/constants/text/visits";
import { useServices } from "@/contexts/ServicesContext";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import { type Visit, visitFormSchema, type VisitFormValues } from "@/types/visit";

import { useDeleteVisit, useSaveVisit } from "./queries";

export interface VisitFormState {
  control: Control<VisitFormValues>;
  isSaving: boolean;
  isDeleting: boolean;
  error: Error | null;
  submitForm: () => void;
  confirmDeletion: () => void;
}

/** `visit` is undefined for a new one. The screen closes after a save or a deletion. */
export function useVisitForm(spotId: string, visit: Visit | undefined): VisitFormState {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { control, handleSubmit } = useForm<VisitFormValues>({
    defaultValues: {
      visitedOn: visit?.visitedOn ?? getCalendarDay(clock.getNow()),
      outcome: visit?.outcome ?? "examined",
      note: visit?.note ?? "",
    },
    resolver: zodResolver(visitFormSchema, { error: getValidationText }),
  });
  const { allowLeaving } = useUnsavedWorkGuard(useFormState({ control }).isDirty);
  const saving = useSaveVisit(spotId, visit?.id);
  const deletion = useDeleteVisit();
  const requestConfirmation = useConfirmation();
  const { playSuccess } = useHaptics();
  const { showToast } = useToast();

  function closeScreen(toastText: string): void {
    showToast(toastText);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveValues(values: VisitFormValues): Promise<void> {
    await saving.mutateAsync(values);
    playSuccess();
    closeScreen(VISIT_TEXT.saved);
  }

  async function deleteAfterConfirmation(): Promise<void> {
    if (visit === undefined) return;
    const isConfirmed = await requestConfirmation({
      title: VISIT_TEXT.deleteTitle,
      message: VISIT_TEXT.deleteMessages[visit.outcome],
      confirmLabel: VISIT_TEXT.deleteConfirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(visit);
    closeScreen(VISIT_TEXT.deleted);
  }

  // A failure shows through `error`.
  const submitForm = useExclusiveAction(() => handleSubmit(saveValues)().catch(noop));
  const confirmDeletion = useExclusiveAction(() => deleteAfterConfirmation().catch(noop));

  return {
    control,
    // It stays busy while the screen closes, so that a second tap adds no second visit.
    isSaving: saving.isPending || saving.isSuccess,
    isDeleting: deletion.isPending || deletion.isSuccess,
    error: saving.error ?? deletion.error,
    submitForm,
    confirmDeletion,
  };
}
