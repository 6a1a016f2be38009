import { DEFAULT_CAPTURE_SETTINGS } from "./cameraControls";
import { getHintAdvice, getSpokenText } from "./captureGuidance";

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
  ["tooDark", null, "Too dark"],
  ["ready", null, "Ready"],
  ["checking", null, null],
  ["off", null, null],
  ["ready", 8, "8"],
  ["tooDark", 4, "Too dark"],
  ["tooDark", 3, "3"],
] as const)("getSpokenText(%s, %s) returns %s", (status, remainingSeconds, expectedText) => {
  expect(getSpokenText(status, remainingSeconds)).toBe(expectedText);
});
