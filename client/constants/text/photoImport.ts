import { formatCount, formatTruncated } from "./formats";

export const PHOTO_IMPORT_TEXT = {
  title: "Import photos",
  formatTitle: (photoCount: number): string => `Import ${formatCount(photoCount, "photo")}`,
  emptyTitle: "Bring in older photos",
  formatEmptyMessage: (limit: number): string =>
    `Choose up to ${limit} photos of this spot. Dapple dates, crops and measures each one.`,
  choosePhotos: "Choose photos",
  formatProgress: (photoNumber: number, photoCount: number): string =>
    `Measuring photo ${photoNumber} of ${photoCount}`,
  formatSummary: (savedCount: number): string =>
    savedCount === 0
      ? "No photo is saved yet."
      : `${formatCount(savedCount, "photo")} saved and sorted by date. Tap one to check its crop and outline.`,
  formatOmitted: (omittedCount: number, limit: number): string =>
    `One import holds ${limit} photos, so ${omittedCount} of those you chose did not come in. Import them next.`,

  waiting: "Waiting",
  noDate: "No date",
  noDateHint: "Choose when it was taken",
  setDate: "Set date",
  formatSetDateLabel: (name: string): string => `Set date of ${name}`,
  formatMissingDates: (photoCount: number): string =>
    `${formatCount(photoCount, "photo")} ${photoCount === 1 ? "needs" : "need"} a date`,
  formatUnnamedFile: (photoNumber: number): string => `Photo ${photoNumber}`,
  skipped: "Skipped",
  declined: "You chose to skip it",
  removed: "No longer in this spot",
  baseline: "Baseline",
  baselineHint: "Start of the comparison",
  notCounted: "Not counted",
  beforeBaseline: "Older than the baseline",
  dateFromFileName: "Dated by file name",
  formatAreaChange: (relativeAreaPct: number): string =>
    Math.abs(relativeAreaPct) < 1
      ? "Same size"
      : `${formatTruncated(Math.abs(relativeAreaPct), 0)}% ${relativeAreaPct > 0 ? "larger" : "smaller"}`,

  confirmTitle: "Import this photo?",
  confirm: "Import anyway",
  skip: "Skip it",
} as const;

export const STOP_IMPORT_TEXT = {
  title: "Leave the import?",
  message: "The photos that are saved stay. The others are not imported.",
  confirmLabel: "Leave",
  cancelLabel: "Keep importing",
} as const;
