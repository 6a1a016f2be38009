import { runSteps } from "@/lib/analysis/steps";
import { buildImage } from "@tests/builders/zonePhotos";

import { getColorPlanes } from "./colorPlanes";

it("averages each 2 × 2 block before it takes the logarithm", () => {
  const image = buildImage(2, (x) => (x === 0 ? [80, 80, 80] : [100, 100, 100]));

  const { lightness } = runSteps(getColorPlanes(image));

  expect([...lightness.data]).toEqual([expect.closeTo(Math.log(100))]);
});

it("gives the ratios of red to green and of green to blue", () => {
  const { redness, yellowness } = runSteps(getColorPlanes(buildImage(2, () => [190, 90, 15])));

  expect([redness.data[0], yellowness.data[0]]).toEqual([
    expect.closeTo(Math.log(2)),
    expect.closeTo(Math.log(4)),
  ]);
});
