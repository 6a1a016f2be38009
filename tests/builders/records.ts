import { createPhotoPaths } from "@/lib/operations/storage/files";
import { getCalendarDay } from "@/lib/rules/photos/calendarDays";
import type { Photo } from "@/types/photo";
import type { Spot } from "@/types/spot";

export function buildSpotRecord(fields: Partial<Spot> & Pick<Spot, "id" | "createdAt">): Spot {
  return {
    spotNumber: 1,
    label: "Left shoulder mole",
    bodyArea: "upperBack",
    side: "left",
    notes: "",
    reminderMonths: 3,
    pin: null,
    status: "active",
    baselinePhotoId: null,
    isBaselineChosen: false,
    selfCheckedAt: null,
    remeasuredWarning: null,
    updatedAt: fields.createdAt,
    ...fields,
  };
}

export function buildPhotoRecord(
  fields: Partial<Photo> & Pick<Photo, "id" | "spotId" | "takenAt">,
): Photo {
  return {
    takenOn: getCalendarDay(fields.takenAt),
    conflictingPhotoId: null,
    ...createPhotoPaths(fields.id),
    shotPath: null,
    edits: null,
    sourceHash: null,
    widthPx: 1024,
    source: "camera",
    note: "",
    cameraZoom: 0.25,
    isTorchOn: false,
    cameraFacing: "back",
    cropFraction: 1,
    sizeReference: null,
    ...fields,
  };
}
