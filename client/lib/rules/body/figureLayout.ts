import { BODY_VIEW_BOX } from "@/constants/bodyFigure";
import type { FrameSize, Point } from "@/types/geometry";

/** Leaves room for a pin on the scalp or on a toe. */
const FILL_FRACTION = 0.95;

/** Screen points per view box unit when the figure is fitted into `frame`, before zooming. */
export function getFigureScale(frame: FrameSize): number {
  const { width, height } = BODY_VIEW_BOX;
  return FILL_FRACTION * Math.min(frame.width / width, frame.height / height);
}

/** Converts a pin's `position` to a point normalized to `frame`, before zooming. */
export function convertToFramePoint([x, y]: Point, frame: FrameSize): Point {
  const [widthFraction, heightFraction] = getFigureFractions(frame);
  return [0.5 + (x - 0.5) * widthFraction, 0.5 + (y - 0.5) * heightFraction];
}

/** The inverse of `convertToFramePoint`. */
export function convertToPinPosition([x, y]: Point, frame: FrameSize): Point {
  const [widthFraction, heightFraction] = getFigureFractions(frame);
  return [0.5 + (x - 0.5) / widthFraction, 0.5 + (y - 0.5) / heightFraction];
}

function getFigureFractions(frame: FrameSize): [number, number] {
  const scale = getFigureScale(frame);
  return [
    (BODY_VIEW_BOX.width * scale) / frame.width,
    (BODY_VIEW_BOX.height * scale) / frame.height,
  ];
}
