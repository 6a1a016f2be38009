import { TEST_NOW } from "@tests/setup/createTestServices";
import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";
import { seedZone, seedZonePhoto } from "@tests/setup/seedZones";
import {
  answerCurrentStep,
  loadProgress,
  OVERDUE_PHOTOS,
  startCheck,
} from "@tests/setup/skinCheckSteps";
import { addDays, addYears, subDays, subHours, subMonths } from "date-fns";

import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { updateSpot } from "@/lib/operations/spots/saveSpot";
import { deleteZone } from "@/lib/operations/zones/deleteZone";

const GROWTH = { scene: { areaGrowthPct: 25 } };
const TOO_DARK = { scene: { exposure: 0.08 } };

let services;
let calf;
let temple;
beforeEach(async () => {
  services = await createOnboardedServices({ isPro: true });
  calf = await seedSpot(services, { label: "Calf", bodyArea: "leg", photos: OVERDUE_PHOTOS });
  temple = await seedSpot(services, { label: "Temple", bodyArea: "head", photos: OVERDUE_PHOTOS });
});

async function listStepIds() {
  return (await loadProgress(services)).steps.map(({ id }) => id);
}

async function getCurrentId() {
  return (await loadProgress(services)).currentStep?.id ?? null;
}

async function getStep(id) {
  return (await loadProgress(services)).steps.find((step) => step.id === id);
}

describe("the steps", () => {
  it("go from head to foot, with a zone before the spots of its body area", async () => {
    const { zoneId } = await seedZone(services, { bodyArea: "leg", photos: OVERDUE_PHOTOS });

    await startCheck(services);

    expect(await listStepIds()).toEqual([temple.spotId, zoneId, calf.spotId]);
  });

  it("follow the height of the pins within a body area", async () => {
    const knee = await seedSpot(services, {
      bodyArea: "leg",
      pin: { view: "front", position: [0.4, 0.7] },
    });
    const thigh = await seedSpot(services, {
      bodyArea: "leg",
      pin: { view: "back", position: [0.4, 0.6] },
    });

    await startCheck(services, "all");

    expect(await listStepIds()).toEqual([temple.spotId, thigh.spotId, knee.spotId, calf.spotId]);
  });

  it.each([
    ["due", 2],
    ["all", 3],
  ])("of scope=%s count %i, with one recent and one archived spot", async (scope, stepCount) => {
    await seedSpot(services, { photos: [{}] });
    await seedSpot(services, { status: "archived", photos: OVERDUE_PHOTOS });

    await startCheck(services, scope);

    expect(await listStepIds()).toHaveLength(stepCount);
  });

  it("gain a spot that is added and photographed during the check", async () => {
    await startCheck(services);

    const { spotId } = await seedSpot(services, { photos: [{ takenAt: TEST_NOW }] });

    expect((await getStep(spotId)).outcome).toBe("photographed");
  });

  it("gain a spot that becomes due during the check", async () => {
    const takenAt = addDays(subMonths(TEST_NOW, 3), 1);
    const { spotId } = await seedSpot(services, { photos: [{ takenAt }] });
    await startCheck(services);

    services.clock.setNow(addDays(TEST_NOW, 2));

    expect(await listStepIds()).toContain(spotId);
  });

  it("keep their answers when a spot is deleted", async () => {
    await startCheck(services);
    await answerCurrentStep(services, "continued");

    await deleteSpot(services, calf.spotId);

    expect((await loadProgress(services)).steps).toMatchObject([
      { id: temple.spotId, outcome: "skipped" },
    ]);
  });

  it("move on when the current zone is deleted", async () => {
    const { zoneId } = await seedZone(services, { bodyArea: "head", photos: OVERDUE_PHOTOS });
    await startCheck(services);

    await deleteZone(services, zoneId);

    expect(await getCurrentId()).toBe(temple.spotId);
  });

  it("lose an open spot that is archived", async () => {
    await startCheck(services);

    await updateSpot(services, temple.spotId, { status: "archived" });

    expect(await listStepIds()).toEqual([calf.spotId]);
  });
});

describe("a step is photographed", () => {
  async function getOutcome() {
    return (await getStep(temple.spotId)).outcome;
  }

  it("after its old photo is deleted and retaken", async () => {
    await startCheck(services);

    await deletePhoto(services, temple.photoIds[0], CONFIRMING_CONTROL);
    await seedPhoto(services, temple.spotId);

    expect(await getOutcome()).toBe("photographed");
  });

  it("after the clock was set back by an hour", async () => {
    await startCheck(services);
    services.clock.setNow(subHours(TEST_NOW, 1));

    await seedPhoto(services, temple.spotId);

    expect(await getOutcome()).toBe("photographed");
  });

  it("not by the import of a photo from yesterday", async () => {
    await startCheck(services);

    await seedPhoto(services, temple.spotId, { source: "library", takenAt: subDays(TEST_NOW, 1) });

    expect(await getOutcome()).toBeNull();
  });

  it("not by a stored photo that is dated after the clock", async () => {
    services.clock.setNow(addYears(TEST_NOW, 1));
    await seedPhoto(services, temple.spotId);
    services.clock.setNow(TEST_NOW);

    await startCheck(services, "all");

    expect(await getOutcome()).toBeNull();
  });

  it("no longer once its new photo is deleted", async () => {
    await startCheck(services);
    const photoId = await seedPhoto(services, temple.spotId);

    await deletePhoto(services, photoId, CONFIRMING_CONTROL);

    expect(await getOutcome()).toBeNull();
  });
});

describe("after a photo, the check", () => {
  it("advances when no change was measured", async () => {
    await startCheck(services);

    await seedPhoto(services, temple.spotId);

    expect(await getCurrentId()).toBe(calf.spotId);
  });

  it.each([
    ["a change was measured", GROWTH],
    ["it could not be measured", TOO_DARK],
  ])("stays on the spot when %s", async (_description, photo) => {
    await startCheck(services);

    await seedPhoto(services, temple.spotId, photo);

    expect(await getCurrentId()).toBe(temple.spotId);
  });

  it("stays on a zone", async () => {
    const { zoneId } = await seedZone(services, { bodyArea: "head", photos: OVERDUE_PHOTOS });
    await startCheck(services);

    await seedZonePhoto(services, zoneId);

    expect((await loadProgress(services)).currentStep).toMatchObject({
      id: zoneId,
      outcome: "photographed",
    });
  });
});
