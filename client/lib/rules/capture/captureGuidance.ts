import { CAPTURE_TEXT, FALLBACK_ADVICE, HINT_TEXT } from "@/constants/text/capture";
import type { Countdown, DirectionHint, HintStatus, LiveHint } from "@/types/capture";
import type { CameraFacing, CaptureSettings } from "@/types/photo";

import { getNearestZoomStep } from "./cameraControls";

const NON_HINT_STATUSES: HintStatus[] = ["ready", "checking", "off", "failed", "storageFull"];
const DIRECTION_HINTS: HintStatus[] = ["moveLeft", "moveRight", "moveUp", "moveDown"];
/** The sentence that starts a countdown takes this long, and the next number would cut it off. */
const START_SENTENCE_SECONDS = 2;
/** The last seconds of a countdown are spoken even while a hint shows. */
const FINAL_COUNTDOWN_SECONDS = 3;

export function isLiveHint(status: HintStatus): status is LiveHint {
  return !NON_HINT_STATUSES.includes(status);
}

export function isDirectionHint(status: HintStatus): status is DirectionHint {
  return DIRECTION_HINTS.includes(status);
}

/** The front camera faces the other way, so its frame's left is the phone's right. */
export function getPreviewStatus(frameStatus: HintStatus, facing: CameraFacing): HintStatus {
  if (facing === "front" && frameStatus === "moveLeft") return "moveRight";
  if (facing === "front" && frameStatus === "moveRight") return "moveLeft";
  return frameStatus;
}

/** Points to the torch or the zoom only while that control can still help. */
export function getHintAdvice(status: HintStatus, settings: CaptureSettings): string {
  const zoomStep = getNearestZoomStep(settings.cameraZoom);
  const canAddTorch = !settings.isTorchOn && settings.cameraFacing === "back";
  if (status === "tooDark" && !canAddTorch) return FALLBACK_ADVICE.tooDark;
  if (status === "moveCloser" && zoomStep === "closest") return FALLBACK_ADVICE.moveCloser;
  if (status === "moveBack" && zoomStep === "wide") return FALLBACK_ADVICE.moveBack;
  return HINT_TEXT[status].advice;
}

/** Returns null when there is nothing to say. */
export function getSpokenText(status: HintStatus, countdown: Countdown | null): string | null {
  if (countdown === null) {
    return status === "checking" || status === "off" ? null : HINT_TEXT[status].label;
  }
  const { totalSeconds, remainingSeconds } = countdown;
  if (totalSeconds - remainingSeconds < START_SENTENCE_SECONDS) {
    return CAPTURE_TEXT.formatCountdownLabel(totalSeconds);
  }
  const hasTimeForHint = remainingSeconds > FINAL_COUNTDOWN_SECONDS && isLiveHint(status);
  return hasTimeForHint ? HINT_TEXT[status].label : String(remainingSeconds);
}
