import { buildPreparedPhoto } from "@tests/builders/skinPhotos";

import { runSteps } from "../steps";
import { createStretch } from "./affine";
import { confirmCandidate } from "./confirmCandidate";
import { getCoarseTexture, getFineTexture } from "./skinTexture";

const IDENTITY = [1, 0, 0, 0, 1, 0];
const baseline = buildPreparedPhoto();
const otherSkin = buildPreparedPhoto({ seed: 2 });

/** The follow-up shows the baseline's skin where `isShared` holds, and other skin elsewhere. */
function confirmAffine(affine, isShared) {
  const [coarse, fine] = [getCoarseTexture, getFineTexture].map((getTexture) => {
    const texture = getTexture(baseline);
    const { width, data: shared } = texture.detail;
    const data = getTexture(otherSkin).detail.data.map((value, index) =>
      isShared((index % width) / width - 0.5, index / width / width - 0.5) ? shared[index] : value,
    );
    return [texture, { ...texture, detail: { ...texture.detail, data } }];
  });
  function* getFineTextures() {
    yield;
    return fine;
  }
  return runSteps(confirmCandidate(affine, coarse, getFineTextures));
}

it("reaches the true transform from one that holds along a single axis", () => {
  expect(confirmAffine(createStretch([0.5, 0.5], 1, 1.18), () => true)).toEqual(
    IDENTITY.map((value) => expect.closeTo(value, 2)),
  );
});

it("rejects a match that only the skin next to the spot supports", () => {
  expect(confirmAffine(IDENTITY, (x, y) => Math.hypot(x, y) < 0.35)).toBeNull();
});

it("rejects a match that only one strip of skin supports", () => {
  expect(confirmAffine(IDENTITY, (x) => Math.abs(x) < 0.2)).toBeNull();
});
