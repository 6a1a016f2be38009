import {
  buildPreparedPhoto,
  buildRegisteredPair,
  buildTracedPhoto,
} from "@tests/builders/skinPhotos";

import { getDeltaE, getMeanLab } from "../image/lab";
import { getRegisteredCurves, getUnregisteredCurves, IDENTITY_CURVES } from "./illumination";
import { normalizeIllumination } from "./normalizeIllumination";

/** The synthetic camera's gains of 0.5 · [1.2, 1, 0.72]. */
const DIM_WARM_LIGHT = { exposure: 0.5, warmth: 1, noiseSeed: 2 };
const INVERSE_CURVES = [1 / 0.6, 2, 1 / 0.36].map((gain) => ({
  gain: expect.closeTo(gain, 1),
  exponent: expect.closeTo(1, 1),
}));
const NEAR_IDENTITY_CURVES = IDENTITY_CURVES.map(() => ({
  gain: expect.closeTo(1, 1),
  exponent: expect.closeTo(1, 1),
}));

it("inverts the change of light between aligned photos", () => {
  const pair = buildRegisteredPair(buildTracedPhoto(), buildTracedPhoto(DIM_WARM_LIGHT));

  expect(getRegisteredCurves(pair)).toEqual(INVERSE_CURVES);
});

it("inverts the change of light between unaligned photos", () => {
  const curves = getUnregisteredCurves(buildPreparedPhoto(), buildPreparedPhoto(DIM_WARM_LIGHT));

  expect(curves).toEqual(INVERSE_CURVES);
});

it("brings the color change of a steeper tone curve under 5", () => {
  const photo = buildTracedPhoto();
  const data = photo.image.data.map((level) => 210 * (level / 210) ** 1.3);
  const pair = buildRegisteredPair(photo, { ...photo, image: { ...photo.image, data } });
  const [baselineLab, followUpLab] = [pair.baseline, pair.followUp].map(({ image, spotMask }) =>
    getMeanLab(image, spotMask),
  );

  const normalizedLab = normalizeIllumination(followUpLab, getRegisteredCurves(pair));

  expect(getDeltaE(baselineLab, followUpLab)).toBeGreaterThan(8);
  expect(getDeltaE(baselineLab, normalizedLab)).toBeLessThan(5);
});

it("does not take a darker spot for dimmer light", () => {
  const pair = buildRegisteredPair(buildTracedPhoto(), buildTracedPhoto({ darkening: 1 }));

  expect(getRegisteredCurves(pair)).toEqual(NEAR_IDENTITY_CURVES);
});

it("does not take a coin for a change of light", () => {
  const scene = { frameWidthMm: 30 };
  const coin = { metal: "copper", diameterMm: 19, centerMm: [14, 0] };
  const pair = buildRegisteredPair(buildTracedPhoto(scene), buildTracedPhoto({ ...scene, coin }));

  expect(getRegisteredCurves(pair)).toEqual(NEAR_IDENTITY_CURVES);
});

it("changes nothing when the spot fills the frame", () => {
  const closeUp = buildPreparedPhoto({ spotDiameterMm: 40, exposure: 0.5 });

  expect(getUnregisteredCurves(buildPreparedPhoto(), closeUp)).toEqual(IDENTITY_CURVES);
});
