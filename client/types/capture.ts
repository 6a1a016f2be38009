import type { CaptureHint } from "./analysis";

/** The most important hint for the last frame, "ready" when it had none, or why none is known. */
export type HintStatus = CaptureHint | "ready" | "checking" | "off" | "failed" | "storageFull";

export type CameraStatus = "starting" | "ready" | "failed";
