import { noop } from "es-toolkit";
import type { CameraView, PictureRef } from "expo-camera";
import type { ImageRef } from "expo-image-manipulator";
import pTimeout from "p-timeout";

import { AppError } from "@/types/errors";
import type { LoadedImage } from "@/types/services";

import {
  createLoadedImage,
  MAX_IMAGE_SIDE_PX,
  renderImage,
  renderTransformedImage,
} from "./imageRendering";

/** On Android, a capture that overlaps the unmount of the view never settles. */
export const CAPTURE_TIMEOUT_MS = 10_000;

export async function captureSquareImage(
  cameraView: CameraView,
  isSilent: boolean,
): Promise<LoadedImage> {
  const imagePromise = takeUprightPicture(cameraView, isSilent).then(cropCenterSquare);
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

/** iOS crops a picture to the aspect ratio of the view, but Android returns the whole frame. */
async function cropCenterSquare(image: ImageRef): Promise<ImageRef> {
  const side = Math.min(image.width, image.height);
  try {
    return await renderTransformedImage(image, {
      crop: {
        x: (image.width - side) / 2,
        y: (image.height - side) / 2,
        width: side,
        height: side,
      },
      outputWidth: Math.min(side, MAX_IMAGE_SIDE_PX),
    });
  } finally {
    image.release();
  }
}
