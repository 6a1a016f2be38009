export const PHOTO_DETAIL_TEXT = {
  formatPhotoLabel: (spotLabel: string, date: string): string => `${spotLabel}, ${date}`,
  outline: "Outline",
  contourLabel: "Outline of the spot",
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
