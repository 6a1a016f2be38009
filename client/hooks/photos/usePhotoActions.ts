import { MOVE_PHOTO_TEXT, PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { hasErrorCode } from "@/types/errors";
import type { Progress } from "@/types/progress";
import type { TimelinePhoto } from "@/types/spotViews";

import { useDeletePhoto, useMovePhoto, useSetBaseline } from "./queries";
import { useRevisionConfirmation } from "./useRevisionConfirmation";

export interface PhotoActions {
  confirmBaseline: () => void;
  confirmDeletion: () => void;
  confirmMove: (destinationSpotId: string) => void;
  /** Of the comparisons that precede the confirmation. */
  progress: Progress | null;
}

/** `onRemoved` runs when the photo has left its spot. */
export function usePhotoActions(photo: TimelinePhoto, onRemoved: () => void): PhotoActions {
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
  const movePhoto = useMovePhoto(
    useRevisionConfirmation({
      title: MOVE_PHOTO_TEXT.confirmTitle,
      message: MOVE_PHOTO_TEXT.confirmMessage,
      confirmLabel: MOVE_PHOTO_TEXT.confirm,
    }),
  );
  const { showToast, showError } = useToast();
  const { playSuccess } = useHaptics();

  function handleBaselineSet(): void {
    playSuccess();
    showToast(text.baselineSet);
  }

  function handleRemoved(message: string): void {
    showToast(message);
    onRemoved();
  }

  function handleError(error: unknown): void {
    if (!hasErrorCode(error, "cancelled")) showError(error);
  }

  return {
    confirmBaseline: useExclusiveAction(() =>
      setBaseline.mutateAsync(photo.id).then(handleBaselineSet, handleError),
    ),
    confirmDeletion: useExclusiveAction(() =>
      deletePhoto.mutateAsync(photo.id).then(() => handleRemoved(text.deleted), handleError),
    ),
    confirmMove: useExclusiveAction((destinationSpotId: string) =>
      movePhoto
        .mutateAsync({ photoId: photo.id, destinationSpotId })
        .then(() => handleRemoved(MOVE_PHOTO_TEXT.moved), handleError),
    ),
    progress: setBaseline.progress ?? deletePhoto.progress ?? movePhoto.progress,
  };
}
