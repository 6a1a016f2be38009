import { type RefObject, useState } from "react";

import type { ExpectedFraming } from "@/lib/operations/capture/analyzeCameraFrame";
import { getCaptureSettings } from "@/lib/rules/capture/cameraControls";
import { getSpokenText } from "@/lib/rules/capture/captureGuidance";
import type { CameraStatus, HintStatus } from "@/types/capture";
import type { CaptureSettings } from "@/types/photo";
import type { CameraHandle } from "@/types/services";

import { useCameraStatus } from "./useCameraStatus";
import { useCaptureHints } from "./useCaptureHints";
import type { PhotoSource } from "./useImageSource";
import { useIsScreenActive } from "./useIsScreenActive";
import { type Shutter, useShutter } from "./useShutter";
import { useSpokenGuidance } from "./useSpokenGuidance";

interface CameraSessionOptions {
  cameraRef: RefObject<CameraHandle | null>;
  initialSettings: CaptureSettings;
  /** Null turns off the live hints and the automatic shutter, which suit only a close-up. */
  framing: ExpectedFraming | null;
  /** 0 takes the photo at once. */
  timerSeconds: number;
  photoSource: PhotoSource;
  /** A sheet or a dialog covers the preview. */
  isCovered: boolean;
}

export interface CameraSession extends Shutter {
  settings: CaptureSettings;
  changeSettings: (changes: Partial<CaptureSettings>) => void;
  /** Null while the preview must be unmounted, which releases the camera and the torch. */
  previewKey: string | null;
  cameraStatus: CameraStatus;
  setCameraStatus: (status: CameraStatus) => void;
  hintStatus: HintStatus;
}

export function useCameraSession({
  cameraRef,
  initialSettings,
  framing,
  timerSeconds,
  photoSource,
  isCovered,
}: CameraSessionOptions): CameraSession {
  const [changedSettings, setChangedSettings] = useState<Partial<CaptureSettings>>({});
  const settings = getCaptureSettings(initialSettings, changedSettings);
  // Changing `facing` in place rebinds the camera on Android, and a capture meanwhile can hang.
  const previewKey = useIsScreenActive() ? settings.cameraFacing : null;
  const [cameraStatus, setCameraStatus] = useCameraStatus(previewKey);
  const isLive = cameraStatus === "ready" && photoSource.pendingSource === null && !isCovered;

  const hintStatus = useCaptureHints(cameraRef, framing, isLive);

  function takePhoto(): void {
    if (cameraRef.current !== null) photoSource.takePhoto(cameraRef.current, settings);
  }

  const shutter = useShutter({
    isLive,
    timerSeconds,
    areHintsClear: hintStatus === "ready",
    takePhoto,
  });
  useSpokenGuidance(isLive ? getSpokenText(hintStatus, shutter.remainingSeconds) : null);

  return {
    ...shutter,
    settings,
    changeSettings: (changes) => setChangedSettings((current) => ({ ...current, ...changes })),
    previewKey,
    cameraStatus,
    setCameraStatus,
    hintStatus,
  };
}
