import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";
import { seedZone } from "@tests/setup/seedZones";
import { addYears, subYears } from "date-fns";

import { refreshReminders } from "@/lib/operations/app/launchApp";
import { updateSettings } from "@/lib/operations/settings/settings";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { updateSpot } from "@/lib/operations/spots/saveSpot";

const SPOT = { reminderMonths: 1, photos: [{ takenAt: TEST_NOW }] };

const DUE_AT = new Date(2027, 3, 10, 19);

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function listFireTimes() {
  return (await services.reminderScheduler.listReminders()).map(({ fireAt }) => fireAt);
}

it("moves the reminder when its time of day changes", async () => {
  await seedSpot(services, SPOT);

  await updateSettings(services, { reminderHour: 7, reminderMinute: 45 });

  expect((await listFireTimes())[0]).toEqual(new Date(2027, 3, 10, 7, 45));
});

it("cancels the reminder of an archived spot", async () => {
  const { spotId } = await seedSpot(services, SPOT);

  await updateSpot(services, spotId, { status: "archived" });

  expect(await listFireTimes()).toEqual([]);
});

it("keeps the reminder when an older photo is imported", async () => {
  const { spotId } = await seedSpot(services, SPOT);

  await seedPhoto(services, spotId, { takenAt: subYears(TEST_NOW, 2) });

  expect((await listFireTimes())[0]).toEqual(DUE_AT);
});

it("schedules the monthly repeat of an old import", async () => {
  await seedSpot(services, { ...SPOT, photos: [{ takenAt: subYears(TEST_NOW, 2) }] });

  expect((await listFireTimes())[0]).toEqual(new Date(2027, 2, 17, 19));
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

    expect((await listFireTimes())[0]).toEqual(DUE_AT);
  });
});

it("schedules one notification a day for 5 spots that are due together", async () => {
  await seedSpot(services, SPOT);
  const singleSpotReminders = await services.reminderScheduler.listReminders();

  for (let index = 0; index < 4; index++) await seedSpot(services, SPOT);

  expect(await services.reminderScheduler.listReminders()).toEqual(singleSpotReminders);
});

it("schedules the reminder of a zone", async () => {
  await seedZone(services, SPOT);

  expect((await listFireTimes())[0]).toEqual(DUE_AT);
});

it("replaces the version 1 notification of a spot at launch", async () => {
  const { spotId } = await seedSpot(services, SPOT);
  const expectedReminders = await services.reminderScheduler.listReminders();
  await services.reminderScheduler.cancelAllReminders();
  await services.reminderScheduler.scheduleReminder({ id: spotId, fireAt: DUE_AT });

  await refreshReminders(services);

  expect(await services.reminderScheduler.listReminders()).toEqual(expectedReminders);
});

describe("with a displayed notification", () => {
  let spotId;
  beforeEach(async () => {
    ({ spotId } = await seedSpot(services, SPOT));
    services.clock.setNow(DUE_AT);
  });

  it("keeps it while the spot is overdue", async () => {
    await refreshReminders(services);

    expect(services.reminderScheduler.listDisplayedReminders()).toHaveLength(1);
  });

  it("dismisses it once the spot is photographed", async () => {
    await seedPhoto(services, spotId);

    expect(services.reminderScheduler.listDisplayedReminders()).toEqual([]);
  });

  it("dismisses it once the spot is deleted", async () => {
    await deleteSpot(services, spotId);

    expect(services.reminderScheduler.listDisplayedReminders()).toEqual([]);
  });
});
