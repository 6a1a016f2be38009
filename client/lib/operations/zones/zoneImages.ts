import { clamp } from "es-toolkit";

import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { ZONE_ANALYSIS_SIZE_PX } from "@/lib/analysis/zones/compareZonePhotos";
import { snapToMark } from "@/lib/analysis/zones/snapToMark";
import { hasIntactJpeg } from "@/lib/operations/storage/files";
import { consumeImage, renderJpeg } from "@/lib/operations/storage/images";
import type { RgbaImage } from "@/types/analysis";
import { hasErrorCode } from "@/types/errors";
import type { Point } from "@/types/geometry";
import type { EncodedPhoto } from "@/types/photo";
import type { FileServices, ImageProcessor, LoadedImage } from "@/types/services";
import type { ZonePhotoFile } from "@/types/zone";

const MAX_PHOTO_SIDE_PX = 3072;
const THUMBNAIL_SIDE_PX = 640;
/** Lower than for a close-up, because the search reads a much smaller copy. */
const JPEG_QUALITY = 0.85;
/** The side of the part of the analyzed image that `snapZoneTap` decodes. */
const SNAP_WINDOW_PX = 128;

export interface EncodedZonePhoto extends EncodedPhoto {
  aspectRatio: number;
}

function fitLongSide({ width, height }: LoadedImage, sidePx: number): number {
  return Math.round((width * sidePx) / Math.max(width, height));
}

/** Downscales `image` without cropping it. The JPEGs have no metadata. */
export async function encodeZonePhoto(
  imageProcessor: ImageProcessor,
  image: LoadedImage,
): Promise<EncodedZonePhoto> {
  function renderCopy(maxSidePx: number): Promise<Uint8Array> {
    const outputWidth = Math.min(image.width, fitLongSide(image, maxSidePx));
    return renderJpeg(imageProcessor, image, { outputWidth }, JPEG_QUALITY);
  }

  return {
    jpeg: await renderCopy(MAX_PHOTO_SIDE_PX),
    thumbnailJpeg: await renderCopy(THUMBNAIL_SIDE_PX),
    aspectRatio: image.width / image.height,
  };
}

/** Returns null for a file that is missing or does not decode. */
export async function loadAnalysisImage(
  { fileStore, imageProcessor }: FileServices,
  { filePath }: ZonePhotoFile,
): Promise<RgbaImage | null> {
  if (!(await hasIntactJpeg(fileStore, filePath))) return null;
  try {
    const jpeg = await consumeImage(imageProcessor.loadImage(fileStore.getUri(filePath)), (image) =>
      renderJpeg(imageProcessor, image, { outputWidth: fitLongSide(image, ZONE_ANALYSIS_SIZE_PX) }),
    );
    return decodeJpeg(jpeg);
  } catch (error) {
    if (hasErrorCode(error, "imageUnreadable")) return null;
    throw error;
  }
}

/** Returns the center of the mark within `snapRadius` of `tap`, or else `tap`. `snapRadius` is a fraction of the long side. */
export function snapZoneTap(
  { fileStore, imageProcessor }: FileServices,
  { filePath }: ZonePhotoFile,
  { tap, snapRadius }: { tap: Point; snapRadius: number },
): Promise<Point> {
  return consumeImage(imageProcessor.loadImage(fileStore.getUri(filePath)), async (image) => {
    const { width, height } = image;
    const windowFraction = SNAP_WINDOW_PX / ZONE_ANALYSIS_SIZE_PX;
    const side = Math.min(Math.round(Math.max(width, height) * windowFraction), width, height);
    const x = Math.round(clamp(tap[0] * width - side / 2, 0, width - side));
    const y = Math.round(clamp(tap[1] * height - side / 2, 0, height - side));
    const crop = { x, y, width: side, height: side };
    const jpeg = await renderJpeg(imageProcessor, image, { crop, outputWidth: SNAP_WINDOW_PX });
    const windowTap: Point = [(tap[0] * width - x) / side, (tap[1] * height - y) / side];
    const center = snapToMark(decodeJpeg(jpeg), windowTap, snapRadius / windowFraction);
    return center === null
      ? tap
      : [(x + center[0] * side) / width, (y + center[1] * side) / height];
  });
}
