import { zodResolver } from "@hookform/resolvers/zod";
import { noop } from "es-toolkit";
import { type Control, useForm, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";

import { UNSAVED_WORK_TEXT } from "@/constants/text/common";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { REVISION_TEXT } from "@/constants/text/spotRevision";
import { getValidationText } from "@/constants/text/validation";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import { setCalendarDay } from "@/lib/rules/photos/calendarDays";
import { type Photo, photoSchema } from "@/types/photo";
import type { Progress } from "@/types/progress";

import { useUpdatePhoto } from "./queries";
import { useRevisionConfirmation } from "./useRevisionConfirmation";

const photoFormSchema = photoSchema.pick({ note: true, takenAt: true });
export type PhotoFormValues = Pick<Photo, "note" | "takenAt">;

export interface PhotoFormState {
  control: Control<PhotoFormValues>;
  isDirty: boolean;
  isSaving: boolean;
  progress: Progress | null;
  saveError: Error | null;
  submitForm: () => void;
  allowLeaving: () => void;
  /** Resolves to false if the user keeps unsaved changes, and otherwise discards them. */
  confirmDiscard: () => Promise<boolean>;
}

export function usePhotoForm({ id, note, ...photo }: Photo): PhotoFormState {
  const takenAt = setCalendarDay(photo.takenAt, photo.takenOn);
  const { control, handleSubmit, reset } = useForm<PhotoFormValues>({
    values: { note, takenAt },
    resolver: zodResolver(photoFormSchema, { error: getValidationText }),
  });
  const { isDirty } = useFormState({ control });
  const { allowLeaving } = useUnsavedWorkGuard(isDirty);
  const updatePhoto = useUpdatePhoto(
    id,
    useRevisionConfirmation({
      title: REVISION_TEXT.dateTitle,
      confirmLabel: REVISION_TEXT.dateConfirm,
    }),
  );
  const { playSuccess } = useHaptics();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();

  async function confirmDiscard(): Promise<boolean> {
    if (!isDirty) return true;
    const isDiscarded = await requestConfirmation({ isDestructive: true, ...UNSAVED_WORK_TEXT });
    if (isDiscarded) reset();
    return isDiscarded;
  }

  async function saveValues(values: PhotoFormValues): Promise<void> {
    Keyboard.dismiss();
    // An unchanged date is omitted, because it is refused if the phone's clock was set back.
    const isDateChanged = values.takenAt.getTime() !== takenAt.getTime();
    await updatePhoto.mutateAsync(isDateChanged ? values : { note: values.note });
    reset(values);
    playSuccess();
    showToast(PHOTO_DETAIL_TEXT.saved);
  }

  // A failure shows through `saveError`.
  const submitForm = useExclusiveAction(() => handleSubmit(saveValues)().catch(noop));

  return {
    control,
    isDirty,
    isSaving: updatePhoto.isPending,
    progress: updatePhoto.progress,
    saveError: updatePhoto.error,
    submitForm,
    allowLeaving,
    confirmDiscard,
  };
}
