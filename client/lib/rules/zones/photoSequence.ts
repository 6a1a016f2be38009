import { addMilliseconds, differenceInCalendarDays, max, parseISO } from "date-fns";
import { sortBy } from "es-toolkit";

import { getCalendarDay, setCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { ZonePhoto } from "@/types/zone";

type PhotoDates = Pick<ZonePhoto, "takenAt" | "takenOn">;

export function isDatedInFuture({ takenOn }: PhotoDates, now: Date): boolean {
  return takenOn > getCalendarDay(now);
}

/**
 * The dates of a photo that the phone's clock dates `clockTime`. It follows every stored photo even
 * if the clock is behind, because a search in the reverse order would miss a new mark.
 */
export function getCameraPhotoDates(photos: PhotoDates[], clockTime: Date): PhotoDates {
  return { takenAt: getTimeAfter(photos.at(-1), clockTime), takenOn: getCalendarDay(clockTime) };
}

/**
 * Orders a zone's photos after one was added, deleted or dated anew. A photo whose predecessor is
 * not the one in `storedPhotos` must be searched again.
 */
export function sequencePhotos(storedPhotos: ZonePhoto[], editedPhotos: ZonePhoto[]): ZonePhoto[] {
  const storedPredecessorIds = new Map(
    storedPhotos.map(({ id }, index) => [id, index === 0 ? null : storedPhotos[index - 1].id]),
  );
  const sequence: ZonePhoto[] = [];
  for (const photo of sortBy(editedPhotos, [({ takenAt }) => takenAt.getTime()])) {
    const predecessor = sequence.at(-1);
    const isSearchCurrent = storedPredecessorIds.get(photo.id) === predecessor?.id;
    const searchStatus = isSearchCurrent ? photo.searchStatus : "pending";
    sequence.push({
      ...photo,
      takenAt: getTimeAfter(predecessor, getDisplayedTime(photo)),
      searchStatus: predecessor === undefined ? "first" : searchStatus,
    });
  }
  return sequence;
}

/** Undoes the offset that `getCameraPhotoDates` added. A change of time zone moves a date by a day at most. */
function getDisplayedTime({ takenAt, takenOn }: PhotoDates): Date {
  const isOffset = differenceInCalendarDays(takenAt, parseISO(takenOn)) > 1;
  return isOffset ? setCalendarDay(takenAt, takenOn) : takenAt;
}

function getTimeAfter(predecessor: PhotoDates | undefined, time: Date): Date {
  return predecessor === undefined ? time : max([time, addMilliseconds(predecessor.takenAt, 1)]);
}
