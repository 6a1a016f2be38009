import { getViewTransform, mapEarlierContour } from "./pairGeometry";

/** The later photo shows the top left quarter of the earlier one. */
const TWICE_AS_CLOSE = { scale: 0.5, rotationRadians: 0, translation: [0, 0] };

function buildSquarePhoto(start, end, frameWidthMm = null) {
  const contour = [
    [start, start],
    [end, start],
    [end, end],
    [start, end],
  ];
  return { measurement: { contour }, sizeReference: frameWidthMm && { frameWidthMm } };
}

it("enlarges a view about the top left corner of its frame", () => {
  expect(getViewTransform([2, 0, 0, 2, 0, 0])).toEqual([
    { translateX: "50%" },
    { translateY: "50%" },
    { rotate: "0rad" },
    { scaleX: 2 },
    { scaleY: 2 },
  ]);
});

it("mirrors a view by a half turn and a vertical flip", () => {
  expect(getViewTransform([-1, 0, 0, 1, 1, 0]).slice(2)).toEqual([
    { rotate: `${Math.PI}rad` },
    { scaleX: 1 },
    { scaleY: -1 },
  ]);
});

it("maps the earlier contour through the alignment", () => {
  const pair = { earlier: buildSquarePhoto(0.125, 0.25), later: buildSquarePhoto(0.25, 0.75) };

  expect(mapEarlierContour(pair, TWICE_AS_CLOSE)).toEqual(
    buildSquarePhoto(0.25, 0.5).measurement.contour,
  );
});

it("centers an unaligned contour without resizing it", () => {
  const pair = { earlier: buildSquarePhoto(0, 0.25), later: buildSquarePhoto(0.25, 0.75) };

  expect(mapEarlierContour(pair, null)).toEqual(buildSquarePhoto(0.375, 0.625).measurement.contour);
});

it("scales an unaligned contour by the two size references", () => {
  const pair = { earlier: buildSquarePhoto(0, 0.25, 40), later: buildSquarePhoto(0.25, 0.75, 20) };

  expect(mapEarlierContour(pair, null)).toEqual(pair.later.measurement.contour);
});
