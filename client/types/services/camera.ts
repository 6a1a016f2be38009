import type { Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { CameraFacing } from "@/types/photo";

import type { LoadedImage, PermissionStatus } from "./imaging";

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

/** "square" is the center of the sensor's frame, and "whole" is all of it, at 3:4. */
export type FrameShape = "square" | "whole";

export interface CameraHandle {
  /**
   * Returns what the preview shows, unmirrored. A square keeps the preview's orientation, and a
   * whole frame is upright however the phone is held. Calls run one at a time, and reject with
   * `cameraFailed` on a timeout or before `onReady`.
   */
  captureImage(options: { isSilent: boolean }): Promise<LoadedImage>;
}

/** The view must have the aspect ratio of `frameShape`. Overlays are its siblings, not its children. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  frameShape: FrameShape;
  facing: CameraFacing;
  zoom: number;
  isTorchOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
