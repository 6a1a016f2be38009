import { getFrameWidthsMm } from "./physicalScale";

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
