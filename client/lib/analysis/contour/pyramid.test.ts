import { buildDiscImage } from "@tests/builders/discImages";
import fc from "fast-check";

import { downsampleImage } from "../image/downsample";
import { buildPyramid, selectLevel } from "./pyramid";

const PYRAMID = buildPyramid(buildDiscImage([]));

it("halves a 256 px image down to 64 px", () => {
  expect(PYRAMID.map(({ width }) => width)).toEqual([256, 128, 64]);
});

it("averages any pixels as downsampleImage does", () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1, maxLength: 50 }), (bytes) => {
      const data = Uint8Array.from(
        { length: 4 * 96 * 96 },
        (_, index) => bytes[index % bytes.length],
      );
      const image = { width: 96, height: 96, data };

      expect(buildPyramid(image)[1].data.join()).toBe(downsampleImage(image, 48).data.join());
    }),
    { seed: 1, numRuns: 10 },
  );
});

it.each([
  [0, 256],
  [1 / 200, 128],
  [1, 64],
])("selects for minPixelSize=%d the level of %d px", (minPixelSize, expectedWidth) => {
  expect(selectLevel(PYRAMID, minPixelSize).width).toBe(expectedWidth);
});
