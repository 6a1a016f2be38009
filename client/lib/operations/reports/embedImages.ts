import { fromByteArray as encodeBase64 } from "base64-js";
import { delay, sumBy } from "es-toolkit";

import { hasIntactJpeg } from "@/lib/operations/storage/files";
import { consumeImage, renderJpeg } from "@/lib/operations/storage/images";
import { assertNotCancelled } from "@/lib/operations/storage/writeQueue";
import type { EmbeddedImage } from "@/lib/report/reportContent";
import { hasErrorCode } from "@/types/errors";
import type { ProgressListener } from "@/types/progress";
import type { FileServices, ImageProcessor, LoadedImage } from "@/types/services";

const MEBIBYTE = 1024 * 1024;
/** Android's WebView loads at most 20 MiB, after it has encoded the whole document as base64. */
export const MAX_REPORT_BYTE_COUNT = 14 * MEBIBYTE;
/** Leaves the rest to the markup and the font. */
const IMAGE_BYTE_BUDGET = 11 * MEBIBYTE;

const JPEG_QUALITY = 0.8;
const MIN_WIDTH_PX = 96;
/** A JPEG shrinks a little slower than its pixel count. */
const SHRINK_MARGIN = 0.9;

export interface BuildControl {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

export interface ImageRequest {
  path: string;
  /** The longer side, which a smaller file or a full budget reduces. */
  sidePx: number;
}

/**
 * Returns the `data:` URI of each request. Each image may use a part of the remaining `byteBudget`
 * in proportion to its area. One image is decoded at a time, which bounds the memory use.
 */
export async function embedImages(
  services: FileServices,
  requests: ImageRequest[],
  { onProgress, signal }: BuildControl,
  byteBudget: number = IMAGE_BYTE_BUDGET,
): Promise<Map<ImageRequest, EmbeddedImage>> {
  const images = new Map<ImageRequest, EmbeddedImage>();
  let remainingByteCount = byteBudget;
  let remainingArea = sumBy(requests, getArea);

  for (const request of requests) {
    onProgress?.({ completedCount: images.size, totalCount: requests.length });
    // Yields to the event loop, so that progress renders and Back responds between images.
    await delay(0);
    assertNotCancelled(signal);
    const maxByteCount = (remainingByteCount * getArea(request)) / remainingArea;
    const image = await embedImage(services, request, maxByteCount);
    images.set(request, image);
    remainingByteCount = Math.max(0, remainingByteCount - (image?.length ?? 0));
    remainingArea -= getArea(request);
  }
  return images;
}

function getArea({ sidePx }: ImageRequest): number {
  return sidePx ** 2;
}

async function embedImage(
  { fileStore, imageProcessor }: FileServices,
  { path, sidePx }: ImageRequest,
  maxByteCount: number,
): Promise<EmbeddedImage> {
  if (!(await hasIntactJpeg(fileStore, path))) return null;
  try {
    return await consumeImage(imageProcessor.loadImage(fileStore.getUri(path)), (image) => {
      const scale = Math.min(1, sidePx / Math.max(image.width, image.height));
      return renderDataUri(imageProcessor, image, Math.round(scale * image.width), maxByteCount);
    });
  } catch (error) {
    // One damaged file gets a placeholder, and must not block the whole report.
    if (hasErrorCode(error, "imageUnreadable")) return null;
    throw error;
  }
}

async function renderDataUri(
  imageProcessor: ImageProcessor,
  image: LoadedImage,
  outputWidth: number,
  maxByteCount: number,
): Promise<string> {
  const jpeg = await renderJpeg(imageProcessor, image, { outputWidth }, JPEG_QUALITY);
  const uri = `data:image/jpeg;base64,${encodeBase64(jpeg)}`;
  if (uri.length <= maxByteCount || outputWidth <= MIN_WIDTH_PX) return uri;

  const smallerWidth = outputWidth * SHRINK_MARGIN * Math.sqrt(maxByteCount / uri.length);
  const nextWidth = Math.max(MIN_WIDTH_PX, Math.floor(smallerWidth));
  return renderDataUri(imageProcessor, image, nextWidth, maxByteCount);
}
