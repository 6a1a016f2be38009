import type { ImageProps } from "expo-image";
import type { Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { PixelRect } from "../geometry";
import type { CameraFacing } from "../photo";

export type PermissionStatus = "granted" | "denied" | "undetermined";

/** An upright, decoded image in memory. Its owner must call `releaseMemory` once. */
export interface LoadedImage {
  width: number;
  height: number;
  /** For the `source` prop of expo-image. */
  source: ImageProps["source"];
  releaseMemory(): void;
}

/** The steps apply in the order listed. */
export interface ImageTransform {
  /** Clockwise. */
  rotationDegrees?: 0 | 90 | 180 | 270;
  /** In pixels of the rotated image. */
  crop?: PixelRect;
  /** Resizes to this width and keeps the aspect ratio. */
  outputWidth?: number;
}

export interface ImageProcessor {
  /** Applies the EXIF orientation. Rejects with `imageUnreadable`. */
  loadImage(uri: string): Promise<LoadedImage>;
  /** Returns a new image and leaves `image` usable. Writes nothing to disk. */
  transformImage(image: LoadedImage, transform: ImageTransform): Promise<LoadedImage>;
  /** Returns a JPEG without metadata. `quality` is 0–1. Rejects with `storageFull`. */
  encodeJpeg(image: LoadedImage, quality: number): Promise<Uint8Array>;
}

export interface PickedPhoto {
  uri: string;
  /** 0 when the picker could not read the dimensions. */
  width: number;
  height: number;
  /** EXIF `DateTimeOriginal` as written in the file: `YYYY:MM:DD HH:MM:SS`, local time. */
  exifDateTime: string | null;
  /** Deletes the picker's copy, which still holds the original's GPS data. */
  deleteCopy(): Promise<void>;
}

export interface PhotoPicker {
  /** Resolves to null on cancel. Rejects with `imageUnreadable`. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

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
