import fc from "fast-check";

import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { createPose } from "./pose";
import { getWideGroundTruth, renderWideScene } from "./renderWideScene";
import { DEFAULT_WIDE_SCENE, type WideScene } from "./wideScene";

const SIZE_PX = 200;

function getGreenAt({ width, height, data }: RgbaImage, [x, y]: Point): number {
  return data[4 * (Math.floor(y * height) * width + Math.floor(x * width)) + 1];
}

it("gives equal pixels for equal arguments", () => {
  const [first, second] = [1, 2].map(() => renderWideScene({ poseSeed: 4 }, 30, 40));

  expect(first).toEqual(second);
});

it.each(["back", "limb"] as const)(
  "paints an added mark on a %s where the ground truth says",
  (bodyPart) => {
    const plain: Partial<WideScene> = { bodyPart, poseSeed: 4 };
    const marked: Partial<WideScene> = {
      ...plain,
      addedMarks: [{ centerMm: [20, -60], diameterMm: 12 }],
    };
    const [position] = getWideGroundTruth(marked, 1).addedMarks;

    const [before, after] = [plain, marked].map((scene) =>
      getGreenAt(renderWideScene(scene, SIZE_PX, SIZE_PX), position),
    );

    expect(after / before).toBeLessThan(0.6);
  },
);

it("inverts any pose to within 0.01 mm", () => {
  const coordinate = fc.integer({ min: -250, max: 250 });
  fc.assert(
    fc.property(fc.nat(1000), coordinate, coordinate, (poseSeed, x, y) => {
      const pose = createPose({ ...DEFAULT_WIDE_SCENE, poseSeed }, 0.75);

      expect(pose.convertToSkin(...pose.convertToFrame([x, y]))).toEqual([
        expect.closeTo(x),
        expect.closeTo(y),
      ]);
    }),
    { seed: 1 },
  );
});
