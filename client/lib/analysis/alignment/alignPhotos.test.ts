import { renderSkin, SKIN_TONES } from "@dev/syntheticSkin";
import {
  buildDetectedPhoto,
  buildPreparedPhoto,
  getTrueAffine,
  warpImage,
} from "@tests/builders/skinPhotos";
import fc from "fast-check";

import { getPointDistance } from "@/lib/geometry/points";

import { preparePhoto } from "../comparison/preparePhoto";
import { runSteps } from "../steps";
import { applyAffine, createStretch, invertAffine } from "./affine";
import { alignPhotos } from "./alignPhotos";

const skin = fc.record({ seed: fc.nat(1000), tone: fc.constantFrom(...SKIN_TONES) });
const offset = fc.integer({ min: -8, max: 8 }).map((percent) => percent / 100);
const view = fc.record({
  frameWidthMm: fc.integer({ min: 12, max: 37 }),
  rotationRadians: fc.nat(359).map((degrees) => (degrees * Math.PI) / 180),
  offset: fc.tuple(offset, offset),
});

function getErrorPx(skinScene, viewScene) {
  const followUp = buildPreparedPhoto({ ...skinScene, ...viewScene, noiseSeed: 2 });
  const affine = runSteps(alignPhotos(buildPreparedPhoto(skinScene), followUp));
  const edgePoint = [0.65, 0.5];
  const expected = applyAffine(getTrueAffine(viewScene), edgePoint);
  return 256 * getPointDistance(applyAffine(affine, edgePoint), expected);
}

it("registers the spot's edge within a pixel at any rotation and distance", () => {
  fc.assert(
    fc.property(skin, view, (skinScene, viewScene) => getErrorPx(skinScene, viewScene) < 1),
    { seed: 1, numRuns: 12 },
  );
});

it.each([0.5, 1.85])("registers at %f times the distance", (scale) => {
  expect(getErrorPx({}, { frameWidthMm: 20 * scale })).toBeLessThan(1);
});

it.each([
  ["a mirrored photo", [-1, 0, 1, 0, 1, 0]],
  ["a tilt of 35°", createStretch([0.5, 0.5], 0.6, 1.22)],
  ["a tilt of 45°", createStretch([0.5, 0.5], 2, 1.41)],
])("registers %s", (_, expected) => {
  const image = warpImage(renderSkin({ noiseSeed: 2 }, 256), invertAffine(expected));

  const affine = runSteps(
    alignPhotos(buildPreparedPhoto(), preparePhoto(buildDetectedPhoto(image))),
  );

  expect(affine).toEqual(expected.map((value) => expect.closeTo(value, 2)));
});

it("never aligns different skin", () => {
  fc.assert(
    fc.property(skin, ({ seed, tone }) => {
      const followUp = buildPreparedPhoto({ seed: seed + 1, tone });

      expect(runSteps(alignPhotos(buildPreparedPhoto({ seed, tone }), followUp))).toBeNull();
    }),
    { seed: 1, numRuns: 8 },
  );
});

it("does not align featureless skin on a coin that both photos show", () => {
  const coin = { metal: "bimetal", diameterMm: 23, centerMm: [16, 0] };
  const scene = { hasSkinFeatures: false, frameWidthMm: 45, coin };

  expect(runSteps(alignPhotos(buildPreparedPhoto(scene), buildPreparedPhoto(scene)))).toBeNull();
});
