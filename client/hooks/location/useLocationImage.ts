import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { CAPTURE_TEXT } from "@/constants/text/capture";
import { useServices } from "@/contexts/ServicesContext";
import type { PhotoSource } from "@/hooks/capture/usePhotoSource";
import { useSettings } from "@/hooks/queries/settings";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useHaptics } from "@/hooks/useHaptics";
import { useToast } from "@/hooks/useToast";
import { importPhoto } from "@/lib/operations/importPhoto";
import type { Photo } from "@/types/photo";
import type { CameraHandle, LoadedImage } from "@/types/services";

export interface LocationImage {
  /** The unsaved image. It is released when it is replaced, and on unmount. */
  image: LoadedImage | null;
  /** Changes with `image`. */
  imageKey: number;
  photoSource: PhotoSource;
}

/** Gets an image from the camera or the library, one at a time. */
export function useLocationImage(onLoaded: () => void): LocationImage {
  const services = useServices();
  const navigation = useNavigation();
  const { isVoiceEnabled } = useSettings();
  const { playImpact } = useHaptics();
  const { showError } = useToast();
  const [image, setImage] = useState<LoadedImage | null>(null);
  const [imageKey, setImageKey] = useState(0);
  const [pendingSource, setPendingSource] = useState<Photo["source"] | null>(null);

  useEffect(() => () => image?.releaseMemory(), [image]);

  async function captureImage(camera: CameraHandle): Promise<LoadedImage> {
    playImpact();
    const capturedImage = await camera.captureImage({ isSilent: false });
    if (isVoiceEnabled) services.speaker.speakText(CAPTURE_TEXT.photoTaken);
    return capturedImage;
  }

  async function importImage(): Promise<LoadedImage | null> {
    return (await importPhoto(services))?.image ?? null;
  }

  function keepImage(loadedImage: LoadedImage | null): void {
    if (loadedImage === null) return;
    // The user may have left the screen while the image loaded.
    if (!navigation.isFocused()) return loadedImage.releaseMemory();
    setImage(loadedImage);
    setImageKey((key) => key + 1);
    onLoaded();
  }

  const acquireImage = useExclusiveAction(
    async (source: Photo["source"], loadImage: () => Promise<LoadedImage | null>) => {
      setPendingSource(source);
      await loadImage().then(keepImage, showError);
      setPendingSource(null);
    },
  );

  return {
    image,
    imageKey,
    photoSource: {
      pendingSource,
      takePhoto: (camera) => acquireImage("camera", () => captureImage(camera)),
      choosePhoto: () => acquireImage("library", importImage),
    },
  };
}
