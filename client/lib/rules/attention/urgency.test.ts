import { buildReportContent } from "@tests/builders/reportContent";

import { sortByUrgency } from "./urgency";

const ELEVATED = { comparison: { relativeAreaPct: 30 } };
const MODERATE = { comparison: { relativeAreaPct: 12 } };
const TOO_DARK = { measurement: { luminance: 20 } };

function getSortedLabels(spots) {
  const details = buildReportContent(spots).spots.map(({ detail }) => detail);
  return sortByUrgency(details).map(({ spot }) => spot.label);
}

it("orders spots from elevated to those without photos", () => {
  const labels = getSortedLabels([
    { label: "no photos", photos: [] },
    { label: "low" },
    { label: "size unchecked", photos: [{}, { comparison: { isScaleVerified: false } }] },
    { label: "unavailable", photos: [{}, TOO_DARK] },
    { label: "moderate", photos: [{}, MODERATE] },
    { label: "elevated", photos: [{}, ELEVATED] },
  ]);

  expect(labels).toEqual([
    "elevated",
    "moderate",
    "unavailable",
    "size unchecked",
    "low",
    "no photos",
  ]);
});

it("ranks a current symptom with elevated, by spot number", () => {
  const labels = getSortedLabels([
    { label: "first", photos: [{}, ELEVATED] },
    { label: "symptom", symptomKinds: ["itchy"] },
    { label: "third", photos: [{}, ELEVATED] },
  ]);

  expect(labels).toEqual(["first", "symptom", "third"]);
});

it("ranks an unusable latest photo by its earlier warning", () => {
  const labels = getSortedLabels([
    { label: "moderate", photos: [{}, MODERATE] },
    { label: "elevated earlier", photos: [{}, ELEVATED, TOO_DARK] },
  ]);

  expect(labels).toEqual(["elevated earlier", "moderate"]);
});
