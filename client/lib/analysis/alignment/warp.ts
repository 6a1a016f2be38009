import { samplePlane, type Mask, type Plane } from "../image/plane";
import type { Affine } from "./affine";

/** Rewrites a transform of normalized points as one of pixel coordinates. */
function convertToPixels([xx, xy, x0, yx, yy, y0]: Affine, size: number): Affine {
  return [xx, xy, x0 * size + (xx + xy - 1) / 2, yx, yy, y0 * size + (yx + yy - 1) / 2];
}

/** Resamples a square follow-up `plane` into the baseline's frame, with edges replicated. */
export function warpPlane(plane: Plane, affine: Affine): Plane {
  const size = plane.width;
  const [xx, xy, x0, yx, yy, y0] = convertToPixels(affine, size);
  const data = new Float32Array(size * size);
  for (let y = 0, index = 0; y < size; y++) {
    for (let x = 0; x < size; x++, index++) {
      data[index] = samplePlane(plane, xx * x + xy * y + x0, yx * x + yy * y + y0);
    }
  }
  return { width: size, height: size, data };
}

/** Resamples a square follow-up `mask` into the baseline's frame; 0 outside the follow-up. */
export function warpMask(mask: Mask, affine: Affine): Mask {
  const { width: size, data: source } = mask;
  const [xx, xy, x0, yx, yy, y0] = convertToPixels(affine, size);
  const data = new Uint8Array(size * size);
  for (let y = 0, index = 0; y < size; y++) {
    for (let x = 0; x < size; x++, index++) {
      const sourceX = xx * x + xy * y + x0 + 0.5;
      const sourceY = yx * x + yy * y + y0 + 0.5;
      if (sourceX >= 0 && sourceY >= 0 && sourceX < size && sourceY < size) {
        data[index] = source[(sourceY | 0) * size + (sourceX | 0)];
      }
    }
  }
  return { width: size, height: size, data };
}
