import { noop } from "es-toolkit";
import type { CameraView, PictureRef } from "expo-camera";
import type { ImageRef } from "expo-image-manipulator";
import pTimeout from "p-timeout";

import { AppError } from "@/types/errors";
import type { CameraFacing } from "@/types/photo";
import type { ImageTransform, LoadedImage } from "@/types/services";

import {
  createLoadedImage,
  type ImageSize,
  MAX_IMAGE_SIDE_PX,
  renderImage,
  renderTransformedImage,
} from "./imageRendering";
import type { PhoneRotation } from "./usePhoneRotation";

/** On Android, a capture that overlaps the unmount of the view never settles. */
export const CAPTURE_TIMEOUT_MS = 10_000;

/** The rotation that turns an upright picture from the front camera back to the preview's. */
const MIRRORED_ROTATIONS = { 0: 0, 90: 270, 180: 180, 270: 90 } as const;

export async function captureFrame(
  cameraView: CameraView,
  isSilent: boolean,
  getTransform: (picture: ImageSize) => ImageTransform,
): Promise<LoadedImage> {
  const imagePromise = takeUprightPicture(cameraView, isSilent).then((picture) =>
    renderTransformedImage(picture, getTransform(picture)).finally(() => picture.release()),
  );
  try {
    return createLoadedImage(await pTimeout(imagePromise, { milliseconds: CAPTURE_TIMEOUT_MS }));
  } catch (error) {
    // An image that arrives after the timeout has no owner to release it.
    imagePromise.then((lateImage) => lateImage.release(), noop);
    throw new AppError("cameraFailed", `capture failed: ${String(error)}`, { cause: error });
  }
}

async function takeUprightPicture(cameraView: CameraView, isSilent: boolean): Promise<ImageRef> {
  // `exif` leaves Android's pixels unrotated, and `skipProcessing` never resolves with `pictureRef`.
  const picture = await cameraView.takePictureAsync({
    pictureRef: true,
    quality: 1,
    imageType: "jpg",
    shutterSound: !isSilent,
  });
  try {
    return await renderImage(picture);
  } finally {
    releasePicture(picture);
  }
}

/** Where expo-camera ignores `pictureRef`, it returns a plain object that holds no native memory. */
function releasePicture(picture: Partial<PictureRef>): void {
  picture.release?.();
}

/**
 * iOS crops a picture to the aspect ratio of the view, but Android returns the whole frame. The
 * rotation undoes `phoneRotation`, so that the ghost and the directions agree with the preview.
 */
export function getSquareTransform(
  picture: ImageSize,
  phoneRotation: PhoneRotation,
  facing: CameraFacing,
): ImageTransform {
  const isTransposed = phoneRotation % 180 !== 0;
  const width = isTransposed ? picture.height : picture.width;
  const height = isTransposed ? picture.width : picture.height;
  const side = Math.min(width, height);
  return {
    rotationDegrees: facing === "front" ? MIRRORED_ROTATIONS[phoneRotation] : phoneRotation,
    crop: { x: (width - side) / 2, y: (height - side) / 2, width: side, height: side },
    outputWidth: Math.min(side, MAX_IMAGE_SIDE_PX),
  };
}

export function getWholeTransform({ width, height }: ImageSize): ImageTransform {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  return { outputWidth: Math.floor(width * scale) };
}
