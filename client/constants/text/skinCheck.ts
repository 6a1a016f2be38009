import { formatCount } from "./formats";

export const SKIN_CHECK_TEXT = {
  formatDueCount: (count: number): string =>
    `${formatCount(count, "spot")} ${count === 1 ? "is" : "are"} due`,
  start: "Start a skin check",

  formatProgress: (position: number, count: number): string => `Spot ${position} of ${count}`,
  baseline: "Baseline",
  takePhoto: "Take photo",
  skip: "Skip",

  summaryTitle: "Skin check finished",
  formatSummary: (photographedCount: number, count: number): string =>
    `You photographed ${photographedCount} of ${formatCount(count, "spot")}.`,
  nothingPhotographed: "You took no photos this time.",
  formatWarningCount: (count: number): string => `Change measured in ${formatCount(count, "spot")}`,
  warningAdvice: "Take another photo to confirm, and consider seeing a clinician.",
  photographed: "Photographed",
  skipped: "Skipped, still due",
  revisitSkipped: "Go back to skipped spots",
  makeReport: "Make a report",

  emptyTitle: "No spots are due",
  emptyMessage: "A spot shows up here once its reminder date has passed.",
} as const;

export const SKIN_CHECK_TITLES = {
  SkinCheck: "Skin check",
} as const;
