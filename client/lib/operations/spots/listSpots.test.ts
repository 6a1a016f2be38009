import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { omit } from "es-toolkit";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import { listSpots } from "./listSpots";

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function countListQueries() {
  services.database.executedSql.length = 0;
  await listSpots(services);
  return services.database.executedSql.length;
}

it("restricts the active spots beyond the three oldest", async () => {
  for (const status of ["active", "archived", "active", "active", "active"]) {
    await seedSpot(services, { status });
  }

  const restrictions = (await listSpots(services)).map(({ photoRestriction }) => photoRestriction);

  expect(restrictions).toEqual([null, "archived", null, null, "overFreeLimit"]);
});

it("agrees with loadSpotDetail for every spot", async () => {
  await seedSpot(services, { status: "archived" });
  for (const areaGrowthPct of [0, 15, 30, 0]) {
    await seedSpot(services, { photos: [{}, { scene: { areaGrowthPct }, symptomKinds: ["new"] }] });
  }

  for (const overview of await listSpots(services)) {
    const detail = await loadSpotDetail(services, overview.spot.id);
    expect(detail).toMatchObject(omit(overview, ["latestPhoto"]));
  }
});

it("runs the same number of queries for 1 and for 5 spots", async () => {
  await seedSpot(services, { photos: [{}] });
  const expectedQueryCount = await countListQueries();
  for (let index = 0; index < 4; index++) await seedSpot(services, { photos: [{}] });

  expect(await countListQueries()).toBe(expectedQueryCount);
});

it("keeps a spot whose pin is invalid", async () => {
  await seedSpot(services);
  await services.database.executeScript("UPDATE spots SET pin = 'not JSON'");

  expect(await listSpots(services)).toMatchObject([{ spot: { pin: null } }]);
});

it("returns each spot's earliest photo by date", async () => {
  const services = await createOnboardedServices();
  const { photoIds } = await seedSpot(services, {
    photos: [{}, { takenAt: new Date(2020, 0, 1) }],
  });
  await seedSpot(services);

  expect(await listSpots(services)).toMatchObject([
    { earliestPhotoId: photoIds[1] },
    { earliestPhotoId: null },
  ]);
});
