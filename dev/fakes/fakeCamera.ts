import type { Camera } from "@/types/services";

import { createFakePermission, type FakePermission } from "./fakePermission";

export interface FakeCamera extends Camera {
  permission: FakePermission;
  openedSettingsCount: number;
}

export function createFakeCamera(): FakeCamera {
  const permission = createFakePermission();
  const camera: FakeCamera = {
    permission,
    openedSettingsCount: 0,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    async openSettings() {
      camera.openedSettingsCount += 1;
    },
  };
  return camera;
}
