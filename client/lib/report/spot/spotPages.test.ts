import { buildReportContent } from "@tests/builders/reportContent";
import { extractText, splitPages } from "@tests/setup/reportText";
import { range } from "es-toolkit";

import { getReasonText } from "@/constants/text/attention";

import { renderReport } from "../renderReport";

const SCALED = { sizeReference: { frameWidthMm: 20, coin: null } };
const GROWN = { comparison: { relativeAreaPct: 24 } };
const TOO_DARK = { measurement: { luminance: 20 }, comparison: { relativeAreaPct: 77 } };

/** A report of one spot has no summary. */
function renderSpotHtml(spot, overrides = {}) {
  return splitPages(renderReport(buildReportContent([spot], overrides)).html).join("");
}

function renderSpotText(spot, overrides = {}) {
  return extractText(renderSpotHtml(spot, overrides));
}

describe("findings", () => {
  it("marks a spot with one photo as Baseline only", () => {
    expect(renderSpotText({ photos: [{}] })).toContain("Baseline only");
  });

  it("never shows a bare Low for an unverified scale", () => {
    const text = renderSpotText({ photos: [{}, { comparison: { isScaleVerified: false } }] });

    expect(new Set(text.match(/Low(, size unchecked)?/g))).toEqual(
      new Set(["Low, size unchecked"]),
    );
  });

  it.each([
    ["hasShapeChange", "shapeChange"],
    ["hasLocalLightening", "localLightening"],
  ])("states %s in the row of a photo that is not the latest", (flag, kind) => {
    expect(renderSpotText({ photos: [{}, { comparison: { [flag]: true } }, {}] })).toContain(
      getReasonText({ kind }),
    );
  });

  it("shows the earlier warning when the latest photo is unusable", () => {
    expect(renderSpotText({ photos: [{}, GROWN, TOO_DARK] })).toContain(
      "Elevated on Feb 8, 2026, not replaced by a verified later photo. The area is 24% larger",
    );
  });

  it("shows current symptoms", () => {
    expect(renderSpotText({ symptomKinds: ["bleeding", "itchy"] })).toContain(
      "Reported symptoms: bleeding, itchy.",
    );
  });

  it("states that photos precede the baseline", () => {
    expect(renderSpotText({ photos: [{}, {}, {}], baselineIndex: 2 })).toContain(
      "2 photos taken before the baseline.",
    );
  });

  it("says so when a spot has no photos", () => {
    expect(renderSpotText({ photos: [] })).toContain("No photo has been taken yet.");
  });
});

describe("photos", () => {
  it("captions the baseline and the latest with their dates and sizes", () => {
    expect(renderSpotText({ photos: [SCALED, {}] })).toMatch(
      /Baseline · Jan 8, 2026 · 6.0 mm .* Latest · Feb 8, 2026 · 6.0 mm/,
    );
  });

  it("draws a 5 mm scale bar across a quarter of a 20 mm frame", () => {
    expect(renderSpotHtml({ photos: [SCALED] })).toContain('style="width:25%"><span>5 mm');
  });

  it("enlarges a follow-up that was taken from farther away", () => {
    const alignment = { scale: 1.25, rotationRadians: 0, translation: [-0.125, -0.125] };

    const html = renderSpotHtml({ photos: [{}, { comparison: { alignment } }] });

    expect(html.match(/matrix\([\d.]+/g)).toEqual(["matrix(1.0000", "matrix(1.2500"]);
  });

  it("labels an unaligned pair Not to scale", () => {
    const comparison = { alignment: null, isScaleVerified: true };

    expect(renderSpotText({ photos: [{}, { comparison }] })).toContain("Not to scale");
  });

  it("pairs the baseline with the photo behind the warning", () => {
    const retake = { comparison: { alignment: null, isScaleVerified: false } };

    expect(renderSpotHtml({ photos: [{}, GROWN, retake] }).match(/alt="[^"]+"/g)).toEqual([
      'alt="Baseline · Jan 8, 2026"',
      'alt="Feb 8, 2026"',
      'alt="Latest · Mar 8, 2026"',
    ]);
  });

  it("draws no scale bar when the scale is unknown", () => {
    expect(renderSpotHtml({})).not.toContain("scale-bar");
  });

  it("shows each photo once", () => {
    expect(renderSpotHtml({ photos: range(7).map(() => ({})) }).match(/<img /g)).toHaveLength(7);
  });

  it("shows a placeholder for a missing file", () => {
    expect(renderSpotText({ photos: [{}], isImageMissing: true })).toContain("Photo missing");
  });

  it("places the marker on the location photo", () => {
    expect(renderSpotHtml({ marker: [0.3, 0.4] })).toContain(
      'object-position:30% 40%"><span class="marker" style="left:30%;top:40%"',
    );
  });
});

