import { FALLBACK_ADVICE, HINT_TEXT } from "@/constants/text/capture";
import type { CaptureHint } from "@/types/analysis";
import type { HintStatus } from "@/types/capture";
import type { CaptureSettings } from "@/types/photo";

import { getNearestZoomStep } from "./cameraControls";

const NON_HINT_STATUSES: HintStatus[] = ["ready", "checking", "off", "failed", "storageFull"];
/** The last seconds of a countdown are spoken even while a hint shows. */
const FINAL_COUNTDOWN_SECONDS = 3;

export function isCaptureHint(status: HintStatus): status is CaptureHint {
  return !NON_HINT_STATUSES.includes(status);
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

/** `remainingSeconds` is null outside a countdown. Returns null when there is nothing to say. */
export function getSpokenText(status: HintStatus, remainingSeconds: number | null): string | null {
  if (remainingSeconds === null) {
    return status === "checking" || status === "off" ? null : HINT_TEXT[status].label;
  }
  const hasTimeForHint = remainingSeconds > FINAL_COUNTDOWN_SECONDS && isCaptureHint(status);
  return hasTimeForHint ? HINT_TEXT[status].label : String(remainingSeconds);
}
