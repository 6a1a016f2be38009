import { buildDiscImage, SKIN_COLOR } from "@tests/builders/discImages";
import { maxBy } from "es-toolkit";

import { getPointDistance } from "@/lib/geometry/points";

import { type Blob, findBlobs } from "./findBlobs";
import { buildIntegralImage, sumBox } from "./integralImage";
import { maskCoin } from "./maskCoin";

function getStrongest(blobs: Blob[]) {
  return maxBy(blobs, (blob) => blob.score)!;
}

it("sums only the part of a box that is inside the image", () => {
  const integral = buildIntegralImage(buildDiscImage([], 8));

  expect(sumBox(integral, -1, 6, 4)[0]).toBeCloseTo(6 * sumBox(integral, 0, 0, 1)[0]);
});

it("scores highest inside a disc", () => {
  const image = buildDiscImage([{ center: [0.6, 0.45], radius: 0.1 }], 64);

  expect(getPointDistance(getStrongest(findBlobs(image, null)).center, [0.6, 0.45])).toBeLessThan(
    0.05,
  );
});

it("scores a disc far above a shadow's edge of the same darkness", () => {
  const disc = buildDiscImage([], 64, (x, y) => (Math.hypot(x - 0.5, y - 0.5) < 0.1 ? 0.5 : 1));
  const shadow = buildDiscImage([], 64, (x) => (x < 0.5 ? 0.5 : 1));

  expect(getStrongest(findBlobs(disc, null)).score).toBeGreaterThan(
    4 * getStrongest(findBlobs(shadow, null)).score,
  );
});

it("searches around seedPoint instead of the center", () => {
  const image = buildDiscImage(
    [
      { center: [0.5, 0.5], radius: 0.1 },
      { center: [0.1, 0.9], radius: 0.04 },
    ],
    64,
  );

  expect(
    getPointDistance(getStrongest(findBlobs(image, [0.1, 0.9])).center, [0.1, 0.9]),
  ).toBeLessThan(0.03);
});

it("replaces a coin with the skin's color", () => {
  const coin = { center: [0.5, 0.5] as [number, number], radius: 0.3 };

  const { data } = maskCoin(buildDiscImage([coin], 9), coin);

  expect([...data.subarray(40 * 4, 40 * 4 + 3)]).toEqual(SKIN_COLOR);
});
