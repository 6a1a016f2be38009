import { runTransaction, type Transaction } from "@/lib/database/connection";
import {
  deleteSkinCheckRows,
  findSkinCheck,
  insertPriorPhotos,
  selectSelfCheckedAt,
  selectSteps,
  updateSelfCheckedAt,
  upsertSkinCheck,
  upsertStep,
} from "@/lib/database/skinChecks";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { findStoredStep, getStepOwner } from "@/lib/rules/skinCheck/skinCheckItems";
import type { CoreServices } from "@/types/services";
import type { ItemReference, StepAnswer, StoredStep } from "@/types/skinCheck";

export interface SkinCheckChange {
  /** The items that get `answer`; empty to change only the current step. */
  items: ItemReference[];
  answer: StepAnswer;
  revisitedStepKey: string | null;
}

/** Replaces any stored check with one that has a step for each of `items`. */
export function startSkinCheck(
  { clock, database }: CoreServices,
  items: ItemReference[],
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      const startedAt = clock.getNow();
      await deleteSkinCheckRows(transaction);
      await upsertSkinCheck(transaction, { id: 1, startedAt, revisitedStepKey: null });
      await insertPriorPhotos(transaction);
      for (const item of items) await upsertStep(transaction, buildOpenStep(item));
    }),
  );
}

/** Idempotent, and does nothing without a stored check. Returns whether a `selfCheckedAt` changed. */
export function updateSkinCheck(services: CoreServices, change: SkinCheckChange): Promise<boolean> {
  const { clock, database } = services;
  return enqueueWrite(async () => {
    const hasSelfCheckChanged = await runTransaction(database, (transaction) =>
      storeChange(transaction, change, clock.getNow()),
    );
    if (hasSelfCheckChanged) await syncRemindersAfterCommit(services);
    return hasSelfCheckChanged;
  });
}

/** The photos and each `selfCheckedAt` stay. */
export function finishSkinCheck({ database }: CoreServices): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, (transaction) => deleteSkinCheckRows(transaction)),
  );
}

function buildOpenStep(item: ItemReference): StoredStep {
  return { ...getStepOwner(item), answer: null, previousSelfCheckedAt: null };
}

async function storeChange(
  transaction: Transaction,
  { items, answer, revisitedStepKey }: SkinCheckChange,
  now: Date,
): Promise<boolean> {
  const check = await findSkinCheck(transaction);
  if (check === null) return false;
  await upsertSkinCheck(transaction, { ...check, revisitedStepKey });

  const storedSteps = await selectSteps(transaction);
  let hasSelfCheckChanged = false;
  for (const item of items) {
    const step = findStoredStep(storedSteps, item) ?? buildOpenStep(item);
    if (step.answer === answer) continue;
    const previousSelfCheckedAt = await selectSelfCheckedAt(transaction, item);
    await upsertStep(transaction, { ...step, answer, previousSelfCheckedAt });
    if (answer !== "selfChecked" && step.answer !== "selfChecked") continue;

    const selfCheckedAt = answer === "selfChecked" ? now : step.previousSelfCheckedAt;
    await updateSelfCheckedAt(transaction, item, selfCheckedAt);
    hasSelfCheckChanged = true;
  }
  return hasSelfCheckChanged;
}
