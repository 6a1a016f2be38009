import { PHOTO_SIZE_PX, THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import type { EncodedPhoto } from "@/types/photo";
import type { FileServices, ImageProcessor, ImageTransform, LoadedImage } from "@/types/services";

/** High enough that JPEG artifacts do not move the measurements. */
const JPEG_QUALITY = 0.92;

/** Passes the image to `action` and releases it afterwards. */
export async function consumeImage<Result>(
  pendingImage: Promise<LoadedImage>,
  action: (image: LoadedImage) => Promise<Result>,
): Promise<Result> {
  const image = await pendingImage;
  try {
    return await action(image);
  } finally {
    image.releaseMemory();
  }
}

export function renderJpeg(
  imageProcessor: ImageProcessor,
  image: LoadedImage,
  transform: ImageTransform,
  quality: number = JPEG_QUALITY,
): Promise<Uint8Array> {
  return consumeImage(imageProcessor.transformImage(image, transform), (result) =>
    imageProcessor.encodeJpeg(result, quality),
  );
}

/** Downscales a stored image. `path` must exist. */
export function renderStoredJpeg(
  { imageProcessor, fileStore }: FileServices,
  path: string,
  outputWidth: number,
  quality: number = JPEG_QUALITY,
): Promise<Uint8Array> {
  return consumeImage(imageProcessor.loadImage(fileStore.getUri(path)), (image) =>
    renderJpeg(imageProcessor, image, { outputWidth }, quality),
  );
}

/** `transform` must produce a square. */
export function encodePhoto(
  imageProcessor: ImageProcessor,
  image: LoadedImage,
  transform: Omit<ImageTransform, "outputWidth"> = {},
): Promise<EncodedPhoto> {
  const fullSizeTransform = { ...transform, outputWidth: PHOTO_SIZE_PX };
  return consumeImage(imageProcessor.transformImage(image, fullSizeTransform), async (square) => ({
    jpeg: await imageProcessor.encodeJpeg(square, JPEG_QUALITY),
    thumbnailJpeg: await renderJpeg(imageProcessor, square, { outputWidth: THUMBNAIL_SIZE_PX }),
  }));
}
