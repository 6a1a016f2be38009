import { Camera as ExpoCamera } from "expo-camera";
import { openSettings } from "expo-linking";

import type { Camera } from "@/types/services";

export function createCamera(): Camera {
  let hasRequestedPermission = false;

  return {
    async getPermission() {
      const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
      if (granted) return "granted";
      // Android reports an expired "Only this time" grant as denied, although it would prompt again.
      return canAskAgain && !hasRequestedPermission ? "undetermined" : "denied";
    },
    async requestPermission() {
      hasRequestedPermission = true;
      const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
      return granted ? "granted" : "denied";
    },
    openSettings: () => openSettings(),
  };
}
