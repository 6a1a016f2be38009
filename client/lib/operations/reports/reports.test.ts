import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";

import { deletePhoto } from "@/lib/operations/photos/deletePhoto";

import { buildReport } from "./buildReport";
import { deleteReport, listReports, shareReport, storeReport } from "./reports";

const REQUEST = { includeMeasurements: true, includeTrends: false, paperSize: "letter" };

async function setUpDraft() {
  const services = await createOnboardedServices({ isPro: true });
  const { spotId, photoIds } = await seedSpot(services, { photos: [{}] });
  const draft = await buildReport(services, { ...REQUEST, spotIds: [spotId], photoIds });
  return { services, draft };
}

async function getStoredState(services) {
  const paths = await services.fileStore.listFiles();
  return {
    reports: await listReports(services),
    pdfPaths: paths.filter((path) => path.endsWith(".pdf")),
  };
}

const NOTHING_STORED = { reports: [], pdfPaths: [] };

describe("storeReport", () => {
  it("prints the HTML of the draft on its paper size", async () => {
    const { services, draft } = await setUpDraft();

    await storeReport(services, draft);

    expect(services.pdfPrinter.printJobs).toEqual([{ html: draft.html, paperSize: "letter" }]);
  });

  it("stores the row, and the PDF under a name without user text", async () => {
    const { services, draft } = await setUpDraft();
    const filePath = `reports/${draft.record.id}/Dapple report 2027-03-10.pdf`;

    await storeReport(services, draft);

    expect(await getStoredState(services)).toEqual({
      reports: [{ ...draft.record, filePath, isFileMissing: false }],
      pdfPaths: [filePath],
    });
  });

  it("does not print a stored draft again", async () => {
    const { services, draft } = await setUpDraft();
    await storeReport(services, draft);

    await storeReport(services, draft);

    expect(services.pdfPrinter.printJobs).toHaveLength(1);
  });

  it("stores nothing when printing fails", async () => {
    const { services, draft } = await setUpDraft();
    services.pdfPrinter.isFailing = true;

    await expect(storeReport(services, draft)).rejects.toMatchObject({ code: "printFailed" });
    expect(await getStoredState(services)).toEqual(NOTHING_STORED);
  });

  it("deletes the PDF when its row cannot be written", async () => {
    const { services, draft } = await setUpDraft();
    jest.spyOn(services.database, "runStatement").mockRejectedValueOnce(new Error("I/O error"));

    await expect(storeReport(services, draft)).rejects.toThrow("I/O error");
    expect(await getStoredState(services)).toEqual(NOTHING_STORED);
  });

  it("stores nothing when a photo was deleted after the draft was built", async () => {
    const { services, draft } = await setUpDraft();
    await deletePhoto(services, draft.record.photoIds[0], CONFIRMING_CONTROL);

    await expect(storeReport(services, draft)).rejects.toMatchObject({ code: "recordMissing" });
    expect(await getStoredState(services)).toEqual(NOTHING_STORED);
  });
});

describe("a stored report", () => {
  it("is listed as missing once its PDF is gone", async () => {
    const { services, draft } = await setUpDraft();
    const { filePath } = await storeReport(services, draft);

    await services.fileStore.deleteFile(filePath);

    expect(await listReports(services)).toMatchObject([{ isFileMissing: true }]);
  });

  it("cannot be shared once its PDF is gone", async () => {
    const { services, draft } = await setUpDraft();
    const report = await storeReport(services, draft);
    await services.fileStore.deleteFile(report.filePath);

    await expect(shareReport(services, report)).rejects.toMatchObject({ code: "fileMissing" });
  });

  it("is deleted with a photo that only its table shows", async () => {
    const services = await createOnboardedServices({ isPro: true });
    const { spotId, photoIds } = await seedSpot(services, { photos: [{}, {}, {}] });
    const request = { ...REQUEST, spotIds: [spotId], photoIds: [photoIds[0], photoIds[2]] };
    await storeReport(services, await buildReport(services, request));

    await deletePhoto(services, photoIds[1], CONFIRMING_CONTROL);

    expect(await getStoredState(services)).toEqual(NOTHING_STORED);
  });

  it("outlives a photo that was added after it", async () => {
    const { services, draft } = await setUpDraft();
    await storeReport(services, draft);
    const photoId = await seedPhoto(services, draft.record.spotIds[0]);

    await deletePhoto(services, photoId, CONFIRMING_CONTROL);

    expect(await listReports(services)).toHaveLength(1);
  });

  it("is deleted with its PDF", async () => {
    const { services, draft } = await setUpDraft();
    const report = await storeReport(services, draft);

    await deleteReport(services, report);

    expect(await getStoredState(services)).toEqual(NOTHING_STORED);
  });
});
