import { useNavigation } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { useEffect, useState } from "react";

import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { REVIEW_TEXT } from "@/constants/text/review";
import { REVISION_TEXT } from "@/constants/text/spotRevision";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { type EditablePhoto, editPhoto } from "@/lib/operations/photos/editPhoto";
import { isCorrectionCroppedOut } from "@/lib/rules/review/photoEdits";
import { hasErrorCode } from "@/types/errors";
import type { PhotoEdits } from "@/types/photoEdits";
import type { Progress } from "@/types/progress";

import { useRevisionConfirmation } from "./useRevisionConfirmation";
import { useRevisionMutation } from "./useRevisionMutation";

export interface StoredPhotoEditing {
  saveChanges: (changes: Partial<PhotoEdits>) => void;
  closeEditor: () => void;
  isClosing: boolean;
  /** False while the user answers a confirmation. */
  isSaving: boolean;
  progress: Progress | null;
}

/** Stores an editor's result and leaves the screen. After a failure, the editor keeps its state. */
export function useStoredPhotoEditing(editable: EditablePhoto): StoredPhotoEditing {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const { showToast, showError } = useToast();
  const { playSuccess } = useHaptics();
  const mutation = useRevisionMutation(
    editPhoto,
    useRevisionConfirmation({
      title: REVISION_TEXT.saveTitle,
      confirmLabel: REVISION_TEXT.saveConfirm,
    }),
  );

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  async function storeEdits(edits: PhotoEdits): Promise<void> {
    if (!isEqual(edits, editable.edits)) {
      await mutation.mutateAsync({ editable, edits });
      playSuccess();
      const detail = isCorrectionCroppedOut(edits) ? REVIEW_TEXT.correctionOutsideCrop : undefined;
      showToast(PHOTO_DETAIL_TEXT.saved, detail);
    }
    setIsClosing(true);
  }

  function handleError(error: unknown): void {
    if (!hasErrorCode(error, "cancelled")) showError(error);
  }

  return {
    saveChanges: useExclusiveAction((changes: Partial<PhotoEdits>) =>
      storeEdits({ ...editable.edits, ...changes }).catch(handleError),
    ),
    closeEditor: () => setIsClosing(true),
    isClosing,
    isSaving: mutation.isPlanning,
    progress: mutation.progress,
  };
}
