import type { CalendarDay } from "@/types/calendarDay";

import { formatCount, formatDate, formatDecimal, formatMillimeters } from "./formats";

export const PHOTO_DETAIL_TEXT = {
  formatPhotoLabel: (spotLabel: string, date: string): string => `${spotLabel}, ${date}`,
  outline: "Outline",
  contourLabel: "Outline of the spot",
  earlierPhoto: "Earlier photo",
  laterPhoto: "Later photo",
  formatPosition: (photoNumber: number, photoCount: number): string =>
    `Photo ${photoNumber} of ${photoCount}`,
  measuringAgain: "Measuring again",
  traceTitle: "The outline is uncertain",
  traceMessage: "Tap the spot or trace around it, and Dapple measures the photo again.",
  trace: "Trace the outline",
  unalignedTitle: "Does not match the baseline",
  unalignedMessage:
    "Crop it to the same skin as the baseline, or check that it shows the same spot.",
  cropToMatch: "Crop to match",
  date: "Date taken",
  note: "Note",
  notePlaceholder: "Add a note",
  saveChanges: "Save changes",
  saved: "Changes saved",
  beforeBaseline: "This photo is older than the baseline, so it does not count toward the level.",

  missingTitle: "This photo's file is missing",
  missingMessage:
    "Its date, note and measurements are still here. A backup can put the file back, or you can delete the record.",
  deleteRecord: "Delete record",

  setBaseline: "Set as baseline",
  setBaselineTitle: "Make this the baseline?",
  setBaselineMessage: "Every photo of this spot will be compared with this one.",
  unclearBaselineWarning: "This photo is unclear, so changes could not be measured against it.",
  setBaselineConfirm: "Set baseline",
  baselineSet: "Baseline changed",
  comparing: "Comparing photos again",

  deletePhoto: "Delete photo",
  deleteConfirm: "Delete",
  deleteTitle: "Delete this photo?",
  deleteMessage: "Saved reports that include it are deleted too. This cannot be undone.",
  deleteBaselineTitle: "Delete the baseline?",
  deleted: "Photo deleted",
} as const;

export const MOVE_PHOTO_TEXT = {
  action: "Move to another spot",
  wrongSpot: "Wrong spot?",
  pickerTitle: "Which spot is it?",
  formatSpotSubtitle: (spotNumber: number, photoCount: number): string =>
    `Spot ${spotNumber} · ${formatCount(photoCount, "photo")}`,
  noOtherSpots: "No other spot takes photos now. Add one for this photo.",
  newSpot: "New spot",
  confirmTitle: "Move this photo?",
  confirmMessage: "Saved reports that include it are deleted.",
  confirm: "Move",
  moved: "Photo moved",
} as const;

export const SCALE_CONFLICT_TEXT = {
  title: "The scales disagree",
  message:
    "A coin or length may be marked wrongly, so millimeters are hidden. Choose the size that the spot had in its baseline photo, or edit a photo's scale.",
  formatChoice: (diameterMm: number, day: CalendarDay): string =>
    `${formatMillimeters(diameterMm)}, from ${formatDate(day)}`,
  resolved: "Sizes updated",
  draftMessage:
    "This scale differs from the spot's other one by over 15%. Check the coin or length, or save and then choose the right one.",
} as const;

export const STORAGE_USAGE_TEXT = {
  title: "Space used",
  subtitle: "Photos, their uncropped originals, and reports",
  formatByteCount: (byteCount: number): string =>
    byteCount < 1e9
      ? `${formatDecimal(byteCount / 1e6, byteCount < 1e7 ? 1 : 0)} MB`
      : `${formatDecimal(byteCount / 1e9, 1)} GB`,
} as const;
