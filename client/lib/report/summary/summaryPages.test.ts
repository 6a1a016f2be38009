import { buildReportContent } from "@tests/builders/reportContent";
import { buildWorstCaseSpots } from "@tests/builders/worstCaseSpots";
import { extractText, splitPages } from "@tests/setup/reportText";
import { range } from "es-toolkit";

import { renderReport } from "../renderReport";

const GROWN = { comparison: { relativeAreaPct: 24 } };
const SCALED = { sizeReference: { frameWidthMm: 20, coin: null } };
const REMOVAL = { visitedOn: "2026-06-01", outcome: "removed", note: "Two stitches" };

function renderPages(spots, overrides = {}) {
  return splitPages(renderReport(buildReportContent(spots, overrides)).html);
}

/** A report needs a second spot to have a summary. */
function renderSummaryText(spot, overrides = {}) {
  return extractText(renderPages([spot, { label: "Second", photos: [] }], overrides)[0]);
}

describe("the summary", () => {
  it("refers to the first page of each of 40 spots", () => {
    const spots = buildWorstCaseSpots(40).map((spot, index) => ({ ...spot, label: `#${index}#` }));
    const pages = renderPages(spots);

    const references = [...pages.join().matchAll(/"spot-row">.*?(#\d+#).*?page-reference">(\d+)/g)];

    expect(references.map(([, , pageNumber]) => Number(pageNumber))).toEqual(
      references.map(
        ([, label]) =>
          1 + pages.findIndex((page) => new RegExp(`aria-level="\\d"><p[^>]*>${label}`).test(page)),
      ),
    );
    expect(references).toHaveLength(40);
  });

  it("shows the location, reason, level, size and last photo date of a spot", () => {
    expect(renderSummaryText({ photos: [SCALED, GROWN] })).toContain(
      "Upper back, left The area is 24% larger than in the baseline. Elevated 6.0 mm Feb 8, 2026",
    );
  });

  it("dates a size that comes from an earlier photo", () => {
    expect(renderSummaryText({ photos: [SCALED, { measurement: { luminance: 20 } }] })).toContain(
      "6.0 mm Jan 2026 Feb 8, 2026",
    );
  });

  it("marks an archived spot", () => {
    expect(renderSummaryText({ status: "archived" })).toContain("Upper back, left · Archived");
  });

  it("lists a removed spot under Removed, without its last level", () => {
    const text = renderSummaryText({ status: "removed", visits: [REMOVAL], photos: [{}, GROWN] });

    expect(text).toMatch(
      /Removed Level .* Upper back, left Removed by a clinician on Jun 1, 2026. Removed – /,
    );
  });

  it("shows the history", () => {
    expect(renderSummaryText({}, { history: "Two removals" })).toContain(
      "History, self-reported Two removals",
    );
  });

  it("keeps the distance caveat beside a warning", () => {
    const comparison = { relativeAreaPct: 24, colorDeltaE: 6, isScaleVerified: false };

    expect(renderSummaryText({ photos: [{}, { comparison }] })).toContain(
      "Camera distance could not be checked",
    );
  });

  it("counts the spots by urgency, most urgent first", () => {
    const [summary] = renderPages([{}, { photos: [{}, GROWN] }, { symptomKinds: ["itchy"] }]);

    expect(extractText(summary)).toContain("With symptoms: 1 Elevated: 1 Low: 1");
  });

  it("counts the warning of a spot that also has a symptom", () => {
    expect(renderSummaryText({ photos: [{}, GROWN], symptomKinds: ["itchy"] })).toContain(
      "With symptoms: 1 Elevated: 1",
    );
  });

  it("does not count a spot with one photo as Low", () => {
    expect(renderSummaryText({ photos: [{}] })).toContain("Baseline only: 1 No photos: 1");
  });
});

describe("the body map", () => {
  const pin = { view: "back", position: [0.4, 0.25] };

  it("is omitted when no spot has a pin", () => {
    expect(renderPages([{}, {}])[0]).not.toContain("body-map");
  });

  it("mirrors the person's left and right between the front and the back", () => {
    expect(extractText(renderPages([{ pin }, {}])[0]).replaceAll("&#39;", "'")).toContain(
      "Person's right Front Person's left Person's left Back Person's right",
    );
  });

  it("numbers a pin on its own view", () => {
    const [summary] = renderPages([{}, { pin }]);

    expect(summary.match(/\w+ of the body[^"]*/g)).toEqual([
      "Front of the body. Spots: none",
      "Back of the body. Spots: 2",
    ]);
  });

  it("says how many spots have no pin", () => {
    expect(renderPages([{}, {}, { pin }])[0]).toContain("Not on the map: 2 spots without a pin.");
  });

  it("continues on further maps until each of 40 neighboring pins has a number", () => {
    const html = renderPages(range(40).map(() => ({ pin }))).join();

    expect(html.match(/<g class="callout/g)).toHaveLength(40);
  });
});
