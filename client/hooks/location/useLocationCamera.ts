import { useKeepAwake } from "expo-keep-awake";
import { useState, type RefObject } from "react";

import type { CameraSession } from "@/hooks/capture/useCameraSession";
import { useCameraStatus } from "@/hooks/capture/useCameraStatus";
import { useCountdown } from "@/hooks/capture/useCountdown";
import { useIsScreenActive } from "@/hooks/capture/useIsScreenActive";
import type { PhotoSource } from "@/hooks/capture/usePhotoSource";
import { useSpokenGuidance } from "@/hooks/capture/useSpokenGuidance";
import { getCaptureSettings, ZOOM_BY_STEP } from "@/lib/rules/cameraControls";
import { getSpokenText } from "@/lib/rules/captureGuidance";
import type { CaptureSettings } from "@/types/photo";
import type { CameraHandle } from "@/types/services";

interface LocationCameraOptions {
  cameraRef: RefObject<CameraHandle | null>;
  photoSource: PhotoSource;
  /** 0 takes the photo at once. */
  timerSeconds: number;
}

/** An unzoomed camera without live hints or the automatic shutter, which suit only a close-up. */
export function useLocationCamera({
  cameraRef,
  photoSource,
  timerSeconds,
}: LocationCameraOptions): CameraSession {
  const [changedSettings, setChangedSettings] = useState<Partial<CaptureSettings>>({});
  const settings = getCaptureSettings(null, { ...changedSettings, cameraZoom: ZOOM_BY_STEP.wide });
  const previewKey = useIsScreenActive() ? settings.cameraFacing : null;
  const [cameraStatus, setCameraStatus] = useCameraStatus(previewKey);
  const isLive = cameraStatus === "ready" && photoSource.pendingSource === null;

  function takePhoto(): void {
    if (cameraRef.current !== null) photoSource.takePhoto(cameraRef.current, settings);
  }

  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(isLive, takePhoto);
  useSpokenGuidance(getSpokenText("off", remainingSeconds));
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return {
    settings,
    changeSettings: (changes) => setChangedSettings((current) => ({ ...current, ...changes })),
    previewKey,
    cameraStatus,
    setCameraStatus,
    hintStatus: "off",
    remainingSeconds,
    pressShutter: () => (timerSeconds === 0 ? takePhoto() : startCountdown(timerSeconds)),
    cancelCountdown,
  };
}
