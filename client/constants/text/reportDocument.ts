import { compact } from "es-toolkit";

import type { AttentionReason, BorderTrend } from "@/types/attention";
import type { CalendarDay } from "@/types/calendarDay";

import { BORDER_TREND_LABELS, getReasonText } from "./attention";
import { formatCount, formatDate } from "./formats";

/** The text of the PDF, which a clinician reads. */
export const DOCUMENT_TEXT = {
  title: "Skin spot report",
  disclaimer:
    "Dapple measures photos for personal tracking. It is not a diagnosis and does not replace medical care. Distance, lighting, focus, angle and image quality can affect results.",
  freeVersion: "Free version",
  formatPageNumber: (pageNumber: number, pageCount: number): string =>
    `Page ${pageNumber} of ${pageCount}`,
  formatFileName: (isoDate: string): string => `Dapple report ${isoDate}.pdf`,

  formatEarlierLevel: (level: string): string => `${level} earlier`,
  sides: { left: "Person's left", right: "Person's right" },
  formatBodyMapLabel: (view: string, spotNumbers: number[]): string =>
    `${view} of the body. Spots: ${spotNumbers.length > 0 ? spotNumbers.join(", ") : "none"}`,
  formatBodyMapCaption: (mapNumber: number, mapCount: number, unpinnedCount: number): string =>
    compact([
      mapCount > 1 && `Body map ${mapNumber} of ${mapCount}.`,
      mapNumber < mapCount && "The next one follows the list of spots.",
      unpinnedCount > 0 && `Not on the map: ${formatCount(unpinnedCount, "spot")} without a pin.`,
    ]).join(" "),
  spotColumn: "Spot, most urgent first",
  levelColumn: "Level",
  reasonColumn: "Reason",
  pageColumn: "Page",

  continued: "continued",

  noPhotosReason: "No photo has been taken yet.",
  formatCurrentSymptoms: (symptoms: string): string => `Symptoms: ${symptoms}.`,
  formatEarlierWarning: (level: string, takenOn: CalendarDay): string =>
    `${level} on ${formatDate(takenOn)}, not replaced by a verified later photo.`,
  formatPhotosBeforeBaseline: (photoCount: number, earliestDay: CalendarDay): string =>
    `${formatCount(photoCount, "photo")} taken before the baseline. Change before the baseline does not count toward the level. The earliest, from ${formatDate(earliestDay)}, is included below.`,

  baseline: "Baseline",
  latest: "Latest",
  earliest: "Earliest",
  noFollowUp: "No follow-up photo yet",
  photoLeftOut: "Not included in this report",
  morePhotos: "More photos",
  location: "Location",
  locationPhoto: "The spot is circled",

  longestDiameter: "Longest diameter",
  notMeasured: "Not measured",
  formatDiameterOn: (takenOn: CalendarDay): string => `Longest diameter on ${formatDate(takenOn)}`,
  interval: "Baseline to latest",
  distance: "Camera distance",
  distanceChecked: "Checked",
  distanceUnchecked: "Not checked",

  symptoms: "Symptoms",
  formatSymptomPeriod: (symptom: string, loggedOn: CalendarDay, clearedAt: Date | null): string =>
    clearedAt === null
      ? `${symptom} since ${formatDate(loggedOn)}`
      : `${symptom} from ${formatDate(loggedOn)}, cleared ${formatDate(clearedAt)}`,
  notes: "Notes",
  formatPhotoNoteTitle: (takenOn: CalendarDay): string =>
    `Note on the photo of ${formatDate(takenOn)}`,

  measurements: "Measurements",
  measurementsExplanation:
    "Area and color (CIE76 ΔE) are compared with the baseline. Border is 1.00 for a circle and rises with irregularity.",
  beforeBaseline: "Before baseline",
  dateUncertain: "Date uncertain",
  columns: {
    date: "Date",
    level: "Level",
    size: "Size",
    area: "Area",
    color: "Color",
    border: "Border",
    confidence: "Confidence",
    comparability: "Comparability",
    distance: "Distance",
  },

  trends: "Trends",
  trendsUnavailable: "A trend needs at least two usable photos.",
  formatBorderTrend: (trend: BorderTrend): string =>
    trend === "insufficient"
      ? "A border trend needs at least three photos."
      : `Border trend: ${BORDER_TREND_LABELS[trend].toLowerCase()}.`,
  hollowPointExplanation: "A hollow point means that the distance could not be checked.",
  chartTitles: {
    area: "Area change",
    color: "Color difference",
    border: "Border irregularity",
    size: "Diameter, mm",
  },
} as const;

/** The summary has no room for the advice on how to retake the photo. */
export function getSummaryReasonText(reason: AttentionReason): string {
  if (reason.kind === "firstPhoto") return "Not compared with another photo.";
  if (reason.kind === "sizeUnchecked") return "Size could not be compared.";
  if (reason.kind === "distanceUnchecked") return "Distance could not be checked.";
  return getReasonText(reason);
}
