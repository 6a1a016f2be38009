import { isEqual, uniqWith } from "es-toolkit";

import { getPointDistance } from "@/lib/geometry/points";
import { getCentroid } from "@/lib/geometry/polygon";
import { getSourceHash } from "@/lib/operations/photos/shots";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { assertNotDuplicate } from "@/lib/rules/photoImport/duplicates";
import {
  clampCrop,
  createCenteredCrop,
  getCropLimits,
  getFollowUpCropFraction,
} from "@/lib/rules/review/crop";
import { convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { Photo } from "@/types/photo";
import type { Crop } from "@/types/photoEdits";
import type { CoreServices } from "@/types/services";

import { type DraftSource, type MeasuredDraft, proposeSpotCrop } from "./measureDraft";
import {
  type FollowUpSource,
  getAlignment,
  hasClearContour,
  measureCrop,
  measureSameSpot,
} from "./measureSameSpot";

/** In crop widths. A crop that would change by less is not worth another measurement. */
const CROP_TOLERANCE = 0.1;
/** A crop that the spot fills more than this may cut it, and leaves no skin to align on. */
const MAX_AREA_RATIO = 0.35;

export interface DraftOrigin extends Pick<Photo, "source" | "cropFraction"> {
  takenAt: Date | null;
  /** The photo is to replace the baseline, so it is cropped like a first photo. */
  isNewBaseline?: boolean;
}

export interface DraftProposal {
  draft: MeasuredDraft;
  /** Null for a camera photo. */
  sourceHash: string | null;
}

interface FollowUp extends FollowUpSource {
  origin: DraftOrigin;
}

/**
 * Crops and measures a new shot before the user edits it. Rejects with `photoDuplicate` for an
 * import that the spot already has.
 */
export async function proposeDraft(
  services: CoreServices,
  source: DraftSource,
  origin: DraftOrigin,
): Promise<DraftProposal> {
  const { spot, photos } = await readSpotWithPhotos(services, source.spotId);
  const sourceHash =
    origin.source === "library" ? await getSourceHash(services.imageProcessor, source.shot) : null;
  const identity = { sourceHash, takenAt: origin.takenAt };
  assertNotDuplicate(photos, { ...identity, luminance: null });

  const baseline = photos.find(({ id }) => id === spot.baselinePhotoId);
  const draft =
    baseline === undefined || origin.isNewBaseline
      ? await measureCrop(services, source, await proposeSpotCrop(services, source.shot))
      : await proposeFollowUp(services, {
          ...source,
          baseline,
          origin,
        });
  assertNotDuplicate(photos, { ...identity, luminance: draft.analysis.measurement.luminance });
  return { draft, sourceHash };
}

/**
 * Tries the crops that may show the baseline's skin until one aligns. A crop that is fitted to the
 * spot serves only for that search, because its size would hide growth.
 */
async function proposeFollowUp(services: CoreServices, followUp: FollowUp): Promise<MeasuredDraft> {
  const { shot, baseline, origin } = followUp;
  const limits = getCropLimits(shot);
  const fraction = getFollowUpCropFraction(origin, baseline);
  const spotCrop = await proposeSpotCrop(services, shot);
  const centeredCrop = clampCrop(createCenteredCrop(fraction), limits);
  const movedCrop = clampCrop({ ...spotCrop, fraction }, limits);
  const baselineCrop = clampCrop(baseline.edits?.crop ?? centeredCrop, limits);
  const crops = origin.source === "camera" ? [centeredCrop, spotCrop] : [spotCrop, baselineCrop];

  const trials: MeasuredDraft[] = [];
  for (const crop of uniqWith(crops, areCropsSimilar)) {
    const trial = await measureSameSpot(services, followUp, crop);
    if (getAlignment(trial) !== null) return matchBaselineField(services, followUp, trial);
    trials.push(trial);
  }
  if (origin.source === "camera" && hasClearContour(trials[0])) return trials[0];

  const spotArea = trials[0].analysis.measurement.areaRatio * spotCrop.fraction ** 2;
  const isSpotCut =
    origin.source === "library" && spotArea > MAX_AREA_RATIO * movedCrop.fraction ** 2;
  const crop = isSpotCut ? clampCrop({ ...spotCrop, fraction: 1 }, limits) : movedCrop;
  return (
    trials.find(({ edits }) => isEqual(edits.crop, crop)) ??
    measureSameSpot(services, followUp, crop)
  );
}

/**
 * Centers an aligned crop on the spot, and sizes it to the baseline's field of skin. A camera photo
 * that aligned at the size which Capture showed keeps that size.
 */
async function matchBaselineField(
  services: CoreServices,
  followUp: FollowUp,
  trial: MeasuredDraft,
): Promise<MeasuredDraft> {
  const { crop } = trial.edits;
  const { source, cropFraction } = followUp.origin;
  const isSizeKept = source === "camera" && crop.fraction === cropFraction;
  const scale = isSizeKept ? 1 : (getAlignment(trial)?.scale ?? 1);
  const center = convertToShotPoint(getCentroid(trial.analysis.measurement.contour), crop);
  const matchedCrop = clampCrop(
    { ...crop, center, fraction: crop.fraction / scale },
    getCropLimits(followUp.shot),
  );
  if (areCropsSimilar(crop, matchedCrop)) return trial;

  const draft = await measureSameSpot(services, followUp, matchedCrop, center);
  return getAlignment(draft) === null ? trial : draft;
}

function areCropsSimilar(first: Crop, second: Crop): boolean {
  const tolerance = CROP_TOLERANCE * first.fraction;
  return (
    Math.abs(first.fraction - second.fraction) < tolerance &&
    getPointDistance(first.center, second.center) < tolerance
  );
}