describe("history", () => {
  it("dates a clinician visit and shows its note", () => {
    const visits = [{ visitedOn: "2026-06-01", outcome: "examined", note: "Check in a year" }];

    expect(renderSpotText({ visits })).toContain("Jun 1, 2026 · Examined Check in a year");
  });

  it("dates the note of a photo", () => {
    expect(renderSpotText({ photos: [{ note: "After the beach" }] })).toContain(
      "Jan 8, 2026 · Photo After the beach",
    );
  });

  it("keeps all 500 lines of a note across pages", () => {
    expect(renderSpotHtml({ notes: "§\n".repeat(500) }).match(/§/g)).toHaveLength(500);
  });

  it("rules lines for the clinician only on the last page of a spot", () => {
    const { html } = renderReport(buildReportContent([{ notes: "§\n".repeat(40) }]));

    expect(splitPages(html).map((page) => page.includes("writing-line"))).toEqual([false, true]);
  });

  it("collapses consecutive blank lines to one", () => {
    expect(renderSpotHtml({ notes: `first${"\r\n".repeat(400)}last` })).toContain("first\n\nlast");
  });
});

describe("measurements", () => {
  it("has a row with the values of a follow-up", () => {
    expect(renderSpotText({ photos: [SCALED, GROWN] })).toContain(
      "Feb 8, 2026 Elevated 6.0 mm +24% 1.0 1.10 90% 90% Checked",
    );
  });

  it("withholds the size, area, color and border of an unusable photo", () => {
    expect(renderSpotText({ photos: [SCALED, TOO_DARK] })).toContain("Unavailable – – – – 90%");
  });

  it("repeats the column titles on each page that the table reaches", () => {
    const pages = splitPages(
      renderReport(buildReportContent([{ photos: range(60).map(() => ({})) }])).html,
    );

    const tablePages = pages.filter((page) => page.includes("<td"));

    expect(tablePages.length).toBeGreaterThan(1);
    expect(tablePages.filter((page) => !page.includes("<thead>"))).toEqual([]);
  });

  it("omits the table when includeMeasurements is false", () => {
    expect(renderSpotHtml({}, { includeMeasurements: false })).not.toContain("<table");
  });
});

describe("trends", () => {
  it("spaces the points by date", () => {
    const photos = [1, 2, 11].map((day) => ({ takenAt: new Date(2026, 0, day) }));

    const [firstX, secondX, lastX] = [
      ...renderSpotHtml({ photos }).matchAll(/class="solid" cx="([\d.]+)"/g),
    ].map(([, x]) => Number(x));

    expect((secondX - firstX) / (lastX - firstX)).toBeCloseTo(0.1);
  });

  it("has finite coordinates when all photos share one time", () => {
    const photo = { takenAt: new Date(2026, 0, 1) };

    expect(renderSpotHtml({ photos: [photo, photo] })).not.toContain("NaN");
  });

  it("draws a hollow area point for an unverified scale", () => {
    const html = renderSpotHtml({ photos: [{}, { comparison: { isScaleVerified: false } }] });

    expect(html.match(/class="hollow"/g)).toHaveLength(1);
  });

  it("explains why there is no chart for one usable photo", () => {
    expect(renderSpotText({ photos: [{}, TOO_DARK] })).toContain(
      "Too few of the photos could be measured",
    );
  });

  it("says how many of the photos it charts", () => {
    expect(renderSpotText({ photos: [{}, GROWN, TOO_DARK] })).toContain(
      "2 of 3 photos could be charted.",
    );
  });

  it("omits the charts when includeTrends is false", () => {
    expect(renderSpotHtml({}, { includeTrends: false })).not.toContain("<polyline");
  });
});
