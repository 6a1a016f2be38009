import { compact, countBy } from "es-toolkit";

import type { AttentionStatus } from "@/types/attention";
import type { CalendarDay } from "@/types/calendarDay";
import type { FindingKind, ItemReference, StepOutcome } from "@/types/skinCheck";

import { formatCount, formatDate, formatDecimal } from "./formats";

/** "5 spots and 2 areas" */
export function formatItemCounts(items: ItemReference[]): string {
  const counts = countBy(items, ({ kind }) => kind);
  return compact([
    counts.spot && formatCount(counts.spot, "spot"),
    counts.zone && formatCount(counts.zone, "area"),
  ]).join(" and ");
}

/** "5 spots and 2 areas are due" */
export function formatDueItems(items: ItemReference[]): string {
  return `${formatItemCounts(items)} ${items.length === 1 ? "is" : "are"} due`;
}

export const SKIN_CHECK_CARD_TEXT = {
  formatContinue: (completeCount: number, count: number): string =>
    `Continue: ${completeCount} of ${count} done`,
  seeSummary: "See your summary",
  nothingDue: "Nothing is due. Check everything",
} as const;

export const SKIN_CHECK_START_TEXT = {
  nothingDue: "Nothing is due",
  message: "Go from head to foot, one at a time. You can stop and continue later.",
  tips: [
    { icon: "sun", text: "Find bright, even light." },
    { icon: "users", text: "Use a mirror or a helper for your back." },
    { icon: "plus-circle", text: "Look at the skin in between. Tap + to add a spot." },
  ],
  checkDue: "Check what is due",
  formatCheckAll: (count: number): string => `Check everything (${formatDecimal(count, 0)})`,
  addFirstSpot: "Add spot",
  emptyTitle: "Nothing to check yet",
  emptyMessage: "Add a spot or a skin area, and a skin check takes you through them.",
} as const;

export const SKIN_CHECK_TEXT = {
  addSpot: "Add a spot",
  formatProgress: (position: number, count: number): string => `Step ${position} of ${count}`,
  previousStep: "Previous step",
  finishEarly: "Finish",
  finishEarlyLabel: "Finish and skip the rest",
  zone: "Skin area",
  noPhotos: "No photos yet",
  overdue: "Overdue",
  formatPhotoLabel: (day: CalendarDay): string => `Latest photo, ${formatDate(day)}`,
  today: "Today",

  takePhoto: "Take photo",
  takeAnother: "Take another",
  selfCheck: "Looked, no change",
  skip: "Skip",
  next: "Next",
  undo: "Undo",
} as const;

export const STEP_RESULT_TEXT = {
  saved: "Photo saved",
  spotTitles: {
    elevated: "Change measured",
    moderate: "Change measured",
    unavailable: "This photo could not be measured",
    sizeUnchecked: "Size not checked",
    baselineOnly: "Photo saved",
    low: "Photo saved",
  } satisfies Record<AttentionStatus, string>,
  repeatedWarningAdvice: "Consider showing this spot to a clinician.",
  selfChecked: "You looked and saw no change",
  selfCheckedMessage: "This is your own note. Nothing was measured.",
  formatNextReminder: (date: Date): string => `The next reminder is on ${formatDate(date)}.`,

  marksMessage: "Dapple did not find these in an earlier photo.",
  checkMarks: "Check marks",
  openZone: "Open area",
  comparePhotos: "Compare photos",
  zoneMessages: {
    first: "Next time, Dapple compares a new photo with this one.",
    pending: "It has not been searched for new marks yet.",
    unaligned: "It did not line up with the last photo. Take another, or compare them by eye.",
    aligned: "Dapple can miss a new mark, so look through both photos yourself.",
  },
} as const;

export const SKIN_CHECK_SUMMARY_TEXT = {
  title: "Skin check finished",
  formatPhotographed: (photographed: ItemReference[], count: number): string =>
    photographed.length === 0
      ? "You took no photos this time."
      : `You photographed ${photographed.length} of ${count}: ${formatItemCounts(photographed)}.`,
  groups: {
    photographed: "Photographed",
    selfChecked: "You looked, not measured",
    skipped: "Skipped",
  } satisfies Record<StepOutcome, string>,
  revisitSkipped: "Back to skipped",
  limits:
    "Dapple compares only what you photographed, and can miss things. See a clinician about anything that worries you.",
  makeReport: "Make a report",
} as const;

export const FINDING_TEXT: Record<
  FindingKind,
  { formatTitle: (stepCount: number) => string; message: string }
> = {
  changeMeasured: {
    formatTitle: (count) => `Change measured in ${formatCount(count, "spot")}`,
    message: "Take another photo to confirm, and consider seeing a clinician.",
  },
  attentionStanding: {
    formatTitle: (count) =>
      `${formatCount(count, "spot")} still ${count === 1 ? "needs" : "need"} attention`,
    message: "A symptom or an earlier warning stands. Consider seeing a clinician.",
  },
  marksUnanswered: {
    formatTitle: (count) => `Marks to check in ${formatCount(count, "area")}`,
    message: "Open the area to see whether they are new.",
  },
  unmeasured: {
    formatTitle: (count) => `${formatCount(count, "photo")} could not be measured`,
    message: "A change could go unnoticed. Open the spot to see why, and take another.",
  },
  sizeUnchecked: {
    formatTitle: (count) => `Size not checked in ${formatCount(count, "spot")}`,
    message: "Growth could go unnoticed. Take another photo with more skin in view.",
  },
  zoneNotCompared: {
    formatTitle: (count) => `${formatCount(count, "area")} not searched for new marks`,
    message: "Open the area, and compare its photos by eye.",
  },
};

export const SKIN_CHECK_TITLES = {
  SkinCheck: "Skin check",
} as const;
