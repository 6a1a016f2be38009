import { minBy } from "es-toolkit";

import type { PixelRect } from "@/types/geometry";
import type { CaptureSettings } from "@/types/photo";

/**
 * Fractions of a device-specific maximum. iOS magnifies by `max ** zoom` (about 3 and 9 for a
 * maximum of 120), and Android by `zoom * max` (2.5 and 4.5 for a maximum of 10).
 */
export const ZOOM_BY_STEP = { wide: 0, close: 0.25, closest: 0.45 } as const;
export const ZOOM_STEPS = ["wide", "close", "closest"] as const;
export type ZoomStep = (typeof ZOOM_STEPS)[number];

/** Zoomed in, because a 5 mm spot fills about 0.1% of the unzoomed frame at the focus distance. */
export const DEFAULT_CAPTURE_SETTINGS: CaptureSettings = {
  cameraZoom: ZOOM_BY_STEP.close,
  isTorchOn: false,
  cameraFacing: "back",
  cropFraction: 1,
};

/** A stored `cameraZoom` can be any value from 0 to 1. */
export function getNearestZoomStep(cameraZoom: number): ZoomStep {
  return minBy(ZOOM_STEPS, (step) => Math.abs(ZOOM_BY_STEP[step] - cameraZoom));
}

/** Applies the user's `changes` to the baseline's settings. The front camera has no torch. */
export function getCaptureSettings(
  baseline: CaptureSettings | null,
  changes: Partial<CaptureSettings>,
): CaptureSettings {
  const { cameraZoom, isTorchOn, cameraFacing, cropFraction } = {
    ...(baseline ?? DEFAULT_CAPTURE_SETTINGS),
    ...changes,
  };
  return {
    cameraZoom,
    isTorchOn: isTorchOn && cameraFacing === "back",
    cameraFacing,
    cropFraction,
  };
}

/** The centered square that covers `cropFraction` of a square frame's side, in whole units. */
export function getCropWindow(frameSide: number, cropFraction: number): PixelRect {
  const side = Math.max(1, Math.floor(frameSide * cropFraction));
  const margin = Math.floor((frameSide - side) / 2);
  return { x: margin, y: margin, width: side, height: side };
}
