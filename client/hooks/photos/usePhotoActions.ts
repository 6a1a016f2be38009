import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { hasErrorCode } from "@/types/errors";
import type { Progress } from "@/types/progress";
import type { TimelinePhoto } from "@/types/spotViews";

import { useDeletePhoto, useSetBaseline } from "./queries";
import { useRevisionConfirmation } from "./useRevisionConfirmation";

export interface PhotoActions {
  confirmBaseline: () => void;
  confirmDeletion: () => void;
  /** Of the comparisons that precede the confirmation. */
  progress: Progress | null;
}

export function usePhotoActions(photo: TimelinePhoto, onDeleted: () => void): PhotoActions {
  const text = PHOTO_DETAIL_TEXT;
  const setBaseline = useSetBaseline(
    useRevisionConfirmation({
      title: text.setBaselineTitle,
      message: text.setBaselineMessage,
      confirmLabel: text.setBaselineConfirm,
    }),
  );
  const deletePhoto = useDeletePhoto(
    useRevisionConfirmation({
      title: photo.isBaseline ? text.deleteBaselineTitle : text.deleteTitle,
      message: text.deleteMessage,
      confirmLabel: text.deleteConfirm,
      isDestructive: true,
    }),
  );
  const { showToast, showError } = useToast();
  const { playSuccess } = useHaptics();

  function handleBaselineSet(): void {
    playSuccess();
    showToast(text.baselineSet);
  }

  function handleDeleted(): void {
    showToast(text.deleted);
    onDeleted();
  }

  function handleError(error: unknown): void {
    if (!hasErrorCode(error, "cancelled")) showError(error);
  }

  return {
    confirmBaseline: useExclusiveAction(() =>
      setBaseline.mutateAsync(photo.id).then(handleBaselineSet, handleError),
    ),
    confirmDeletion: useExclusiveAction(() =>
      deletePhoto.mutateAsync(photo.id).then(handleDeleted, handleError),
    ),
    progress: setBaseline.progress ?? deletePhoto.progress,
  };
}
