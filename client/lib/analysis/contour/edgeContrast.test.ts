import {
  buildCircleContour,
  buildDiscImage,
  SKIN_COLOR,
  SPOT_COLOR,
} from "@tests/builders/discImages";

import { buildPyramid } from "./pyramid";
import { getEdgeContrast } from "./edgeContrast";
import { BLACK_OFFSET } from "./opponentColor";

const PYRAMID = buildPyramid(buildDiscImage([{ center: [0.5, 0.5], radius: 0.2 }]));

it("is the log ratio of the skin's and the spot's color on the spot's edge", () => {
  const expectedContrast = Math.hypot(
    ...SKIN_COLOR.map((level, channel) =>
      Math.log((level + BLACK_OFFSET) / (SPOT_COLOR[channel] + BLACK_OFFSET)),
    ),
  );

  expect(getEdgeContrast(PYRAMID, buildCircleContour(0.2))).toBeCloseTo(expectedContrast, 1);
});

it("is 0 for a contour on plain skin", () => {
  expect(getEdgeContrast(PYRAMID, buildCircleContour(0.35))).toBeCloseTo(0);
});
