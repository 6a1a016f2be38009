import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";
import { addYears, subYears } from "date-fns";

import { refreshReminders } from "@/lib/operations/app/launchApp";
import { updateSettings } from "@/lib/operations/settings/settings";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { updateSpot } from "@/lib/operations/spots/saveSpot";

const SPOT = { reminderMonths: 1, photos: [{ takenAt: TEST_NOW }] };

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function listFireTimes() {
  return (await services.reminderScheduler.listReminders()).map(({ fireAt }) => fireAt);
}

it("moves the reminder when reminderHour changes", async () => {
  await seedSpot(services, SPOT);

  await updateSettings(services, { reminderHour: 8 });

  expect(await listFireTimes()).toEqual([new Date(2027, 3, 10, 8)]);
});

it("cancels the reminder of an archived spot", async () => {
  const { spotId } = await seedSpot(services, SPOT);

  await updateSpot(services, spotId, { status: "archived" });

  expect(await listFireTimes()).toEqual([]);
});

it("keeps the reminder when an older photo is imported", async () => {
  const { spotId } = await seedSpot(services, SPOT);

  await seedPhoto(services, spotId, { takenAt: subYears(TEST_NOW, 2) });

  expect(await listFireTimes()).toEqual([new Date(2027, 3, 10, 19)]);
});

it("shows an old import as overdue and schedules nothing", async () => {
  await seedSpot(services, { ...SPOT, photos: [{ takenAt: subYears(TEST_NOW, 2) }] });

  expect((await listSpots(services))[0].isOverdue).toBe(true);
  expect(await listFireTimes()).toEqual([]);
});

it("requests no permission while there is nothing to schedule", async () => {
  await seedSpot(services, { ...SPOT, reminderMonths: 0 });

  expect(services.reminderScheduler.permission.promptCount).toBe(0);
});

it("requests no permission at launch", async () => {
  await seedSpot(services, SPOT);
  Object.assign(services.reminderScheduler.permission, { status: "undetermined", promptCount: 0 });

  await refreshReminders(services);

  expect(services.reminderScheduler.permission.promptCount).toBe(0);
});

describe("with the permission refused", () => {
  beforeEach(async () => {
    services.reminderScheduler.permission.promptResult = "denied";
    await seedSpot(services, SPOT);
  });

  it("schedules nothing", async () => {
    expect(await listFireTimes()).toEqual([]);
  });

  it("still shows the spot as overdue", async () => {
    services.clock.setNow(addYears(TEST_NOW, 1));

    expect((await listSpots(services))[0].isOverdue).toBe(true);
  });

  it("schedules the reminder once the permission is granted in the system settings", async () => {
    services.reminderScheduler.permission.status = "granted";

    await refreshReminders(services);

    expect(await listFireTimes()).toHaveLength(1);
  });
});

it("schedules 64 of 66 reminders", async () => {
  for (let index = 0; index < 66; index++) await seedSpot(services, SPOT);

  expect(await listFireTimes()).toHaveLength(64);
});
