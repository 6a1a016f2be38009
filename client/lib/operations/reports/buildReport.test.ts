import { cloneOldestSpot } from "@tests/setup/cloneSpot";
import { extractText } from "@tests/setup/reportText";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { range } from "es-toolkit";

import { runTransaction } from "@/lib/database/connection";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { createPhotoPaths } from "@/lib/operations/storage/files";

import { buildReport } from "./buildReport";

const REQUEST = { personName: "", includeMeasurements: true, includeTrends: true, paperSize: "a4" };

async function setUpSpot({ isPro = true, photos = [{}, {}] } = {}) {
  const services = await createOnboardedServices({ isPro });
  const { spotId, photoIds } = await seedSpot(services, { photos });
  return { services, photoIds, request: { ...REQUEST, spotIds: [spotId], photoIds } };
}

function listPictureLabels(html: string) {
  return [...html.matchAll(/<img [^>]*alt="([^"]+)"/g)].map(([, label]) => label);
}

function listImages(html: string) {
  return html.match(/data:image\/jpeg;base64,[^"]+/g) ?? [];
}

describe("contents", () => {
  it("puts the most urgent spot first", async () => {
    const { services, request } = await setUpSpot({ photos: [{}] });
    const itchySpot = await seedSpot(services, { photos: [{ symptomKinds: ["itchy"] }] });

    const { record } = await buildReport(services, {
      ...request,
      spotIds: [...request.spotIds, itchySpot.spotId],
    });

    expect(record.spotIds).toEqual([itchySpot.spotId, ...request.spotIds]);
  });

  it("embeds each photo once", async () => {
    const { services, request } = await setUpSpot({ photos: [{}, { scene: { noiseSeed: 2 } }] });

    const images = listImages((await buildReport(services, request)).html);

    expect([images.length, new Set(images).size]).toEqual([2, 2]);
  });

  it("opens no file of a photo that was left out", async () => {
    const { services, request, photoIds } = await setUpSpot();
    const loadImage = jest.spyOn(services.imageProcessor, "loadImage");

    await buildReport(services, { ...request, photoIds: [photoIds[0]] });

    expect(loadImage.mock.calls.join()).not.toContain(photoIds[1]);
  });

  it("pictures the earliest photo when it precedes the baseline", async () => {
    const { services, request, photoIds } = await setUpSpot({
      photos: [{}, {}, { isNewBaseline: true }],
    });

    const { html } = await buildReport(services, { ...request, photoIds: [photoIds[2]] });

    expect(listPictureLabels(html)).toEqual(["Earliest · Dec 10, 2026", "Baseline · Feb 10, 2027"]);
  });

  it("shows a placeholder for a missing file", async () => {
    const { services, request, photoIds } = await setUpSpot();
    await services.fileStore.deleteFile(createPhotoPaths(photoIds[0]).filePath);

    expect(extractText((await buildReport(services, request)).html)).toContain(
      "Photo missing Baseline",
    );
  });

  it("shows a placeholder for a damaged file", async () => {
    const { services, request, photoIds } = await setUpSpot();
    await services.fileStore.writeFile(createPhotoPaths(photoIds[1]).filePath, new Uint8Array(9));

    expect(extractText((await buildReport(services, request)).html)).toContain(
      "Photo missing Latest",
    );
  });
});

describe("the free tier", () => {
  it("has no tables or charts, whatever the request asks for", async () => {
    const { services, request } = await setUpSpot({ isPro: false });

    const { html, record } = await buildReport(services, request);

    expect(record).toMatchObject({
      isSummaryOnly: true,
      includeMeasurements: false,
      includeTrends: false,
    });
    expect(html).not.toMatch(/<table|<polyline/);
  });

  it("has the baseline and the latest photo, whatever the request asks for", async () => {
    const { services, request, photoIds } = await setUpSpot({ isPro: false, photos: [{}, {}, {}] });

    const { html } = await buildReport(services, { ...request, photoIds: [photoIds[1]] });

    expect(listPictureLabels(html)).toEqual(["Baseline · Dec 10, 2026", "Latest · Feb 10, 2027"]);
  });

  it("pictures the photo behind a warning instead of a dark latest photo", async () => {
    const { services, request } = await setUpSpot({
      isPro: false,
      photos: [{}, { scene: { areaGrowthPct: 30 } }, { scene: { exposure: 0.08 } }],
    });

    const { html } = await buildReport(services, request);

    expect(listPictureLabels(html)).toEqual(["Baseline · Dec 10, 2026", "Jan 10, 2027"]);
  });
});

describe("limits and cost", () => {
  it("refuses 201 chosen photos before it opens an image", async () => {
    const { services, request } = await setUpSpot();
    const loadImage = jest.spyOn(services.imageProcessor, "loadImage");

    await expect(
      buildReport(services, { ...request, photoIds: range(201).map(String) }),
    ).rejects.toMatchObject({
      code: "reportTooLarge",
    });
    expect(loadImage).not.toHaveBeenCalled();
  });

  it("counts the photos that a free report adds by itself", async () => {
    const { services, request } = await setUpSpot({ isPro: false });
    await runTransaction(services.database, (transaction) => cloneOldestSpot(transaction, 100));
    const spotIds = (await listSpots(services)).map(({ spot }) => spot.id);

    await expect(
      buildReport(services, { ...request, spotIds, photoIds: [] }),
    ).rejects.toMatchObject({
      code: "reportTooLarge",
    });
  });

  it("reads the same number of rows when there are 50 other spots", async () => {
    const { services, request } = await setUpSpot();
    const queryRows = jest.spyOn(services.database, "queryRows");
    async function countRowsRead() {
      queryRows.mockClear();
      await buildReport(services, request);
      return (await Promise.all(queryRows.mock.results.map(({ value }) => value))).flat().length;
    }
    const expectedRowCount = await countRowsRead();

    await runTransaction(services.database, (transaction) => cloneOldestSpot(transaction, 50));

    expect(await countRowsRead()).toBe(expectedRowCount);
  });

  it("reports progress before each photo", async () => {
    const { services, request } = await setUpSpot();
    const onProgress = jest.fn();

    await buildReport(services, request, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
    ]);
  });

  it("opens no further image once the signal is aborted", async () => {
    const { services, request } = await setUpSpot();
    const loadImage = jest.spyOn(services.imageProcessor, "loadImage");
    const controller = new AbortController();
    const control = {
      signal: controller.signal,
      onProgress: ({ completedCount }) => completedCount === 1 && controller.abort(),
    };

    await expect(buildReport(services, request, control)).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(loadImage).toHaveBeenCalledTimes(1);
  });

  it("releases every image", async () => {
    const { services, request } = await setUpSpot();

    await buildReport(services, request);

    expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0);
  });
});
