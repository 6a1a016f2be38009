import { toByteArray as decodeBase64 } from "base64-js";
import { SaveFormat, type ImageRef, type SaveOptions } from "expo-image-manipulator";

import { AppError } from "@/types/errors";
import type { ImageProcessor } from "@/types/services";

import { flattenTransparency } from "./flattenTransparency";
import { renderCollage } from "./imageCollage";
import { decodeImage } from "./imageDecoding";
import {
  createLoadedImage,
  getImageRef,
  renderImage,
  renderTransformedImage,
} from "./imageRendering";
import { mapDiskFullError } from "./storageErrors";
import type { UriFiles } from "./uriFiles";

const MIME_TYPES_WITH_ALPHA = ["image/png", "image/webp", "image/gif"];

export function createImageProcessor(uriFiles: UriFiles): ImageProcessor {
  /** On a full disk, Android truncates the saved file without an error. Its base64 is complete. */
  async function encodeBase64(image: ImageRef, options: SaveOptions): Promise<string> {
    const result = await mapDiskFullError(() => image.saveAsync({ ...options, base64: true }));
    await uriFiles.deleteFile(result.uri);
    if (!result.base64) throw new Error(`saveAsync returned no base64 for uri=${result.uri}`);
    return result.base64;
  }

  async function decodeOpaqueImage(uri: string): Promise<ImageRef> {
    const mimeType = await uriFiles.getMimeType(uri);
    const image = await decodeImage(uri);
    if (!MIME_TYPES_WITH_ALPHA.includes(mimeType)) return image;
    try {
      const pngBase64 = await encodeBase64(image, { format: SaveFormat.PNG });
      return await renderImage(flattenTransparency(pngBase64));
    } finally {
      image.release();
    }
  }

  return {
    async loadImage(uri) {
      try {
        return createLoadedImage(await decodeOpaqueImage(uri));
      } catch (error) {
        if (error instanceof AppError) throw error;
        throw new AppError("imageUnreadable", `cannot decode uri=${uri}`, { cause: error });
      }
    },
    async transformImage(image, transform) {
      return createLoadedImage(await renderTransformedImage(getImageRef(image), transform));
    },
    async encodeJpeg(image, quality) {
      const options = { format: SaveFormat.JPEG, compress: quality };
      return decodeBase64(await encodeBase64(getImageRef(image), options));
    },
    renderCollage,
  };
}
