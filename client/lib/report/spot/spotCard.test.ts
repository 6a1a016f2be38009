import { buildReportContent } from "@tests/builders/reportContent";
import { extractText, splitPages } from "@tests/setup/reportText";
import { range } from "es-toolkit";

import { renderReport } from "../renderReport";
import { createSpotCard } from "./spotCard";

const GROWN = { comparison: { relativeAreaPct: 24 } };

function renderCardText(spot, overrides = {}) {
  const content = buildReportContent([spot], overrides);
  return extractText(createSpotCard(content.spots[0], content).content.html);
}

function countCardsByPage(spots, overrides = {}) {
  return splitPages(renderReport(buildReportContent(spots, overrides)).html)
    .map((page) => page.match(/class="spot-card"/g)?.length ?? 0)
    .filter((cardCount) => cardCount > 0);
}

function buildSpots(otherCount: number, otherSpot = {}) {
  return [{ photos: [{}, GROWN] }, ...range(otherCount).map(() => otherSpot)];
}

describe("pagination", () => {
  it.each(["a4", "letter"])("puts six cards on a page of %s", (paperSize) => {
    expect(countCardsByPage(buildSpots(12), { paperSize })).toEqual([6, 6]);
  });

  it("keeps six cards on a page when each has a short note", () => {
    const spots = buildSpots(12, { notes: "Noticed after the summer." });

    expect(countCardsByPage(spots, { paperSize: "letter" })).toEqual([6, 6]);
  });

  it("leaves no card alone on the last page", () => {
    expect(countCardsByPage(buildSpots(13), { paperSize: "letter" })).toEqual([6, 5, 2]);
  });

  it("gives two unflagged spots their own pages", () => {
    expect(countCardsByPage(buildSpots(2))).toEqual([]);
  });

  it("gives a spot with three included photos its own page", () => {
    expect(countCardsByPage([...buildSpots(3), { photos: [{}, {}, {}] }])).toEqual([3]);
  });
});

describe("content", () => {
  it("has a table row for each included photo", () => {
    expect(renderCardText({})).toContain("Feb 8, 2026 – +1% 1.0 1.10 90% 90%");
  });

  it("has no table when includeMeasurements is false", () => {
    expect(renderCardText({}, { includeMeasurements: false })).not.toContain("Confidence");
  });

  it("marks an area whose scale is unverified", () => {
    expect(renderCardText({ photos: [{}, { comparison: { isScaleVerified: false } }] })).toMatch(
      /\+1%\* .*\* Camera distance not checked\./,
    );
  });

  it("summarizes the trend over all photos", () => {
    const photos = [{}, { comparison: { relativeAreaPct: 4.9 } }, {}];

    expect(renderCardText({ photos })).toContain("Over 3 photos: area 0% to +4%, border stable.");
  });
});
