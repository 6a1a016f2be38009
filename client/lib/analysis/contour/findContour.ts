import { compact, maxBy } from "es-toolkit";

import type { ContourCorrection, RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import type { Steps } from "../steps";
import { getFramingConfidence } from "./confidence";
import { ACCURATE_SCHEDULE, detectSpot } from "./detectSpot";
import { findTapCandidates, getOverlap } from "./tapCandidates";
import { closeTracedPath } from "./tracedContour";

export interface ScoredContour {
  contour: Point[];
  confidence: number;
}

/** A correction of a saved photo, whose `contour` is the result that the user accepted. */
export type StoredCorrection =
  | { kind: "storedTrace"; contour: Point[] }
  | { kind: "storedTap"; contour: Point[]; seedPoint: Point };

const NO_SPOT: ScoredContour = { contour: [], confidence: 0 };

function* findAutomaticContour(image: RgbaImage, coin: Circle | null): Steps<ScoredContour> {
  const detection = yield* detectSpot(image, { schedule: ACCURATE_SCHEDULE, coin });
  if (detection === null) return NO_SPOT;
  const { contour, confidence } = detection;
  return { contour, confidence: confidence * getFramingConfidence(contour) };
}

/** Without a `candidateIndex`, the clearest contour at `seedPoint`, even if it is the automatic one. */
function* findTappedContour(
  image: RgbaImage,
  { seedPoint, candidateIndex }: Extract<ContourCorrection, { kind: "tap" }>,
  coin: Circle | null,
): Steps<ScoredContour> {
  if (candidateIndex === undefined) {
    return (yield* detectSpot(image, { schedule: ACCURATE_SCHEDULE, seedPoint, coin })) ?? NO_SPOT;
  }
  const { alternatives } = yield* findTapCandidates(image, seedPoint, coin);
  return alternatives.at(candidateIndex) ?? NO_SPOT;
}

/** An index would not survive a change of the algorithm, so the stored contour selects the candidate. */
function* findStoredTapContour(
  image: RgbaImage,
  { seedPoint, contour }: Extract<StoredCorrection, { kind: "storedTap" }>,
  coin: Circle | null,
): Steps<ScoredContour> {
  const { best, alternatives } = yield* findTapCandidates(image, seedPoint, coin);
  const candidates = compact([best, ...alternatives]);
  return maxBy(candidates, (candidate) => getOverlap(candidate.contour, contour)) ?? NO_SPOT;
}

/** The contour is empty when there is no spot, or no candidate at a tap's `candidateIndex`. */
export function* findContour(
  image: RgbaImage,
  correction: ContourCorrection | StoredCorrection | null,
  coin: Circle | null,
): Steps<ScoredContour> {
  switch (correction?.kind) {
    case undefined:
      return yield* findAutomaticContour(image, coin);
    case "tap":
      return yield* findTappedContour(image, correction, coin);
    case "storedTap":
      return yield* findStoredTapContour(image, correction, coin);
    case "storedTrace":
      // Smoothing it again would shrink it.
      return { contour: correction.contour, confidence: 1 };
    case "trace": {
      const contour = closeTracedPath(correction.contour);
      return contour.length === 0 ? NO_SPOT : { contour, confidence: 1 };
    }
  }
}
