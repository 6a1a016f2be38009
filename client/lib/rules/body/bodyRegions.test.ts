import fc from "fast-check";

import { getBodyRegion, isPinInArea, isPinOnSide } from "./bodyRegions";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const coordinate = fc.integer({ min: 0, max: 1024 }).map((step) => step / 1024);

it.each([
  ["front", [0.5, 0.05], "head", "center"],
  ["back", [0.56, 0.09], "head", "right"],
  ["front", [0.46, 0.15], "neck", "right"],
  ["front", [0.6, 0.25], "chest", "left"],
  ["back", [0.6, 0.25], "upperBack", "right"],
  ["front", [0.5, 0.42], "abdomen", "center"],
  ["back", [0.36, 0.45], "lowerBack", "left"],
  ["back", [0.5, 0.52], "lowerBack", "center"],
  ["front", [0.45, 0.51], "abdomen", "right"],
  ["back", [0.27, 0.22], "arm", "left"],
  ["front", [0.2, 0.4], "arm", "right"],
  ["front", [0.9, 0.54], "hand", "left"],
  ["front", [0.7, 0.53], "leg", "left"],
  ["back", [0.48, 0.57], "leg", "left"],
  ["back", [0.62, 0.96], "foot", "right"],
])("maps view=%s position=%j to %s, %s", (view, position, bodyArea, side) => {
  expect(getBodyRegion({ view, position })).toEqual({ bodyArea, side });
});

it("gives a point of the body the same side from the front and from the back", () => {
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      fc.pre(x !== 0.5);
      const front = getBodyRegion({ view: "front", position: [x, y] });
      const back = getBodyRegion({ view: "back", position: [1 - x, y] });

      expect(back.side).toBe(front.side);
    }),
    PROPERTY_OPTIONS,
  );
});

it("is symmetric in the body area", () => {
  fc.assert(
    fc.property(fc.constantFrom("front", "back"), coordinate, coordinate, (view, x, y) => {
      const mirroredRegion = getBodyRegion({ view, position: [1 - x, y] });

      expect(getBodyRegion({ view, position: [x, y] }).bodyArea).toBe(mirroredRegion.bodyArea);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ["front", ["upperBack", "lowerBack", "other"]],
  ["back", ["chest", "abdomen", "other"]],
])("never maps the %s to one of %j", (view, excludedAreas) => {
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      expect(excludedAreas).not.toContain(getBodyRegion({ view, position: [x, y] }).bodyArea);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ["lowerBack", true],
  ["upperBack", true],
  ["other", true],
  ["leg", false],
])("for a pin between the upper and lower back, isPinInArea(%s) is %s", (bodyArea, expected) => {
  expect(isPinInArea({ view: "back", position: [0.4, 0.345] }, bodyArea)).toBe(expected);
});

it.each([
  ["left", true],
  ["none", true],
  ["right", false],
])("for a pin on the left shoulder, isPinOnSide(%s) is %s", (side, expected) => {
  expect(isPinOnSide({ view: "back", position: [0.36, 0.22] }, side)).toBe(expected);
});
