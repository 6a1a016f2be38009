import { getButton, openSpot, scrollBy } from "../setup/appSteps";
import { expect, test } from "../setup/fixtures";

test("first launch and empty lists", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "fresh" });
  await expect(getButton(page, "Continue")).toBeDisabled();
  await captureScreen("disclaimer", { isDense: true });

  await page.getByRole("checkbox", { name: "I understand" }).click();
  await getButton(page, "Continue").click();
  await expect(page.getByText("No spots yet")).toBeVisible();
  await captureScreen("spots-empty", { isDense: true });

  await page.getByRole("tab", { name: "Archived" }).click();
  await expect(page.getByText("Nothing archived")).toBeVisible();
  await captureScreen("spots-archived-empty");
});

test("launch and loading failures", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp({ database: "tooNew" });
  await expect(page.getByText("Update Dapple")).toBeVisible();
  await captureScreen("launch-too-new");

  await setSwitches({ database: "unreadable" });
  await getButton(page, "Retry").click();
  await expect(page.getByText("Your records did not open")).toBeVisible();
  await captureScreen("launch-unreadable");

  await setSwitches({ database: "healthy", reads: "paused" });
  await getButton(page, "Retry").click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen("spots-loading");

  await setSwitches({ reads: "failing" });
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen("spots-error");
});

test("spot list", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await expect(getButton(page, /^Behind the right ear/)).toBeVisible();
  await captureScreen("spots", { isDense: true });

  await scrollBy(page, 5000);
  await expect(getButton(page, /^Left calf/)).toBeVisible();
  await captureScreen("spots-end", { isDense: true });

  await scrollBy(page, -5000);
  await page.getByRole("tab", { name: "Archived" }).click();
  await expect(getButton(page, /^Neck freckle/)).toBeVisible();
  await captureScreen("spots-archived");

  await getButton(page, /^Neck freckle/).click();
  await expect(page.getByText("This spot is archived")).toBeVisible();
  await captureScreen("spot-detail-archived");
});

test("with 40 spots, each one that needs attention is on the first screen", async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ sample: "large" });
  const tiles = getButton(page, /^Needs attention: /);

  await expect(tiles).toHaveCount(5);
  for (const tile of await tiles.all()) await expect(tile).toBeInViewport({ ratio: 1 });
  await captureScreen("spots-40", { isDense: true });
});

test("search", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await getButton(page, "Search").click();
  await page.getByLabel("Search spots").fill("left");
  await expect(getButton(page, /^Left calf, /)).toBeVisible();
  await captureScreen("spots-search");

  await page.getByLabel("Search spots").fill("elbow");
  await expect(page.getByText("No spots found")).toBeVisible();
  await captureScreen("spots-search-empty");
});

test("new spot", async ({ page, openApp, setSwitches, captureScreen }) => {
  await openApp();
  await getButton(page, "Add spot").click();
  await expect(page.getByLabel("Name")).toBeVisible();
  await captureScreen("spot-form-new", { isDense: true });

  await getButton(page, "Save").click();
  await expect(page.getByText("Give this spot a name.")).toBeVisible();
  await captureScreen("spot-form-invalid");

  await page.getByLabel("Name").fill("Left shoulder mole");
  await page.getByLabel("Body area").selectOption({ label: "Upper back" });
  await setSwitches({ storage: "full" });
  await getButton(page, "Save").click();
  await expect(page.getByText("Not enough space")).toBeVisible();
  await captureScreen("spot-form-storage-full");

  await getButton(page, "Close").click();
  await expect(getButton(page, "Keep editing")).toBeVisible();
  await captureScreen("spot-form-discard");
});

test("edit spot", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openSpot(page, "Left shoulder mole");
  await getButton(page, "More actions").click();
  await expect(getButton(page, "Edit spot")).toBeVisible();
  await captureScreen("spot-detail-menu");

  await getButton(page, "Edit spot").click();
  await expect(page.getByLabel("Name")).toHaveValue("Left shoulder mole");
  await captureScreen("spot-form-edit");

  await page.getByLabel("Body area").selectOption({ label: "Leg" });
  await expect(page.getByText("Pin removed")).toBeVisible();
  await captureScreen("spot-form-pin-removed");

  await getButton(page, "Delete spot").click();
  await expect(getButton(page, "Delete")).toBeVisible();
  await captureScreen("spot-form-delete", { isDense: true });

  await getButton(page, "Delete").click();
  await expect(page.getByRole("tab", { name: "Active" })).toBeVisible();
  await captureScreen("spots-deleted-toast");
});

