import { AppError } from "@/types/errors";
import type { AnalyzedPhoto } from "@/types/photo";

interface ImportIdentity {
  sourceHash: string | null;
  takenAt: Date | null;
  /** Of the cropped photo; null before it is measured. */
  luminance: number | null;
}

/**
 * Throws `photoDuplicate` if one of `photos` is the same picture. An import of version 1 has no
 * hash, and is recognized by its EXIF time or by a mean luminance that only equal pixels share.
 */
export function assertNotDuplicate(photos: AnalyzedPhoto[], identity: ImportIdentity): void {
  if (identity.sourceHash === null) return;
  const duplicate = photos.find(({ source, sourceHash, takenAt, measurement }) => {
    if (sourceHash !== null) return sourceHash === identity.sourceHash;
    const isSameTime = takenAt.getTime() === identity.takenAt?.getTime();
    return source === "library" && (isSameTime || measurement.luminance === identity.luminance);
  });
  if (duplicate !== undefined) {
    throw new AppError("photoDuplicate", `photoId=${duplicate.id} is the same picture`);
  }
}
