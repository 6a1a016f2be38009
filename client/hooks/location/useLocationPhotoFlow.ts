import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useEffect, useLayoutEffect, useState } from "react";

import {
  LOCATION_PHOTO_TEXT,
  REMOVE_LOCATION_PHOTO_TEXT,
  REPLACE_LOCATION_PHOTO_TEXT,
} from "@/constants/text/locationPhoto";
import { type PhotoSource, useImageSource } from "@/hooks/capture/useImageSource";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import type { Point } from "@/types/geometry";
import type { LoadedImage } from "@/types/services";
import type { LocationPhoto } from "@/types/zone";

import { useDeleteLocationPhoto, useSaveLocationPhoto } from "./queries";

export interface LocationPhotoFlow {
  /** The unsaved image. It is released when it is replaced, and on unmount. */
  image: LoadedImage | null;
  /** Changes with `image`. */
  imageKey: number;
  photoSource: PhotoSource;
  isCameraOpen: boolean;
  openCamera: () => void;
  /** Null until the user marks a new image. */
  marker: Point | null;
  /** Null reverts to the stored marker. */
  setMarker: (marker: Point | null) => void;
  hasChanges: boolean;
  saveChanges: () => void;
  removePhoto: () => void;
  isSaving: boolean;
  isRemoving: boolean;
  error: Error | null;
}

export function useLocationPhotoFlow(
  spotId: string,
  locationPhoto: LocationPhoto | null,
): LocationPhotoFlow {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();
  const saving = useSaveLocationPhoto(spotId);
  const removal = useDeleteLocationPhoto(spotId);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [newMarker, setNewMarker] = useState<Point | null>(null);
  const [image, setImage] = useState<LoadedImage | null>(null);
  const [imageKey, setImageKey] = useState(0);
  useEffect(() => () => image?.releaseMemory(), [image]);
  const photoSource = useImageSource((acquired) => {
    setImage(acquired.image);
    setImageKey((key) => key + 1);
    setNewMarker(null);
    setIsCameraOpen(false);
  });
  const hasChanges = image !== null || newMarker !== null;
  const { allowLeaving } = useUnsavedWorkGuard(hasChanges && !isCameraOpen);

  // The camera replaces the whole screen, and going back closes only the camera.
  usePreventRemove(isCameraOpen, () => setIsCameraOpen(false));
  useLayoutEffect(
    () => navigation.setOptions({ headerShown: !isCameraOpen }),
    [navigation, isCameraOpen],
  );

  function leaveScreen(toastText: string): void {
    showToast(toastText);
    allowLeaving();
    navigation.goBack();
  }

  function finishSaving(): void {
    playSuccess();
    leaveScreen(LOCATION_PHOTO_TEXT.saved);
  }

  const saveChanges = useExclusiveAction(async () => {
    if (newMarker === null) return;
    const isReplacing = image !== null && locationPhoto !== null;
    const request = { ...REPLACE_LOCATION_PHOTO_TEXT, isDestructive: true };
    if (isReplacing && !(await requestConfirmation(request))) return;
    removal.reset();
    // A failure is shown through `saving.error`.
    await saving.mutateAsync({ image, marker: newMarker }, { onSuccess: finishSaving }).catch(noop);
  });

  const removePhoto = useExclusiveAction(async () => {
    const request = { ...REMOVE_LOCATION_PHOTO_TEXT, isDestructive: true };
    if (!(await requestConfirmation(request))) return;
    saving.reset();
    removal.mutate(undefined, { onSuccess: () => leaveScreen(LOCATION_PHOTO_TEXT.removed) });
  });

  return {
    image,
    imageKey,
    photoSource,
    isCameraOpen,
    openCamera: () => setIsCameraOpen(true),
    marker: newMarker ?? (image === null ? (locationPhoto?.marker ?? null) : null),
    setMarker: setNewMarker,
    hasChanges,
    saveChanges,
    removePhoto,
    isSaving: saving.isPending || saving.isSuccess,
    isRemoving: removal.isPending,
    error: saving.error ?? removal.error,
  };
}
