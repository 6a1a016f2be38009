import { parseISO } from "date-fns";

import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { CalendarDay } from "@/types/calendarDay";
import type { PhotoDate } from "@/types/photo";
import type { Visit } from "@/types/visit";

/** A visit that is dated after the clock counts for nothing. `visits` is oldest first. */
export function findLastVisit(visits: Visit[], now: Date): Visit | null {
  return visits.findLast(({ visitedAt }) => visitedAt <= now) ?? null;
}

export function findRemoval(visits: Visit[]): Visit | null {
  return visits.findLast(({ outcome }) => outcome === "removed") ?? null;
}

/** False for a photo that a wrong clock dated too early, because its true date is unknown. */
export function isBeforeVisit(photo: PhotoDate, photos: PhotoDate[], visit: Visit | null): boolean {
  if (visit === null || photo.takenAt > visit.visitedAt) return false;
  if (photo.conflictingPhotoId === null) return true;
  return !photos.some(
    ({ id, takenOn }) => id === photo.conflictingPhotoId && takenOn > photo.takenOn,
  );
}

/**
 * A visit of today follows everything that is stored. One of an earlier day precedes that day's
 * photos and symptoms, because the clinician may not have seen them.
 */
export function getVisitedAt(visitedOn: CalendarDay, now: Date): Date {
  return visitedOn >= getCalendarDay(now) ? now : parseISO(visitedOn);
}
