import { sumBy } from "es-toolkit";
import fc from "fast-check";

import { markup } from "../markup";
import { SECTION_GAP } from "./metrics";
import { paginateSections } from "./paginate";

const TEMPLATE = {
  contentHeight: 900,
  firstPage: [{ content: markup`first`, height: 100 }],
  continuationHeader: { content: markup`continued`, height: 50 },
};

function buildSection(name: string, rowHeights: number[]) {
  return {
    rows: rowHeights.map((height, index) => ({ content: markup`[${name}${index}]`, height })),
    frameHeight: 30,
    renderFrame: (rows) => markup`${name}:${rows}`,
  };
}

function getPageTexts(sections) {
  return paginateSections(sections, TEMPLATE).map((page) =>
    page.map(({ content }) => content.html.replace(/<\/?section>/g, "")).join(" "),
  );
}

const sectionsArbitrary = fc
  .array(fc.array(fc.integer({ min: 1, max: 800 })))
  .map((sections) => sections.map((rowHeights, index) => buildSection(`s${index}r`, rowHeights)));

it("repeats the frame of a section that continues on the next page", () => {
  expect(getPageTexts([buildSection("a", [300, 300, 300])])).toEqual([
    "first a:[a0][a1]",
    "continued a:[a2]",
  ]);
});

it("moves a short section to the next page instead of splitting it", () => {
  expect(getPageTexts([buildSection("a", [650]), buildSection("b", [50, 50])])).toEqual([
    "first a:[a0]",
    "continued b:[b0][b1]",
  ]);
});

it("moves rows to a last page that would hold only one", () => {
  expect(getPageTexts([buildSection("a", Array(8).fill(100))])).toEqual([
    "first a:[a0][a1][a2][a3][a4]",
    "continued a:[a5][a6][a7]",
  ]);
});

it("omits a section without rows", () => {
  expect(getPageTexts([buildSection("a", [])])).toEqual(["first"]);
});

it("gives a row that is taller than a page its own page", () => {
  expect(getPageTexts([buildSection("a", [2000, 10])])).toEqual([
    "first",
    "continued a:[a0]",
    "continued a:[a1]",
  ]);
});

it("fills no page beyond contentHeight", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      for (const page of paginateSections(sections, TEMPLATE)) {
        const usedHeight = sumBy(page, ({ height }) => height + SECTION_GAP) - SECTION_GAP;
        expect(usedHeight).toBeLessThanOrEqual(TEMPLATE.contentHeight);
      }
    }),
    { seed: 1 },
  );
});

it("places every row once, in order", () => {
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      const expectedRows = sections.flatMap(({ rows }) => rows.map(({ content }) => content.html));
      expect(
        getPageTexts(sections)
          .join()
          .match(/\[\w+]/g) ?? [],
      ).toEqual(expectedRows);
    }),
    { seed: 1 },
  );
});
