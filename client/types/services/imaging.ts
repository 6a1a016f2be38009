import type { ImageProps } from "expo-image";

import type { PixelRect } from "../geometry";

/** `[a, b, c, d, e, f]` maps (x, y) to (a·x + c·y + e, b·x + d·y + f), as in CSS and SVG. */
export type AffineMatrix = [number, number, number, number, number, number];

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

export interface CollagePhoto {
  jpeg: Uint8Array;
  /** The square that shows the photo, in pixels of the collage. */
  frame: PixelRect;
  /** Maps the photo's unit square to the frame's unit square. */
  matrix: AffineMatrix;
}

/** One line, which ends in an ellipsis when it exceeds `box.width`. */
export interface CollageText {
  text: string;
  box: Omit<PixelRect, "height">;
  fontSize: number;
  color: string;
  align: "left" | "right";
}

export interface Collage {
  width: number;
  height: number;
  backgroundColor: string;
  photos: CollagePhoto[];
  texts: CollageText[];
}

export interface ImageProcessor {
  /** Applies the EXIF orientation. Rejects with `imageUnreadable`. */
  loadImage(uri: string): Promise<LoadedImage>;
  /** Returns a new image and leaves `image` usable. Writes nothing to disk. */
  transformImage(image: LoadedImage, transform: ImageTransform): Promise<LoadedImage>;
  /** Returns a JPEG without metadata. `quality` is 0–1. Rejects with `storageFull`. */
  encodeJpeg(image: LoadedImage, quality: number): Promise<Uint8Array>;
  /** Returns a JPEG without metadata. Rejects with `imageUnreadable`. */
  renderCollage(collage: Collage): Promise<Uint8Array>;
}
