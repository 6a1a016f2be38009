import { differenceInCalendarDays, startOfDay } from "date-fns";
import { countBy } from "es-toolkit";

import type {
  SkinCheck,
  SkinCheckItem,
  SkinCheckProgress,
  SkinCheckRecords,
  SkinCheckStep,
  StepAnswer,
  StepOutcome,
} from "@/types/skinCheck";

import { findStoredStep, getItemKey, isItemTracked } from "./skinCheckItems";

/** Shorter than any reminder interval, so that no photographed item is due again within a check. */
const MAX_CHECK_AGE_DAYS = 14;

/** A check is also expired when the clock was set back by that many days. */
export function isSkinCheckExpired({ startedAt }: SkinCheck, now: Date): boolean {
  return Math.abs(differenceInCalendarDays(now, startedAt)) > MAX_CHECK_AGE_DAYS;
}

/** The earliest date of a photo that counts for the check, also after the clock was set back. */
export function getPhotoCutoff({ startedAt }: SkinCheck, now: Date): Date {
  return now < startedAt ? startOfDay(now) : startedAt;
}

/**
 * The steps are the stored ones, and each item that has since become overdue or been photographed.
 * Returns null when no item is left.
 */
export function getSkinCheckProgress(
  { check, steps: storedSteps, photoOwners }: SkinCheckRecords,
  items: SkinCheckItem[],
): SkinCheckProgress | null {
  const photoCounts = countBy(photoOwners, getItemKey);
  const steps = items.flatMap((item) => {
    const storedStep = findStoredStep(storedSteps, item);
    const newPhotoCount = photoCounts[getItemKey(item)] ?? 0;
    const isPlanned = isItemTracked(item) && (storedStep !== undefined || item.overview.isOverdue);
    if (!isPlanned && newPhotoCount === 0) return [];
    return buildStep(item, storedStep?.answer ?? null, newPhotoCount);
  });
  if (steps.length === 0) return null;

  const revisitedStep = steps.find(({ key }) => key === check.revisitedStepKey);
  const firstOpenStep = steps.find(({ isComplete }) => !isComplete);
  return { steps, currentStep: revisitedStep ?? firstOpenStep ?? null };
}

/** The `revisitedStepKey` after the user leaves `step`: null unless a complete step is next in turn. */
export function getNextRevisitedKey(steps: SkinCheckStep[], step: SkinCheckStep): string | null {
  const nextStep = steps.at(steps.indexOf(step) + 1);
  return step.isComplete && nextStep?.isComplete ? nextStep.key : null;
}

function buildStep(item: SkinCheckItem, answer: StepAnswer, newPhotoCount: number): SkinCheckStep {
  const isPhotographed = newPhotoCount > 0;
  return {
    ...item,
    key: getItemKey(item),
    answer,
    newPhotoCount,
    outcome: getOutcome(answer, isPhotographed),
    isComplete: answer !== null || (isPhotographed && !needsResultReview(item)),
  };
}

function getOutcome(answer: StepAnswer, isPhotographed: boolean): StepOutcome | null {
  if (isPhotographed) return "photographed";
  if (answer === null) return null;
  return answer === "selfChecked" ? "selfChecked" : "skipped";
}

/**
 * The check stays on a spot whose result suggests another photo, so that it lands on that spot.
 * It stays on every zone, because only the user's own look can complete the search for new marks.
 */
function needsResultReview(item: SkinCheckItem): boolean {
  if (item.kind === "zone") return true;
  const { assessment } = item.overview;
  if (assessment === null || assessment.warning !== null) return true;
  return assessment.attention.status !== "low" && assessment.attention.status !== "baselineOnly";
}
