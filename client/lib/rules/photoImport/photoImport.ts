import { isValid, min, parse, setHours } from "date-fns";

import { MAX_IMPORT_MEGAPIXELS, MIN_IMPORT_SIDE_PX } from "@/constants/thresholds";
import { AppError } from "@/types/errors";
import type { PickedPhoto } from "@/types/services";

/** A camera whose clock was never set writes 1970 or 1980. */
const MIN_PLAUSIBLE_YEAR = 1990;

export const MAX_IMPORT_PHOTO_COUNT = 50;

/** A year, month and day with one kind of separator, and no other digits than a time after it. */
const FILE_NAME_DATE_PATTERN = /(?:^|\D)(\d{4})([-_.]?)(\d{2})\2(\d{2})(?:\d{6}|\d{9})?(?!\d)/;
/** A date from a file's name gets this hour, which is on the same day in the most time zones. */
const NOON_HOUR = 12;

export interface ImportDate {
  /** Null when the file has no usable date. */
  takenAt: Date | null;
  /** `takenAt` is only proposed, because a messenger names a file after the day it was sent. */
  isDateFromFileName: boolean;
}

export function getImportDate(
  { exifDateTime, fileName }: Pick<PickedPhoto, "exifDateTime" | "fileName">,
  now: Date,
): ImportDate {
  const exifDate = parseExifDateTime(exifDateTime, now);
  const takenAt = exifDate ?? parseFileNameDate(fileName, now);
  return { takenAt, isDateFromFileName: exifDate === null && takenAt !== null };
}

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
  return isPlausibleDate(takenAt, now) ? takenAt : null;
}

/** Reads names such as `IMG-20240203-WA0001.jpg` and `signal-2024-02-03-101530.jpg`. */
export function parseFileNameDate(fileName: string | null, now: Date): Date | null {
  const match = FILE_NAME_DATE_PATTERN.exec(fileName ?? "");
  if (match === null) return null;
  const [, year, , month, day] = match;
  const startOfDay = parse(`${year}${month}${day}`, "yyyyMMdd", now);
  return isPlausibleDate(startOfDay, now) ? min([setHours(startOfDay, NOON_HOUR), now]) : null;
}

function isPlausibleDate(date: Date, now: Date): boolean {
  return isValid(date) && date <= now && date.getFullYear() >= MIN_PLAUSIBLE_YEAR;
}

export function assertNotInFuture(takenAt: Date, now: Date): void {
  if (takenAt > now) {
    throw new AppError("dateInFuture", `takenAt=${takenAt.toISOString()} is after the clock time`);
  }
}
