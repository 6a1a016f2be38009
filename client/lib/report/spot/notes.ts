import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { SYMPTOM_LABELS } from "@/constants/text/spot";
import type { TimelineSymptom } from "@/types/spotViews";

import { createTextBlock } from "../layout/blocks";
import { CONTENT_WIDTH, TEXT_STYLES } from "../layout/metrics";
import { addSectionTitle, createPlainSection, type Section } from "../layout/sections";
import { wrapText } from "../layout/wrapText";
import { markup } from "../markup";
import type { ReportSpot } from "../reportContent";

export function createSymptomHistory(symptoms: TimelineSymptom[]): Section {
  const rows = symptoms.map(({ kind, loggedOn, clearedAt }) =>
    createTextBlock(
      DOCUMENT_TEXT.formatSymptomPeriod(SYMPTOM_LABELS[kind], loggedOn, clearedAt),
      "body",
    ),
  );
  return addSectionTitle(DOCUMENT_TEXT.symptoms, createPlainSection(rows));
}

/** The spot's notes, and the note of each included photo. An empty note has no rows. */
export function createNotes({ detail, photos }: ReportSpot): Section[] {
  return [
    createNote(DOCUMENT_TEXT.notes, detail.spot.notes),
    ...photos.map(({ photo }) =>
      createNote(DOCUMENT_TEXT.formatPhotoNoteTitle(photo.takenOn), photo.note),
    ),
  ];
}

/** The lines of one page rejoin into one paragraph, which the browser wraps again. */
function createNote(title: string, note: string): Section {
  const lines = wrapText(normalizeLineBreaks(note), "body", CONTENT_WIDTH);
  return addSectionTitle(title, {
    rows: lines.map((line) => ({ content: markup`${line}`, height: TEXT_STYLES.body.lineHeight })),
    frameHeight: 0,
    renderFrame: (rows) => markup`<p class="body user-note" dir="auto">${rows}</p>`,
  });
}

/** Keeps at most one blank line in a row, so that a note cannot print empty pages. */
function normalizeLineBreaks(note: string): string {
  return note
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, "\n")
    .replace(/\n\s*\n/g, "\n\n")
    .trim();
}
