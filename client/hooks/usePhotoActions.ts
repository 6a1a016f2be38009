import { formatDate } from "@/constants/text/formats";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import type { ConfirmationRequest } from "@/contexts/ConfirmationContext";
import { isUsableAsBaseline } from "@/lib/rules/baselineCandidate";
import type { Progress } from "@/types/progress";
import type { TimelinePhoto } from "@/types/spotViews";

import { useDeletePhoto, useSetBaseline } from "./queries/photos";
import { useConfirmation } from "./useConfirmation";
import { useHaptics } from "./useHaptics";
import { useToast } from "./useToast";

export interface PhotoActions {
  confirmBaseline: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
  isSettingBaseline: boolean;
  isDeleting: boolean;
  progress: Progress | null;
}

/** `photos` holds all of the spot's photos, oldest first. */
export function usePhotoActions(
  photo: TimelinePhoto,
  photos: TimelinePhoto[],
  onDeleted: () => void,
): PhotoActions {
  const setBaseline = useSetBaseline();
  const deletePhoto = useDeletePhoto();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const { playSuccess } = useHaptics();

  async function confirmBaseline(): Promise<void> {
    if (!(await requestConfirmation(getBaselineRequest(photo)))) return;
    setBaseline.mutate(photo.id, {
      onSuccess: () => {
        playSuccess();
        showToast(PHOTO_DETAIL_TEXT.baselineSet);
      },
      onError: showError,
    });
  }

  async function confirmDeletion(): Promise<void> {
    if (!(await requestConfirmation(getDeletionRequest(photo, photos)))) return;
    deletePhoto.mutate(photo.id, {
      onSuccess: () => {
        showToast(PHOTO_DETAIL_TEXT.deleted);
        onDeleted();
      },
      onError: showError,
    });
  }

  return {
    confirmBaseline,
    confirmDeletion,
    isSettingBaseline: setBaseline.isPending,
    isDeleting: deletePhoto.isPending,
    progress: setBaseline.progress ?? deletePhoto.progress,
  };
}

function getBaselineRequest(photo: TimelinePhoto): ConfirmationRequest {
  const warning = isUsableAsBaseline(photo) ? "" : ` ${PHOTO_DETAIL_TEXT.unclearBaselineWarning}`;
  return {
    title: PHOTO_DETAIL_TEXT.setBaselineTitle,
    message: PHOTO_DETAIL_TEXT.setBaselineMessage + warning,
    confirmLabel: PHOTO_DETAIL_TEXT.setBaselineConfirm,
  };
}

function getDeletionRequest(photo: TimelinePhoto, photos: TimelinePhoto[]): ConfirmationRequest {
  const nextBaseline = photo.isBaseline ? photos.find(({ id }) => id !== photo.id) : undefined;
  return {
    title: nextBaseline ? PHOTO_DETAIL_TEXT.deleteBaselineTitle : PHOTO_DETAIL_TEXT.deleteTitle,
    message: nextBaseline
      ? PHOTO_DETAIL_TEXT.formatDeleteBaselineMessage(formatDate(nextBaseline.takenAt))
      : PHOTO_DETAIL_TEXT.deleteMessage,
    confirmLabel: PHOTO_DETAIL_TEXT.deleteConfirm,
    isDestructive: true,
  };
}
