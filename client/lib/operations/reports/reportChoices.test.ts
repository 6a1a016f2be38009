import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { seedZone } from "@tests/setup/seedZones";

import { loadReportChoices } from "./reportChoices";

const DARK = { scene: { exposure: 0.08 } };

it("passes over a dark latest photo", async () => {
  const services = await createOnboardedServices();
  const { photoIds } = await seedSpot(services, { photos: [{}, {}, DARK] });

  const { spots } = await loadReportChoices(services);

  expect(spots[0].keyPhotoIds.latestUsableId).toBe(photoIds[1]);
});

it("falls back to the latest photo when none is usable", async () => {
  const services = await createOnboardedServices();
  const { photoIds } = await seedSpot(services, { photos: [DARK, DARK] });

  const { spots } = await loadReportChoices(services);

  expect(spots[0].keyPhotoIds.latestUsableId).toBe(photoIds[1]);
});

it("offers the photos of a zone newest first", async () => {
  const services = await createOnboardedServices();
  const { photoIds } = await seedZone(services, { photos: [{}, {}] });

  const { zonePhotos } = await loadReportChoices(services);

  expect(zonePhotos.map(({ id }) => id)).toEqual([photoIds[1], photoIds[0]]);
});
