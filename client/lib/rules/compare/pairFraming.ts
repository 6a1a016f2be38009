import { maxBy } from "es-toolkit";

import { scalePoint } from "@/lib/geometry/points";
import type { Alignment, Measurement } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { AffineMatrix } from "@/types/services";

import { applyMatrix, getAlignmentMatrix, invertMatrix } from "./affineMatrix";

/** A frame that is this many times the size of the spot needs no more skin around it. */
const AMPLE_CLEARANCE = 2;
/** The frame's center may move from the spot (0) to the middle of the two photos (1). */
const CENTER_SHIFTS = [0, 0.25, 0.5, 0.75, 1];
const MIN_HALF_WIDTH = 0.02;
const PHOTO_CENTER: Point = [0.5, 0.5];
const IDENTITY: AffineMatrix = [1, 0, 0, 1, 0, 0];

/** Each matrix maps a photo, which spans 0 to 1, into a frame 1 wide and `1 / aspectRatio` high. */
export interface PairFraming {
  earlier: AffineMatrix;
  later: AffineMatrix;
}

type OutlinedPhoto = { measurement: Pick<Measurement, "contour"> };

/** In the earlier photo's coordinates. */
interface Frame {
  center: Point;
  halfWidth: number;
}

/**
 * Frames an aligned pair at one scale, in the orientation of the earlier photo. The frame lies
 * inside both photos, so that rotation leaves no empty corner, unless that would crop a contour.
 * `alignment` maps the later photo to the earlier one.
 */
export function getPairFraming(
  { earlier, later }: { earlier: OutlinedPhoto; later: OutlinedPhoto },
  alignment: Alignment,
  aspectRatio = 1,
): PairFraming {
  const toEarlier = getAlignmentMatrix(alignment);
  const contourPoints = [
    ...earlier.measurement.contour,
    ...later.measurement.contour.map((point) => applyMatrix(toEarlier, point)),
  ];
  const frame = findFrame(contourPoints, toEarlier, aspectRatio);
  return {
    earlier: mapIntoFrame(IDENTITY, frame, aspectRatio),
    later: mapIntoFrame(toEarlier, frame, aspectRatio),
  };
}

/** Without an `alignment`, each photo fills its own frame and the pair is not to scale. */
export function framePair(
  pair: { earlier: OutlinedPhoto; later: OutlinedPhoto },
  alignment: Alignment | null,
  aspectRatio: number,
): PairFraming {
  if (alignment !== null) return getPairFraming(pair, alignment, aspectRatio);
  return {
    earlier: getPhotoFraming(pair.earlier, aspectRatio),
    later: getPhotoFraming(pair.later, aspectRatio),
  };
}

/** Fills the frame with one photo, and keeps its contour in view. */
export function getPhotoFraming({ measurement }: OutlinedPhoto, aspectRatio: number): AffineMatrix {
  return mapIntoFrame(IDENTITY, findFrame(measurement.contour, IDENTITY, aspectRatio), aspectRatio);
}

function findFrame(contourPoints: Point[], toEarlier: AffineMatrix, aspectRatio: number): Frame {
  const toLater = invertMatrix(toEarlier);
  const sharedCenter = getBoundsCenter([PHOTO_CENTER, applyMatrix(toEarlier, PHOTO_CENTER)]);
  const spotCenter = contourPoints.length > 0 ? getBoundsCenter(contourPoints) : sharedCenter;

  const candidates = CENTER_SHIFTS.map((shift) => {
    const center = scalePoint(sharedCenter, spotCenter, shift);
    const availableHalfWidth = Math.min(
      getMaxHalfWidth(IDENTITY, center, aspectRatio),
      getMaxHalfWidth(toLater, center, aspectRatio),
    );
    const requiredHalfWidth = Math.max(
      MIN_HALF_WIDTH,
      ...contourPoints.map(([x, y]) =>
        Math.max(Math.abs(x - center[0]), Math.abs(y - center[1]) * aspectRatio),
      ),
    );
    return {
      center,
      halfWidth: Math.max(availableHalfWidth, requiredHalfWidth),
      clearance: Math.min(availableHalfWidth / requiredHalfWidth, AMPLE_CLEARANCE),
    };
  });
  return maxBy(candidates, ({ clearance }) => clearance) ?? candidates[0];
}

/** The half width of the largest frame around `center` that `toPhoto` maps inside its photo. */
function getMaxHalfWidth(toPhoto: AffineMatrix, center: Point, aspectRatio: number): number {
  const [a, b, c, d] = toPhoto.map(Math.abs);
  const [x, y] = applyMatrix(toPhoto, center);
  return Math.min(
    Math.min(x, 1 - x) / (a + c / aspectRatio),
    Math.min(y, 1 - y) / (b + d / aspectRatio),
  );
}

function mapIntoFrame(
  [a, b, c, d, e, f]: AffineMatrix,
  { center: [centerX, centerY], halfWidth }: Frame,
  aspectRatio: number,
): AffineMatrix {
  const left = centerX - halfWidth;
  const top = centerY - halfWidth / aspectRatio;
  return [a, b, c, d, e - left, f - top].map((value) => value / (2 * halfWidth)) as AffineMatrix;
}

function getBoundsCenter(points: Point[]): Point {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return [(Math.min(...xs) + Math.max(...xs)) / 2, (Math.min(...ys) + Math.max(...ys)) / 2];
}
