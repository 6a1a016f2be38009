import type { Attention, SpotAssessment } from "./attention";
import type { AnalyzedPhoto, PhotoSummary } from "./photo";
import type { Spot } from "./spot";
import type { Symptom, SymptomKind } from "./symptom";

/** A spot with the values that are derived on read, as lists show it. */
export interface SpotOverview {
  spot: Spot;
  /** 1-based creation order, shown on body map pins and in reports. */
  spotNumber: number;
  photoCount: number;
  latestPhoto: PhotoSummary | null;
  /** Null when the spot has no photos. */
  assessment: SpotAssessment | null;
  currentSymptoms: SymptomKind[];
  nextReminderAt: Date | null;
  isOverdue: boolean;
  /** Why the spot takes no new photos; null when it does. */
  photoRestriction: "archived" | "overFreeLimit" | null;
}

export interface TimelinePhoto extends AnalyzedPhoto {
  isBaseline: boolean;
  /** Null for a photo that precedes the baseline, whose change does not count. */
  attention: Attention | null;
  /** Width of the frame on the skin, from its own size reference or carried through alignment. */
  frameWidthMm: number | null;
  longestDiameterMm: number | null;
  isFileMissing: boolean;
}

export interface SpotDetail extends SpotOverview {
  /** Oldest first. */
  photos: TimelinePhoto[];
  baseline: TimelinePhoto | null;
  latestPhoto: TimelinePhoto | null;
  /** The usable photos that charts show for the current tier, oldest first. */
  trendPhotos: TimelinePhoto[];
  /** The free tier omits usable photos from `trendPhotos`. */
  isTrendTruncated: boolean;
  /** The baseline is unusable or its file is missing, so the app offers a new one. */
  baselineProblem: "unusable" | "fileMissing" | null;
  hasPhotosBeforeBaseline: boolean;
  /** Current and cleared, oldest first. */
  symptoms: Symptom[];
}
