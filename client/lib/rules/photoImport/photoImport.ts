import { isValid, parse } from "date-fns";

import { MAX_IMPORT_MEGAPIXELS, MIN_IMPORT_SIDE_PX } from "@/constants/thresholds";
import { AppError } from "@/types/errors";

/** A camera whose clock was never set writes 1970 or 1980. */
const MIN_PLAUSIBLE_YEAR = 1990;

export function assertImportableSize({ width, height }: { width: number; height: number }): void {
  const sizeText = `width=${width} height=${height}`;
  if (Math.min(width, height) < MIN_IMPORT_SIDE_PX) {
    throw new AppError("imageTooSmall", `short side is under ${MIN_IMPORT_SIDE_PX}: ${sizeText}`);
  }
  if (width * height > MAX_IMPORT_MEGAPIXELS * 1e6) {
    throw new AppError("imageTooLarge", `over ${MAX_IMPORT_MEGAPIXELS} megapixels: ${sizeText}`);
  }
}

/** Returns null for a missing, malformed or implausible value, so that the user is asked. */
export function parseExifDateTime(exifDateTime: string | null, now: Date): Date | null {
  if (exifDateTime === null) return null;
  // Some editors write other separators than EXIF's colons, or append a time zone.
  const digits = exifDateTime.replace(/\D/g, "").slice(0, "yyyyMMddHHmmss".length);
  const takenAt = parse(digits, "yyyyMMddHHmmss", now);
  const isPlausible =
    isValid(takenAt) && takenAt <= now && takenAt.getFullYear() >= MIN_PLAUSIBLE_YEAR;
  return isPlausible ? takenAt : null;
}

export function assertNotInFuture(takenAt: Date, now: Date): void {
  if (takenAt > now) {
    throw new AppError("dateInFuture", `takenAt=${takenAt.toISOString()} is after the clock time`);
  }
}
