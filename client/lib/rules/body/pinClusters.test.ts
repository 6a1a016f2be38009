import fc from "fast-check";

import { clusterPins, getInitialView, getPinDistance } from "./pinClusters";

const MIN_DISTANCE = 30;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

function buildSpots(values) {
  return values.map(({ position = [0.5, 0.3], view = "back", hasSymptom = false }, index) => ({
    spot: { spotNumber: index + 1, pin: { view, position } },
    position,
    urgency: hasSymptom ? "symptom" : "noPhotos",
    currentSymptoms: hasSymptom ? ["bleeding"] : [],
  }));
}

function getSpotNumbers(clusters) {
  return clusters.map((cluster) => cluster.map(({ spot }) => spot.spotNumber));
}

const coordinate = fc.integer({ min: 0, max: 20 }).map((step) => step / 20);
const randomSpots = fc
  .array(fc.record({ position: fc.tuple(coordinate, coordinate), hasSymptom: fc.boolean() }), {
    maxLength: 60,
    size: "max",
  })
  .map(buildSpots);

function assertForRandomClusters(check) {
  fc.assert(
    fc.property(randomSpots, (spots) => check(clusterPins(spots, MIN_DISTANCE), spots)),
    PROPERTY_OPTIONS,
  );
}

it("groups coincident pins at any zoom", () => {
  expect(getSpotNumbers(clusterPins(buildSpots([{}, {}]), 0.1))).toEqual([[1, 2]]);
});

it("separates nearby pins once minDistance is below their distance", () => {
  const spots = buildSpots([{ position: [0.5, 0.3] }, { position: [0.55, 0.3] }]);

  expect(getSpotNumbers(clusterPins(spots, 11))).toEqual([[1, 2]]);
  expect(getSpotNumbers(clusterPins(spots, 9))).toEqual([[1], [2]]);
});

it("puts every spot in exactly one cluster", () => {
  assertForRandomClusters((clusters, spots) => {
    expect(clusters.flat().sort((a, b) => a.spot.spotNumber - b.spot.spotNumber)).toEqual(spots);
  });
});

it("keeps the drawn pins at least minDistance apart", () => {
  assertForRandomClusters((clusters) => {
    const positions = clusters.map(([first]) => first.position);
    const distances = positions.flatMap((position, index) =>
      positions.slice(index + 1).map((other) => getPinDistance(position, other)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_DISTANCE);
  });
});

it("never hides a spot with a symptom behind one without", () => {
  assertForRandomClusters((clusters) => {
    const lowUrgencyClusters = clusters.filter(([first]) => first.currentSymptoms.length === 0);

    expect(lowUrgencyClusters.flat().flatMap(({ currentSymptoms }) => currentSymptoms)).toEqual([]);
  });
});

it("starts on the view of the most urgent pin", () => {
  const spots = buildSpots([{ view: "front" }, { view: "back", hasSymptom: true }]);

  expect(getInitialView(spots)).toBe("back");
});
