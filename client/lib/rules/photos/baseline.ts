import { isPhotoUsable } from "@/lib/rules/attention/usability";
import type { Measurement } from "@/types/analysis";
import type { Spot } from "@/types/spot";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

type CandidatePhoto = Pick<TimelinePhoto, "id" | "measurement" | "isFileMissing">;

/** Ignores comparability, which describes the photo against the current baseline only. */
export function isUsableAsBaseline({
  measurement,
  isFileMissing,
}: Omit<CandidatePhoto, "id">): boolean {
  return !isFileMissing && isPhotoUsable({ measurement, comparison: null });
}

export function hasUsablePhoto(photos: { measurement: Measurement }[]): boolean {
  return photos.some(({ measurement }) =>
    isUsableAsBaseline({ measurement, isFileMissing: false }),
  );
}

/** The earliest suitable photo, which keeps the longest history. `photos` is oldest first. */
export function findBaselineCandidate(photos: TimelinePhoto[]): TimelinePhoto | null {
  return photos.find((photo) => !photo.isBaseline && isUsableAsBaseline(photo)) ?? null;
}

/**
 * The earliest usable photo that precedes the baseline, unless the user chose the baseline. Returns
 * the present baseline's id when there is none. `photos` is oldest first.
 */
export function getDefaultBaselineId(
  { baselinePhotoId, isBaselineChosen }: Pick<Spot, "baselinePhotoId" | "isBaselineChosen">,
  photos: CandidatePhoto[],
): string | null {
  if (isBaselineChosen) return baselinePhotoId;
  return (
    photos.find((photo) => photo.id === baselinePhotoId || isUsableAsBaseline(photo))?.id ?? null
  );
}

export interface BaselineOffer {
  cause: "olderPhoto" | "unusable" | "fileMissing";
  isAcceptedByDefault: boolean;
}

interface OfferedPhoto {
  takenAt: Date;
  /** Such a photo follows every stored photo, whatever `takenAt` is. */
  isDateFromClock: boolean;
  measurement: Measurement;
}

/** Whether an unsaved photo is offered as its spot's new baseline; null when it is not. */
export function getBaselineOffer(
  { spot, baseline, baselineDefect }: Pick<SpotDetail, "spot" | "baseline" | "baselineDefect">,
  { takenAt, isDateFromClock, measurement }: OfferedPhoto,
): BaselineOffer | null {
  if (baseline === null) return null;
  const isUsable = isUsableAsBaseline({ measurement, isFileMissing: false });
  if (!isDateFromClock && takenAt < baseline.takenAt) {
    return { cause: "olderPhoto", isAcceptedByDefault: isUsable && !spot.isBaselineChosen };
  }
  return isUsable && baselineDefect !== null
    ? { cause: baselineDefect, isAcceptedByDefault: false }
    : null;
}
