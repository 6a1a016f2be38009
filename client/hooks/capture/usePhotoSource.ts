import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";

import { CAPTURE_TEXT } from "@/constants/text/capture";
import { useServices } from "@/contexts/ServicesContext";
import { useSettings } from "@/hooks/queries/settings";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useHaptics } from "@/hooks/useHaptics";
import { usePhotoDraft, type PhotoDraft } from "@/hooks/usePhotoDraft";
import { useToast } from "@/hooks/useToast";
import { importPhoto } from "@/lib/operations/importPhoto";
import { DEFAULT_CAPTURE_SETTINGS } from "@/lib/rules/cameraControls";
import type { RootScreenProps } from "@/types/navigation";
import type { CaptureSettings, Photo } from "@/types/photo";
import type { CameraHandle } from "@/types/services";

type CaptureProps = RootScreenProps<"Capture">;

export interface PhotoSource {
  /** The source that is producing a photo now. */
  pendingSource: Photo["source"] | null;
  takePhoto: (camera: CameraHandle, captureSettings: CaptureSettings) => void;
  choosePhoto: () => void;
}

/** Gets a photo from the camera or the library, one at a time, and opens Review with it. */
export function usePhotoSource(cropFraction: number): PhotoSource {
  const services = useServices();
  const navigation = useNavigation<CaptureProps["navigation"]>();
  const { params } = useRoute<CaptureProps["route"]>();
  const { isVoiceEnabled } = useSettings();
  const { playImpact } = useHaptics();
  const { showError } = useToast();
  const setDraft = usePhotoDraft((store) => store.setDraft);
  const [pendingSource, setPendingSource] = useState<Photo["source"] | null>(null);

  async function captureDraft(
    camera: CameraHandle,
    captureSettings: CaptureSettings,
  ): Promise<PhotoDraft> {
    playImpact();
    const image = await camera.captureImage({ isSilent: false });
    if (isVoiceEnabled) services.speaker.speakText(CAPTURE_TEXT.photoTaken);
    return { image, source: "camera", takenAt: services.clock.getNow(), captureSettings };
  }

  async function importDraft(): Promise<PhotoDraft | null> {
    const importedPhoto = await importPhoto(services);
    const captureSettings = { ...DEFAULT_CAPTURE_SETTINGS, cropFraction };
    return importedPhoto && { ...importedPhoto, source: "library", captureSettings };
  }

  function openReview(draft: PhotoDraft | null): void {
    if (draft === null) return;
    // The user may have closed Capture while the image loaded.
    if (!navigation.isFocused()) return draft.image.releaseMemory();
    setDraft(draft);
    navigation.push("Review", params);
  }

  function reportError(error: unknown): void {
    if (navigation.isFocused()) showError(error);
  }

  const reviewDraft = useExclusiveAction(
    async (source: Photo["source"], loadDraft: () => Promise<PhotoDraft | null>) => {
      if (!navigation.isFocused()) return;
      setPendingSource(source);
      await loadDraft().then(openReview, reportError);
      setPendingSource(null);
    },
  );

  return {
    pendingSource,
    takePhoto: (camera, settings) => reviewDraft("camera", () => captureDraft(camera, settings)),
    choosePhoto: () => reviewDraft("library", importDraft),
  };
}
