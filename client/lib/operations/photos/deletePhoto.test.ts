import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import { deletePhoto } from "./deletePhoto";

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

describe("deleting the baseline", () => {
  const photos = [{ scene: { areaGrowthPct: -30 } }, {}, { scene: { areaGrowthPct: 30 } }];

  it("promotes the earliest remaining photo", async () => {
    const { spotId, photoIds } = await seedSpot(services, { photos });

    await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);

    const { baseline } = await loadSpotDetail(services, spotId);
    expect(baseline).toMatchObject({ id: photoIds[1], comparison: null });
  });

  it("recalculates the deltas", async () => {
    const { spotId, photoIds } = await seedSpot(services, { photos });

    await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);

    const { latestPhoto } = await loadSpotDetail(services, spotId);
    expect(latestPhoto.comparison.relativeAreaPct).toBeCloseTo(30, -1);
  });
});

it("leaves a spot without a baseline or reminder after its last photo", async () => {
  const { spotId, photoIds } = await seedSpot(services, { photos: [{}] });

  await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);

  expect(await loadSpotDetail(services, spotId)).toMatchObject({
    spot: { baselinePhotoId: null },
    assessment: null,
    nextReminderAt: null,
  });
});

it("deletes both files of the photo", async () => {
  const { photoIds } = await seedSpot(services, { photos: [{}] });

  await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);

  expect(await services.fileStore.listFiles()).toEqual([]);
});

it("keeps a symptom that was logged with the photo", async () => {
  const { spotId, photoIds } = await seedSpot(services, { photos: [{ symptomKinds: ["itchy"] }] });

  await deletePhoto(services, photoIds[0], CONFIRMING_CONTROL);

  expect((await loadSpotDetail(services, spotId)).currentSymptoms).toEqual(["itchy"]);
});
