import { cloneServices } from "@tests/faults/deviceState";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";
import { seedZone, seedZonePhoto } from "@tests/setup/seedZones";
import {
  answerCurrentStep,
  loadProgress,
  OVERDUE_PHOTOS,
  startCheck,
} from "@tests/setup/skinCheckSteps";
import { addMinutes, subYears } from "date-fns";
import fc from "fast-check";

import { updateSkinCheck } from "@/lib/operations/skinCheck/saveSkinCheck";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { deleteZone } from "@/lib/operations/zones/deleteZone";
import { listReportSpotIds } from "@/lib/rules/skinCheck/skinCheckFindings";
import { getItemRecord } from "@/lib/rules/skinCheck/skinCheckItems";
import type { StepAnswer } from "@/types/skinCheck";

const ACTION_NAMES = [
  "leave",
  "selfCheck",
  "undo",
  "goBack",
  "photograph",
  "photographGrowth",
  "importOldPhoto",
  "deleteItem",
] as const;

/** What the user did to each remaining item, by its key. */
type Model = Map<string, { isPhotographed: boolean; answer: StepAnswer }>;

async function runAction(services, model: Model, actionName: (typeof ACTION_NAMES)[number]) {
  const progress = await loadProgress(services);
  if (progress === null) return;
  const { steps, currentStep: step } = progress;
  services.clock.setNow(addMinutes(services.clock.getNow(), 1));

  if (step === null || actionName === "goBack") {
    const previousStep = steps[(step === null ? steps.length : steps.indexOf(step)) - 1];
    const revisitedStepKey = (previousStep ?? step).key;
    return updateSkinCheck(services, { items: [], answer: null, revisitedStepKey });
  }

  const entry = model.get(step.key);
  const addPhoto = step.kind === "spot" ? seedPhoto : seedZonePhoto;
  switch (actionName) {
    case "leave":
      entry.answer ??= "continued";
      return answerCurrentStep(services, entry.answer);
    case "selfCheck":
      entry.answer = "selfChecked";
      return answerCurrentStep(services, entry.answer);
    case "undo":
      entry.answer = null;
      return updateSkinCheck(services, { items: [step], answer: null, revisitedStepKey: null });
    case "photograph":
    case "photographGrowth":
      entry.isPhotographed = true;
      return addPhoto(services, step.id, {
        scene: actionName === "photographGrowth" ? { areaGrowthPct: 25 } : {},
      });
    case "importOldPhoto":
      return addPhoto(services, step.id, { takenAt: subYears(services.clock.getNow(), 1) });
    case "deleteItem":
      model.delete(step.key);
      return (step.kind === "spot" ? deleteSpot : deleteZone)(services, step.id);
  }
}

function getExpectedOutcome({ isPhotographed, answer }) {
  if (isPhotographed) return "photographed";
  return { selfChecked: "selfChecked", continued: "skipped" }[answer] ?? null;
}

/** The state at the end of each random sequence. The sequences run once for all tests. */
const results = [];

beforeAll(async () => {
  const template = await createOnboardedServices();
  await seedSpot(template, { bodyArea: "head", photos: OVERDUE_PHOTOS });
  await seedZone(template, { bodyArea: "chest", photos: OVERDUE_PHOTOS });
  await seedSpot(template, { bodyArea: "leg", photos: OVERDUE_PHOTOS });
  await startCheck(template);
  const initialSteps = (await loadProgress(template)).steps;

  const sequences = fc.array(fc.constantFrom(...ACTION_NAMES), { minLength: 3, maxLength: 10 });
  for (const actionNames of fc.sample(sequences, { seed: 1, numRuns: 20 })) {
    const services = await cloneServices(template);
    const model: Model = new Map(
      initialSteps.map(({ key }) => [key, { isPhotographed: false, answer: null }]),
    );
    for (const actionName of actionNames) await runAction(services, model, actionName);
    const steps = (await loadProgress(services))?.steps ?? [];
    results.push({ actionNames, services, model, steps });
  }
}, 120_000);

it("lists each remaining item once, in order, with the outcome of what the user did", () => {
  for (const { actionNames, model, steps } of results) {
    const outcomes = steps.map(({ key, outcome }) => [key, outcome]);
    const expectedOutcomes = [...model].map(([key, entry]) => [key, getExpectedOutcome(entry)]);
    expect({ actionNames, outcomes }).toEqual({ actionNames, outcomes: expectedOutcomes });
  }
});

it("stores selfCheckedAt exactly for the self-checks that stand", () => {
  for (const { actionNames, model, steps } of results) {
    const states = steps.map((step) => getItemRecord(step).selfCheckedAt !== null);
    const expectedStates = [...model.values()].map(({ answer }) => answer === "selfChecked");
    expect({ actionNames, states }).toEqual({ actionNames, states: expectedStates });
  }
});

it("offers every spot with a warning for the report", () => {
  const warnings = results.flatMap(({ steps }) =>
    steps
      .filter(({ overview }) => overview.assessment?.warning)
      .map(({ id }) => ({ id, reportSpotIds: listReportSpotIds(steps) })),
  );

  expect(warnings).not.toEqual([]);
  for (const { id, reportSpotIds } of warnings) expect(reportSpotIds).toContain(id);
});

it("reaches the summary within one Next for each step", async () => {
  for (const { actionNames, services, model, steps } of results) {
    let leaveCount = 0;
    while ((await loadProgress(services))?.currentStep && leaveCount++ < steps.length) {
      await runAction(services, model, "leave");
    }
    const currentKey = (await loadProgress(services))?.currentStep?.key;
    expect({ actionNames, currentKey }).toEqual({ actionNames, currentKey: undefined });
  }
});
