import { TEST_NOW } from "@tests/setup/createTestServices";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";
import { seedZone, seedZonePhoto } from "@tests/setup/seedZones";
import {
  answerCurrentStep,
  loadProgress,
  OVERDUE_PHOTOS,
  startCheck,
} from "@tests/setup/skinCheckSteps";
import { addDays, addMonths, subDays } from "date-fns";

import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { searchZone } from "@/lib/operations/zones/searchZone";
import { getFindingSeverity, summarizeFindings } from "@/lib/rules/skinCheck/skinCheckFindings";

import { loadSkinCheck } from "./loadSkinCheck";
import { finishSkinCheck, updateSkinCheck } from "./saveSkinCheck";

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

async function getStep(id) {
  return (await loadProgress(services)).steps.find((step) => step.id === id);
}

async function listFindingKinds() {
  return summarizeFindings((await loadProgress(services)).steps).map(({ kind }) => kind);
}

describe("a self-check", () => {
  it("postpones the reminder by a month", async () => {
    await startCheck(services);

    await answerCurrentStep(services, "selfChecked");

    const { nextReminderAt } = (await getStep(temple.spotId)).overview;
    expect(nextReminderAt).toEqual(new Date(2027, 3, 10, 19));
  });

  it("moves the notification of a zone", async () => {
    await deleteSpot(services, temple.spotId);
    await deleteSpot(services, calf.spotId);
    await seedZone(services, { photos: OVERDUE_PHOTOS });
    await startCheck(services);

    await answerCurrentStep(services, "selfChecked");

    const [{ fireAt }] = await services.reminderScheduler.listReminders();
    expect(fireAt).toEqual(new Date(2027, 3, 10, 19));
  });

  it("leaves a warning standing", async () => {
    await seedPhoto(services, temple.spotId, { ...GROWTH, takenAt: subDays(TEST_NOW, 1) });
    await startCheck(services, "all");

    await answerCurrentStep(services, "selfChecked");

    expect(await listFindingKinds()).toEqual(["attentionStanding"]);
  });

  it("restores the previous one when it is withdrawn", async () => {
    await startCheck(services);
    await answerCurrentStep(services, "selfChecked");
    services.clock.setNow(addMonths(TEST_NOW, 2));
    await startCheck(services);
    const items = [await getStep(temple.spotId)];
    await updateSkinCheck(services, { items, answer: "selfChecked", revisitedStepKey: null });
    await updateSkinCheck(services, { items, answer: "selfChecked", revisitedStepKey: null });

    await updateSkinCheck(services, { items, answer: null, revisitedStepKey: null });

    expect((await getStep(temple.spotId)).overview.spot.selfCheckedAt).toEqual(TEST_NOW);
  });
});

describe("the findings", () => {
  it.each([
    ["changeMeasured", GROWTH],
    ["unmeasured", TOO_DARK],
    ["sizeUnchecked", { scene: { hasSkinFeatures: false } }],
  ])("have kind=%s for such a photo", async (kind, photo) => {
    await startCheck(services);

    await seedPhoto(services, temple.spotId, photo);

    expect(await listFindingKinds()).toEqual([kind]);
  });

  it.each([
    ["elevated", GROWTH],
    ["moderate", { scene: { areaGrowthPct: 14 } }],
    ["none", TOO_DARK],
  ])("have severity=%s for such a photo", async (severity, photo) => {
    await startCheck(services);

    await seedPhoto(services, temple.spotId, photo);

    const findings = summarizeFindings((await loadProgress(services)).steps);
    expect(findings.map(getFindingSeverity)).toEqual([severity]);
  });

  it("keep a change whose confirming photo could not be measured", async () => {
    await startCheck(services);
    await seedPhoto(services, temple.spotId, GROWTH);
    services.clock.setNow(addDays(TEST_NOW, 1));

    await seedPhoto(services, temple.spotId, TOO_DARK);

    expect(await listFindingKinds()).toEqual(["attentionStanding", "unmeasured"]);
  });

  it("name the unanswered marks of a zone", async () => {
    const { zoneId } = await seedZone(services, { photos: OVERDUE_PHOTOS });
    await startCheck(services);
    const addedMarks = [{ centerMm: [-30, 45], diameterMm: 5.5 }];
    await seedZonePhoto(services, zoneId, { scene: { poseSeed: 1, addedMarks } });

    await searchZone(services, zoneId);

    expect(await listFindingKinds()).toEqual(["marksUnanswered"]);
  });

  it("name a zone photo that was not searched", async () => {
    const { zoneId } = await seedZone(services, { photos: OVERDUE_PHOTOS });
    await startCheck(services);

    await seedZonePhoto(services, zoneId);

    expect(await listFindingKinds()).toEqual(["zoneNotCompared"]);
  });
});

it.each([
  [14, true],
  [15, false],
  [-15, false],
])("with the clock moved by %i days, a check exists: %s", async (dayCount, isExpected) => {
  await startCheck(services);

  services.clock.setNow(addDays(TEST_NOW, dayCount));

  expect((await loadSkinCheck(services)) !== null).toBe(isExpected);
});

it("starts a new check without the photos and answers of the previous one", async () => {
  await startCheck(services);
  await seedPhoto(services, temple.spotId);
  await answerCurrentStep(services, "continued");

  await startCheck(services, "all");

  expect((await loadProgress(services)).steps.map(({ outcome }) => outcome)).toEqual([null, null]);
});

it("ignores an answer that arrives after the check was finished", async () => {
  await startCheck(services);
  const items = [await getStep(temple.spotId)];
  await finishSkinCheck(services);

  await updateSkinCheck(services, { items, answer: "selfChecked", revisitedStepKey: null });

  expect((await listSpots(services)).map(({ isOverdue }) => isOverdue)).toEqual([true, true]);
});
