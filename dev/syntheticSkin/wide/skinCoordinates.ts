import { getBodyShape, sampleBodyMap } from "./bodyShape";
import type { Pose } from "./pose";
import type { BodyPart } from "./wideScene";

/** What each pixel shows, in millimeters. */
export interface SkinCoordinates {
  xs: Float32Array;
  ys: Float32Array;
  /** To the body's outline, and negative on the body. */
  distances: Float32Array;
}

export function getSkinCoordinates(
  pose: Pose,
  bodyPart: BodyPart,
  width: number,
  height: number,
): SkinCoordinates {
  const [xs, ys, distances] = [0, 1, 2].map(() => new Float32Array(width * height));
  const { distance } = getBodyShape(bodyPart);
  for (let row = 0, index = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index++) {
      const pointMm = pose.convertToSkin((column + 0.5) / width, (row + 0.5) / height);
      xs[index] = pointMm[0];
      ys[index] = pointMm[1];
      distances[index] = sampleBodyMap(distance, pointMm[0], pointMm[1]);
    }
  }
  return { xs, ys, distances };
}
