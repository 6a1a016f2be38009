import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { createScreenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const { setContentHidden } = createScreenPrivacy();

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, "preventScreenCaptureAsync"],
  [false, "allowScreenCaptureAsync"],
] as const)("for isHidden=%s calls %s", async (isHidden, functionName) => {
  await setContentHidden(isHidden);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});

it.each([
  [true, "enableAppSwitcherProtectionAsync"],
  [false, "disableAppSwitcherProtectionAsync"],
] as const)("for isHidden=%s calls %s on iOS only", async (isHidden, functionName) => {
  await setContentHidden(isHidden);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
