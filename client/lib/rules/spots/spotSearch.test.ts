import { buildSpotRecord } from "@tests/builders/records";
import fc from "fast-check";

import { searchSpots } from "./spotSearch";

function buildOverview(fields) {
  return { spot: buildSpotRecord({ id: "spot", createdAt: new Date(0), ...fields }) };
}

const OVERVIEWS = [
  buildOverview({ spotNumber: 1, label: "Épaule", bodyArea: "upperBack", side: "left" }),
  buildOverview({
    spotNumber: 7,
    label: "Shin (new)",
    bodyArea: "leg",
    side: "right",
    notes: "Itches",
  }),
];

it.each([
  ["", [1, 7]],
  ["EPAULE ", [1]],
  ["left back", [1]],
  ["left leg", []],
  ["itch", [7]],
  ["7", [7]],
  ["(", [7]],
])("finds for query=%j the spots %j", (query, expectedNumbers) => {
  expect(searchSpots(OVERVIEWS, query).map(({ spot }) => spot.spotNumber)).toEqual(expectedNumbers);
});

it("finds any spot by its own label", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (label) => {
      expect(searchSpots([buildOverview({ label })], label)).toHaveLength(1);
    }),
    { seed: 1, numRuns: 100 },
  );
});
