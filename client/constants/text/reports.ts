import { compact } from "es-toolkit";

import { MAX_REPORT_PHOTO_COUNT } from "@/constants/thresholds";
import type { Progress } from "@/types/progress";
import type { PaperSize, Report, ReportPerson } from "@/types/report";

import { formatCount, formatDate, formatDecimal } from "./formats";

const MAX_LISTED_LABEL_COUNT = 2;
const PAPER_SIZE_LABELS: Record<PaperSize, string> = { a4: "A4", letter: "Letter" };

export const REPORT_LIST_TEXT = {
  newReport: "New report",
  emptyTitle: "No reports yet",
  emptyMessage:
    "Put your photos and their changes in one PDF to show a clinician. It stays on your phone until you export it.",
  noSpotsMessage: "Add a spot and take its photo. Then you can make a PDF to show a clinician.",
  addSpot: "Add spot",
  exportAgain: "Export again",
  makeAgain: "Make a new one",
  fileMissing: "This PDF is no longer on your phone.",
  formatActionLabel: (action: string, createdAt: string): string =>
    `${action}, report of ${createdAt}`,
  delete: "Delete",
  deleteConfirmation: {
    title: "Delete this report?",
    message: "Your spots and photos stay. So does any copy that you already shared.",
    confirmLabel: "Delete report",
  },
  deleted: "Report deleted",
} as const;

export const REPORT_BUILDER_TEXT = {
  presets: "Start from",
  presetLabels: { needsAttention: "Needs attention", everything: "Everything" },
  person: "About you",
  zonePhotos: "Skin area photos",
  formatZonePhotoCount: (chosenCount: number): string =>
    chosenCount === 0 ? "None chosen" : formatCount(chosenCount, "photo"),
  zonePhotosExplanation:
    "Only the photos that you tick are included, each with its spots numbered.",
  include: "Include",
  tables: "Measurement tables",
  tablesSubtitle: "Size, area, color and border",
  trends: "Trend charts",
  trendsSubtitle: "How each spot changed over time",
  freeTitle: "Free reports are summaries",
  freeMessage:
    "You get each spot's key photos, level and notes. Pro adds your choice of photos, measurement tables and trend charts.",
  seePro: "See Dapple Pro",
  spots: "Spots",
  selectAll: "Select all",
  selectNone: "Select none",

  noPhotos: "No photos",
  formatPhotoCount: (includedCount: number, photoCount: number): string =>
    `${formatDecimal(includedCount, 0)} of ${formatCount(photoCount, "photo")}`,
  formatChoosePhotosLabel: (label: string, photoCount: string): string =>
    `Choose photos of ${label}, ${photoCount}`,
  baseline: "Baseline",
  latest: "Latest",
  earliest: "Earliest",
  earliestExplanation:
    "The earliest photo is always included, because it was taken before the baseline.",
  nothingSelected: "Choose at least one spot.",
  formatTooManyPhotos: (photoCount: number): string =>
    `You chose ${formatCount(photoCount, "photo")}, and a report holds up to ${MAX_REPORT_PHOTO_COUNT}. Choose fewer, or make several reports.`,
  preview: "Preview",
} as const;

export const REPORT_PERSON_TEXT = {
  introduction: "All optional. Dapple keeps these on your phone for your next report.",
  name: "Your name",
  nameHint: "Shown on every page.",
  birthDay: "Date of birth",
  birthDayPlaceholder: "Not included",
  clearBirthDay: "Remove date of birth",
  history: "History",
  historyPlaceholder: "Earlier skin treatments, family history, sunburns, medicines",
  historyHint: "Anything that a clinician should know. Shown on the first page.",
} as const;

export const REPORT_PREVIEW_TEXT = {
  previewLabel: "Report preview",
  building: "Making your report",
  formatProgress: (progress: Progress | null): string =>
    progress === null
      ? "Reading your spots"
      : `Picture ${progress.completedCount + 1} of ${progress.totalCount}`,
  changeSelection: "Change what's included",
  formatPageCount: (pageCount: number, paperSize: PaperSize): string =>
    `${formatCount(pageCount, "page")}, ${PAPER_SIZE_LABELS[paperSize]}.`,
  notShared: "Nothing is shared until you export.",
  stored: "A copy is saved in Reports.",
  export: "Export",
  exporting: "Making the PDF.",
} as const;

/** "3 spots · 6 photos" */
export function formatReportSize(spotCount: number, photoCount: number): string {
  return `${formatCount(spotCount, "spot")} · ${formatCount(photoCount, "photo")}`;
}

/** "Sample Name · Mar 3, 1980 · History". The name is isolated, so that it cannot reorder the rest. */
export function formatPersonSummary({ personName, birthDay, history }: ReportPerson): string {
  const parts = compact([
    personName !== "" && `\u2068${personName}\u2069`,
    birthDay !== null && formatDate(birthDay),
    history.trim() !== "" && REPORT_PERSON_TEXT.history,
  ]);
  return parts.length > 0 ? parts.join(" · ") : "Add your name, date of birth and history";
}

export function formatReportKind(report: Report): string {
  if (report.isSummaryOnly) return "Summary";
  if (report.includeMeasurements) return report.includeTrends ? "Tables and trends" : "Tables";
  return report.includeTrends ? "Trends" : "Photos only";
}

/** "Collarbone, Left calf and 3 more". Each label is isolated, so that it cannot reorder the rest. */
export function formatSpotLabels(labels: string[]): string {
  const listedLabels = labels
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map((label) => `\u2068${label}\u2069`);
  const remainingCount = labels.length - listedLabels.length;
  return (
    listedLabels.join(", ") + (remainingCount > 0 ? ` and\u00a0${remainingCount}\u00a0more` : "")
  );
}

export const REPORTS_TITLES = {
  ReportBuilder: "New report",
  ReportPerson: REPORT_BUILDER_TEXT.person,
  ReportPreview: "Preview",
} as const;
