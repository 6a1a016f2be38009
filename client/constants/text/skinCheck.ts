import { countBy } from "es-toolkit";

import type { AttentionStatus } from "@/types/attention";
import type { CalendarDay } from "@/types/calendarDay";
import {
  type FindingKind,
  ITEM_KINDS,
  type ItemReference,
  type SkinCheckStep,
  type StepOutcome,
} from "@/types/skinCheck";

import { formatCount, formatDate, formatDecimal } from "./formats";

const ITEM_NOUNS = { spot: "spot", zone: "area" } as const;

/** "5 spots and 2 areas" */
function formatItemCounts(items: ItemReference[]): string {
  const counts = countBy(items, ({ kind }) => kind);
  return ITEM_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => formatCount(counts[kind], ITEM_NOUNS[kind]))
    .join(" and ");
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
  formatZoneHeading: (location: string): string => `${location}: wide photo`,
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

/** "You photographed 2 of 3 spots and 0 of 1 area." */
export function formatPhotographedCounts(steps: SkinCheckStep[]): string {
  const photographedSteps = steps.filter(({ outcome }) => outcome === "photographed");
  if (photographedSteps.length === 0) return "You took no photos this time.";
  const counts = countBy(steps, ({ kind }) => kind);
  const photographedCounts = countBy(photographedSteps, ({ kind }) => kind);
  const parts = ITEM_KINDS.filter((kind) => counts[kind] > 0).map(
    (kind) => `${photographedCounts[kind] ?? 0} of ${formatCount(counts[kind], ITEM_NOUNS[kind])}`,
  );
  return `You photographed ${parts.join(" and ")}.`;
}

export const SKIN_CHECK_SUMMARY_TEXT = {
  title: "Skin check finished",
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

const MAX_LISTED_NAME_COUNT = 3;

/** "Temple, Calf, Chest 2 and 4 more" */
export function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} and ${remainingCount} more` : listedNames;
}

export const FINDING_TEXT: Record<FindingKind, { title: string; message: string }> = {
  changeMeasured: {
    title: "Change measured",
    message: "Confirm it with a second photo, and consider seeing a clinician.",
  },
  attentionStanding: {
    title: "Still needs attention",
    message: "A symptom or an earlier warning stands. Consider seeing a clinician.",
  },
  marksUnanswered: { title: "Marks to check", message: "Open the area to see if they are new." },
  unmeasured: {
    title: "Could not be measured",
    message: "A change could go unnoticed. Open the spot to see why, and take another photo.",
  },
  sizeUnchecked: {
    title: "Size not checked",
    message: "Growth could go unnoticed. Take another photo with more skin in view.",
  },
  zoneNotCompared: {
    title: "Not searched for new marks",
    message: "Open the area, and compare its photos by eye.",
  },
};

export const SKIN_CHECK_TITLES = {
  SkinCheck: "Skin check",
} as const;
