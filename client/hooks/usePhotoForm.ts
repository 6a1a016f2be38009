import { zodResolver } from "@hookform/resolvers/zod";
import { noop } from "es-toolkit";
import { useForm, useFormState, type Control } from "react-hook-form";
import { Keyboard } from "react-native";

import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { photoSchema, type Photo } from "@/types/photo";

import { useUpdatePhoto } from "./queries/photos";
import { useExclusiveAction } from "./useExclusiveAction";
import { useHaptics } from "./useHaptics";
import { useToast } from "./useToast";
import { useUnsavedWorkGuard } from "./useUnsavedWorkGuard";

const photoFormSchema = photoSchema.pick({ note: true, takenAt: true });
export type PhotoFormValues = Pick<Photo, "note" | "takenAt">;

export interface PhotoFormState {
  control: Control<PhotoFormValues>;
  isDirty: boolean;
  isSaving: boolean;
  saveError: Error | null;
  submitForm: () => void;
  allowLeaving: () => void;
}

export function usePhotoForm({ id, note, takenAt }: Photo): PhotoFormState {
  const { control, handleSubmit, reset } = useForm<PhotoFormValues>({
    defaultValues: { note, takenAt },
    resolver: zodResolver(photoFormSchema),
  });
  const { isDirty } = useFormState({ control });
  const { allowLeaving } = useUnsavedWorkGuard(isDirty);
  const updatePhoto = useUpdatePhoto(id);
  const { playSuccess } = useHaptics();
  const { showToast } = useToast();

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
    saveError: updatePhoto.error,
    submitForm,
    allowLeaving,
  };
}
