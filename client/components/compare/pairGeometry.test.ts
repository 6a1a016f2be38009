import { getEarlierPhotoTransform, mapEarlierContour } from "./pairGeometry";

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

it("enlarges and shifts the earlier photo for a closer later photo", () => {
  expect(getEarlierPhotoTransform(TWICE_AS_CLOSE)).toEqual([
    { translateX: "50%" },
    { translateY: "50%" },
    { rotate: "0rad" },
    { scale: 2 },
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
