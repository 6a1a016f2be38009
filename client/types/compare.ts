import type { TimelinePhoto } from "./spotViews";

/** Two different photos of one spot, in date order. */
export interface ComparedPair {
  earlier: TimelinePhoto;
  later: TimelinePhoto;
  isLaterLatest: boolean;
}

export const PAIR_SIDES = ["earlier", "later"] as const;
export type PairSide = (typeof PAIR_SIDES)[number];
