import type { Comparison, ComparisonInput } from "@/types/analysis";

import { convertToAlignment } from "../alignment/affine";
import { alignPhotos } from "../alignment/alignPhotos";
import { getClippedChannels } from "../image/clipping";
import { getDeltaE } from "../image/lab";
import type { Steps } from "../steps";
import { type AlignedComparison, compareAligned, type Findings } from "./compareAligned";
import { preparePhoto } from "./preparePhoto";
import { getUnalignedDeltaE } from "./unalignedColor";

const NO_FINDINGS: Findings = {
  hasLocalDarkening: false,
  hasLocalLightening: false,
  hasSpread: false,
  hasShapeChange: false,
};

/** What only the pixels of two photos can tell. */
export interface ImageComparison
  extends Omit<AlignedComparison, "colorDeltaE">, Pick<Comparison, "alignment" | "overexposure"> {
  /** Null when clipping leaves neither the color nor the edge measurable. */
  colorDeltaE: number | null;
}

export function* compareImages(
  baselineInput: ComparisonInput,
  followUpInput: ComparisonInput,
): Steps<ImageComparison> {
  const plain: ImageComparison = {
    alignment: null,
    overexposure: "none",
    displacedContour: null,
    colorDeltaE: getDeltaE(baselineInput.measurement.meanLab, followUpInput.measurement.meanLab),
    findings: NO_FINDINGS,
  };
  const baseline = preparePhoto(baselineInput);
  yield;
  const followUp = preparePhoto(followUpInput);
  yield;
  if (baseline === null || followUp === null) return plain;

  const baselineClipping = getClippedChannels(baseline.image, baseline.contour);
  const followUpClipping = getClippedChannels(followUp.image, followUp.contour);
  const unclippedChannels = [0, 1, 2].filter(
    (channel) => !baselineClipping[channel] && !followUpClipping[channel],
  );
  const overexposure = getOverexposure(baselineClipping, followUpClipping);
  const unmeasurable = { ...plain, overexposure, colorDeltaE: null };
  if (unclippedChannels.length === 0) return unmeasurable;

  const affine = yield* alignPhotos(baseline, followUp);
  const aligned = affine && (yield* compareAligned(baseline, followUp, affine, unclippedChannels));
  if (affine !== null && aligned !== null) {
    return { ...aligned, overexposure, alignment: convertToAlignment(affine, baseline.spotCenter) };
  }
  if (overexposure !== "none") return unmeasurable;
  return {
    ...plain,
    colorDeltaE: (yield* getUnalignedDeltaE(baseline, followUp)) ?? plain.colorDeltaE,
  };
}

/** The baseline comes first, because no retake makes up for it. */
function getOverexposure(
  baselineClipping: boolean[],
  followUpClipping: boolean[],
): Comparison["overexposure"] {
  if (baselineClipping.includes(true)) return "baseline";
  return followUpClipping.includes(true) ? "followUp" : "none";
}
