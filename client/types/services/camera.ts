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

export interface CameraHandle {
  /**
   * Returns the unmirrored center square that the preview shows. Calls run one at a time, and
   * reject with `cameraFailed` on a timeout or before `onReady`.
   */
  captureImage(options: { isSilent: boolean }): Promise<LoadedImage>;
}

/** The view must be square. Overlays are its siblings, not its children. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  zoom: number;
  isTorchOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}
