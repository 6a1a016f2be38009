import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { SPOKEN_TEXT } from "@/constants/text/capture";
import { useServices } from "@/contexts/ServicesContext";
import { useSettings } from "@/hooks/settings/queries";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { importPhoto } from "@/lib/operations/photoImport/importPhoto";
import type { CaptureSettings, Photo } from "@/types/photo";
import type { CameraHandle, LoadedImage } from "@/types/services";

/** An unsaved image. Its receiver owns `image`. */
export interface AcquiredImage {
  image: LoadedImage;
  source: Photo["source"];
  /** Null for an imported file that has no usable date. */
  takenAt: Date | null;
  isDateFromFileName?: boolean;
  /** Null for an import. */
  captureSettings: CaptureSettings | null;
}

export interface PhotoSource {
  /** The source that is producing a photo now. */
  pendingSource: Photo["source"] | null;
  takePhoto: (
    camera: CameraHandle,
    captureSettings: CaptureSettings,
    onFailure: () => void,
  ) => void;
  choosePhoto: () => void;
}

/** Gets an image from the camera or the library, one at a time, while the screen is focused. */
export function useImageSource(onAcquired: (acquired: AcquiredImage) => void): PhotoSource {
  const services = useServices();
  const navigation = useNavigation();
  const { isVoiceEnabled } = useSettings();
  const { playImpact } = useHaptics();
  const { showError } = useToast();
  const [pendingSource, setPendingSource] = useState<Photo["source"] | null>(null);

  async function captureImage(
    camera: CameraHandle,
    captureSettings: CaptureSettings,
  ): Promise<AcquiredImage> {
    const image = await camera.captureImage({ isSilent: false });
    // The haptic tells the user to move, and a capture may have waited for a hint's frame.
    playImpact();
    if (isVoiceEnabled) services.speaker.speakText(SPOKEN_TEXT.photoTaken);
    return { image, source: "camera", takenAt: services.clock.getNow(), captureSettings };
  }

  async function importImage(): Promise<AcquiredImage | null> {
    const importedPhoto = await importPhoto(services);
    return importedPhoto && { ...importedPhoto, source: "library", captureSettings: null };
  }

  function deliverImage(acquired: AcquiredImage | null): void {
    if (acquired === null) return;
    // The user may have left the screen while the image loaded.
    if (navigation.isFocused()) onAcquired(acquired);
    else acquired.image.releaseMemory();
  }

  const acquireImage = useExclusiveAction(
    async (
      source: Photo["source"],
      loadImage: () => Promise<AcquiredImage | null>,
      onFailure?: () => void,
    ) => {
      if (!navigation.isFocused()) return;
      setPendingSource(source);
      await loadImage().then(deliverImage, (error) => {
        if (!navigation.isFocused()) return;
        showError(error);
        onFailure?.();
      });
      setPendingSource(null);
    },
  );

  return {
    pendingSource,
    takePhoto: (camera, settings, onFailure) =>
      acquireImage("camera", () => captureImage(camera, settings), onFailure),
    choosePhoto: () => acquireImage("library", importImage),
  };
}
