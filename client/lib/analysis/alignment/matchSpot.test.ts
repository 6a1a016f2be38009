import { buildPreparedPhoto, getTrueAffine } from "@tests/builders/skinPhotos";

import { runSteps } from "../steps";
import { matchSpot } from "./matchSpot";

it("suggests the true rotation of an unchanged spot first", () => {
  const scene = { frameWidthMm: 17, rotationRadians: 2.5, noiseSeed: 2 };

  const [affine] = runSteps(matchSpot(buildPreparedPhoto(), buildPreparedPhoto(scene)));

  expect(affine).toEqual(getTrueAffine(scene).map((value) => expect.closeTo(value, 1)));
});
