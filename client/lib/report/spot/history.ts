import { compact, sortBy } from "es-toolkit";

import { URGENCY_LABELS } from "@/constants/text/attention";
import { formatDate } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { SYMPTOM_LABELS } from "@/constants/text/spot";

import type { Note } from "../layout/notes";
import type { ReportSpot } from "../reportContent";

/** The spot's notes, then its symptoms, visits and the notes of its included photos by date. */
export function listHistoryNotes({ detail, photos }: ReportSpot): Note[] {
  const { spot, symptoms, visits } = detail;
  const events = compact([
    ...symptoms.map(({ kind, loggedOn, clearedAt }) => ({
      day: loggedOn,
      title: DOCUMENT_TEXT.symptom,
      text: DOCUMENT_TEXT.formatSymptomState(SYMPTOM_LABELS[kind], clearedAt),
    })),
    ...photos.map(({ photo }) => ({
      day: photo.takenOn,
      title: DOCUMENT_TEXT.photoNote,
      text: photo.note,
    })),
    ...visits.map(({ visitedOn, outcome, note }) => ({
      day: visitedOn,
      title: DOCUMENT_TEXT.visitOutcomes[outcome],
      text: note.trim() === "" ? DOCUMENT_TEXT.visitWithoutNote : note,
    })),
    spot.remeasuredWarning && {
      day: spot.remeasuredWarning.takenOn,
      title: DOCUMENT_TEXT.remeasured,
      text: DOCUMENT_TEXT.formatRemeasuredWarning(URGENCY_LABELS[spot.remeasuredWarning.level]),
    },
  ]);
  const datedNotes = sortBy(events, ["day"]).map(({ day, title, text }) => ({
    title: `${formatDate(day)} · ${title}`,
    text,
  }));
  return [{ title: DOCUMENT_TEXT.notes, text: spot.notes }, ...datedNotes].filter(
    ({ text }) => text.trim() !== "",
  );
}
