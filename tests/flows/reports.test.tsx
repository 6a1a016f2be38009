import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp, waitForWrites } from "@tests/setup/renderApp";
import { openReportPreview, openReportsTab, setUpBuilder } from "@tests/setup/reportSteps";
import { createOnboardedServices } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";
import { delay } from "es-toolkit";

import { listReports } from "@/lib/operations/reports/reports";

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

describe("preview", () => {
  it("shows progress while it builds", async () => {
    const services = await setUpBuilder();
    pauseNextCall(services.imageProcessor, "loadImage");

    await pressButton("Preview");

    expect(await screen.findByText("Picture 1 of 1")).toBeOnTheScreen();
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

  it("saves the PDF to a directory without opening the share sheet", async () => {
    const { shareSheet } = await setUpPreview();

    await pressButton("Save to a folder");

    await screen.findByText("Saved to your folder");
    expect(shareSheet).toMatchObject({ savedFiles: [{ kind: "pdf" }], sharedFiles: [] });
  });

  it("offers no directory when the share sheet has no saveToDirectory", async () => {
    const { shareSheet } = await setUpBuilder();
    delete shareSheet.saveToDirectory;

    await openReportPreview();

    expect(screen.queryByRole("button", { name: "Save to a folder" })).toBeNull();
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
