import type { Page } from "@playwright/test";
import { buildReportContent } from "@tests/builders/reportContent";
import {
  buildWorstCaseSpots,
  DEMANDING_TEXTS,
  repeatToLength,
} from "@tests/builders/worstCaseSpots";
import { writeFile } from "node:fs/promises";

import { PAGE_SIZES } from "@/lib/report/layout/metrics";
import { renderReport } from "@/lib/report/renderReport";
import type { PaperSize } from "@/types/report";
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "@/types/spot";

import { getButton } from "./setup/appSteps";
import { expect, test } from "./setup/fixtures";
import { openReportBuilder, waitForReport } from "./setup/reportSteps";

const PAPER_SIZES: PaperSize[] = ["a4", "letter"];
const TIER_OPTIONS = {
  Pro: {},
  Free: { isSummaryOnly: true, includeMeasurements: false, includeTrends: false },
};

async function loadDocument(page: Page, html: string, media: "print" | "screen"): Promise<void> {
  await page.emulateMedia({ media });
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
}

/** A page grows when its content does not fit, so any height above the paper's is an overflow. */
function getDistinctPageHeights(page: Page): Promise<number[]> {
  return page
    .locator(".page")
    .evaluateAll((pages) => [...new Set(pages.map(({ scrollHeight }) => scrollHeight))]);
}

function getHorizontalOverflows(page: Page): Promise<string[]> {
  return page
    .locator(".page, .page p, .page th, .chip, .spot-row")
    .evaluateAll((elements) =>
      elements
        .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth + 1)
        .map(({ outerHTML }) => outerHTML.slice(0, 120)),
    );
}

function countPdfPages(pdf: Buffer): number {
  return pdf.toString("latin1").match(/\/Type \/Page\b/g)?.length ?? 0;
}

for (const paperSize of PAPER_SIZES) {
  for (const [tier, tierOptions] of Object.entries(TIER_OPTIONS)) {
    for (const spotCount of [1, 40]) {
      test(`${tier} report prints on ${paperSize} without overflow for spotCount=${spotCount}`, async ({
        page,
      }, testInfo) => {
        const { html, pageCount } = renderReport(
          buildReportContent(buildWorstCaseSpots(spotCount), {
            ...tierOptions,
            paperSize,
            personName: "Sample <b>'Name'</b> اسم",
            birthDay: "1980-03-03",
            history: repeatToLength(DEMANDING_TEXTS[1], MAX_NOTE_LENGTH),
          }),
        );
        await loadDocument(page, html, "print");

        const pdf = await page.pdf({ preferCSSPageSize: true });
        await writeFile(testInfo.outputPath("report.pdf"), pdf);

        expect(await getDistinctPageHeights(page)).toEqual([PAGE_SIZES[paperSize].height]);
        expect(await getHorizontalOverflows(page)).toEqual([]);
        expect(countPdfPages(pdf)).toBe(pageCount);
      });
    }
  }
}

test("the default 40-spot report has at most 14 pages", async ({ page, openApp }, testInfo) => {
  await openApp({ sample: "large" });
  await openReportBuilder(page);
  await getButton(page, "Preview").click();
  await waitForReport(page);
  const html = await page.getByTitle("Report preview").getAttribute("srcdoc");
  const printedPage = await page.context().newPage();
  await loadDocument(printedPage, html ?? "", "print");

  const pdf = await printedPage.pdf({ preferCSSPageSize: true });
  await writeFile(testInfo.outputPath("report.pdf"), pdf);

  await expect(printedPage.locator(".spot-row")).toHaveCount(40);
  await expect(printedPage.locator(".flagged-spot")).toHaveCount(5);
  expect(countPdfPages(pdf)).toBeGreaterThan(5);
  expect(countPdfPages(pdf)).toBeLessThanOrEqual(14);
});

test("the widest name and labels fit on the shorter paper", async ({ page }) => {
  const content = buildReportContent(buildWorstCaseSpots(DEMANDING_TEXTS.length), {
    paperSize: "letter",
    personName: repeatToLength("\ufdfd", MAX_LABEL_LENGTH),
  });

  await loadDocument(page, renderReport(content).html, "print");

  expect(await getDistinctPageHeights(page)).toEqual([PAGE_SIZES.letter.height]);
});

test("the preview fits a screen that is 320 px wide", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const content = buildReportContent(buildWorstCaseSpots(DEMANDING_TEXTS.length));

  await loadDocument(page, renderReport(content).html, "screen");

  expect(await getHorizontalOverflows(page)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test("markup in a label and a note stays text", async ({ page }) => {
  const text = `<script>alert("x")</script><img src=x>`;
  const content = buildReportContent([{ label: text, notes: text }]);

  await loadDocument(page, renderReport(content).html, "screen");

  await expect(page.locator(".spot-header").getByRole("heading")).toHaveText(text);
  await expect(page.locator(".user-note")).toHaveText(text);
  await expect(page.locator("script, img[src=x]")).toHaveCount(0);
});
