import { buildImage } from "@tests/builders/discImages";

import { getLumaFrame } from "./lumaFrame";

it.each([
  [96, 96],
  [256, 85],
])("reduces an image of %d px to %d px", (sizePx, expectedSizePx) => {
  expect(getLumaFrame(buildImage(sizePx, () => [0, 0, 0])).width).toBe(expectedSizePx);
});

it.each([
  [[255, 0, 0], 76.245],
  [[0, 255, 0], 149.685],
  [[0, 0, 255], 29.07],
  [[255, 255, 255], 255],
])("gives the color %j a luma of %d", (color, expectedLuma) => {
  expect(getLumaFrame(buildImage(256, () => color)).data[0]).toBeCloseTo(expectedLuma);
});
