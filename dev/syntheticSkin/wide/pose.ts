import type { Point } from "@/types/geometry";

import { createRandom } from "../random";
import type { BodyPart, WideScene } from "./wideScene";

const { cos, sin, sqrt, PI } = Math;

/** The square root of the frame's area, in the neutral pose. */
const FRAME_SIZES_MM: Record<BodyPart, number> = { back: 600, limb: 340 };
/** The error of the inverse shrinks about tenfold with each iteration. */
const INVERSION_STEP_COUNT = 12;

/** Converts between skin coordinates and fractions of the frame's width and height. */
export interface Pose {
  frameWidthMm: number;
  convertToSkin: (x: number, y: number) => Point;
  convertToFrame: (pointMm: Point) => Point;
}

/** A camera position with perspective, and a smooth bend of the body. `aspectRatio` is width / height. */
export function createPose({ bodyPart, poseSeed }: WideScene, aspectRatio: number): Pose {
  const getRandom = createRandom("pose", poseSeed);
  const getDeviation = (limit: number): number => (poseSeed === 0 ? 0 : getRandom(-limit, limit));
  const sizeMm = FRAME_SIZES_MM[bodyPart] * (1 + getDeviation(0.08));
  const [widthMm, heightMm] = [sizeMm * sqrt(aspectRatio), sizeMm / sqrt(aspectRatio)];
  const angle = getDeviation(0.08);
  const [cosine, sine] = [cos(angle), sin(angle)];
  const [shiftX, shiftY] = [getDeviation(0.03 * sizeMm), getDeviation(0.03 * sizeMm)];
  const [tiltX, tiltY] = [getDeviation(0.18 / sizeMm), getDeviation(0.12 / sizeMm)];
  const [bendX, bendY] = [getDeviation(0.012 * sizeMm), getDeviation(0.012 * sizeMm)];
  const [phaseX, phaseY] = [getRandom(0, 2 * PI), getRandom(0, 2 * PI)];
  const radiansPerMm = (2 * PI) / sizeMm;

  function convertToSkin(frameX: number, frameY: number): Point {
    const right = (frameX - 0.5) * widthMm;
    const down = (frameY - 0.5) * heightMm;
    const depth = 1 + tiltX * right + tiltY * down;
    const x = (right * cosine + down * sine) / depth + shiftX;
    const y = (down * cosine - right * sine) / depth + shiftY;
    return [x + bendX * sin(y * radiansPerMm + phaseX), y + bendY * sin(x * radiansPerMm + phaseY)];
  }

  function convertToFrame([xMm, yMm]: Point): Point {
    let point: Point = [0.5, 0.5];
    for (let step = 0; step < INVERSION_STEP_COUNT; step++) {
      const [x, y] = convertToSkin(...point);
      point = [point[0] + (xMm - x) / widthMm, point[1] + (yMm - y) / heightMm];
    }
    return point;
  }
  return { frameWidthMm: widthMm, convertToSkin, convertToFrame };
}
