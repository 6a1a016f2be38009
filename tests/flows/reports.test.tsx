import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { cloneOldestSpot } from "@tests/setup/cloneSpot";
import { renderApp, waitForWrites } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotScreens";
import { delay } from "es-toolkit";

import { listReports } from "@/lib/operations/reports";

import { openReportBuilder, openReportPreview, openReportsTab, toggleControl } from "./reportSteps";

async function setUpBuilder({ isPro = true, spots = [{ photos: [{}] }], copyCount = 0 } = {}) {
  const services = await createOnboardedServices({ isPro });
  for (const spot of spots) await seedSpot(services, spot);
  await cloneOldestSpot(services.database, copyCount);
  renderApp(services);
  await openReportBuilder();
  return services;
}

async function setUpPreview() {
  const services = await setUpBuilder();
  await openReportPreview();
  return services;
}

async function setUpReportList() {
  const services = await setUpPreview();
  await pressButton("Export");
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  await pressButton("Done");
  await screen.findByRole("button", { name: /^Export again/ });
  return services;
}

/** Holds the next call of `object[method]` until the returned function is called. */
function pauseNextCall(object, method) {
  const callOriginal = object[method];
  let resumeCall;
  const resumed = new Promise((resolve) => (resumeCall = resolve));
  jest
    .spyOn(object, method)
    .mockImplementationOnce((...values) => resumed.then(() => callOriginal(...values)));
  return resumeCall;
}

