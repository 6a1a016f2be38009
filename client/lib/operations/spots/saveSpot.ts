import { v4 as createUuid } from "uuid";

import { runTransaction, type Transaction } from "@/lib/database/connection";
import { selectMaxSpotNumber, selectSpot, upsertSpot } from "@/lib/database/spots";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";
import type { Spot, SpotFormValues } from "@/types/spot";

export type SpotChanges = Partial<SpotFormValues & Pick<Spot, "status">>;

/** Returns the new spot's id. */
export function createSpot(
  { database, clock }: CoreServices,
  values: SpotFormValues,
): Promise<string> {
  return enqueueWrite(() =>
    runTransaction(database, (transaction) => insertSpot(transaction, values, clock.getNow())),
  );
}

/** Returns the new spot's id. */
export async function insertSpot(
  transaction: Transaction,
  values: SpotFormValues,
  now: Date,
): Promise<string> {
  const id = createUuid();
  await upsertSpot(transaction, {
    ...values,
    id,
    spotNumber: (await selectMaxSpotNumber(transaction)) + 1,
    status: "active",
    baselinePhotoId: null,
    isBaselineChosen: false,
    selfCheckedAt: null,
    remeasuredWarning: null,
    createdAt: now,
    updatedAt: now,
  });
  return id;
}

export function updateSpot(
  services: CoreServices,
  spotId: string,
  changes: SpotChanges,
): Promise<void> {
  const { database, clock } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, async (transaction) => {
      const spot = await selectSpot(transaction, spotId);
      await upsertSpot(transaction, { ...spot, ...changes, updatedAt: clock.getNow() });
    });
    await syncRemindersAfterCommit(services);
  });
}
