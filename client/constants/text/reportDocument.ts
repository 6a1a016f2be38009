import { compact } from "es-toolkit";

import type { AttentionReason, BorderTrend } from "@/types/attention";
import type { CalendarDay } from "@/types/calendarDay";

import { BORDER_TREND_LABELS, getReasonText } from "./attention";
import { formatAreaChange, formatCount, formatDate } from "./formats";
import { SHARE_TEXT } from "./share";

interface LevelThresholds {
  areaPct: number;
  deltaE: number;
}

interface TrendSummary {
  photoCount: number;
  minAreaPct: number;
  maxAreaPct: number;
  isAreaUnverified: boolean;
  borderTrend: BorderTrend;
}

const GROUP_TITLES = { flagged: "Flagged spots", other: "Other spots", removed: "Removed" };

/** The text of the PDF. It addresses a clinician, and holds no advice to the user. */
export const DOCUMENT_TEXT = {
  title: "Skin spot report",
  disclaimer:
    "Dapple measures photos for personal tracking. It is not a diagnosis and does not replace medical care. Distance, lighting, focus, angle and image quality can affect results.",
  freeVersion: "Free version",
  formatPageNumber: (pageNumber: number, pageCount: number): string =>
    `Page ${pageNumber} of ${pageCount}`,
  formatFileName: (isoDate: string): string => `Dapple report ${isoDate}.pdf`,
  formatBirthDay: (birthDay: CalendarDay): string => `Born ${formatDate(birthDay)}`,
  formatReportDate: (createdAt: Date): string => `Report of ${formatDate(createdAt)}`,
  personHistory: "History, self-reported",

  getGroupTitle: (group: keyof typeof GROUP_TITLES, hasFlaggedSpots: boolean): string =>
    group === "other" && !hasFlaggedSpots ? "Spots" : GROUP_TITLES[group],
  spotListColumns: ["Level", "Size", "Last photo", "Page"],
  formatEarlierLevel: (level: string): string => `${level} earlier`,
  formatLevelKey: (moderate: LevelThresholds, elevated: LevelThresholds): string =>
    `Levels describe change since the baseline photo, not appearance. Moderate: area ±${moderate.areaPct}%, color ΔE ${moderate.deltaE}, or a local change of outline or color. Elevated: area ±${elevated.areaPct}%, color ΔE ${elevated.deltaE}, or rising border irregularity. Size is the longest diameter, scaled from a coin or ruler.`,
  sides: { left: "Person's left", right: "Person's right" },
  shortSides: { left: "L", right: "R" },
  formatBodyMapLabel: (view: string, spotNumbers: number[]): string =>
    `${view} of the body. Spots: ${spotNumbers.length > 0 ? spotNumbers.join(", ") : "none"}`,
  formatBodyMapCaption: (mapNumber: number, mapCount: number, unpinnedCount: number): string =>
    compact([
      mapCount > 1 && `Body map ${mapNumber} of ${mapCount}.`,
      mapNumber < mapCount && "The next one follows the list of spots.",
      unpinnedCount > 0 && `Not on the map: ${formatCount(unpinnedCount, "spot")} without a pin.`,
    ]).join(" "),

  continued: "continued",
  noPhotosReason: "No photo has been taken yet.",
  formatCurrentSymptoms: (symptoms: string): string => `Reported symptoms: ${symptoms}.`,
  formatEarlierWarning: (level: string, takenOn: CalendarDay, reasons: string): string =>
    `${level} on ${formatDate(takenOn)}, not replaced by a verified later photo. ${reasons}`,
  formatLatestPhoto: (takenOn: CalendarDay, reasons: string): string =>
    `Latest photo, ${formatDate(takenOn)}: ${reasons}`,
  formatPhotosBeforeBaseline: (photoCount: number, earliestDay: CalendarDay): string =>
    `${formatCount(photoCount, "photo")} taken before the baseline. Change before the baseline does not count toward the level. The earliest, from ${formatDate(earliestDay)}, is included.`,
  formatRemoval: (removedOn: CalendarDay | null): string =>
    `Removed by a clinician${removedOn === null ? "" : ` on ${formatDate(removedOn)}`}.`,

  baseline: "Baseline",
  latest: "Latest",
  earliest: "Earliest",
  sameScale: SHARE_TEXT.sameScale,
  notToScale: SHARE_TEXT.notToScale,
  noFollowUp: "No follow-up yet",
  photoLeftOut: "No other photo included",
  morePhotos: "More photos, not to scale",
  location: "Location",
  locationPhoto: "The spot is circled",
  zonePhotos: "Skin areas",
  formatZonePhotoLabel: (takenOn: CalendarDay): string => `Skin area on ${formatDate(takenOn)}`,
  numbersReference: "The numbers are those of the list of spots.",

  spotHistory: "History",
  notes: "Notes",
  clinicianNotes: "Clinician's notes",
  symptom: "Symptom",
  formatSymptomState: (symptom: string, clearedAt: Date | null): string =>
    clearedAt === null ? symptom : `${symptom}, cleared ${formatDate(clearedAt)}`,
  photoNote: "Photo",
  visitOutcomes: { examined: "Examined", removed: "Removed" },
  visitWithoutNote: "By a clinician",
  remeasured: "Level",
  formatRemeasuredWarning: (level: string): string =>
    `${level} in an earlier version of Dapple, which measured differently.`,

  measurements: "Measurements",
  measurementsExplanation:
    "Area and color (CIE76 ΔE) are compared with the baseline. Border is 1.00 for a circle and rises with irregularity.",
  unverifiedMark: "*",
  unverifiedFootnote: "* Camera distance not checked.",
  beforeBaseline: "Before baseline",
  traced: "Outline traced by hand.",
  dateUncertain: "Date uncertain.",
  formatDistanceCheck: (isChecked: boolean): string => (isChecked ? "Checked" : "Not checked"),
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
  trendsUnavailable: "Too few of the photos could be measured to chart a trend.",
  formatChartedPhotos: (chartedCount: number, photoCount: number): string =>
    `${chartedCount} of ${formatCount(photoCount, "photo")} could be charted.`,
  formatBorderTrend: (trend: BorderTrend): string =>
    `Border trend: ${BORDER_TREND_LABELS[trend].toLowerCase()}.`,
  formatTrendSummary: (trend: TrendSummary): string =>
    compact([
      `Over ${formatCount(trend.photoCount, "photo")}: area ${formatAreaChange(trend.minAreaPct)} to ${formatAreaChange(trend.maxAreaPct)}`,
      trend.isAreaUnverified && "distance not always checked",
      trend.borderTrend !== "insufficient" &&
        `border ${BORDER_TREND_LABELS[trend.borderTrend].toLowerCase()}`,
    ]).join(", ") + ".",
  hollowPointExplanation: "A hollow point means that the distance could not be checked.",
  chartTitles: {
    area: "Area change",
    color: "Color difference",
    border: "Border irregularity",
    size: "Diameter, mm",
  },
} as const;

/** Replaces the app's wording of the reasons in which it advises the user. */
const REASON_STATEMENTS: Partial<Record<AttentionReason["kind"], string>> = {
  firstPhoto: "Not compared with another photo.",
  sizeUnchecked: "Size could not be compared: the skin did not match the baseline.",
  distanceUnchecked: "Camera distance could not be checked, and may explain a change in area.",
  baselineUnusable: "The baseline is too unclear to compare with.",
  baselineTooBright: "The baseline is too bright to compare color with.",
  noSpotFound: "No spot was found to measure.",
  unclearContour: "The outline is too uncertain to measure.",
  tooDark: "Too dark to measure.",
  tooBright: "Too bright to measure.",
  blurred: "Too blurry to measure.",
  notComparable: "Taken too differently from the baseline to compare.",
};

export function formatReasons(reasons: AttentionReason[]): string {
  return reasons.map(getReasonStatement).join(" ");
}

function getReasonStatement(reason: AttentionReason): string {
  if (reason.kind === "areaChange" && reason.isTraced) {
    return `${getReasonText({ ...reason, isTraced: false })} An outline was traced by hand.`;
  }
  return REASON_STATEMENTS[reason.kind] ?? getReasonText(reason);
}
