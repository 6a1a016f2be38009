import { difference } from "es-toolkit";

import type { DateAnomaly, PhotoDate } from "@/types/photo";

/**
 * Sorts one spot's photos oldest first. A photo with a `conflictingPhotoId` follows that photo,
 * whatever its date, so that a wrong clock cannot move a change into the past.
 */
export function sortPhotos<Dated extends PhotoDate>(photos: Dated[]): Dated[] {
  const photosByDate = [...photos].sort((first, second) => +first.takenAt - +second.takenAt);
  const displacedPhotos = photosByDate.filter((photo) => findConflictingPhoto(photo, photos));
  if (displacedPhotos.length === 0) return photosByDate;

  // A conflicting photo is always dated later, so the recursion ends.
  function listWithSuccessors(photo: Dated): Dated[] {
    const successors = displacedPhotos.filter(
      ({ conflictingPhotoId }) => conflictingPhotoId === photo.id,
    );
    return [photo, ...successors.flatMap(listWithSuccessors)];
  }

  return difference(photosByDate, displacedPhotos).flatMap(listWithSuccessors);
}

/** The `conflictingPhotoId` of a photo that the clock dates `takenAt`. `photos` is sorted. */
export function getConflictingPhotoId(photos: PhotoDate[], takenAt: Date): string | null {
  return photos.filter((photo) => photo.takenAt > takenAt).at(-1)?.id ?? null;
}

export function getDateAnomaly(
  photo: PhotoDate,
  photos: PhotoDate[],
  now: Date,
): DateAnomaly | null {
  if (photo.takenAt > now) return "future";
  const conflictingPhoto = findConflictingPhoto(photo, photos);
  // A conflicting photo that is dated after the clock has the wrong date itself.
  if (conflictingPhoto === undefined || conflictingPhoto.takenAt > now) return null;
  return photo.takenOn < conflictingPhoto.takenOn ? "backdated" : null;
}

/**
 * The index of the last photo of `series` that is not dated after the clock. If all are, the clock
 * is behind, and the result is the last index.
 */
export function getLatestIndex(series: PhotoDate[], now: Date): number {
  const index = series.findLastIndex(({ takenAt }) => takenAt <= now);
  return index === -1 ? series.length - 1 : index;
}

/** Returns undefined once the conflicting photo is deleted, or no longer dated later. */
function findConflictingPhoto(photo: PhotoDate, photos: PhotoDate[]): PhotoDate | undefined {
  if (photo.conflictingPhotoId === null) return undefined;
  return photos.find(
    ({ id, takenAt }) => id === photo.conflictingPhotoId && takenAt > photo.takenAt,
  );
}
