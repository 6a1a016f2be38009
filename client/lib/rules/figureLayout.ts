import { BODY_VIEW_BOX } from "@/constants/bodyFigure";
import type { FrameSize, Point } from "@/types/geometry";

/** Screen points per view box unit when the figure is fitted into `frame`, before zooming. */
export function getFigureScale(frame: FrameSize): number {
  return Math.min(frame.width / BODY_VIEW_BOX.width, frame.height / BODY_VIEW_BOX.height);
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
