import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenPrivacy } from "@/types/services";

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacy(): ScreenPrivacy {
  return { setContentHidden: (isHidden) => (isHidden ? hideContent() : showContent()) };
}

/**
 * Preventing capture hides the whole window, from screenshots too. The iOS blur covers only the
 * first view of the window, so alone it would leave a modal sheet visible.
 */
async function hideContent(): Promise<void> {
  if (Platform.OS === "ios")
    await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  await ScreenCapture.preventScreenCaptureAsync();
}

async function showContent(): Promise<void> {
  if (Platform.OS === "ios") await ScreenCapture.disableAppSwitcherProtectionAsync();
  await ScreenCapture.allowScreenCaptureAsync();
}
