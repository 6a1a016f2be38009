import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { seedZone } from "@tests/setup/seedZones";

import { deleteZone } from "@/lib/operations/zones/deleteZone";
import { setSpotLocation } from "@/lib/operations/zones/locateSpot";

import { buildReport } from "./buildReport";
import { storeReport } from "./reports";

/** Two spots on one zone photo, and a request for the first of them. */
async function setUpZone() {
  const services = await createOnboardedServices();
  const { zoneId, photoIds } = await seedZone(services, { photos: [{}] });
  const [zonePhotoId] = photoIds;
  const spotIds = [];
  for (const label of ["Included", "Omitted"]) {
    const { spotId } = await seedSpot(services, { label });
    await setSpotLocation(services, spotId, { zonePhotoId, marker: [0.3, 0.4] });
    spotIds.push(spotId);
  }
  const request = {
    spotIds: [spotIds[0]],
    photoIds: [],
    zonePhotoIds: [zonePhotoId],
    includeMeasurements: false,
    includeTrends: false,
    paperSize: "a4",
  };
  return { services, zoneId, request };
}

it("embeds no zone photo that was not chosen", async () => {
  const { services, request } = await setUpZone();

  const { html } = await buildReport(services, { ...request, zonePhotoIds: [] });

  expect(html).not.toContain("<img");
});

it("marks only the spots of the report on a zone photo", async () => {
  const { services, request } = await setUpZone();

  const { html } = await buildReport(services, request);

  expect(html.match(/class="marker".*?spot-number \w+">(\d+)/g)).toEqual([
    expect.stringMatching(/>1$/),
  ]);
});

it("stores nothing when a chosen zone photo was deleted after the draft was built", async () => {
  const { services, zoneId, request } = await setUpZone();
  const draft = await buildReport(services, request);
  await deleteZone(services, zoneId);

  await expect(storeReport(services, draft)).rejects.toMatchObject({ code: "recordMissing" });
});
