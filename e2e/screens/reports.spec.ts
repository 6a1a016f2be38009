import { getButton, openSpot } from "../setup/appSteps";
import { expect, test } from "../setup/fixtures";
import {
  cloneOldestPreviewSpot,
  getReportFrame,
  openReportBuilder,
  waitForReport,
} from "../setup/reportSteps";

test("reports tab while loading, failing and empty", async ({
  page,
  openApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp();
  await expect(page.getByText("No spots yet")).toBeVisible();
  await setSwitches({ reads: "paused" });
  await page.getByRole("tab", { name: "Reports" }).click();
  await captureScreen("reports-loading");

  await setSwitches({ reads: "failing" });
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen("reports-error");

  await setSwitches({ reads: "normal" });
  await getButton(page, "Retry").click();
  await expect(page.getByText("No reports yet")).toBeVisible();
  await captureScreen("reports-no-spots");
});

test("Pro report builder", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await page.getByRole("tab", { name: "Reports" }).click();
  await expect(page.getByText("No reports yet")).toBeVisible();
  await captureScreen("reports-empty");

  await getButton(page, "New report").click();
  await expect(page.getByRole("radio", { name: /^Everything/ })).toBeVisible();
  await captureScreen("report-builder", { isDense: true });

  await getButton(page, /^About you/).click();
  await expect(page.getByRole("textbox", { name: "Your name" })).toBeVisible();
  await captureScreen("report-person-empty");

  await page.getByRole("textbox", { name: "Your name" }).fill("Sample Name");
  await getButton(page, /^Date of birth/).click();
  await page.locator("input[type=date]").fill("1980-03-03");
  await getButton(page, "Done").click();
  await page.getByRole("textbox", { name: "History" }).fill("Two spots removed in 2019.");
  await captureScreen("report-person", { isDense: true });

  await getButton(page, "Save").click();
  await getButton(page, /^Skin area photos/).click();
  await expect(page.getByText(/^Only the photos that you tick/)).toBeVisible();
  await captureScreen("report-builder-zone-photos", { isDense: true });

  await page.getByRole("checkbox", { name: /^Upper back, Jan/ }).click();
  await getButton(page, "Done").click();
  await page.getByRole("radio", { name: /^Needs attention/ }).click();
  await captureScreen("report-builder-needs-attention", { isDense: true });

  await page.getByRole("checkbox", { name: /^Left calf/ }).scrollIntoViewIfNeeded();
  await captureScreen("report-builder-spots", { isDense: true });

  await page.getByRole("button", { name: /Choose photos of Left shoulder mole/ }).click();
  await expect(page.getByRole("checkbox", { name: /Baseline$/ })).toBeChecked();
  await captureScreen("report-builder-photos", { isDense: true });
});

test("photo choice when photos precede the baseline", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openSpot(page, "Left shoulder mole");
  await getButton(page, /^Latest photo/).click();
  await getButton(page, "Set as baseline").click();
  await getButton(page, "Set baseline").click();
  await expect(page.getByText("Baseline changed")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "More actions").click();
  await getButton(page, "Make a report").click();

  await page.getByRole("button", { name: /Choose photos of Left shoulder mole/ }).click();

  await expect(page.getByRole("checkbox", { name: /Earliest/ })).toBeDisabled();
  await captureScreen("report-builder-photos-earliest", { isDense: true });
});

test("report preview from building to exported", async ({
  page,
  openApp,
  setSwitches,
  captureScreen,
}) => {
  await openApp({ sample: "free", pro: "lifetime" });
  await openReportBuilder(page);

  await setSwitches({ reads: "paused" });
  await getButton(page, "Preview").click();
  await expect(page.getByText("Making your report")).toBeVisible();
  await captureScreen("report-preview-building");

  await setSwitches({ reads: "failing" });
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen("report-preview-error");

  await setSwitches({ reads: "normal", output: "printFailing" });
  await getButton(page, "Retry").click();
  await waitForReport(page);
  await captureScreen("report-preview", { isDense: true });

  await getButton(page, "Export").click();
  await expect(page.getByText("The PDF could not be made")).toBeVisible();
  await captureScreen("report-preview-print-failed");

  await setSwitches({ output: "working" });
  await getButton(page, "Export").click();
  await expect(page.getByText("A copy is saved in Reports.")).toBeVisible();
  await getReportFrame(page)
    .locator(".page:has(.spot-header)")
    .first()
    .evaluate((spotPage) => spotPage.scrollIntoView());
  await captureScreen("report-preview-exported", { isDense: true });
});

test("reports tab with a stored report", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free", pro: "lifetime" });
  await openReportBuilder(page);
  await getButton(page, "Preview").click();
  await waitForReport(page);
  await getButton(page, "Export").click();
  await getButton(page, "Done").click();
  await expect(page.getByRole("button", { name: /^Export again/ })).toBeVisible();
  await captureScreen("reports-list", { isDense: true });

  await page.getByRole("button", { name: /^Delete, report of/ }).click();
  await expect(page.getByText("Delete this report?")).toBeVisible();
  await captureScreen("reports-delete-confirmation");
  await getButton(page, "Cancel").click();

  await page.evaluate(async () => {
    const { fileStore, shareSheet } = window.preview!.services;
    await fileStore.deleteFile(shareSheet.sharedFiles[0].path);
  });
  await page.getByRole("button", { name: /^Export again/ }).click();
  await expect(page.getByText("This PDF is no longer on your phone.")).toBeVisible();
  await captureScreen("reports-file-missing");
});

test("free report", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openReportBuilder(page);
  await expect(page.getByText("Free reports are summaries")).toBeVisible();
  await captureScreen("report-builder-free", { isDense: true });

  await getButton(page, "Select none").click();
  await expect(page.getByText("Choose at least one spot.")).toBeVisible();
  await captureScreen("report-builder-nothing-selected");
});

test("too many photos for one report", async ({ page, openApp, reloadApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await expect(page.getByText("Left shoulder mole").first()).toBeVisible();
  await cloneOldestPreviewSpot(page, 100);
  await reloadApp({ sample: "keep" });

  await openReportBuilder(page);
  await expect(page.getByText(/a report holds up to 200/)).toBeVisible();
  await captureScreen("report-builder-too-many-photos", { isDense: true });
});
