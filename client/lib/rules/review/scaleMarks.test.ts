import { findNearestIndex } from "@/lib/geometry/points";

import {
  createRulerMark,
  getCoinRegion,
  getGrabbedCirclePart,
  resizeCoinCircle,
} from "./scaleMarks";

function createEndpoints(distance) {
  return [
    [0, 0],
    [distance, 0],
  ];
}

it("creates a ruler mark from a plausible length", () => {
  const endpoints = createEndpoints(0.5);

  expect(createRulerMark(endpoints, "2 cm")).toEqual({
    mark: { kind: "ruler", endpoints, lengthMm: 20 },
  });
});

it.each([
  [0.5, "", "empty"],
  [0, "20", "pointsTooClose"],
  [0.5, "2", "shotTooNarrow"],
  [0.1, "200", "shotTooWide"],
])("refuses points %d apart with length %j as %s", (distance, text, errorCode) => {
  expect(createRulerMark(createEndpoints(distance), text)).toEqual({ errorCode });
});

it.each([
  [0.2, 0.1, "center"],
  [0.2, 0.17, "edge"],
  [0.2, 0.24, "edge"],
  [0.2, 0.26, null],
  [0.04, 0.01, "center"],
])("in a circle of radius %d, a drag from distance %d grabs %s", (radius, distance, part) => {
  expect(getGrabbedCirclePart({ center: [0, 0], radius }, [0, distance], 0.05)).toBe(part);
});

it("keeps a coin's radius positive", () => {
  expect(resizeCoinCircle({ center: [0, 0], radius: 0.1 }, -1).radius).toBe(0.02);
});

it.each([
  [createEndpoints(1), 1],
  [[], -1],
])("finds the nearest of %j", (points, expectedIndex) => {
  expect(findNearestIndex(points, [0.6, 0])).toBe(expectedIndex);
});

it.each([
  ["uk-1p", "EUR", "uk"],
  [null, "EUR", "euro"],
  [null, "JPY", "us"],
  [null, null, "us"],
])("offers for coin %s and currency %s the region %s", (coinId, currencyCode, regionId) => {
  expect(getCoinRegion(coinId, currencyCode).id).toBe(regionId);
});
