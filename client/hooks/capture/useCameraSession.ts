import { useState, type RefObject } from "react";

import { getCaptureSettings } from "@/lib/rules/cameraControls";
import { getSpokenText } from "@/lib/rules/captureGuidance";
import { isPhotoUsable } from "@/lib/rules/usability";
import type { CameraStatus, HintStatus } from "@/types/capture";
import type { AnalyzedPhoto, CaptureSettings } from "@/types/photo";
import type { CameraHandle } from "@/types/services";

import { useCameraStatus } from "./useCameraStatus";
import { useCaptureHints } from "./useCaptureHints";
import { useIsScreenActive } from "./useIsScreenActive";
import type { PhotoSource } from "./usePhotoSource";
import { useShutter, type Shutter } from "./useShutter";
import { useSpokenGuidance } from "./useSpokenGuidance";

interface CameraSessionOptions {
  cameraRef: RefObject<CameraHandle | null>;
  baseline: AnalyzedPhoto | null;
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
  baseline,
  photoSource,
  isCovered,
}: CameraSessionOptions): CameraSession {
  const [changedSettings, setChangedSettings] = useState<Partial<CaptureSettings>>({});
  const settings = getCaptureSettings(baseline, changedSettings);
  // Changing `facing` in place rebinds the camera on Android, and a capture meanwhile can hang.
  const previewKey = useIsScreenActive() ? settings.cameraFacing : null;
  const [cameraStatus, setCameraStatus] = useCameraStatus(previewKey);
  const isLive = cameraStatus === "ready" && photoSource.pendingSource === null && !isCovered;

  const baselineAreaRatio =
    baseline !== null && isPhotoUsable(baseline) ? baseline.measurement.areaRatio : null;
  const framing = { cropFraction: settings.cropFraction, baselineAreaRatio };
  const hintStatus = useCaptureHints(cameraRef, framing, isLive);

  function takePhoto(): void {
    if (cameraRef.current !== null) photoSource.takePhoto(cameraRef.current, settings);
  }

  const shutter = useShutter({ isLive, areHintsClear: hintStatus === "ready", takePhoto });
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
