import { type RefObject, useState } from "react";

import { SPOKEN_TEXT } from "@/constants/text/capture";
import { ERROR_TEXT } from "@/constants/text/errors";
import type { ExpectedFraming } from "@/lib/operations/capture/analyzeCameraFrame";
import { getCaptureSettings } from "@/lib/rules/capture/cameraControls";
import { getPreviewStatus, getSpokenText } from "@/lib/rules/capture/captureGuidance";
import type { CameraStatus, Countdown, HintStatus } from "@/types/capture";
import type { CaptureSettings } from "@/types/photo";
import type { CameraHandle, FrameShape } from "@/types/services";

import { useAnnouncement } from "./useAnnouncement";
import { useCameraStatus } from "./useCameraStatus";
import { useCaptureHints } from "./useCaptureHints";
import { useCountdown } from "./useCountdown";
import type { PhotoSource } from "./useImageSource";
import { useIsScreenActive } from "./useIsScreenActive";
import { type Shutter, useShutter } from "./useShutter";
import { useSpokenGuidance } from "./useSpokenGuidance";

/** The shutter would wait for a hint's frame, so none starts in a countdown's last second. */
const HINT_PAUSE_SECONDS = 1;

interface CameraSessionOptions {
  cameraRef: RefObject<CameraHandle | null>;
  /** Defaults to "square". */
  frameShape?: FrameShape;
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
  frameShape: FrameShape;
  settings: CaptureSettings;
  changeSettings: (changes: Partial<CaptureSettings>) => void;
  /** Null while the preview must be unmounted, which releases the camera and the torch. */
  previewKey: string | null;
  cameraStatus: CameraStatus;
  setCameraStatus: (status: CameraStatus) => void;
  /** A direction refers to the preview, which is mirrored for the front camera. */
  hintStatus: HintStatus;
  countdown: Countdown | null;
  /** Clockwise quarter turns. */
  ghostTurnCount: number;
  rotateGhost: () => void;
}

export function useCameraSession({
  cameraRef,
  frameShape = "square",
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
  const [ghostTurnCount, setGhostTurnCount] = useState(0);
  const [announcement, announce] = useAnnouncement();

  function takePhoto(): void {
    if (cameraRef.current === null) return;
    photoSource.takePhoto(cameraRef.current, settings, () => announce(SPOKEN_TEXT.captureFailed));
  }

  const countdownControls = useCountdown(takePhoto);
  const { countdown } = countdownControls;
  const frameStatus = useCaptureHints(cameraRef, framing, {
    isLive,
    isPaused: countdown !== null && countdown.remainingSeconds <= HINT_PAUSE_SECONDS,
  });
  const hintStatus = getPreviewStatus(frameStatus, settings.cameraFacing);
  const shutter = useShutter({
    ...countdownControls,
    isLive,
    isReady: hintStatus === "ready" && announcement === null,
    timerSeconds,
    takePhoto,
    announce,
  });

  const idleText = cameraStatus === "failed" ? ERROR_TEXT.cameraFailed.title : null;
  useSpokenGuidance(announcement ?? (isLive ? getSpokenText(hintStatus, countdown) : idleText));

  return {
    ...shutter,
    frameShape,
    settings,
    changeSettings: (changes) => setChangedSettings((current) => ({ ...current, ...changes })),
    previewKey,
    cameraStatus,
    setCameraStatus,
    hintStatus,
    countdown,
    ghostTurnCount,
    rotateGhost: () => setGhostTurnCount((count) => count + 1),
  };
}
