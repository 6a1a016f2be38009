import type { CalendarDay } from "@/types/calendarDay";
import type { VisitOutcome } from "@/types/visit";

import { formatDate } from "./formats";

export const VISIT_OUTCOME_LABELS: Record<VisitOutcome, string> = {
  examined: "Looked at it",
  removed: "Removed it",
};

export const VISIT_OUTCOME_EFFECTS: Record<VisitOutcome, string> = {
  examined: "It leaves “Needs attention” until its next photo or symptom. Its level stays.",
  removed: "It moves to Archived, and its warnings, symptoms and reminders end. Its photos stay.",
};

export const VISIT_SUMMARIES: Record<VisitOutcome, string> = {
  examined: "A clinician looked at it",
  removed: "A clinician removed it",
};

export const VISIT_TEXT = {
  title: "Clinician visit",
  log: "Log a clinician visit",
  logStep: "Already been?",
  logStepHint: "Log what the clinician did",
  outcome: "What did the clinician do?",
  date: "Date of the visit",
  note: "Note",
  notePlaceholder: "What they said, and when to go back",
  formatEndsWarning: (level: string, day: CalendarDay): string =>
    `This ends the ${level} warning of ${formatDate(day)}.`,
  formatLaterPhotos: (day: CalendarDay): string =>
    `This spot has a later photo, of ${formatDate(day)}. Check the date of the visit.`,
  saved: "Visit saved",
  delete: "Delete visit",
  deleteTitle: "Delete this visit?",
  deleteConfirm: "Delete",
  deleteMessages: {
    examined: "Warnings and symptoms from before it need attention again.",
    removed: "The spot no longer counts as removed, and its warnings and symptoms come back.",
  } satisfies Record<VisitOutcome, string>,
  deleted: "Visit deleted",
  formatSeen: (date: string): string => `Seen by a clinician on ${date}`,
  formatRemovedOn: (date: string): string => `Removed on ${date}`,
  removedTitle: "This spot was removed",
  removedMessage: "It keeps its history, but takes no new photos and sends no reminders.",
  scarAdvice: "If anything grows back or the scar changes, see a clinician.",
  trackScar: "Track the scar",
} as const;