test("spot detail", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openSpot(page, "Left shoulder mole");
  await captureScreen("spot-detail", { isDense: true });

  await scrollBy(page, 650);
  await expect(page.getByRole("img", { name: /^Area chart/ })).toBeInViewport();
  await captureScreen("spot-detail-trend-area", { isDense: true });
  await page.getByRole("img", { name: /^Area chart/ }).click({ position: { x: 60, y: 60 } });
  await expect(getButton(page, /^Area, /)).toContainText("Jul 2, 2026");
  for (const metric of ["Color", "Border", "Size"]) {
    await page.getByRole("tab", { name: metric }).click();
    await expect(page.getByRole("img", { name: `${metric} chart` })).toBeVisible();
    await captureScreen(`spot-detail-trend-${metric.toLowerCase()}`);
  }

  await getButton(page, /^Size, /).click();
  await expect(page.getByText(/^The longest distance/)).toBeVisible();
  await captureScreen("metric-explanation");
});

test("symptoms and timeline", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "free" });
  await openSpot(page, "Left shoulder mole");
  await getButton(page, "Log symptoms").click();
  await page.getByRole("checkbox", { name: "Bleeding" }).click();
  await captureScreen("symptoms-log", { isDense: true });
  await getButton(page, "Save").click();

  await getButton(page, "Clear itchy").click();
  await expect(getButton(page, "Clear symptom")).toBeVisible();
  await captureScreen("symptoms-clear");
  await getButton(page, "Clear symptom").click();
  await expect(getButton(page, "Clear itchy")).toBeHidden();
  await captureScreen("spot-detail-symptoms");

  await scrollBy(page, 5000);
  await expect(getButton(page, /^Photo of .*Baseline/)).toBeInViewport();
  await captureScreen("spot-detail-timeline", { isDense: true });
});

test("spot detail states", async ({ page, openApp, reloadApp, captureScreen }) => {
  const states = [
    { label: "Behind the right ear, under the hairline", name: "baseline-only" },
    { label: "Collarbone", name: "size-unchecked" },
    { label: "Left hand", name: "no-photos" },
    { label: "Left calf", name: "earlier-warning" },
    { label: "Right thigh", name: "baseline-missing" },
  ];
  await openApp({ sample: "full" });
  for (const { label, name } of states) {
    await openSpot(page, label);
    await captureScreen(`spot-detail-${name}`, { isDense: name === "baseline-only" });
    await getButton(page, "Back").click();
  }

  await reloadApp({ pro: "none" });
  await openSpot(page, "Collarbone");
  await expect(page.getByText("New photos are paused")).toBeVisible();
  await captureScreen("spot-detail-over-limit");
});

test("photo detail", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openSpot(page, "Left shoulder mole");
  await getButton(page, /^Latest photo/).click();
  await expect(page.getByRole("img", { name: "Outline of the spot" })).toBeVisible();
  await captureScreen("photo-detail", { isDense: true });

  const scaleBar = page.getByRole("img", { name: /^Scale bar/ });
  const unzoomedLength = await scaleBar.innerText();
  await page.getByRole("img", { name: /^Left shoulder mole/ }).dblclick({ delay: 40 });
  await expect(scaleBar).not.toHaveText(unzoomedLength);
  await captureScreen("photo-detail-zoomed");

  await page.getByLabel("Note", { exact: true }).fill("After the beach holiday");
  await scrollBy(page, 5000);
  await captureScreen("photo-detail-editing");
  await getButton(page, /^Date taken/).click();
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen("photo-detail-date");
  await getButton(page, "Close").click();
  await getButton(page, "Save changes").click();

  await getButton(page, "Delete photo").click();
  await expect(getButton(page, "Delete")).toBeVisible();
  await captureScreen("photo-detail-delete");
  await getButton(page, "Cancel").click();

  await getButton(page, "Set as baseline").click();
  await expect(getButton(page, "Set baseline")).toBeVisible();
  await captureScreen("photo-detail-set-baseline");
  await getButton(page, "Set baseline").click();
  await expect(page.getByText("Baseline changed")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(page.getByText(/came before the baseline/)).toBeVisible();
  await captureScreen("spot-detail-photos-before-baseline");
});

test("photo with a missing file", async ({ page, openApp, captureScreen }) => {
  await openApp({ sample: "full" });
  await openSpot(page, "Right thigh");
  await getButton(page, /^Baseline photo/).click();
  await expect(getButton(page, "Delete record")).toBeVisible();
  await captureScreen("photo-detail-missing");
});
