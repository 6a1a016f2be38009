import { runSteps } from "@/lib/analysis/steps";
import { buildPlane } from "@tests/builders/zonePhotos";

import { buildScaleSpace, sampleScaleSpace } from "./scaleSpace";

it("halves the size at each level", () => {
  const levels = runSteps(buildScaleSpace(buildPlane(64, () => 0)));

  expect(levels.map(({ width }) => width)).toEqual([64, 32, 16, 8]);
});

it.each([0.5, 1, 1.5, 4, 20])("samples a ramp without a shift at pixelSize %d", (pixelSize) => {
  const levels = runSteps(buildScaleSpace(buildPlane(64, (x, y) => x + 2 * y)));

  expect(sampleScaleSpace(levels, [30, 25], pixelSize)).toBeCloseTo(80);
});
