import { DEFAULT_CAPTURE_SETTINGS } from "./cameraControls";
import { getHintAdvice, getPreviewStatus, getSpokenText } from "./captureGuidance";

it.each([
  ["tooDark", {}, /torch/],
  ["tooDark", { isTorchOn: true }, /^Go near a window/],
  ["tooDark", { cameraFacing: "front" }, /^Go near a window/],
  ["moveCloser", {}, /zoom in/],
  ["moveCloser", { cameraZoom: 0.45 }, /crop/],
  ["moveBack", {}, /wider zoom/],
  ["moveBack", { cameraZoom: 0 }, /^Leave some skin/],
] as const)("getHintAdvice for %s with %j matches %s", (status, changes, expectedAdvice) => {
  const settings = { ...DEFAULT_CAPTURE_SETTINGS, ...changes };

  expect(getHintAdvice(status, settings)).toMatch(expectedAdvice);
});

it.each([
  ["tooDark", "Too dark"],
  ["moveLeft", "Left a little"],
  ["noSpot", "No spot in view"],
  ["ready", "Ready"],
  ["checking", null],
  ["off", null],
] as const)("getSpokenText for %s outside a countdown returns %s", (status, expectedText) => {
  expect(getSpokenText(status, null)).toBe(expectedText);
});

it.each([
  ["tooDark", 10, "Photo in 10 seconds"],
  ["ready", 9, "Photo in 10 seconds"],
  ["ready", 8, "8"],
  ["tooDark", 4, "Too dark"],
  ["tooDark", 3, "3"],
] as const)(
  "getSpokenText for %s at %d of 10 s returns %s",
  (status, remainingSeconds, expectedText) => {
    const countdown = { trigger: "timer", totalSeconds: 10, remainingSeconds } as const;

    expect(getSpokenText(status, countdown)).toBe(expectedText);
  },
);

it.each([
  ["moveLeft", "back", "moveLeft"],
  ["moveLeft", "front", "moveRight"],
  ["moveRight", "front", "moveLeft"],
  ["moveUp", "front", "moveUp"],
] as const)("getPreviewStatus(%s, %s) returns %s", (frameStatus, facing, expectedStatus) => {
  expect(getPreviewStatus(frameStatus, facing)).toBe(expectedStatus);
});
