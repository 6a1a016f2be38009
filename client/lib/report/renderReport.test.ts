import { buildReportContent } from "@tests/builders/reportContent";
import { buildWorstCaseSpots, DEMANDING_TEXTS } from "@tests/builders/worstCaseSpots";
import { extractText, splitPages } from "@tests/setup/reportText";
import { range, sumBy } from "es-toolkit";
import fc from "fast-check";

import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "@/types/spot";

import { getContentHeight, SECTION_GAP } from "./layout/metrics";
import { layoutPages } from "./layoutPages";
import { renderReport } from "./renderReport";

function renderPages(spots, overrides = {}) {
  return splitPages(renderReport(buildReportContent(spots, overrides)).html);
}

function createTextArbitrary(maxLength: number) {
  const unit = fc.constantFrom(...DEMANDING_TEXTS.join(""), "\r", "\u2028", "\t");
  return fc.string({ unit, minLength: 1, maxLength, size: "max" });
}

describe("every page", () => {
  const spots = buildWorstCaseSpots(8);

  it("has the disclaimer", () => {
    expect(renderPages(spots).filter((page) => !page.includes("It is not a diagnosis"))).toEqual(
      [],
    );
  });

  it("has its number and the page count", () => {
    const pages = renderPages(spots);

    expect(pages.map((page) => page.match(/Page \d+ of \d+/)?.[0])).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    );
  });

  it("has the person's name", () => {
    const pages = renderPages(spots, { personName: "Sample Name" });

    expect(pages.filter((page) => !page.includes("Sample Name"))).toEqual([]);
  });

  it("says Free version in a summary-only report", () => {
    const pages = renderPages(spots, { isSummaryOnly: true });

    expect(pages.filter((page) => !page.includes("Free version"))).toEqual([]);
  });

  it("omits Free version in a complete report", () => {
    expect(renderPages(spots).join()).not.toContain("Free version");
  });

  it("fits the shorter paper for any label, name and note", () => {
    const lineArbitrary = createTextArbitrary(MAX_LABEL_LENGTH);
    fc.assert(
      fc.property(
        lineArbitrary,
        lineArbitrary,
        createTextArbitrary(MAX_NOTE_LENGTH),
        (label, personName, notes) => {
          const content = buildReportContent([{ ...spots[3], label, notes }], {
            personName,
            paperSize: "letter",
          });
          for (const page of layoutPages(content)) {
            const usedHeight = sumBy(page, ({ height }) => height + SECTION_GAP) - SECTION_GAP;
            expect(usedHeight).toBeLessThanOrEqual(getContentHeight("letter"));
          }
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe("the document", () => {
  it("forbids every request", () => {
    expect(renderReport(buildReportContent([{}])).html).toContain(
      "default-src 'none'; img-src data:;",
    );
  });

  it.each(["a4", "letter"])("declares the paper size %s", (paperSize) => {
    const { html } = renderReport(buildReportContent([{}], { paperSize }));

    expect(html).toContain(`@page { size: ${paperSize};`);
  });

  it("has the same tags whatever the user's text is", () => {
    function listTags(text: string) {
      const spot = { label: text, notes: text, photos: [{ note: text }] };
      return renderPages([spot], { personName: text })
        .join()
        .match(/<[^>]*>/g);
    }
    const expectedTags = listTags("plain");
    const unit = fc.constantFrom("<b>", "</p>", '"', "'", "&", "<!--", "$&", ">");

    fc.assert(
      fc.property(fc.string({ unit, minLength: 1, maxLength: 8 }), (text) => {
        expect(listTags(text)).toEqual(expectedTags);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe("the summary", () => {
  it("refers to the first page of each of 40 spots", () => {
    const spots = buildWorstCaseSpots(40).map((spot, index) => ({
      ...spot,
      label: `Mole ${index}.`,
    }));
    const pages = renderPages(spots);

    const references = [...pages.join().matchAll(/page-reference">(\d+)/g)].map(([, text]) =>
      Number(text),
    );

    expect(references).toEqual(
      spots.map(
        ({ label }) =>
          1 + pages.findIndex((page) => page.includes(`heading user-line" dir="auto">${label}`)),
      ),
    );
  });

  it("shows the label, location, level and reason of a spot", () => {
    const [summary] = renderPages([{ photos: [{}, { comparison: { relativeAreaPct: 24 } }] }]);

    expect(extractText(summary)).toContain(
      "Left shoulder mole Upper back, left Elevated The area is 24% larger than in the baseline.",
    );
  });

  it("keeps the distance caveat beside a warning", () => {
    const comparison = { relativeAreaPct: 24, colorDeltaE: 6, isScaleVerified: false };

    expect(renderPages([{ photos: [{}, { comparison }] }])[0]).toContain(
      "Distance could not be checked.",
    );
  });

  it("counts the spots by status, most urgent first", () => {
    const elevatedSpot = { photos: [{}, { comparison: { relativeAreaPct: 24 } }] };

    const [summary] = renderPages([{ symptomKinds: ["itchy"] }, elevatedSpot, {}]);

    expect(extractText(summary)).toContain("With symptoms: 1 Elevated: 1 Low: 2");
  });
});

describe("the body map", () => {
  const pin = { view: "back", position: [0.4, 0.25] };

  it("is omitted when no spot has a pin", () => {
    expect(renderPages([{}])[0]).not.toContain("body-map");
  });

  it("mirrors the person's left and right between the front and the back", () => {
    expect(extractText(renderPages([{ pin }])[0]).replaceAll("&#39;", "'")).toContain(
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
