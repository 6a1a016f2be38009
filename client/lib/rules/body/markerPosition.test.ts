import { getMarkerPosition } from "./markerPosition";

const HEAD_POSITION = [0.47, 0.08];

it("moves the marker of a head pin off the body, on the pin's side", () => {
  const [x] = getMarkerPosition(HEAD_POSITION, 1);

  expect(x).toBeCloseTo(0.255);
});

it("leaves the marker on a head that is zoomed in", () => {
  expect(getMarkerPosition(HEAD_POSITION, 3)).toEqual(HEAD_POSITION);
});

it("leaves the marker of a shoulder pin", () => {
  expect(getMarkerPosition([0.36, 0.22], 1)).toEqual([0.36, 0.22]);
});
