import { isEqual } from "es-toolkit";

import { THUMBNAIL_SIZE_PX } from "@/constants/thresholds";
import { fitCoinCircleAsync } from "@/lib/analysis/coin/fitCoinCircle";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { isSpotOverexposed } from "@/lib/analysis/image/clipping";
import { measurePhotoAsync } from "@/lib/analysis/measurePhoto";
import { proposeCropAsync } from "@/lib/analysis/proposeCrop";
import { hasSkinPattern } from "@/lib/analysis/quality/skinPattern";
import { decodeInStrips } from "@/lib/operations/capture/decodeInStrips";
import { encodePhoto, renderJpeg } from "@/lib/operations/storage/images";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import {
  clampCrop,
  createCenteredCrop,
  getCropLimits,
  getCropRect,
  getShotExtent,
} from "@/lib/rules/review/crop";
import { getCropCorrection, getSizeReference } from "@/lib/rules/review/photoEdits";
import { convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { ContourCorrection, SizeReference } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";
import type { EncodedPhoto } from "@/types/photo";
import type { Crop, PhotoEdits } from "@/types/photoEdits";
import type { CoreServices, LoadedImage } from "@/types/services";

import { analyzePhoto, type DraftAnalysis } from "./analyzePhoto";

/** The long side of the copy that `fitCoinCircleAsync` reads. */
const COIN_IMAGE_SIZE_PX = 512;

export interface DraftSource {
  spotId: string;
  /** Of a saved photo. */
  photoId?: string;
  /** Uncropped. */
  shot: LoadedImage;
  /** A saved photo's files. They are used while the crop stays, so that no pixel changes. */
  storedSquare?: { crop: Crop; encodedPhoto: EncodedPhoto };
}

export interface MeasuredDraft {
  edits: PhotoEdits;
  encodedPhoto: EncodedPhoto;
  analysis: DraftAnalysis;
  sizeReference: SizeReference | null;
  cropFraction: number;
  /** A usable first photo has no scale, and too little skin pattern for later ones to align on. */
  isSkinPlain: boolean;
  /** A first photo's skin saturates a channel. A comparison reports that for a follow-up. */
  isOverexposed: boolean;
}

/** Applies `edits` to the uncropped `shot` and measures the result. Nothing is stored. */
export async function measureDraft(
  services: CoreServices,
  { spotId, photoId, shot, storedSquare }: DraftSource,
  edits: PhotoEdits,
): Promise<MeasuredDraft> {
  const { crop, scaleMark } = edits;
  const encodedPhoto =
    storedSquare !== undefined && isEqual(storedSquare.crop, crop)
      ? storedSquare.encodedPhoto
      : await encodePhoto(services.imageProcessor, shot, {
          rotationDegrees: crop.rotationDegrees,
          crop: getCropRect(shot, crop),
        });
  const sizeReference = getSizeReference(scaleMark, crop);
  const analysis = await analyzePhoto(services, {
    spotId,
    photoId,
    thumbnailJpeg: encodedPhoto.thumbnailJpeg,
    correction: getCropCorrection(edits),
    sizeReference,
  });
  const { measurement } = analysis;
  const isUsableFirstPhoto = analysis.baselinePhotoId === null && isPhotoUsable(analysis);
  const image = isUsableFirstPhoto ? decodeJpeg(encodedPhoto.thumbnailJpeg) : null;
  const draft = {
    edits,
    encodedPhoto,
    analysis,
    sizeReference,
    cropFraction: crop.fraction,
    isSkinPlain: image !== null && sizeReference === null && !hasSkinPattern(image, measurement),
    isOverexposed: image !== null && isSpotOverexposed(image, measurement.contour),
  };
  return { ...draft, edits: { ...edits, correction: await simplifyCorrection(draft) } };
}

/**
 * Drops a tap's `candidateIndex` when the clearest outline under the tap is the same. The index
 * counts from the automatic outline, which differs in another crop and in a later photo.
 */
async function simplifyCorrection(draft: MeasuredDraft): Promise<ContourCorrection | null> {
  const { correction } = draft.edits;
  const { seedPoint, contour } = draft.analysis.measurement;
  if (correction?.kind !== "tap" || correction.candidateIndex === undefined || seedPoint === null) {
    return correction;
  }
  const clearest = await measurePhotoAsync(decodeJpeg(draft.encodedPhoto.thumbnailJpeg), {
    correction: { kind: "tap", seedPoint },
    coin: draft.sizeReference?.coin ?? null,
  });
  return isEqual(clearest.contour, contour)
    ? { kind: "tap", seedPoint: correction.seedPoint }
    : correction;
}

/** Fits a crop to the spot, or returns the center square. */
export async function proposeSpotCrop(
  { imageProcessor }: CoreServices,
  shot: LoadedImage,
): Promise<Crop> {
  const centerSquare = createCenteredCrop(1);
  const jpeg = await renderJpeg(imageProcessor, shot, {
    crop: getCropRect(shot, centerSquare),
    outputWidth: THUMBNAIL_SIZE_PX,
  });
  const proposal = await proposeCropAsync(decodeJpeg(jpeg));
  if (proposal === null) return centerSquare;

  const center = convertToShotPoint(proposal.center, centerSquare);
  return clampCrop({ ...centerSquare, center, fraction: proposal.fraction }, getCropLimits(shot));
}

/** Returns null when no coin lies under `tapPoint`. Both are in shot coordinates. */
export async function findCoinCircle(
  { imageProcessor }: CoreServices,
  shot: LoadedImage,
  tapPoint: Point,
): Promise<Circle | null> {
  const [width, height] = getShotExtent(shot);
  const outputWidth = (COIN_IMAGE_SIZE_PX * width) / Math.max(width, height);
  const image = await decodeInStrips(imageProcessor, shot, outputWidth);

  // `fitCoinCircleAsync` measures from the top left corner, in image widths.
  const [x, y] = tapPoint;
  const circle = await fitCoinCircleAsync(image, [
    (x + width / 2) / width,
    (y + height / 2) / width,
  ]);
  if (circle === null) return null;
  return {
    center: [circle.center[0] * width - width / 2, circle.center[1] * width - height / 2],
    radius: circle.radius * width,
  };
}
