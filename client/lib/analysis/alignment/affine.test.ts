import {
  applyAffine,
  composeAffines,
  convertToAffine,
  convertToAlignment,
  createStretch,
  getAnisotropy,
  invertAffine,
} from "./affine";
import { transformPoint } from "./transform";

it("applies the inner transform of a composition first", () => {
  const composed = composeAffines([2, 0, 0, 0, 2, 0], [1, 0, 1, 0, 1, 0]);

  expect(applyAffine(composed, [1, 1])).toEqual([4, 2]);
});

it("inverts a transform", () => {
  const affine = [1, 2, 3, -1, 4, 5];

  expect(applyAffine(invertAffine(affine), applyAffine(affine, [2, 7]))).toEqual([
    expect.closeTo(2),
    expect.closeTo(7),
  ]);
});

it("stretches along one axis only", () => {
  expect(applyAffine(createStretch([1, 1], Math.PI / 2, 3), [2, 2])).toEqual([
    expect.closeTo(2),
    expect.closeTo(4),
  ]);
});

it.each([false, true])("converts to the opposite alignment with isMirrored=%s", (isMirrored) => {
  const affine = convertToAffine({
    scale: 1.25,
    rotationRadians: 2,
    translation: [0.1, 0.3],
    isMirrored,
  });

  const alignment = convertToAlignment(affine, [0.5, 0.5]);

  expect(transformPoint(alignment, applyAffine(affine, [0.2, 0.9]))).toEqual([
    expect.closeTo(0.2, 9),
    expect.closeTo(0.9, 9),
  ]);
});

it("keeps the area scale of a foreshortened view", () => {
  expect(convertToAlignment([1, 0, 0, 0, 0.64, 0], [0.5, 0.5]).scale).toBeCloseTo(1.25);
});

it("measures anisotropy as the ratio of the two axes", () => {
  expect(getAnisotropy([0, -1.2, 0, 0.8, 0, 0])).toBeCloseTo(1.5);
});

it("gives a reflection a negative anisotropy", () => {
  expect(getAnisotropy([-1, 0, 0, 0, 1, 0])).toBeLessThan(0);
});
