import { clamp } from "es-toolkit";
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import type { PixelRect } from "@/types/geometry";
import type { ImageTransform, LoadedImage } from "@/types/services";

/** Android throws when it draws a bitmap over 100 MB. A square of this side takes 67 MB. */
export const MAX_IMAGE_SIDE_PX = 4096;

export type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns a new upright image, which the caller must release. */
export async function renderImage(
  source: ImageSource,
  addSteps?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    addSteps?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export function renderTransformedImage(
  image: ImageRef,
  { rotationDegrees = 0, crop, outputWidth }: ImageTransform,
): Promise<ImageRef> {
  const isTransposed = rotationDegrees % 180 !== 0;
  const rotatedSize = isTransposed ? { width: image.height, height: image.width } : image;
  const cropRect = crop && clampCrop(crop, rotatedSize);
  const resizeSteps = outputWidth
    ? getResizeSteps(cropRect ?? rotatedSize, Math.ceil(outputWidth))
    : [];

  return renderImage(image, (context) => {
    if (rotationDegrees !== 0) context.rotate(rotationDegrees);
    if (cropRect) {
      const { x, y, width, height } = cropRect;
      context.crop({ originX: x, originY: y, width, height });
    }
    for (const size of resizeSteps) context.resize(size);
  });
}

/**
 * Android resizes in one bilinear pass, which aliases beyond a factor of 2 and inflates the
 * sharpness score. Each step therefore shrinks by at most 2.
 */
export function getResizeSteps(inputSize: ImageSize, outputWidth: number): ImageSize[] {
  const widths: number[] = [];
  for (let width = outputWidth; width < inputSize.width; width *= 2) {
    widths.unshift(width);
  }
  if (outputWidth > inputSize.width) widths.push(outputWidth);

  const aspectRatio = inputSize.width / inputSize.height;
  return widths.map((width) => ({ width, height: Math.max(1, Math.round(width / aspectRatio)) }));
}

/** Android throws for a rectangle that exceeds the image, and iOS expands a fractional one. */
function clampCrop(crop: PixelRect, imageSize: ImageSize): PixelRect {
  const width = clamp(Math.round(crop.width), 1, imageSize.width);
  const height = clamp(Math.round(crop.height), 1, imageSize.height);
  return {
    x: clamp(Math.round(crop.x), 0, imageSize.width - width),
    y: clamp(Math.round(crop.y), 0, imageSize.height - height),
    width,
    height,
  };
}

export function createLoadedImage(image: ImageRef): LoadedImage {
  return {
    width: image.width,
    height: image.height,
    source: image,
    releaseMemory: () => image.release(),
  };
}

/** `image` must come from `createLoadedImage`. */
export function getImageRef(image: LoadedImage): ImageRef {
  return image.source as ImageRef;
}
