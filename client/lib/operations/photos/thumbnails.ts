import { attempt } from "es-toolkit";

import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { hasIntactJpeg, type PhotoPaths } from "@/lib/operations/storage/files";
import { renderStoredJpeg } from "@/lib/operations/storage/images";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { ComparisonInput, RgbaImage } from "@/types/analysis";
import { hasErrorCode } from "@/types/errors";
import type { AnalyzedPhoto } from "@/types/photo";
import type { CoreServices, FileServices } from "@/types/services";

/** `image` is null when neither of the photo's files decodes. */
export async function loadComparisonInput(
  services: FileServices,
  photo: AnalyzedPhoto,
  pendingThumbnail?: Uint8Array,
): Promise<ComparisonInput> {
  return {
    image:
      pendingThumbnail === undefined
        ? await loadThumbnail(services, photo)
        : decodeJpeg(pendingThumbnail),
    measurement: photo.measurement,
    sizeReference: photo.sizeReference,
  };
}

/** Regenerates the 256 px copy. Returns false when the full-size file is missing or damaged too. */
export function repairThumbnail(services: CoreServices, photo: PhotoPaths): Promise<boolean> {
  return enqueueWrite(async () => {
    const thumbnailJpeg = await renderThumbnail(services, photo);
    if (thumbnailJpeg !== null)
      await services.fileStore.writeFile(photo.thumbnailPath, thumbnailJpeg);
    return thumbnailJpeg !== null;
  });
}

/** Falls back to downscaling the full-size file. */
async function loadThumbnail(services: FileServices, photo: PhotoPaths): Promise<RgbaImage | null> {
  const { fileStore } = services;
  if (await hasIntactJpeg(fileStore, photo.thumbnailPath)) {
    const storedJpeg = await fileStore.readFile(photo.thumbnailPath);
    const [, image] = attempt(() => decodeJpeg(storedJpeg));
    if (image !== null) return image;
  }
  const renderedJpeg = await renderThumbnail(services, photo);
  return renderedJpeg && decodeJpeg(renderedJpeg);
}

async function renderThumbnail(
  services: FileServices,
  { filePath }: PhotoPaths,
): Promise<Uint8Array | null> {
  if (!(await hasIntactJpeg(services.fileStore, filePath))) return null;
  try {
    return await renderStoredJpeg(services, filePath, THUMBNAIL_SIZE_PX);
  } catch (error) {
    if (hasErrorCode(error, "imageUnreadable")) return null;
    throw error;
  }
}
