import {
  buildPreparedPhoto,
  buildRegisteredPair,
  buildTracedPhoto,
} from "@tests/builders/skinPhotos";

import { getRegisteredGains, getUnregisteredGains, UNIT_GAINS } from "./illumination";

/** The synthetic camera's gains of 0.5 · [1.2, 1, 0.72]. */
const DIM_WARM_LIGHT = { exposure: 0.5, warmth: 1, noiseSeed: 2 };
const EXPECTED_GAINS = [1 / 0.6, 2, 1 / 0.36].map((gain) => expect.closeTo(gain, 1));

it("inverts the change of light between aligned photos", () => {
  const pair = buildRegisteredPair(buildTracedPhoto(), buildTracedPhoto(DIM_WARM_LIGHT));

  expect(getRegisteredGains(pair)).toEqual(EXPECTED_GAINS);
});

it("inverts the change of light between unaligned photos", () => {
  const gains = getUnregisteredGains(buildPreparedPhoto(), buildPreparedPhoto(DIM_WARM_LIGHT));

  expect(gains).toEqual(EXPECTED_GAINS);
});

it("does not take a darker spot for dimmer light", () => {
  const pair = buildRegisteredPair(buildTracedPhoto(), buildTracedPhoto({ darkening: 1 }));

  expect(getRegisteredGains(pair)).toEqual(UNIT_GAINS.map((gain) => expect.closeTo(gain, 2)));
});

it("does not take a coin for a change of light", () => {
  const scene = { frameWidthMm: 30 };
  const coin = { metal: "copper", diameterMm: 19, centerMm: [14, 0] };
  const pair = buildRegisteredPair(buildTracedPhoto(scene), buildTracedPhoto({ ...scene, coin }));

  expect(getRegisteredGains(pair)).toEqual(UNIT_GAINS.map((gain) => expect.closeTo(gain, 2)));
});

it("changes nothing when the spot fills the frame", () => {
  const closeUp = buildPreparedPhoto({ spotDiameterMm: 40, exposure: 0.5 });

  expect(getUnregisteredGains(buildPreparedPhoto(), closeUp)).toEqual(UNIT_GAINS);
});
