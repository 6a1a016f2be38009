import type { CalendarDay } from "./calendarDay";

export type AttentionLevel = "low" | "moderate" | "elevated" | "unavailable";

export type BorderTrend = "stable" | "rising" | "falling" | "insufficient";

export type UnusableCause =
  | "noSpotFound"
  | "unclearContour"
  | "tooDark"
  | "tooBright"
  | "baselineTooBright"
  | "blurred"
  | "notComparable";

export type LocalFinding = "shapeChange" | "localDarkening" | "localLightening" | "spread";

export type AttentionReason =
  | { kind: "areaChange"; relativeAreaPct: number; isTraced: boolean }
  | { kind: "colorChange"; colorDeltaE: number }
  | {
      kind:
        | UnusableCause
        | LocalFinding
        | "firstPhoto"
        | "noChange"
        | "borderTrendLimited"
        | "borderRising"
        | "sizeUnchecked"
        | "distanceUnchecked"
        | "baselineUnusable";
    };

/** A level as it is displayed. It separates two results that must not read as a plain "Low". */
export type AttentionStatus = AttentionLevel | "sizeUnchecked" | "baselineOnly";

/** What ranks and colors a spot: a current symptom, else an earlier warning, else its status. */
export type Urgency = AttentionStatus | "symptom" | "noPhotos" | "removed";

export interface Attention {
  level: AttentionLevel;
  status: AttentionStatus;
  /** Never empty; the most important comes first. */
  reasons: AttentionReason[];
}

/** The moderate or elevated result of one photo. */
export interface Warning {
  attention: Attention;
  photoId: string;
  takenOn: CalendarDay;
}

export interface SpotAssessment {
  /** Of the latest photo. */
  attention: Attention;
  borderTrend: BorderTrend;
  /** The strongest warning that no verified later photo has replaced. */
  warning: Warning | null;
  /** `warning`, if it comes from another photo than the latest. */
  earlierWarning: Warning | null;
}
