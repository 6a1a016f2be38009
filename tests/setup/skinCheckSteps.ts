import { subMonths } from "date-fns";

import { loadSkinCheck } from "@/lib/operations/skinCheck/loadSkinCheck";
import { startSkinCheck, updateSkinCheck } from "@/lib/operations/skinCheck/saveSkinCheck";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { listZones } from "@/lib/operations/zones/listZones";
import { filterByScope, listSkinCheckItems } from "@/lib/rules/skinCheck/skinCheckItems";
import { getNextRevisitedKey, getSkinCheckProgress } from "@/lib/rules/skinCheck/skinCheckProgress";
import type {
  SkinCheckItem,
  SkinCheckProgress,
  SkinCheckScope,
  StepAnswer,
} from "@/types/skinCheck";

import { TEST_NOW, type TestServices } from "./createTestServices";

export const OVERDUE_PHOTOS = [{ takenAt: subMonths(TEST_NOW, 4) }];

async function listItems(services: TestServices): Promise<SkinCheckItem[]> {
  return listSkinCheckItems(await listSpots(services), await listZones(services));
}

export async function startCheck(
  services: TestServices,
  scope: SkinCheckScope = "due",
): Promise<void> {
  await startSkinCheck(services, filterByScope(await listItems(services), scope));
}

/** What the skin check screen would show after a launch. */
export async function loadProgress(services: TestServices): Promise<SkinCheckProgress | null> {
  const records = await loadSkinCheck(services);
  return records && getSkinCheckProgress(records, await listItems(services));
}

/** Answers the current step, as its buttons do. */
export async function answerCurrentStep(services: TestServices, answer: StepAnswer): Promise<void> {
  const progress = await loadProgress(services);
  if (!progress?.currentStep) throw new Error(`no current step for answer=${answer}`);
  const { steps, currentStep } = progress;
  const revisitedStepKey = getNextRevisitedKey(steps, currentStep);
  await updateSkinCheck(services, { items: [currentStep], answer, revisitedStepKey });
}
