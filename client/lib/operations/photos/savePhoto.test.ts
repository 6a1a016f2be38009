import { TEST_NOW } from "@tests/setup/createTestServices";
import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import {
  createOnboardedServices,
  prepareNewPhoto,
  seedPhoto,
  seedSpot,
} from "@tests/setup/seedData";
import { addDays, subYears } from "date-fns";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import { savePhoto } from "./savePhoto";
import { setBaseline } from "./setBaseline";

const GROWN_SCENE = { areaGrowthPct: 30 };

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

it("makes the first photo the baseline", async () => {
  const { spotId, photoIds } = await seedSpot(services, { photos: [{}] });

  const { baseline } = await loadSpotDetail(services, spotId);

  expect(baseline).toMatchObject({ id: photoIds[0], comparison: null });
});

it("stores a follow-up's comparison with the baseline", async () => {
  const { spotId } = await seedSpot(services, { photos: [{}, { scene: GROWN_SCENE }] });

  const { latestPhoto } = await loadSpotDetail(services, spotId);

  expect(latestPhoto.comparison.relativeAreaPct).toBeCloseTo(30, -1);
});

it("compares the stored photos with a new baseline", async () => {
  const { spotId } = await seedSpot(services, { photos: [{ scene: GROWN_SCENE }] });

  await seedPhoto(services, spotId, { takenAt: subYears(TEST_NOW, 1), isNewBaseline: true });

  const { latestPhoto } = await loadSpotDetail(services, spotId);
  expect(latestPhoto.comparison.relativeAreaPct).toBeCloseTo(30, -1);
});

it("compares again when the baseline changed after the analysis", async () => {
  const { spotId, photoIds } = await seedSpot(services, { photos: [{}, { scene: GROWN_SCENE }] });
  const newPhoto = await prepareNewPhoto(services, spotId, { scene: GROWN_SCENE });
  await setBaseline(services, photoIds[1], CONFIRMING_CONTROL);

  await savePhoto(services, newPhoto, CONFIRMING_CONTROL);

  const { latestPhoto } = await loadSpotDetail(services, spotId);
  expect(latestPhoto.comparison.relativeAreaPct).toBeCloseTo(0, 0);
});

it("saves a follow-up with an unverified scale when the baseline's files are gone", async () => {
  const { spotId } = await seedSpot(services, { photos: [{}] });
  for (const path of await services.fileStore.listFiles())
    await services.fileStore.deleteFile(path);

  await seedPhoto(services, spotId);

  expect(await loadSpotDetail(services, spotId)).toMatchObject({
    baselineDefect: "fileMissing",
    latestPhoto: { comparison: { isScaleVerified: false } },
  });
});

it("saves a photo without a spot as unavailable", async () => {
  const { spotId } = await seedSpot(services, { photos: [{}, { scene: { hasSpot: false } }] });

  const { assessment } = await loadSpotDetail(services, spotId);

  expect(assessment.attention.level).toBe("unavailable");
});

it("rejects a takenAt in the future", async () => {
  const { spotId } = await seedSpot(services);

  await expect(
    seedPhoto(services, spotId, { takenAt: addDays(TEST_NOW, 1) }),
  ).rejects.toMatchObject({ code: "dateInFuture" });
});

it("stores SQL syntax in a note as text", async () => {
  const note = `'); DROP TABLE photos; -- "quoted" 🙂 شامة`;
  const { spotId } = await seedSpot(services, { photos: [{ note }] });

  expect((await loadSpotDetail(services, spotId)).latestPhoto.note).toBe(note);
});
