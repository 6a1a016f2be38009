import { createPointArbitrary, cropArbitrary } from "@tests/builders/cropArbitraries";
import fc from "fast-check";

import { getPointDistance } from "@/lib/geometry/points";

import { convertToCropPoint, convertToShotPoint } from "./shotCoordinates";

const pointArbitrary = createPointArbitrary(-1, 2);

it.each([
  [0, [0.75, 0.5]],
  [90, [0.5, 0.75]],
  [180, [0.25, 0.5]],
  [270, [0.5, 0.25]],
])("turns a point right of the center clockwise by %d°", (rotationDegrees, expectedPoint) => {
  const crop = { center: [0.25, 0], fraction: 0.5, rotationDegrees };

  expect(convertToCropPoint([0.375, 0], crop)).toEqual(expectedPoint);
});

it("converts a crop point to the shot and back", () => {
  const property = fc.property(pointArbitrary, cropArbitrary, (point, crop) => {
    const result = convertToCropPoint(convertToShotPoint(point, crop), crop);

    expect(getPointDistance(result, point)).toBeCloseTo(0, 9);
  });
  fc.assert(property, { seed: 1 });
});

it("scales every distance by the crop's fraction", () => {
  const property = fc.property(
    pointArbitrary,
    pointArbitrary,
    cropArbitrary,
    (start, end, crop) => {
      const distance = getPointDistance(
        convertToShotPoint(start, crop),
        convertToShotPoint(end, crop),
      );

      expect(distance).toBeCloseTo(getPointDistance(start, end) * crop.fraction, 9);
    },
  );
  fc.assert(property, { seed: 1 });
});