describe("builder", () => {
  it("starts with the baseline and the latest photo selected", async () => {
    await setUpBuilder({ spots: [{ photos: [{}, {}, {}] }] });

    await pressButton(/^Choose photos of Left shoulder mole/);

    expect(await screen.findByRole("checkbox", { name: "Dec 10, 2026, Baseline" })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Jan 10, 2027" })).not.toBeChecked();
    expect(screen.getByRole("checkbox", { name: "Feb 10, 2027, Latest" })).toBeChecked();
  });

  it("adds a chosen photo to the report", async () => {
    await setUpBuilder({ spots: [{ photos: [{}, {}, {}] }] });

    await pressButton(/^Choose photos/);
    await toggleControl("checkbox", /^Jan 10, 2027/);
    await pressButton("Done");

    expect(await openReportPreview()).toContain('alt="Jan 10, 2027"');
  });

  it("locks the earliest photo when it precedes the baseline", async () => {
    await setUpBuilder({ spots: [{ photos: [{}, { isNewBaseline: true }] }] });

    await pressButton(/^Choose photos/);

    expect(await screen.findByRole("checkbox", { name: /Earliest/, checked: true })).toBeDisabled();
  });

  it("leaves out a spot that was unchecked", async () => {
    await setUpBuilder({ spots: [{ label: "Shoulder" }, { label: "Ankle" }] });

    await toggleControl("checkbox", /^Ankle/);

    expect(await openReportPreview()).not.toContain("Ankle");
  });

  it("starts with archived spots unchecked", async () => {
    await setUpBuilder({ spots: [{}, { label: "Ankle", status: "archived" }] });

    expect(await screen.findByRole("checkbox", { name: /^Ankle/ })).not.toBeChecked();
  });

  it("puts the name in the report", async () => {
    await setUpBuilder();

    fireEvent.changeText(screen.getByLabelText("Your name (optional)"), "Alex Morgan");

    expect(await openReportPreview()).toContain("Alex Morgan");
  });

  it.each([
    [/^Measurement tables/, "<table"],
    [/^Trend charts/, "<polyline"],
  ])("leaves out %s when its switch is off", async (name, tag) => {
    await setUpBuilder({ spots: [{ photos: [{}, {}] }] });

    await toggleControl("switch", name);

    expect(await openReportPreview()).not.toContain(tag);
  });

  it("disables Preview when no spot is selected", async () => {
    await setUpBuilder();

    await pressButton("Select none");

    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();
  });

  it("refuses 201 photos", async () => {
    await setUpBuilder({ copyCount: 200 });

    expect(
      screen.getByText(/You chose 201 photos, and a report holds up to 200/),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();
  });

  it("mounts only the visible rows of 400 spots", async () => {
    await setUpBuilder({ copyCount: 399 });

    expect((await screen.findAllByRole("checkbox")).length).toBeLessThan(30);
  });
});

describe("free tier", () => {
  it("previews a summary", async () => {
    await setUpBuilder({ isPro: false });

    expect(await openReportPreview()).toContain("Free version");
  });

  it("unlocks the options after a purchase from the gate", async () => {
    await setUpBuilder({ isPro: false });

    await pressButton("See Dapple Pro");
    await pressButton("Purchase");
    await pressButton("Done");

    expect(await screen.findByRole("switch", { name: /^Measurement tables/ })).toBeChecked();
  });
});

describe("preview", () => {
  it("shows progress while it builds", async () => {
    const services = await setUpBuilder();
    pauseNextCall(services.imageProcessor, "loadImage");

    await pressButton("Preview");

    expect(await screen.findByText("Photo 1 of 1")).toBeOnTheScreen();
  });

  it("stops building when its screen unmounts", async () => {
    const services = await setUpBuilder({ spots: [{ photos: [{}, {}] }] });
    const resumeLoading = pauseNextCall(services.imageProcessor, "loadImage");
    await pressButton("Preview");
    await waitFor(() => expect(services.imageProcessor.loadImage).toHaveBeenCalled());
    const encodeJpeg = jest.spyOn(services.imageProcessor, "encodeJpeg");

    screen.unmount();
    resumeLoading();
    await waitFor(() => expect(encodeJpeg).toHaveBeenCalled());
    await waitFor(() => expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0));
    await delay(0);

    expect(services.imageProcessor.loadImage).toHaveBeenCalledTimes(1);
  });

  it("builds on Retry after a full disk", async () => {
    const services = await setUpBuilder();
    services.disk.isFull = true;
    await pressButton("Preview");
    await screen.findByText("Not enough space");

    services.disk.isFull = false;
    await pressButton("Retry");

    expect(await screen.findByTestId("html-preview")).toBeOnTheScreen();
  });

  it("prints and stores nothing before Export", async () => {
    const services = await setUpPreview();

    expect(services.pdfPrinter.printJobs).toEqual([]);
    expect(await listReports(services)).toEqual([]);
  });

  it("prints the previewed HTML once for a double tap on Export", async () => {
    const { pdfPrinter, shareSheet } = await setUpPreview();
    const { html } = screen.getByTestId("html-preview").props;
    const button = screen.getByRole("button", { name: "Export" });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitFor(() => expect(shareSheet.sharedFiles).not.toEqual([]));
    await waitForWrites();

    expect(pdfPrinter.printJobs.map((printJob) => printJob.html)).toEqual([html]);
  });

  it("explains a failed print", async () => {
    const services = await setUpPreview();
    services.pdfPrinter.isFailing = true;

    await pressButton("Export");

    expect(await screen.findByText("The PDF could not be made")).toBeOnTheScreen();
  });

  it("stores one report when Export is repeated after a failed share", async () => {
    const services = await setUpPreview();
    services.shareSheet.isFailing = true;
    await pressButton("Export");
    await screen.findByText("Sharing did not open");

    services.shareSheet.isFailing = false;
    await pressButton("Export");

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    expect(await listReports(services)).toHaveLength(1);
  });
});

describe("Reports tab", () => {
  it("offers to add a spot when there is none", async () => {
    renderApp(await createOnboardedServices());

    await openReportsTab();

    expect(await screen.findByText(/^Add a spot and take its photo/)).toBeOnTheScreen();
  });

  it("shares the same file on Export again", async () => {
    const { sharedFiles } = (await setUpReportList()).shareSheet;

    await pressButton(/^Export again/);

    await waitFor(() => expect(sharedFiles).toEqual([sharedFiles[0], sharedFiles[0]]));
  });

  it("deletes a report after a confirmation", async () => {
    await setUpReportList();

    await pressButton(/^Delete, report of/);
    await pressButton("Delete report");

    expect(await screen.findByText("No reports yet")).toBeOnTheScreen();
  });

  it("offers a new report when the PDF is gone", async () => {
    const { fileStore, shareSheet } = await setUpReportList();
    await fileStore.deleteFile(shareSheet.sharedFiles[0].path);

    await pressButton(/^Export again/);
    await pressButton(/^Make a new one/);

    expect(await screen.findByRole("checkbox", { name: /^Left shoulder mole/ })).toBeChecked();
  });
});
