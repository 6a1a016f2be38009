import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import type { PhotoPaths } from "@/lib/operations/storage/files";
import { renderStoredJpeg } from "@/lib/operations/storage/images";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { ComparisonInput } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";
import type { CoreServices, FileServices } from "@/types/services";

/** Falls back to downscaling the full-size file. Returns null when both files are missing. */
async function readThumbnailJpeg(
  services: FileServices,
  { filePath, thumbnailPath }: PhotoPaths,
): Promise<Uint8Array | null> {
  const { fileStore } = services;
  if (await fileStore.hasFile(thumbnailPath)) return fileStore.readFile(thumbnailPath);
  if (!(await fileStore.hasFile(filePath))) return null;
  return renderStoredJpeg(services, filePath, THUMBNAIL_SIZE_PX);
}

export async function loadComparisonInput(
  services: FileServices,
  photo: AnalyzedPhoto,
  pendingThumbnail?: Uint8Array,
): Promise<ComparisonInput> {
  const thumbnailJpeg = pendingThumbnail ?? (await readThumbnailJpeg(services, photo));
  return {
    image: thumbnailJpeg === null ? null : decodeJpeg(thumbnailJpeg),
    measurement: photo.measurement,
    sizeReference: photo.sizeReference,
  };
}

/** Regenerates the 256 px copy. Returns false when the full-size file is missing too. */
export function repairThumbnail(services: CoreServices, photo: PhotoPaths): Promise<boolean> {
  return enqueueWrite(async () => {
    if (!(await services.fileStore.hasFile(photo.filePath))) return false;
    const thumbnailJpeg = await renderStoredJpeg(services, photo.filePath, THUMBNAIL_SIZE_PX);
    await services.fileStore.writeFile(photo.thumbnailPath, thumbnailJpeg);
    return true;
  });
}
