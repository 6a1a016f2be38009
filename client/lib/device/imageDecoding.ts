import { Image as ExpoImage } from "expo-image";
import type { ImageRef } from "expo-image-manipulator";
import { Image } from "react-native";

import { MAX_IMAGE_SIDE_PX, renderImage, type ImageSize } from "./imageRendering";

/** Returns an upright image whose sides are at most `MAX_IMAGE_SIDE_PX`. */
export async function decodeImage(uri: string): Promise<ImageRef> {
  const { width, height } = await readImageSize(uri);
  const isOversized = Math.max(width, height) > MAX_IMAGE_SIDE_PX;
  return isOversized ? decodeSubsampledImage(uri) : renderImage(uri);
}

/** Reads the header and decodes no pixels. */
function readImageSize(uri: string): Promise<ImageSize> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}

/**
 * The manipulator decodes every pixel, which takes 800 MB for 200 megapixels. expo-image subsamples
 * while it decodes, but always writes the result to its disk cache.
 */
async function decodeSubsampledImage(uri: string): Promise<ImageRef> {
  const subsampledImage = await ExpoImage.loadAsync(
    { uri },
    { maxWidth: MAX_IMAGE_SIDE_PX, maxHeight: MAX_IMAGE_SIDE_PX },
  );
  try {
    return await renderImage(subsampledImage);
  } finally {
    subsampledImage.release();
    await ExpoImage.clearDiskCache();
  }
}
