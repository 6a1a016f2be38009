import type { CaptureHint } from "./analysis";

/** The side of the frame where the spot is, and so the direction in which the phone must move. */
export type DirectionHint = "moveLeft" | "moveRight" | "moveUp" | "moveDown";

/** A live frame gets a direction where a stored photo is only off center. */
export type LiveHint = Exclude<CaptureHint, "centerSpot"> | DirectionHint | "noSpot";

/** The most important hint for the last frame, "ready" when it had none, or why none is known. */
export type HintStatus = LiveHint | "ready" | "checking" | "off" | "failed" | "storageFull";

export type CameraStatus = "starting" | "ready" | "failed";

export interface Countdown {
  trigger: "timer" | "autoShutter";
  totalSeconds: number;
  remainingSeconds: number;
}
