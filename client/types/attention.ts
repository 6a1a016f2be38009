export type AttentionLevel = "low" | "moderate" | "elevated" | "unavailable";

export type BorderTrend = "stable" | "rising" | "falling" | "insufficient";

export type UnusableCause =
  "noSpotFound" | "unclearContour" | "tooDark" | "tooBright" | "blurred" | "notComparable";

export type AttentionReason =
  | { kind: "areaChange"; relativeAreaPct: number; isTraced: boolean }
  | { kind: "colorChange"; colorDeltaE: number }
  | {
      kind:
        | UnusableCause
        | "firstPhoto"
        | "noChange"
        | "borderRising"
        | "localDarkening"
        | "spread"
        | "sizeUnchecked"
        | "distanceUnchecked"
        | "baselineUnusable";
    };

export interface Attention {
  level: AttentionLevel;
  /** The level is low but the scale is unverified, so the chip must not read a bare "Low". */
  isSizeUnchecked: boolean;
  /** Never empty; the most important comes first. */
  reasons: AttentionReason[];
}

/** The moderate or elevated result of the last usable photo, when the latest is unavailable. */
export interface EarlierWarning {
  attention: Attention;
  takenAt: Date;
}

export interface SpotAssessment {
  /** Of the latest photo. */
  attention: Attention;
  borderTrend: BorderTrend;
  earlierWarning: EarlierWarning | null;
}
