import { exportBackup, importBackup } from "@tests/builders/backup";
import { insertStubSpot } from "@tests/builders/stubSpots";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import { deleteVisit, saveVisit } from "./visits";

const REMOVAL = { visitedOn: "2027-03-10", outcome: "removed", note: "Two stitches" };

async function setUpRemovedSpot() {
  const services = await createOnboardedServices();
  const { spot } = await insertStubSpot(services);
  await saveVisit(services, spot.id, REMOVAL);
  const [visit] = (await loadSpotDetail(services, spot.id)).visits;
  return { services, spotId: spot.id, visit };
}

async function readStatus(services, spotId) {
  return (await loadSpotDetail(services, spotId)).spot.status;
}

it("sets the status of a removed spot", async () => {
  const { services, spotId } = await setUpRemovedSpot();

  expect(await readStatus(services, spotId)).toBe("removed");
});

it("leaves a removed spot without a reminder", async () => {
  const { services } = await setUpRemovedSpot();

  expect(await services.reminderScheduler.listReminders()).toEqual([]);
});

it("reactivates the spot when its removal is corrected", async () => {
  const { services, spotId, visit } = await setUpRemovedSpot();

  await saveVisit(services, spotId, { ...REMOVAL, outcome: "examined" }, visit.id);

  expect(await readStatus(services, spotId)).toBe("active");
});

it("reactivates the spot when its removal is deleted", async () => {
  const { services, spotId, visit } = await setUpRemovedSpot();

  await deleteVisit(services, visit);

  expect(await readStatus(services, spotId)).toBe("active");
});

it("archives the spot when its removal is deleted at the free limit", async () => {
  const { services, spotId, visit } = await setUpRemovedSpot();
  for (let index = 0; index < 3; index++) await seedSpot(services);

  await deleteVisit(services, visit);

  expect(await readStatus(services, spotId)).toBe("archived");
});

it("keeps the spot removed after a later visit", async () => {
  const { services, spotId } = await setUpRemovedSpot();

  await saveVisit(services, spotId, { ...REMOVAL, outcome: "examined" });

  expect(await readStatus(services, spotId)).toBe("removed");
});

it("keeps visitedAt when only the note is corrected", async () => {
  const { services, spotId, visit } = await setUpRemovedSpot();
  services.clock.setNow(new Date(2027, 2, 20));

  await saveVisit(services, spotId, { ...REMOVAL, note: "Three stitches" }, visit.id);

  expect((await loadSpotDetail(services, spotId)).visits).toEqual([
    { ...visit, note: "Three stitches" },
  ]);
});

it("restores a removed spot and its visit from a backup", async () => {
  const { services, spotId, visit } = await setUpRemovedSpot();
  const otherServices = await createOnboardedServices();

  await importBackup(otherServices, await exportBackup(services));

  expect(await loadSpotDetail(otherServices, spotId)).toMatchObject({
    spot: { status: "removed" },
    visits: [visit],
  });
});
