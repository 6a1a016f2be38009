import type { ZonePhotoRecord } from "@/lib/backup/records/zone";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { Spot } from "@/types/spot";
import type { Zone, ZonePhoto } from "@/types/zone";

/** The zone that holds a spot's only wide photo, with the ids and dates that the migration gives it. */
export function buildLocationZone(
  {
    id,
    label,
    bodyArea,
    side,
    createdAt,
    updatedAt,
  }: Pick<Spot, "id" | "label" | "bodyArea" | "side" | "createdAt" | "updatedAt">,
  photo: Pick<ZonePhoto, "id" | "aspectRatio">,
): { zone: Zone; photo: ZonePhotoRecord["photo"] } {
  return {
    zone: {
      id,
      name: label,
      bodyArea,
      side,
      reminderMonths: 0,
      suggestionId: null,
      selfCheckedAt: null,
      createdAt,
      updatedAt,
    },
    photo: {
      ...photo,
      takenAt: updatedAt,
      takenOn: getCalendarDay(updatedAt),
      searchStatus: "first",
    },
  };
}
