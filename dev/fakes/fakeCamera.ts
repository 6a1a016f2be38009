import type { Camera, CameraPreviewProps } from "@/types/services";

import { DEFAULT_SCENE, type SkinScene, type WideScene } from "../syntheticSkin";
import { createFakePermission, type FakePermission } from "./fakePermission";

/** At this zoom, the frame is exactly the camera's `scene`. */
export const REFERENCE_ZOOM = 0.25;
/** The magnification at zoom 1. */
const MAX_MAGNIFICATION = 5;
const TORCH_EXPOSURE = 1.1;

export type CameraControls = Pick<CameraPreviewProps, "facing" | "zoom" | "isTorchOn">;

export interface FakeCamera extends Camera {
  permission: FakePermission;
  /** What the camera points at. */
  scene: Partial<SkinScene>;
  /** What it points at for a whole frame. */
  wideScene: Partial<WideScene>;
  /** A preview that mounts reports `onError`, and every capture rejects. */
  isFailing: boolean;
  captures: (CameraControls & { isSilent: boolean })[];
  openedSettingsCount: number;
}

export function createFakeCamera(): FakeCamera {
  const permission = createFakePermission();
  const camera: FakeCamera = {
    permission,
    scene: {},
    wideScene: { poseSeed: 3 },
    isFailing: false,
    captures: [],
    openedSettingsCount: 0,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    async openSettings() {
      camera.openedSettingsCount += 1;
    },
  };
  return camera;
}

function getMagnification(zoom: number): number {
  return 1 + zoom * (MAX_MAGNIFICATION - 1);
}

export function applyCameraControls(
  partialScene: Partial<SkinScene>,
  { zoom, isTorchOn }: CameraControls,
): SkinScene {
  const scene = { ...DEFAULT_SCENE, ...partialScene };
  const scale = getMagnification(zoom) / getMagnification(REFERENCE_ZOOM);
  return {
    ...scene,
    frameWidthMm: scene.frameWidthMm / scale,
    offset: [scene.offset[0] * scale, scene.offset[1] * scale],
    exposure: isTorchOn ? Math.max(scene.exposure, TORCH_EXPOSURE) : scene.exposure,
  };
}
