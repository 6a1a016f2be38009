import { renderSkin } from "@dev/syntheticSkin";
import { buildDetectedPhoto } from "@tests/builders/skinPhotos";
import fc from "fast-check";

import { scalePoint } from "@/lib/geometry/points";
import { getPolygonArea } from "@/lib/geometry/polygon";

import { analyzeFollowUpInSteps } from "../comparePhotos";
import { runSteps } from "../steps";

const baseline = takePhoto({ noiseSeed: 1 });

function takePhoto(scene) {
  return buildDetectedPhoto(renderSkin({ noiseSeed: 2, ...scene }, 256));
}

function analyzeFollowUp(followUp) {
  return runSteps(analyzeFollowUpInSteps(baseline, followUp));
}

/** The detector settled on an edge that encloses 44% more area. */
function loosenContour(photo) {
  const contour = photo.measurement.contour.map((point) => scalePoint(point, [0.5, 0.5], 1.2));
  return {
    ...photo,
    measurement: { ...photo.measurement, contour, areaRatio: getPolygonArea(contour) },
  };
}

it("measures growth and shrinkage within 4% of the area", () => {
  fc.assert(
    fc.property(fc.integer({ min: -50, max: 150 }), (areaGrowthPct) => {
      const { relativeAreaPct } = analyzeFollowUp(
        takePhoto({ areaGrowthPct, rotationRadians: 1 }),
      ).comparison;

      expect(Math.abs((100 + relativeAreaPct) / (100 + areaGrowthPct) - 1)).toBeLessThan(0.04);
    }),
    { seed: 1, numRuns: 6 },
  );
});

it("replaces a contour that settled on another edge", () => {
  const { measurement, comparison } = analyzeFollowUp(loosenContour(takePhoto({})));

  expect(Math.abs(comparison.relativeAreaPct)).toBeLessThan(1);
  expect(getPolygonArea(measurement.contour)).toBeCloseTo(baseline.measurement.areaRatio, 2);
});

it("keeps a contour that the user chose", () => {
  const followUp = { ...loosenContour(takePhoto({})), isContourChosen: true };

  const { measurement, comparison } = analyzeFollowUp(followUp);

  expect(measurement).toEqual(followUp.measurement);
  expect(comparison.relativeAreaPct).toBeGreaterThan(40);
});

it("uses the follow-up's own contour when the edge moved out of reach", () => {
  const { relativeAreaPct } = analyzeFollowUp(
    takePhoto({ areaGrowthPct: 400, frameWidthMm: 30 }),
  ).comparison;

  expect(Math.abs(relativeAreaPct - 400)).toBeLessThan(40);
});
