import fc from "fast-check";

import {
  getCorrectedReferences,
  getFrameWidthsMm,
  listConflictingScales,
  retainFrameWidths,
} from "./physicalScale";

function buildBaseline(frameWidthMm = null) {
  return {
    sizeReference: frameWidthMm === null ? null : { frameWidthMm, coin: null },
    comparison: null,
  };
}

function buildFollowUp(scale, frameWidthMm = null) {
  const alignment = scale === null ? null : { scale, rotationRadians: 0, translation: [0, 0] };
  return { ...buildBaseline(frameWidthMm), comparison: { alignment } };
}

it("carries the baseline's scale to an aligned follow-up", () => {
  expect(getFrameWidthsMm([buildBaseline(20), buildFollowUp(0.5)])).toEqual([20, 10]);
});

it("carries a follow-up's scale to the baseline and to the other follow-ups", () => {
  const photos = [buildBaseline(), buildFollowUp(1.5), buildFollowUp(0.5, 10)];

  expect(getFrameWidthsMm(photos)).toEqual([20, 30, 10]);
});

it("carries no scale to an unaligned follow-up", () => {
  expect(getFrameWidthsMm([buildBaseline(20), buildFollowUp(null)])).toEqual([20, null]);
});

it("carries no scale from an unaligned follow-up", () => {
  expect(getFrameWidthsMm([buildBaseline(), buildFollowUp(null, 10)])).toEqual([null, 10]);
});

it("accepts scales that differ by 15%", () => {
  expect(listConflictingScales([buildBaseline(20), buildFollowUp(0.5, 11.4)])).toEqual([]);
});

it("withholds every width while the scales differ by more than 15%", () => {
  const photos = [buildBaseline(20), buildFollowUp(0.5, 11.6), buildFollowUp(1)];

  expect(getFrameWidthsMm(photos)).toEqual([null, null, null]);
});

const photosArbitrary = fc
  .array(
    fc.tuple(
      fc.option(fc.double({ min: 0.5, max: 2, noNaN: true })),
      fc.option(fc.double({ min: 15, max: 30, noNaN: true }), { freq: 2 }),
    ),
    { minLength: 2, maxLength: 6 },
  )
  .map((entries) =>
    entries.map(([scale, widthMm], index) => ({
      id: String(index),
      ...(index === 0 ? buildBaseline(widthMm) : buildFollowUp(scale, widthMm)),
    })),
  );

it("leaves no conflict after any scale is chosen", () => {
  const property = fc.property(photosArbitrary, (photos) => {
    for (const { photo: chosenPhoto } of listConflictingScales(photos)) {
      const references = getCorrectedReferences(photos, chosenPhoto);
      const correctedPhotos = photos.map((photo) => ({
        ...photo,
        sizeReference: references.get(photo) ?? photo.sizeReference,
      }));

      expect(listConflictingScales(correctedPhotos)).toEqual([]);
    }
  });
  fc.assert(property, { seed: 1 });
});

it("keeps every known width known after a follow-up is removed", () => {
  const property = fc.property(photosArbitrary, (photos) => {
    const widthsMm = getFrameWidthsMm(retainFrameWidths(photos, photos.slice(0, -1)));

    const lostWidthsMm = getFrameWidthsMm(photos).filter(
      (widthMm, index) => widthMm !== null && widthsMm[index] === null,
    );
    expect(lostWidthsMm).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
