import { TEST_NOW } from "@tests/setup/createTestServices";
import { seedImportedSpot } from "@tests/setup/photoOperations";
import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { subYears } from "date-fns";

import { listSpots } from "@/lib/operations/spots/listSpots";
import { logSymptoms } from "@/lib/operations/symptoms/symptoms";

import { movePhoto } from "./movePhoto";

const GROWN_PHOTO = { scene: { areaGrowthPct: 30 } };
const SMALL_SPOT_SCENE = { seed: 7, spotDiameterMm: 4 };

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function seedMisfiledPhoto(fields = {}) {
  const source = await seedSpot(services, { photos: [{}, { scene: SMALL_SPOT_SCENE, ...fields }] });
  const photos = [{ scene: SMALL_SPOT_SCENE, takenAt: subYears(TEST_NOW, 1) }];
  const destination = await seedSpot(services, { label: "Wrist", photos });
  return { source, move: { photoId: source.photoIds[1], destinationSpotId: destination.spotId } };
}

it("reassesses both spots", async () => {
  const { move } = await seedMisfiledPhoto();

  await movePhoto(services, move, CONFIRMING_CONTROL);

  expect(await listSpots(services)).toMatchObject([
    { photoCount: 1, urgency: "baselineOnly" },
    { photoCount: 2, urgency: "low" },
  ]);
});

it("moves the symptoms that were logged with the photo, and no others", async () => {
  const { source, move } = await seedMisfiledPhoto({ symptomKinds: ["itchy"] });
  await logSymptoms(services, source.spotId, ["bleeding"]);

  await movePhoto(services, move, CONFIRMING_CONTROL);

  expect(await listSpots(services)).toMatchObject([
    { currentSymptoms: ["bleeding"] },
    { currentSymptoms: ["itchy"] },
  ]);
});

it("makes an only photo the baseline of an empty spot", async () => {
  const { photoIds } = await seedSpot(services, { photos: [{}] });
  const { spotId } = await seedSpot(services);

  await movePhoto(
    services,
    { photoId: photoIds[0], destinationSpotId: spotId },
    CONFIRMING_CONTROL,
  );

  expect(await listSpots(services)).toMatchObject([
    { spot: { baselinePhotoId: null } },
    { spot: { baselinePhotoId: photoIds[0] } },
  ]);
});

it("names the warning that each spot would lose, and moves nothing when declined", async () => {
  const source = await seedSpot(services, { photos: [GROWN_PHOTO, { takenAt: TEST_NOW }] });
  const destination = await seedSpot(services, { photos: [{}, GROWN_PHOTO] });
  const confirmRevision = jest.fn().mockResolvedValue(false);
  const move = { photoId: source.photoIds[1], destinationSpotId: destination.spotId };

  await expect(movePhoto(services, move, { confirmRevision })).rejects.toMatchObject({
    code: "cancelled",
  });

  expect(confirmRevision.mock.calls[0]).toMatchObject([
    { loweredWarning: { photoId: source.photoIds[1] } },
    { effects: { loweredWarning: { photoId: destination.photoIds[1] } } },
  ]);
  expect(await listSpots(services)).toMatchObject([{ photoCount: 2 }, { photoCount: 2 }]);
});

it("refuses a picture that the other spot already has", async () => {
  const { baseline } = await seedImportedSpot(services, [{}]);
  const { spot } = await seedImportedSpot(services, [{}]);

  await expect(
    movePhoto(services, { photoId: baseline.id, destinationSpotId: spot.id }, CONFIRMING_CONTROL),
  ).rejects.toMatchObject({ code: "photoDuplicate" });
});
