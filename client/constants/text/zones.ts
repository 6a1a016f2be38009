import { z } from "zod";

import type { CalendarDay } from "@/types/calendarDay";
import { MAX_LABEL_LENGTH } from "@/types/spot";
import type { ZonePhoto } from "@/types/zone";

import { formatCount, formatDate } from "./formats";

const CANNOT_UNDO = "This cannot be undone.";

export const ZONE_TITLES = {
  NewZone: "Add an area",
  EditZone: "Edit area",
  ZoneCompare: "Compare",
  SpotLocation: "Location",
} as const;

export const ZONE_LIST_TEXT = {
  purpose: "Wide photos help you notice new spots.",
  emptyTitle: "Notice new spots",
  emptyMessage:
    "Take a wide photo of an area now. Next time, Dapple lines up the two and points at marks that it cannot find in the first.",
  addZone: "Add an area",
  suggestionsHeading: "Not photographed yet",
  noPhotos: "No photos yet",
  overdue: "Overdue",
  formatAddSuggestion: (name: string): string => `Add ${name}`,
} as const;

/** Null for a status that needs no mention in a list. */
export const PHOTO_STATUS_TEXT: Record<ZonePhoto["searchStatus"], string | null> = {
  first: null,
  aligned: null,
  pending: "Not searched",
  unaligned: "Not compared",
};

export const ZONE_FORM_TEXT = {
  chooseMessage: "Start with skin that you cannot easily see, such as your back.",
  customZone: "Another area",
  poseTitle: "How to pose",
  generalPose: "Fill the frame with skin, in even light.",
  name: "Name",
  namePlaceholder: "e.g. Left shoulder",
  nameRequired: "Give this area a name.",
  nameTooLong: `Use ${MAX_LABEL_LENGTH} characters or fewer.`,
  bodyAreaRequired: "Choose the part of the body.",
} as const;

export const ZONE_TEXT = {
  subtitle: "Skin area",
  tapHint: "Pinch to zoom. Tap any spot to track it.",
  emptyTitle: "No photos yet",
  takeFirstPhoto: "Take first photo",
  newPhoto: "New photo",
  compare: "Compare",
  trackedHeading: "Tracked here",
  photosHeading: "Photos",
  moreActions: "More actions",
  edit: "Edit name and reminder",
  changeDate: "Change this photo's date",
  dateTitle: "Date taken",
  dateChanged: "Date changed",
  deletePhoto: "Delete this photo",
  deleteZone: "Delete area",
  deleteConfirm: "Delete",
  photoDeleted: "Photo deleted",
  zoneDeleted: "Area deleted",
  missingTitle: "This photo is missing",
  missingMessage: "Its file is no longer on this phone. Restore a backup, or take a new photo.",
  reminder: "Reminder",
  formatNextReminder: (date: string): string => `Next photo ${date}`,
  formatPhotoLabel: (date: string): string => `Photo of ${date}`,
  formatUnlocatedCount: (count: number): string =>
    `${formatCount(count, "spot")} could not be placed on this photo. Open a spot to set its location.`,
  deletePhotoTitle: "Delete this photo?",
  formatDeleteZoneTitle: (name: string): string => `Delete “${name}”?`,
  formatDeletePhotoMessage: (date: string, markCount: number): string =>
    `This removes the photo of ${date}, the spot locations on it, and any saved reports that show it.${formatLostMarks(markCount)} ${CANNOT_UNDO}`,
  formatDeleteZoneMessage: (photoCount: number, markCount: number): string =>
    photoCount === 0
      ? "It has no photos."
      : `This removes the area with its ${formatCount(photoCount, "photo")}, and any saved reports that show one.${formatLostMarks(markCount)} Its spots stay, without a location. ${CANNOT_UNDO}`,
} as const;

function formatLostMarks(markCount: number): string {
  return markCount === 0
    ? ""
    : ` You also lose ${formatCount(markCount, "mark")} that you have not checked.`;
}

export const ZONE_CAPTURE_TEXT = {
  followUpTip: "Match the earlier pose, distance and light.",
  previewLabel: "The new photo",
  previewTip: "Check that the skin is sharp and evenly lit.",
  retake: "Retake",
  chooseDate: "Choose when it was taken",
  dateRequired: "This photo has no date. Choose when it was taken.",
  duplicateTitle: "Already in this area",
  duplicateMessage: "This area already has that picture. Choose another one.",
  formatClockConflict: (clockDay: CalendarDay, photoDay: CalendarDay): string =>
    `It says ${formatDate(clockDay)}, but this area already has a photo dated ${formatDate(photoDay)}. This photo counts as the newer one.`,
  formatOlderPhoto: (photoDay: CalendarDay): string =>
    `This is older than the photo of ${formatDate(photoDay)}, so it takes its place earlier in the history.`,
} as const;

export const ZONE_COMPARE_TEXT = {
  earlier: "Earlier",
  later: "Later",
  formatChangeLabel: (caption: string): string => `${caption}, choose another photo`,
  formatPickerTitle: (date: string): string => `Compare with ${date}`,
  aligning: "Lining up the photos…",
  linked: "Pinch to zoom. Both photos follow.",
  unlinked:
    "These photos do not line up, so each one zooms by itself. The pose, distance or light may differ too much.",
  failed: "These photos could not be lined up just now, so each one zooms by itself.",
  fileMissing: "A photo's file is no longer on this phone.",
  tooFewTitle: "Nothing to compare yet",
  tooFewMessage: "This area needs two photos.",
} as const;

export const SPOT_LOCATION_TEXT = {
  title: "Location",
  imageLabel: "Area photo with the spot marked",
  unmarkedImageLabel: "Area photo without a marker",
  purpose: "Mark this spot on a wide photo, so that you can tell it from its neighbors.",
  add: "Mark it on a photo",
  openZone: "Open the skin area",
  move: "Move marker",
  chooseZone: "Skin area",
  emptyTitle: "Show where this spot is",
  emptyMessage:
    "Take a wide photo of the skin around it, then mark the spot. Other spots can share that photo.",
  formatPlaceHint: (label: string): string => `Tap “${label}” in the photo. Pinch to zoom.`,
  moveHint: "Tap to move the marker. Pinch to zoom.",
  remove: "Remove",
  saved: "Location saved",
  removed: "Location removed",
} as const;

export const REMOVE_LOCATION_TEXT = {
  title: "Remove this spot's location?",
  message: "The marker is removed from every photo. The photos stay.",
  confirmLabel: "Remove location",
} as const;

/** The zod error map of the zone form. */
export function getZoneValidationText({ path, code }: z.core.$ZodRawIssue): string {
  if (path?.at(-1) === "bodyArea") return ZONE_FORM_TEXT.bodyAreaRequired;
  return code === "too_big" ? ZONE_FORM_TEXT.nameTooLong : ZONE_FORM_TEXT.nameRequired;
}
