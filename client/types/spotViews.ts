import type { Attention, SpotAssessment, Urgency } from "./attention";
import type { CalendarDay } from "./calendarDay";
import type { MetricValues } from "./metric";
import type { CheckedPhoto, DateAnomaly, PhotoSummary } from "./photo";
import type { Spot } from "./spot";
import type { Symptom, SymptomKind } from "./symptom";
import type { Visit } from "./visit";
import type { LocationPhoto } from "./zone";

/** A spot with the values that are derived on read, as lists show it. */
export interface SpotOverview extends SpotAttention {
  spot: Spot;
  /** On the newest zone photo that shows the spot. */
  location: LocationPhoto | null;
  photoCount: number;
  /** A photo that is dated after the clock is the latest only if all of them are. */
  latestPhoto: PhotoSummary | null;
  earliestPhotoId: string | null;
  hasDateAnomaly: boolean;
  nextReminderAt: Date | null;
  isOverdue: boolean;
  /** Why the spot takes no new photos; null when it does. */
  photoRestriction: "archived" | "overFreeLimit" | null;
}

export interface TimelinePhoto extends CheckedPhoto {
  isBaseline: boolean;
  /** Null for a photo that precedes the baseline, whose change does not count. */
  attention: Attention | null;
  /** Width of the frame on the skin, from its own size reference or carried through alignment. */
  frameWidthMm: number | null;
  /** The only measured values that a screen or a report may display. */
  values: MetricValues;
  dateAnomaly: DateAnomaly | null;
}

export interface TimelineSymptom extends Symptom {
  /** The day of its photo, if it was logged with one. */
  loggedOn: CalendarDay;
}

export interface SpotDetail extends SpotOverview {
  /** Oldest first. */
  photos: TimelinePhoto[];
  baseline: TimelinePhoto | null;
  latestPhoto: TimelinePhoto | null;
  warningPhoto: TimelinePhoto | null;
  /** The usable photos that charts show for the current tier, oldest first. */
  trendPhotos: TimelinePhoto[];
  /** The free tier omits usable photos from `trendPhotos`. */
  isTrendTruncated: boolean;
  /** The baseline is unusable or its file is missing, so the app offers a new one. */
  baselineDefect: "unusable" | "fileMissing" | null;
  /** The photos that precede the baseline, whose change does not count. */
  uncountedPhotoCount: number;
  /** Current and cleared, oldest first. */
  symptoms: TimelineSymptom[];
  /** Oldest first. */
  visits: Visit[];
}

/** The result of all attention rules for one spot. */
export interface SpotAttention {
  /** Null when the spot has no photos. A removed spot's has no warning. */
  assessment: SpotAssessment | null;
  /** The photo behind `assessment.warning`. */
  warningPhoto: PhotoSummary | null;
  /** Empty for a removed spot. */
  currentSymptoms: SymptomKind[];
  urgency: Urgency;
  /** The spot is active and has a symptom or warning that no clinician has seen. */
  needsAttention: boolean;
  /** The removal of a removed spot, else the newest visit that is not dated after the clock. */
  lastVisit: Visit | null;
}
