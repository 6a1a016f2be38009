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

/** Pictures only the first and the last photo of each spot, as a default report does. */
function keepPairs(content) {
  const spots = content.spots.map((spot) => ({
    ...spot,
    photos: [spot.photos[0], spot.photos.at(-1)],
  }));
  return { ...content, spots };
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

  it("has the date of birth", () => {
    const pages = renderPages(spots, { birthDay: "1980-03-03" });

    expect(pages.filter((page) => !page.includes("Born Mar 3, 1980"))).toEqual([]);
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
            history: notes,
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

  it("holds no advice to the user", () => {
    const measurements = [
      { luminance: 20 },
      { luminance: 250, contourConfidence: 0.1 },
      { sharpness: 0.1, areaRatio: 0 },
    ];
    const unusableSpots = measurements.flatMap((measurement) => [
      { photos: [{}, { measurement }] },
      { photos: [{ measurement }, {}] },
    ]);
    const spots = [...buildWorstCaseSpots(9), ...unusableSpots].map((spot) => ({
      ...spot,
      label: "Spot",
      notes: "",
    }));

    expect(extractText(renderPages(spots).join())).not.toMatch(
      /\b(you|your|retake|see a|show this|check that|set a|take another)\b/i,
    );
  });

  it("keeps a flagged spot with eight photos on one page", () => {
    const photos = [...range(7).map(() => ({})), { comparison: { relativeAreaPct: 24 } }];
    const content = buildReportContent([{ photos, notes: "Noticed in May." }], {
      paperSize: "letter",
    });

    expect(renderReport(keepPairs(content)).pageCount).toBe(1);
  });

  it("fits 40 pinned spots with long histories, 5 of them flagged, on 14 pages of Letter", () => {
    const spots = range(40).map((index) => ({
      notes: "Noticed after the summer.",
      pin: {
        view: index % 3 === 0 ? "front" : "back",
        position: [0.3 + (index % 5) / 10, index / 50],
      },
      photos: [
        ...range(7).map(() => ({})),
        index < 5 ? { comparison: { relativeAreaPct: 24 } } : {},
      ],
    }));
    const content = buildReportContent(spots, { paperSize: "letter", personName: "Sample Name" });

    expect(renderReport(keepPairs(content)).pageCount).toBeLessThanOrEqual(14);
  });

  it("numbers the spots on a zone photo", () => {
    const lastPage = renderPages([{}, { marker: [0.3, 0.4] }]).at(-1);

    expect(lastPage).toContain('style="left:30%;top:40%"><span class="spot-number low">2<');
  });

  it("has the same tags whatever the user's text is", () => {
    function listTags(text: string) {
      const visits = [{ visitedOn: "2026-06-01", outcome: "examined", note: text }];
      const spot = { label: text, notes: text, photos: [{ note: text }], visits };
      return renderPages([spot], { personName: text, history: text })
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
