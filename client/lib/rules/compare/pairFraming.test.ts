import fc from "fast-check";

import {
  createAlignment,
  invertAlignment,
  transformPoint,
} from "@/lib/analysis/alignment/transform";
import { getPointDistance } from "@/lib/geometry/points";

import { applyMatrix, invertMatrix } from "./affineMatrix";
import { getPairFraming, getPhotoFraming } from "./pairFraming";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const TOLERANCE = 1e-9;

function createNumber(min, max) {
  return fc.double({ min, max, noNaN: true });
}

/** A square spot whose later contour covers the same skin. */
function createPairs(spotRadius) {
  return fc
    .record({
      scale: createNumber(0.7, 1.4),
      rotationRadians: createNumber(-Math.PI, Math.PI),
      offset: createNumber(-0.08, 0.08),
      isMirrored: fc.boolean(),
      aspectRatio: fc.constantFrom(1, 1.5),
    })
    .map(({ scale, rotationRadians, offset, isMirrored, aspectRatio }) => {
      const alignment = createAlignment(
        scale,
        rotationRadians,
        [0.5, 0.5],
        [0.5 + offset, 0.5],
        isMirrored,
      );
      const contour = listCorners(2 * spotRadius, 2 * spotRadius).map(([x, y]) => [
        0.5 - spotRadius + x,
        0.5 - spotRadius + y,
      ]);
      const laterContour = contour.map((point) =>
        transformPoint(invertAlignment(alignment), point),
      );
      const pair = {
        earlier: { measurement: { contour } },
        later: { measurement: { contour: laterContour } },
      };
      return { pair, aspectRatio, framing: getPairFraming(pair, alignment, aspectRatio) };
    });
}

function listCorners(width, height) {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

function isInside([x, y], width, height) {
  return Math.min(x, y, width - x, height - y) > -TOLERANCE;
}

it("draws the same skin at the same point of both frames", () => {
  fc.assert(
    fc.property(createPairs(0.1), ({ pair, framing }) => {
      const earlierPoint = applyMatrix(framing.earlier, pair.earlier.measurement.contour[1]);
      const laterPoint = applyMatrix(framing.later, pair.later.measurement.contour[1]);

      expect(getPointDistance(earlierPoint, laterPoint)).toBeLessThan(TOLERANCE);
    }),
    PROPERTY_OPTIONS,
  );
});

it("leaves no corner of the frame outside either photo", () => {
  fc.assert(
    fc.property(createPairs(0.1), ({ framing, aspectRatio }) => {
      const photoPoints = [framing.earlier, framing.later].flatMap((matrix) =>
        listCorners(1, 1 / aspectRatio).map((corner) => applyMatrix(invertMatrix(matrix), corner)),
      );

      expect(photoPoints.filter((point) => !isInside(point, 1, 1))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it("crops no contour, even one that nearly fills its photo", () => {
  fc.assert(
    fc.property(createPairs(0.45), ({ pair, framing, aspectRatio }) => {
      const points = pair.later.measurement.contour.map((point) =>
        applyMatrix(framing.later, point),
      );

      expect(points.filter((point) => !isInside(point, 1, 1 / aspectRatio))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it("shows the whole of a photo that has no contour", () => {
  expect(getPhotoFraming({ measurement: { contour: [] } }, 1)).toEqual([1, 0, 0, 1, 0, 0]);
});
